import { findIndexInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { SLICE_DURATION_MS, type MotionState } from './motionSlices';

interface Rest {
  /** The index of the first slice after the rest. */
  endIndex: number;
  stillMs: number;
}

const MAX_INTERRUPTION_MS = 120_000;
/** Easy movement belongs to a rest if this many times its duration separates it from the workout. */
const MIN_SEPARATION_RATIO = 3;

/**
 * Finds the rest with which the `states` of slices begin, short interruptions included. An interruption lies at
 * least `minSeparationMs` from the workout. Returns null if no movement follows.
 */
export function* findRest(states: readonly MotionState[], minSeparationMs = 0): Task<Rest | null> {
  let rest: Rest | null = null;
  let [stillMs, separationMs, interruptionMs] = [0, 0, 0];
  const isInWorkout = (state: MotionState, index: number): boolean => {
    if (state === 'still') separationMs += SLICE_DURATION_MS;
    if (state === 'still' || state === 'paused') return false;
    stillMs += separationMs;
    if (!rest || separationMs >= Math.max(interruptionMs * MIN_SEPARATION_RATIO, minSeparationMs)) {
      rest = { endIndex: index, stillMs };
      interruptionMs = 0;
    }
    separationMs = 0;
    interruptionMs += SLICE_DURATION_MS;
    return state !== 'easy' || interruptionMs > MAX_INTERRUPTION_MS;
  };
  yield* findIndexInBatches(states, isInWorkout);
  return rest;
}
