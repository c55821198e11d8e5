import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { TotalMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { sumSampleValues } from '../series/samples';
import { scaleSeries } from '../series/scaleSeries';

/** A `factor` of 0 removes the lap distances and leaves the speed recording as it is. */
function* scaleSpeedAndLaps(content: WorkoutContent, factor: number): Task<WorkoutContent> {
  const laps = content.laps.map((lap) => ({
    ...lap,
    distanceM: lap.distanceM === null || factor === 0 ? null : lap.distanceM * factor,
  }));
  if (factor === 0) return { ...content, laps };
  return yield* scaleSeries({ ...content, laps }, 'speed', factor);
}

/**
 * Sets the total of `kind` (null removes it) and scales its samples so that they sum to it. Samples
 * that cannot be scaled, from or to zero, are removed. Speed and lap distances follow the distance.
 */
export function* scaleTotal(
  content: WorkoutContent,
  kind: TotalMetricKind,
  total: number | null,
): Task<WorkoutContent> {
  const previousTotal = content.totals[kind] ?? null;
  if (total === previousTotal) return content;

  const sampleSum = sumSampleValues(content.series[kind]?.samples ?? []);
  const withTotal = { ...content, totals: setEntry(content.totals, kind, total) };
  const scaled =
    total && sampleSum > 0
      ? yield* scaleSeries(withTotal, kind, total / sampleSum)
      : { ...withTotal, series: setEntry(content.series, kind, null) };

  if (kind !== 'distance' || !previousTotal) return scaled;
  return yield* scaleSpeedAndLaps(scaled, (total ?? 0) / previousTotal);
}
