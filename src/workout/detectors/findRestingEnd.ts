import { millisecondsInMinute } from 'date-fns/constants';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import type { WorkoutContent } from '../model/workout';
import { getSamples } from '../series/contentSeries';
import { MAX_RESTING_HEART_RATE, MIN_RESTING_DROP_BPM } from '../series/restingHeartRate';
import { getHeartRateLevels, getHeartRateQuantile } from './applyHeartRates';
import type { TrimSuggestion } from './findings';
import { findRest } from './findRest';
import { SLICE_DURATION_MS, type MotionSlice, type MotionState } from './motionSlices';

/** Longer than a cool-down. */
const MIN_RESTING_DURATION_MS = 20 * millisecondsInMinute;
/** Longer than the rest between two sets. */
const MIN_SEPARATION_MS = 10 * millisecondsInMinute;
/** A resting heart rate is part of these. */
const LOW_INTENSITY_ACTIVITIES: readonly ActivityType[] = ['yoga', 'pilates', 'stretching'];

/** Flags each slice in which a cadence or power sensor shows movement. */
function* flagSensorMovement(content: WorkoutContent, sliceCount: number): Task<Uint8Array> {
  const flags = new Uint8Array(sliceCount);
  for (const kind of ['cadence', 'power'] as const) {
    yield* forEachInBatches(getSamples(content, kind), ({ startMs, value }) => {
      if (value > 0) flags[Math.floor((startMs - content.startMs) / SLICE_DURATION_MS)] = 1;
    });
  }
  return flags;
}

/** Where nothing recorded a speed: finds the start of the final period of resting heart rate. */
export function* findRestingEnd(
  content: WorkoutContent,
  slices: readonly MotionSlice[],
): Task<TrimSuggestion | null> {
  const hasUnknownSpeed = slices.at(-1)?.speed === null;
  if (!hasUnknownSpeed || LOW_INTENSITY_ACTIVITIES.includes(content.activityType)) return null;
  const levels = getHeartRateLevels(
    yield* filterInBatches(slices, ({ heartRate }) => (heartRate ?? 0) > MAX_RESTING_HEART_RATE),
  );
  if (!levels) return null;

  const movementFlags = yield* flagSensorMovement(content, slices.length);
  const getState = ({ state, heartRate }: MotionSlice, index: number): MotionState => {
    if (state !== 'unknown') return state;
    if ((heartRate ?? 0) >= levels.minEffortBpm) return 'active';
    if ((heartRate ?? 0) > MAX_RESTING_HEART_RATE || movementFlags[index]) return 'easy';
    // Like a pause, a time without samples neither counts as rest nor ends it.
    return heartRate === null ? 'paused' : 'still';
  };
  const states = yield* mapInBatches(slices, getState);
  const rest = yield* findRest(states.reverse(), MIN_SEPARATION_MS);
  if (!rest || rest.stillMs < MIN_RESTING_DURATION_MS) return null;

  const restIndex = slices.length - rest.endIndex;
  const workoutBpm = getHeartRateQuantile(slices.slice(0, restIndex), 0.5) ?? 0;
  const restingBpm = getHeartRateQuantile(slices.slice(restIndex), 0.5) ?? Infinity;
  if (workoutBpm - restingBpm < MIN_RESTING_DROP_BPM) return null;
  return { edge: 'end', reason: 'resting', timeMs: slices[restIndex].startMs };
}
