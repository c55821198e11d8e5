import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { SampledMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { isRecordedSeries, isSeriesKind } from '../model/workoutParts';
import type { StoreCapabilities } from '../store/healthStore';
import { isCadenceStoredAsSteps } from '../store/metricAvailability';
import { deriveSteps } from './deriveSteps';
import { scaleTotal } from './scaleTotal';

/**
 * Returns `target` with the values that `source` has for `kinds`. The two must share one timeline.
 * Only a recording replaces a recording: a total without one scales it, and an average leaves it.
 */
export function* mergeMetrics(
  target: WorkoutContent,
  source: WorkoutContent,
  kinds: readonly SampledMetricKind[],
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  let merged = target;
  // Totals come first, because scaling the distance also scales the speed.
  for (const kind of kinds) {
    if (isSeriesKind(kind) || source.totals[kind] === undefined) continue;
    merged = isRecordedSeries(source.series[kind])
      ? { ...merged, totals: setEntry(merged.totals, kind, source.totals[kind]) }
      : yield* scaleTotal(merged, kind, source.totals[kind]);
  }
  for (const kind of kinds) {
    const series = source.series[kind];
    if (series && (isRecordedSeries(series) || !isRecordedSeries(merged.series[kind]))) {
      merged = { ...merged, series: setEntry(merged.series, kind, series) };
    }
  }
  const areStepsOutdated =
    isCadenceStoredAsSteps(target.activityType, capabilities) &&
    kinds.includes('cadence') &&
    isRecordedSeries(source.series.cadence);
  return areStepsOutdated ? yield* deriveSteps(merged) : merged;
}
