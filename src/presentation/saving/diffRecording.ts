import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { findIndexInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { isMarkedLap } from '@/workout/model/laps';
import { countLaps } from '@/workout/model/markedLaps';
import type { SampledMetricKind } from '@/workout/model/metric';
import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { getSamples, isTotalSample } from '@/workout/series/contentSeries';
import { isSameTotal } from '@/workout/series/isSameTotal';
import type { StatChange } from '../format/statChange';
import { formatCount, getPartName } from '../format/textFormat';

export const ABSENT_TEXT = 'none';
/** Each stretch rounds the times to milliseconds. */
const TIME_TOLERANCE_MS = 10;

export interface DraftDiff {
  changes: StatChange[];
  /** The recorded parts whose values are the same, though their times may have moved. */
  keptNames: string[];
}

function describeChange(label: string, after = 'changed'): StatChange {
  return { label, before: 'as recorded', after };
}

function describeAddition(label: string): StatChange {
  return { label, before: ABSENT_TEXT, after: 'added' };
}

function* hasSameField<Item>(
  before: readonly Item[],
  after: readonly Item[],
  field: keyof Item,
): Task<boolean> {
  if (before.length !== after.length) return false;
  const isChanged = (item: Item, index: number): boolean => item[field] !== after[index][field];
  return (yield* findIndexInBatches(before, isChanged)) === -1;
}

function* hasSameValues(
  before: WorkoutContent,
  after: WorkoutContent,
  kind: SampledMetricKind,
): Task<boolean> {
  const hasSameTotal =
    isSeriesKind(kind) || isSameTotal(before.totals[kind] ?? 0, after.totals[kind] ?? 0);
  return (
    hasSameTotal &&
    (yield* hasSameField(getSamples(before, kind), getSamples(after, kind), 'value'))
  );
}

function hasSameDurations(
  before: readonly TimeRange[],
  after: readonly TimeRange[],
  factor = 1,
): boolean {
  return (
    before.length === after.length &&
    before.every(
      ({ startMs, endMs }, index) =>
        Math.abs((endMs - startMs) * factor - (after[index].endMs - after[index].startMs)) <=
        TIME_TOLERANCE_MS,
    )
  );
}

function* compareRoutes(
  before: readonly RoutePoint[],
  after: readonly RoutePoint[],
): Task<StatChange[]> {
  if (before.length === 0) return after.length > 0 ? [describeAddition('Route')] : [];
  if (after.length === 0) return [describeChange('Route', ABSENT_TEXT)];
  const isSame = (field: keyof RoutePoint): Task<boolean> => hasSameField(before, after, field);
  if (!(yield* isSame('lat')) || !(yield* isSame('lon'))) return [describeChange('Route')];
  if (yield* isSame('altM')) return [];
  return before.some((point) => point.altM !== null)
    ? [describeChange('Route altitudes')]
    : [describeAddition('Route altitudes')];
}

function removeAnnotations(content: WorkoutContent): WorkoutContent {
  return { ...content, laps: content.laps.filter(isMarkedLap) };
}

/** Describes an edit of the laps that leaves their count as it was. Shifting or stretching is none. */
function* compareLaps(before: WorkoutContent, after: WorkoutContent): Task<StatChange[]> {
  if (before.laps.length !== after.laps.length) return [];
  const timeFactor = (after.endMs - after.startMs) / (before.endMs - before.startMs);
  const labels = [
    ![1, timeFactor].some((factor) => hasSameDurations(before.laps, after.laps, factor)) &&
      'Lap times',
    !(yield* hasSameField(before.laps, after.laps, 'distanceM')) && 'Lap distances',
    !(yield* hasSameField(before.laps, after.laps, 'stroke')) && 'Stroke styles',
  ];
  return labels.filter((label) => label !== false).map((label) => describeChange(label));
}

function* listKeptKinds(before: WorkoutContent, after: WorkoutContent): Task<SampledMetricKind[]> {
  const keptKinds: SampledMetricKind[] = [];
  for (const kind of SAMPLED_METRIC_KINDS) {
    const [recorded, saved] = [before.series[kind], after.series[kind]];
    if (!recorded || !saved || (recorded.isManual && isTotalSample(recorded, before))) continue;
    if (yield* hasSameValues(before, after, kind)) keptKinds.push(kind);
  }
  return keptKinds;
}

/** Compares what no stat shows: the samples, the route, the pauses and the laps. */
export function* diffRecording(
  original: WorkoutContent,
  edited: WorkoutContent,
  format: DisplayFormat,
): Task<DraftDiff> {
  const [before, after] = [original, edited].map(removeAnnotations);
  const { route, pauses, laps } = after;
  const routeChanges = yield* compareRoutes(before.route, route);
  const lapChanges = yield* compareLaps(before, after);
  const keptNames = (yield* listKeptKinds(before, after)).map(getPartName);
  if (route.length > 0 && routeChanges.length === 0) keptNames.push('route');
  if (pauses.length > 0 && hasSameDurations(before.pauses, pauses))
    keptNames.push(formatCount(pauses.length, 'pause', format));
  // A lap without a stored distance takes it from the workout's.
  const areLapsKept =
    lapChanges.length === 0 &&
    hasSameDurations(before.laps, laps) &&
    (yield* hasSameValues(before, after, 'distance'));
  if (countLaps(after) > 0 && areLapsKept)
    keptNames.push(formatCount(countLaps(after), 'lap', format));
  return { changes: [...routeChanges, ...lapChanges], keptNames };
}
