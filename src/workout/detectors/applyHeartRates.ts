import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { getQuantile, selectEvenly } from '@/utils/math';
import type { Task } from '@/utils/task';
import { MAX_RESTING_HEART_RATE, MIN_RESTING_DROP_BPM } from '../series/restingHeartRate';
import type { MotionSlice, MotionState } from './motionSlices';

const WORKOUT_STATES: readonly MotionState[] = ['active', 'easy', 'unknown'];
const PROBE_COUNT = 500;
/** Above the median, so that a long walk after the workout does not set its level. */
const WORKOUT_LEVEL_QUANTILE = 0.75;
const MIN_EFFORT_BPM = 120;
const MAX_EFFORT_DROP_BPM = 20;
/** After a stop, the heart rate falls below that of an effort sooner than this. */
const MAX_RECOVERY_MS = 180_000;
/** The heart rate shows a sprint this many slices later. */
const LAG_SLICE_COUNT = 3;
/** Indoors, GPS drift can be this many times as fast as a walk. */
const MAX_DRIFT_FACTOR = 2;

/** Returns the heart rate that `fraction` of `slices` do not pass, or null if they have none. */
export function getHeartRateQuantile(
  slices: readonly MotionSlice[],
  fraction: number,
): number | null {
  const heartRates = selectEvenly(slices, PROBE_COUNT).flatMap(({ heartRate }) => heartRate ?? []);
  return getQuantile(heartRates, fraction);
}

/** Returns the heart rates that show effort and rest for an athlete who works in `workoutSlices`. */
export function getHeartRateLevels(
  workoutSlices: readonly MotionSlice[],
): { minEffortBpm: number; maxRestingBpm: number } | null {
  const workoutBpm = getHeartRateQuantile(workoutSlices, WORKOUT_LEVEL_QUANTILE);
  if (workoutBpm === null) return null;
  return {
    minEffortBpm: Math.max(workoutBpm - MAX_EFFORT_DROP_BPM, MIN_EFFORT_BPM),
    maxRestingBpm: Math.min(workoutBpm - MIN_RESTING_DROP_BPM, MAX_RESTING_HEART_RATE),
  };
}

/** Flags each run of `still` slices in which the heart rate stays at `minEffortBpm` or above. */
function* flagStationaryEfforts(
  slices: readonly MotionSlice[],
  minEffortBpm: number,
): Task<Uint8Array> {
  const flags = new Uint8Array(slices.length);
  let startIndex = 0;
  yield* forEachInBatches(slices, ({ state, heartRate, endMs }, index) => {
    if (state !== 'still' || (heartRate ?? 0) < minEffortBpm) startIndex = index + 1;
    else if (flags[startIndex]) flags[index] = 1;
    else if (endMs - slices[startIndex].startMs >= MAX_RECOVERY_MS) {
      flags.fill(1, startIndex, index + 1);
    }
  });
  return flags;
}

/**
 * Corrects the states that the speed alone gives. Stationary exercise is no rest, a ride recorded
 * as a run is no drive, and GPS drift around a resting athlete is no effort.
 */
export function* applyHeartRates(slices: MotionSlice[], walkingSpeed: number): Task<MotionSlice[]> {
  const levels = getHeartRateLevels(
    yield* filterInBatches(slices, ({ state }) => WORKOUT_STATES.includes(state)),
  );
  if (!levels) return slices;
  const effortFlags = yield* flagStationaryEfforts(slices, levels.minEffortBpm);

  const getState = (slice: MotionSlice, index: number): MotionState => {
    const { state, speed, heartRate } = slice;
    if (state === 'still') return effortFlags[index] ? 'active' : state;
    if (state === 'paused' || speed === null || heartRate === null) return state;
    const laterBpm = slices[index + LAG_SLICE_COUNT]?.heartRate ?? heartRate;
    if (laterBpm >= levels.minEffortBpm) return 'active';
    const isResting = Math.max(heartRate, laterBpm) <= levels.maxRestingBpm;
    return isResting && speed <= walkingSpeed * MAX_DRIFT_FACTOR ? 'easy' : state;
  };
  return yield* mapInBatches(slices, (slice, index) => {
    const state = getState(slice, index);
    return state === slice.state ? slice : { ...slice, state };
  });
}
