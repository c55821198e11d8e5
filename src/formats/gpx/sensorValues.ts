import { findFirstIndex } from '@/utils/binarySearch';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSeries } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import { isRecordedSeries } from '@/workout/model/workoutParts';

/** Watches record a position every second, and heart rate every 5 to 10 seconds. */
const MAX_SAMPLE_AGE_MS = 15_000;

function hasPointAt(route: readonly RoutePoint[], timeMs: number): boolean {
  return route.at(findFirstIndex(route, (point) => point.timeMs >= timeMs))?.timeMs === timeMs;
}

/** Returns the recorded value of `series` for the point of `route` at `timeMs`, or null. */
export function getSensorValue(
  series: MetricSeries | undefined,
  route: readonly RoutePoint[],
  timeMs: number,
): number | null {
  if (!isRecordedSeries(series)) return null;
  const { samples } = series;
  const index = findFirstIndex(samples, (sample) => sample.startMs > timeMs) - 1;
  if (index < 0) return null;
  const { endMs, value } = samples[index];
  // Cadence intervals come from step samples, and no step was taken between two of them.
  if (series.kind === 'cadence' && hasDuration(samples[index]) && timeMs >= endMs) {
    return index + 1 < samples.length ? 0 : null;
  }
  if (timeMs <= endMs) return value;
  if (timeMs - endMs > MAX_SAMPLE_AGE_MS) return null;
  // Where the samples were recorded with the points, a point without one had no reading.
  const isRecordedWithPoints = samples
    .slice(index, index + 2)
    .every(({ startMs }) => hasPointAt(route, startMs));
  return isRecordedWithPoints ? null : value;
}
