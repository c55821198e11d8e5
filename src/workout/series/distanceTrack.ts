import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { interpolateTable } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { isRecordedSeries } from '../model/workoutParts';
import { computeCumulativeDistances } from '../route/routeLength';

/** A sample with more active time than this is a total, which does not tell how the pace varied. */
const MAX_RECORDED_SAMPLE_MS = 5 * 60_000;
const MIN_RECORDED_DISTANCE_RATIO = 0.8;
/** A track that needs a larger factor to reach the workout's total covers only part of it. */
const MAX_SCALE = 1.05;
/** A track that needs a smaller factor contradicts the total, as a route with a GPS jump can. */
const MIN_SCALE = 0.75;
const MIN_TIME_COVERAGE_RATIO = 0.8;

/** Cumulative distance over time. Both arrays are sorted and of equal length. */
export interface DistanceTrack extends TimeRange {
  timesMs: readonly number[];
  distancesM: readonly number[];
  totalM: number;
}

/** A track that is about as long as the workout's total is scaled to end at that total. */
function* createTrack(
  timesMs: readonly number[],
  measuredM: readonly number[],
  workoutTotalM: number | undefined,
): Task<DistanceTrack | null> {
  const [startMs, endMs] = [timesMs[0], timesMs[timesMs.length - 1]];
  const lengthM = measuredM[measuredM.length - 1];
  const totalRatio = workoutTotalM ? workoutTotalM / lengthM : 1;
  if (lengthM <= 0 || endMs <= startMs || totalRatio < MIN_SCALE) return null;
  const scale = totalRatio <= MAX_SCALE ? totalRatio : 1;
  const distancesM = yield* mapInBatches(measuredM, (distanceM) => distanceM * scale);
  return { timesMs, distancesM, startMs, endMs, totalM: lengthM * scale };
}

/** Returns null unless the distance samples are a recording, rather than typed or summed totals. */
export function* buildSampleTrack({
  series,
  pauses,
  totals,
}: WorkoutContent): Task<DistanceTrack | null> {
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
  yield* forEachInBatches(samples, addSample);
  const isRecording = recordedM >= totalM * MIN_RECORDED_DISTANCE_RATIO;
  return isRecording ? yield* createTrack(timesMs, distancesM, totals.distance) : null;
}

export function* buildRouteTrack({
  route,
  pauses,
  totals,
}: WorkoutContent): Task<DistanceTrack | null> {
  if (route.length === 0) return null;
  const timesMs = yield* mapInBatches(route, (point) => point.timeMs);
  const distancesM = yield* computeCumulativeDistances(route, pauses);
  return yield* createTrack(timesMs, distancesM, totals.distance);
}

/** False for a track that starts long after the workout, or ends long before it. */
export function coversWorkoutTime(track: DistanceTrack, workout: WorkoutTimeline): boolean {
  const trackMs = getActiveMs({ ...track, pauses: workout.pauses });
  return trackMs >= getActiveMs(workout) * MIN_TIME_COVERAGE_RATIO;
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
