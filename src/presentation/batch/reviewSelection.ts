import type { WorkoutEdit } from '@/batchJob/batchItem';
import { listEditCommands } from '@/batchJob/loadEdit';
import { getEditedStartMs } from '@/batchJob/workoutEdit';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import type { DisplayFormat } from '@/types/settings';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { findImplausibleTotals } from '@/workout/detectors/findImplausibleTotals';
import type { ActivityType } from '@/workout/model/activity';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { MetricKind } from '@/workout/model/metric';
import { METRIC_KINDS } from '@/workout/model/metrics';
import { listSportKindPairs } from '@/workout/model/sportKinds';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { AccessStatus, HealthStore, StoreCapabilities } from '@/workout/store/healthStore';
import { isKindTransferable } from '@/workout/store/metricAvailability';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCount, formatPartNames, formatWordList, getPartName } from '../format/textFormat';
import { STORE_TEXTS } from '../store/storeTexts';

/** Finding a zone's offset costs far more than the usual work on an item. */
const REVIEW_BATCH_SIZE = 10;

/** What happens to a part of the selection. */
interface ReviewRow {
  count: number;
  /** Follows `count`. */
  label: string;
  description: string;
}

export interface SelectionReview {
  /** The workouts that become items. */
  summaries: readonly WorkoutSummary[];
  rows: ReviewRow[];
  warnings: string[];
}

function createForeignRow(count: number): Omit<ReviewRow, 'description'> {
  return { count, label: count === 1 ? 'from another app' : 'from other apps' };
}

function isTooFast(
  { durationSec, distanceM }: WorkoutSummary,
  activityType: ActivityType,
): boolean {
  const timeline = { startMs: 0, endMs: durationSec * 1000 };
  const totals = { distance: distanceM ?? 0 };
  return findImplausibleTotals({ ...EMPTY_CONTENT, ...timeline, activityType, totals }).length > 0;
}

/** A summary does not say which metrics a workout has, so this names all that its activity can have. */
function describeRemovableKinds(
  summaries: readonly WorkoutSummary[],
  toType: ActivityType,
  capabilities: StoreCapabilities,
): string | false {
  const fromTypes = [...new Set(summaries.map((summary) => summary.activityType))];
  const adoptedKinds: MetricKind[] = listSportKindPairs(toType).map(([sportKind]) => sportKind);
  const kinds = METRIC_KINDS.filter((kind) => !adoptedKinds.includes(kind)).filter((kind) =>
    fromTypes.some(
      (fromType) =>
        capabilities.getMetricStorage(fromType, kind) !== null &&
        !isKindTransferable(kind, fromType, toType, capabilities),
    ),
  );
  const { label } = ACTIVITY_APPEARANCE[toType];
  const names = kinds.map(getPartName);
  if (fromTypes.includes('poolSwimming') && toType !== 'poolSwimming') names.push('pool length');
  return (
    names.length > 0 && `Changing to ${label} can remove a workout’s ${formatWordList(names)}.`
  );
}

export function* reviewEdit(
  store: HealthStore,
  selection: readonly WorkoutSummary[],
  edit: WorkoutEdit,
  format: DisplayFormat,
  nowMs: number,
): Task<SelectionReview> {
  const { capabilities } = store;
  const { activityType } = edit;
  const summaries: WorkoutSummary[] = [];
  const counts = { own: 0, foreign: 0, unchanged: 0, future: 0, tooFast: 0 };
  const addSummary = (summary: WorkoutSummary): void => {
    const offsetMs = getEditedStartMs(summary, edit, capabilities) - summary.startMs;
    if (listEditCommands(summary, edit, capabilities).length === 0) {
      counts.unchanged += 1;
    } else if (offsetMs !== 0 && summary.endMs + offsetMs > nowMs) {
      counts.future += 1;
    } else {
      summaries.push(summary);
      counts[isOwnWorkout(store, summary) ? 'own' : 'foreign'] += 1;
      if (activityType && isTooFast(summary, activityType)) counts.tooFast += 1;
    }
  };
  yield* forEachInBatches(selection, addSummary, REVIEW_BATCH_SIZE);

  const { storeName } = STORE_TEXTS[capabilities.platform];
  const rows = [
    {
      count: counts.own,
      label: 'from Lapwright',
      description: 'Each is replaced by its new version.',
    },
    {
      ...createForeignRow(counts.foreign),
      description: `Each becomes a copy, with an original for you to remove in ${storeName}.`,
    },
    { count: counts.unchanged, label: 'already like this', description: 'Left out.' },
    { count: counts.future, label: 'would end in the future', description: 'Left out.' },
  ];
  const warnings = [
    activityType !== undefined && describeRemovableKinds(summaries, activityType, capabilities),
    counts.tooFast > 0 &&
      `${formatCount(counts.tooFast, 'workout', format)} would beat the world record for this activity.`,
  ];
  return {
    summaries,
    rows: rows.filter(({ count }) => count > 0),
    warnings: warnings.filter((text) => text !== false),
  };
}

/** `copies` are the workouts that stand for an original which is still in the store. */
export function reviewDeletion(
  store: HealthStore,
  selection: readonly WorkoutSummary[],
  copies: readonly WorkoutSummary[],
): SelectionReview {
  const summaries = selection.filter((summary) => isOwnWorkout(store, summary));
  const { storeName } = STORE_TEXTS[store.capabilities.platform];
  const rows = [
    {
      count: summaries.length,
      label: 'from Lapwright',
      description: `Deleted from ${storeName}. Restore can undo that for ${RESTORE_DAY_COUNT} days.`,
    },
    {
      ...createForeignRow(selection.length - summaries.length),
      description: `Left out. Only you can delete another app’s workout, in ${storeName}.`,
    },
  ];
  const copyIds = new Set(copies.map(({ id }) => id));
  const warnings = summaries.some(({ id }) => copyIds.has(id))
    ? ['Where you delete a fixed copy, its original counts again.']
    : [];
  return { summaries, rows: rows.filter(({ count }) => count > 0), warnings };
}

/** Returns what an export of `selection` is known or likely to lack, before any of it is read. */
export function describeExportGaps(
  store: HealthStore,
  selection: readonly WorkoutSummary[],
  deniedReads: AccessStatus['deniedReads'],
  format: DisplayFormat,
): string[] {
  const { platform } = store.capabilities;
  const { storeName } = STORE_TEXTS[platform];
  const routeCount = selection.filter(
    (summary) => summary.hasRoute && !isOwnWorkout(store, summary),
  ).length;
  return [
    deniedReads.length > 0 &&
      `Access to ${formatPartNames(deniedReads)} is off in ${storeName}, so the file won’t have that.`,
    platform === 'healthConnect' &&
      routeCount > 0 &&
      `${formatCount(routeCount, 'route', format)} from other apps may need your permission. You can give it before the file is made.`,
  ].filter((text) => text !== false);
}
