import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';

export interface Reading {
  startMs: number;
  value: number;
}

/** Readings of a quantity that can only change at a limited rate. */
export interface RateLimitedSignal<Item extends Reading> {
  readings: readonly Item[];
  /** Returns the most that the quantity can change between two neighboring readings. */
  getMaxChange: (durationSec: number, from: Item, to: Item) => number;
  /** No jump begins with a slower change per second. This skips most calls of `getMaxChange`. */
  safeRate: number;
  /** How far noise can take a change beyond `getMaxChange`. */
  tolerance: number;
}

/** An impossible change, in one step or as a ramp of several. */
export interface Jump {
  fromIndex: number;
  toIndex: number;
  change: number;
}

/** A recorder can repeat a value for this long before its sensor gives the next. */
const MAX_PLATEAU_MS = 5000;
const MAX_RAMP_MS = 300_000;
const MIN_STEP_SEC = 0.1;

/**
 * Follows the signal from `fromIndex` in `direction` (1 is up, -1 is down) for as long as it changes
 * faster than `rateFraction` of its limit. `excess` is how much of the change lies beyond that.
 */
export function measureRamp<Item extends Reading>(
  { readings, getMaxChange }: RateLimitedSignal<Item>,
  fromIndex: number,
  direction: number,
  rateFraction = 1,
): { toIndex: number; excess: number } {
  let ramp = { toIndex: fromIndex, excess: 0 };
  let excess = 0;
  for (let index = fromIndex + 1; index < readings.length; index += 1) {
    const from = readings[index - 1];
    const to = readings[index];
    const durationSec = Math.max((to.startMs - from.startMs) / 1000, MIN_STEP_SEC);
    const maxChange = getMaxChange(durationSec, from, to);
    excess += direction * (to.value - from.value) - rateFraction * maxChange;
    if (excess > ramp.excess) ramp = { toIndex: index, excess };
    const isLevel = to.startMs - readings[ramp.toIndex].startMs >= MAX_PLATEAU_MS;
    if (excess <= 0 || isLevel || to.startMs - readings[fromIndex].startMs > MAX_RAMP_MS) break;
  }
  return ramp;
}

export function* findJumps<Item extends Reading>(signal: RateLimitedSignal<Item>): Task<Jump[]> {
  const { readings, safeRate, tolerance } = signal;
  const jumps: Jump[] = [];
  let lastJumpEndIndex = 0;
  yield* forEachInBatches(readings, (to, index) => {
    if (index <= lastJumpEndIndex) return;
    const from = readings[index - 1];
    const step = to.value - from.value;
    const safeStep = (safeRate * (to.startMs - from.startMs)) / 1000;
    if (step <= safeStep && step >= -safeStep) return;
    const { toIndex, excess } = measureRamp(signal, index - 1, Math.sign(step));
    if (excess <= tolerance) return;
    jumps.push({ fromIndex: index - 1, toIndex, change: readings[toIndex].value - from.value });
    lastJumpEndIndex = toIndex;
  });
  return jumps;
}
