import type { TimeRange } from '@/types/time';
import { mergeSorted } from '@/utils/mergeSorted';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { isPoolLength, listMissingAnnotations } from '../model/laps';
import { hasMarkedLaps } from '../model/markedLaps';
import type { SampledMetricKind } from '../model/metric';
import { SAMPLED_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { isSeriesKind } from '../model/workoutParts';
import { hasRecording } from '../series/contentSeries';
import { hasMetric } from './changeActivity';
import { correctTotal } from './correctTotal';
import { DEPENDENT_PARTS, type DependentPart } from './dependents/followDistance';
import { updateDependents } from './dependents/updateDependents';

export type MergedPart = SampledMetricKind | 'route' | 'laps';

/**
 * Returns `target` with the values that `source` has for `parts`. The two must have one timeline.
 * Only a recording replaces a recording: a total without one scales it, and an average leaves it.
 * Outside `changedRange`, the two must have the same distance.
 */
export function* mergeParts(
  target: WorkoutContent,
  source: WorkoutContent,
  parts: readonly MergedPart[],
  changedRange: TimeRange = target,
): Task<WorkoutContent> {
  const kinds = SAMPLED_METRIC_KINDS.filter(
    (kind) => parts.includes(kind) && hasMetric(source, kind),
  );
  const areLapsTaken = parts.includes('laps') && hasMarkedLaps(source);
  const isRouteTaken = parts.includes('route') && source.route.length > 0;
  if (kinds.length === 0 && !areLapsTaken && !isRouteTaken) return target;
  // Pool lengths that stay divide the distance, so they take only its total.
  const areLengthsKept = !areLapsTaken && target.laps.some(isPoolLength);
  const recordedKinds = kinds.filter(
    (kind) => hasRecording(source, kind) && !(kind === 'distance' && areLengthsKept),
  );
  let scaled = target;
  for (const kind of kinds.filter((candidate) => !recordedKinds.includes(candidate))) {
    if (!isSeriesKind(kind))
      scaled = yield* correctTotal(scaled, kind, source.totals[kind] ?? null);
    else if (!scaled.series[kind])
      scaled = {
        ...scaled,
        summaryStats: setEntry(scaled.summaryStats, kind, source.summaryStats[kind]),
      };
  }

  const merged = { ...scaled };
  for (const kind of recordedKinds) {
    merged.series = setEntry(merged.series, kind, source.series[kind]);
    if (isSeriesKind(kind)) merged.summaryStats = setEntry(merged.summaryStats, kind, null);
    else merged.totals = setEntry(merged.totals, kind, source.totals[kind]);
  }
  if (kinds.includes('energy') && hasMetric(source, 'restingEnergy')) {
    const { isTotalEnergy, ...passthrough } = merged.passthrough;
    merged.passthrough = passthrough;
  }
  if (isRouteTaken) merged.route = source.route;
  if (areLapsTaken) {
    const annotations = listMissingAnnotations(source.laps, scaled.laps);
    merged.laps = yield* mergeSorted(source.laps, annotations, compareRanges);
    merged.poolLengthM = source.poolLengthM ?? target.poolLengthM;
  }

  const isGiven = (part: DependentPart): boolean =>
    part === 'laps' ? areLapsTaken : recordedKinds.includes(part);
  return yield* updateDependents(scaled, merged, {
    distanceRanges: recordedKinds.includes('distance') ? [changedRange] : undefined,
    isCadenceReplaced: recordedKinds.includes('cadence') && !kinds.includes('steps'),
    givenParts:
      kinds.includes('distance') && !areLengthsKept ? DEPENDENT_PARTS.filter(isGiven) : [],
  });
}
