import type { MetricSample } from '@/types/metric';
import type { TimeRange, YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { computeCumulativeDistances } from '@/utils/geo';
import { interpolateTable } from '@/utils/math';
import { getActiveMs } from '@/utils/timeline';
import { isRecordedSeries } from '@/utils/workoutParts';

/** A sample with more active time than this is a total, which does not tell how the pace varied. */
const MAX_RECORDED_SAMPLE_MS = 5 * 60_000;
const MIN_RECORDED_DISTANCE_RATIO = 0.8;
/** A larger difference between the route's length and the total is not GPS noise. */
const MAX_ROUTE_CORRECTION_RATIO = 0.05;

/** Cumulative distance over time. Both arrays are sorted and of equal length. */
export interface DistanceTrack extends TimeRange {
  timesMs: readonly number[];
  distancesM: readonly number[];
  totalM: number;
}

function createTrack(timesMs: number[], distancesM: number[]): DistanceTrack | null {
  const [startMs, endMs] = [timesMs[0], timesMs[timesMs.length - 1]];
  const totalM = distancesM[distancesM.length - 1];
  return totalM > 0 && endMs > startMs ? { timesMs, distancesM, startMs, endMs, totalM } : null;
}

/** Returns null unless the distance samples are a recording, rather than typed or summed totals. */
export async function buildSampleTrack(
  { series, pauses }: WorkoutContent,
  yieldControl: YieldControl,
): Promise<DistanceTrack | null> {
  if (!isRecordedSeries(series.distance)) return null;
  const { samples } = series.distance;
  if (samples.length === 1) return null;

  const timesMs: number[] = [];
  const distancesM: number[] = [];
  let latestMs = -Infinity;
  let totalM = 0;
  let recordedM = 0;
  const addSample = ({ startMs, endMs, value }: MetricSample): void => {
    // Samples can overlap, and `timesMs` must stay sorted.
    const fromMs = Math.max(startMs, latestMs);
    latestMs = Math.max(endMs, latestMs);
    timesMs.push(fromMs, latestMs);
    distancesM.push(totalM, totalM + value);
    totalM += value;
    if (getActiveMs({ startMs, endMs, pauses }) <= MAX_RECORDED_SAMPLE_MS) recordedM += value;
  };
  await forEachInBatches(samples, addSample, yieldControl);
  const isRecording = recordedM >= totalM * MIN_RECORDED_DISTANCE_RATIO;
  return isRecording ? createTrack(timesMs, distancesM) : null;
}

/** A route that is almost as long as the workout's total is scaled to end at that total. */
export async function buildRouteTrack(
  { route, pauses, totals }: WorkoutContent,
  yieldControl: YieldControl,
): Promise<DistanceTrack | null> {
  if (route.length === 0) return null;
  const distancesM = await computeCumulativeDistances(route, pauses, yieldControl);
  const totalRatio = (totals.distance ?? 0) / distancesM[distancesM.length - 1];
  const scale = Math.abs(totalRatio - 1) <= MAX_ROUTE_CORRECTION_RATIO ? totalRatio : 1;
  return createTrack(
    await mapInBatches(route, (point) => point.timeMs, yieldControl),
    await mapInBatches(distancesM, (distanceM) => distanceM * scale, yieldControl),
  );
}

export function getDistanceAtTime(track: DistanceTrack, timeMs: number): number {
  return interpolateTable(track.timesMs, track.distancesM, timeMs);
}

export function getDistanceInRange(track: DistanceTrack, { startMs, endMs }: TimeRange): number {
  return getDistanceAtTime(track, endMs) - getDistanceAtTime(track, startMs);
}

/** Returns the time at which `distanceM` was first reached. */
export function getTimeAtDistance(track: DistanceTrack, distanceM: number): number {
  return Math.round(interpolateTable(track.distancesM, track.timesMs, distanceM));
}
