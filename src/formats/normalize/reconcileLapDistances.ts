import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { WorkoutLap } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import { measureByTime, type MeasuredDistance } from './measureDistance';

/** Laps whose distances miss the total by more than this fraction belong to another recording. */
const MAX_TOTAL_ERROR_FRACTION = 0.01;
/** A route that misses a lap's distance by more than both of these shows that the lap is wrong. */
const MAX_LAP_ERROR_M = 100;
const MAX_LAP_ERROR_FRACTION = 0.25;

/** Less than this is the rounding of the other laps. */
const MIN_REMAINDER_M = 1;

function* groupByLap(
  samples: readonly MetricSample[],
  laps: readonly WorkoutLap[],
): Task<MeasuredDistance[]> {
  const groups = laps.map((): MeasuredDistance => ({ samples: [], totalM: 0 }));
  let lapIndex = 0;
  yield* forEachInBatches(samples, (sample) => {
    while (sample.startMs >= laps[lapIndex].endMs) lapIndex += 1;
    groups[lapIndex].samples.push(sample);
    groups[lapIndex].totalM += sample.value;
  });
  return groups;
}

/**
 * Returns null unless the distances add up to `totalM`. An unfinished last lap takes the remainder,
 * or else the last long lap takes the rounding.
 */
function listStatedDistances(laps: readonly WorkoutLap[], totalM: number): number[] | null {
  const distancesM = laps.map(({ distanceM }) => distanceM ?? 0);
  const errorM = totalM - distancesM.reduce((sum, distanceM) => sum + distanceM, 0);
  const isLastUnfinished =
    laps.findIndex(({ distanceM }) => distanceM === null) === laps.length - 1;
  if (isLastUnfinished && errorM >= MIN_REMAINDER_M) return [...distancesM.slice(0, -1), errorM];
  if (!(Math.abs(errorM) < totalM * MAX_TOTAL_ERROR_FRACTION)) return null;
  if (Math.abs(errorM) < 1e-6) return distancesM;
  const isLong = (distanceM: number): boolean =>
    Math.abs(errorM) < distanceM * MAX_LAP_ERROR_FRACTION;
  const lastLongIndex = distancesM.map(isLong).lastIndexOf(true);
  if (lastLongIndex < 0) return null;
  distancesM[lastLongIndex] += errorM;
  return distancesM;
}

function isContradicted(statedM: number, measuredM: number): boolean {
  return (
    Math.abs(statedM - measuredM) > Math.max(MAX_LAP_ERROR_M, statedM * MAX_LAP_ERROR_FRACTION)
  );
}

/** Measures by the active time of `lap`, or by all of it if it is paused throughout. */
function measureLapByTime(lap: TimeRange, pauses: readonly TimeRange[]): MeasuredDistance {
  const byActiveTime = measureByTime(lap, pauses);
  return byActiveTime.totalM > 0 ? byActiveTime : measureByTime(lap, []);
}

/** A lap that the device marks as a rest is one only if it has no distance. */
function setLapDistance(lap: WorkoutLap, distanceM: number | null): void {
  lap.distanceM = distanceM;
  if (distanceM !== null) lap.kind = distanceM === 0 ? 'rest' : 'lap';
}

/**
 * Makes `laps` and the returned samples agree, because HealthKit keeps only the samples. Each lap's
 * samples are scaled to the distance that the device states for it. Where those distances are
 * missing or wrong, the laps take theirs from the samples.
 */
export function* reconcileLapDistances(
  { samples, totalM }: MeasuredDistance,
  laps: readonly WorkoutLap[],
  { pauses, hasRoute }: { pauses: readonly TimeRange[]; hasRoute: boolean },
): Task<MetricSample[]> {
  if (laps.length <= 1) {
    for (const lap of laps) setLapDistance(lap, totalM || null);
    return samples;
  }
  const groups = yield* groupByLap(samples, laps);
  const statedM = listStatedDistances(laps, totalM);
  const isMeasured = samples.length > 0;
  const isWrong = (distanceM: number, index: number): boolean =>
    hasRoute && isMeasured && isContradicted(distanceM, groups[index].totalM);
  if (!statedM || statedM.some(isWrong)) {
    yield* forEachInBatches(laps, (lap, index) =>
      setLapDistance(lap, isMeasured ? groups[index].totalM : null),
    );
    return samples;
  }

  const scaledSamples: MetricSample[] = [];
  for (const [index, lap] of laps.entries()) {
    setLapDistance(lap, statedM[index]);
    if (statedM[index] === 0) continue;
    const group = groups[index].totalM > 0 ? groups[index] : measureLapByTime(lap, pauses);
    yield* forEachInBatches(group.samples, ({ startMs, endMs, value }) => {
      scaledSamples.push({ startMs, endMs, value: statedM[index] * (value / group.totalM) });
    });
  }
  return scaledSamples;
}
