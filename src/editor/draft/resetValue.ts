import type { Task } from '@/utils/task';
import type { SampledMetricKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps } from '@/workout/store/metricAvailability';
import type { DraftEdit, DraftHistory, DraftWorkout, ResetTarget } from './draft';
import { recordEdit, removeEdits } from './draftHistory';

function getEditTarget(edit: DraftEdit): ResetTarget {
  if ('kind' in edit) return edit.kind;
  return edit.type === 'end' || edit.type === 'pace' ? 'duration' : edit.type;
}

/** Returns the targets whose edits set the value of `target`. */
function getLinkedTargets(target: ResetTarget, hasStepCadence: boolean): ResetTarget[] {
  if (target === 'pace') return ['duration'];
  const isStepTarget = target === 'steps' || target === 'cadence';
  return isStepTarget && hasStepCadence ? ['steps', 'cadence'] : [target];
}

function getMetricValues(draft: DraftWorkout, kind: SampledMetricKind): (number | null)[] {
  if (!isSeriesKind(kind)) return [draft.content.totals[kind] ?? null];
  const stats = draft.recordedStats[kind] ?? draft.manualStats[kind];
  return [stats?.avg ?? null, stats?.max ?? null];
}

/** Takes the baseline's own samples if they still fit, and otherwise scales the current ones. */
function createMetricEdit(
  { baseline, draft }: DraftHistory,
  kind: SampledMetricKind,
): DraftEdit | null {
  const values = getMetricValues(baseline, kind);
  if (getMetricValues(draft, kind).every((value, index) => value === values[index])) return null;
  const hasSameDuration = getActiveMs(draft.content) === getActiveMs(baseline.content);
  if (hasSameDuration || !baseline.content.series[kind]) {
    return { type: 'copyMetric', kind, source: baseline };
  }
  return isSeriesKind(kind)
    ? { type: 'stats', kind, stats: { avg: values[0], max: values[1] } }
    : { type: 'total', kind, total: values[0] };
}

/** Returns the edit that gives `target` its baseline value, or null if it has that value. */
function createRestoringEdit(history: DraftHistory, target: ResetTarget): DraftEdit | null {
  const { content } = history.draft;
  const { activityType, startMs, timeZone, effortScore, totals } = history.baseline.content;
  const createDurationEdit = (factor: number): DraftEdit | null => {
    const activeMs = Math.round(getActiveMs(history.baseline.content) * factor);
    return activeMs === getActiveMs(content) ? null : { type: 'duration', activeMs, mode: 'fit' };
  };

  switch (target) {
    case 'activity':
      return { type: 'activity', activityType };
    case 'start':
      return { type: 'start', startMs };
    case 'duration':
      return createDurationEdit(1);
    case 'pace':
      if (!content.totals.distance || !totals.distance) return null;
      return createDurationEdit(content.totals.distance / totals.distance);
    case 'timeZone':
      return timeZone === content.timeZone ? null : { type: 'timeZone', timeZone };
    case 'effortScore':
      if (effortScore === content.effortScore) return null;
      return { type: 'effort', kind: 'effortScore', effortScore };
    default:
      return createMetricEdit(history, target);
  }
}

/**
 * Gives `target` its baseline value. Removing its own edits does that exactly. If another edit or a
 * route change also affected it, one more edit sets the value.
 */
export function* resetValue(
  history: DraftHistory,
  target: ResetTarget,
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  const { activityType } = history.draft.content;
  const targets = getLinkedTargets(target, isCadenceStoredAsSteps(activityType, capabilities));
  const isRemoved = (edit: DraftEdit): boolean => targets.includes(getEditTarget(edit));
  const replayed = yield* removeEdits(history, isRemoved, capabilities);

  const edit = createRestoringEdit(replayed, target);
  if (!edit) return replayed;
  const restored = yield* recordEdit(replayed, edit, capabilities);
  if (restored || edit.type !== 'stats') return restored ?? replayed;
  const copyEdit: DraftEdit = { type: 'copyMetric', kind: edit.kind, source: history.baseline };
  return (yield* recordEdit(replayed, copyEdit, capabilities)) ?? replayed;
}
