import type { Task } from '@/utils/task';
import {
  findJumps,
  measureRamp,
  type Jump,
  type Reading,
  type RateLimitedSignal,
} from './findJumps';
import type { IndexRange } from './removeOutliers';

/** Readings that a jump separates from the level around them. */
interface Excursion extends IndexRange {
  /**
   * - `abrupt`: it begins and ends with a jump.
   * - `gradualStart`, `gradualEnd`: only its other side is a jump.
   * - `edge`: it reaches the first or the last reading.
   */
  shape: 'abrupt' | 'gradualStart' | 'gradualEnd' | 'edge';
  /** The values at the two ends of the jump. */
  outerValue: number;
  innerValue: number;
}

/** `durationMs` runs from the first reading of `excursion` to its last. */
export type FaultPredicate = (excursion: Excursion, durationMs: number) => boolean;

const MAX_EXCURSION_MS = 300_000;
/** An excursion has ended when less than this fraction of its jump is left. */
const RETURN_FRACTION = 0.25;
const ABRUPT_RETURN_FRACTION = 0.5;
/** A sensor settles ever more slowly, so its ramp is followed down to this fraction of the limit. */
const SETTLING_RATE_FRACTION = 0.25;

/** Returns the excursion from the jump at `jumpIndex` to the later jump that cancels it. */
function findAbruptExcursion(
  readings: readonly Reading[],
  jumps: readonly Jump[],
  jumpIndex: number,
): Excursion | null {
  const startIndex = jumps[jumpIndex].fromIndex + 1;
  const outerValue = readings[startIndex - 1].value;
  let offset = 0;
  let peakOffset = 0;
  for (let index = jumpIndex; index < jumps.length; index += 1) {
    const { toIndex, change } = jumps[index];
    if (readings[toIndex - 1].startMs - readings[startIndex].startMs > MAX_EXCURSION_MS) break;
    offset += change;
    if (Math.abs(offset) > Math.abs(peakOffset)) peakOffset = offset;
    if (Math.abs(offset / peakOffset) < ABRUPT_RETURN_FRACTION) {
      const innerValue = outerValue + peakOffset;
      return { shape: 'abrupt', startIndex, endIndex: toIndex, outerValue, innerValue };
    }
  }
  return null;
}

/** Follows the readings from one end of a jump through its other end, until their level is back. */
function findOneSidedExcursion(
  readings: readonly Reading[],
  outerIndex: number,
  innerIndex: number,
): Excursion | null {
  const step = Math.sign(innerIndex - outerIndex);
  const [outerValue, innerValue] = [readings[outerIndex].value, readings[innerIndex].value];
  const isInside = ({ value }: Reading): boolean =>
    (value - outerValue) / (innerValue - outerValue) >= RETURN_FRACTION;
  const firstMs = readings[outerIndex + step].startMs;
  let index = innerIndex;
  for (; readings[index] && isInside(readings[index]); index += step) {
    if (Math.abs(readings[index].startMs - firstMs) > MAX_EXCURSION_MS) return null;
  }
  const [startIndex, endIndex] = [Math.min(outerIndex, index) + 1, Math.max(outerIndex, index)];
  const excursion = { startIndex, endIndex, outerValue, innerValue };
  if (readings[index]) return { ...excursion, shape: step > 0 ? 'gradualEnd' : 'gradualStart' };
  return endIndex - startIndex < readings.length / 2 ? { ...excursion, shape: 'edge' } : null;
}

/** Returns the excursions that the jump at `jumpIndex` can belong to, the likeliest first. */
function listCandidates<Item extends Reading>(
  signal: RateLimitedSignal<Item>,
  jumps: readonly Jump[],
  jumpIndex: number,
): Excursion[] {
  const { fromIndex, toIndex, change } = jumps[jumpIndex];
  const settling = measureRamp(signal, fromIndex, Math.sign(change), SETTLING_RATE_FRACTION);
  return [
    findAbruptExcursion(signal.readings, jumps, jumpIndex),
    findOneSidedExcursion(signal.readings, settling.toIndex, fromIndex),
    findOneSidedExcursion(signal.readings, fromIndex, toIndex),
  ].filter((excursion) => excursion !== null);
}

/** Returns the excursions of `signal` that `isFault` accepts, at most one for each jump. */
export function* findExcursions<Item extends Reading>(
  signal: RateLimitedSignal<Item>,
  isFault: FaultPredicate,
): Task<IndexRange[]> {
  const { readings } = signal;
  const getDurationMs = ({ startIndex, endIndex }: IndexRange): number =>
    readings[endIndex - 1].startMs - readings[startIndex].startMs;
  const jumps = yield* findJumps(signal);
  const faults: IndexRange[] = [];
  for (const [jumpIndex, { fromIndex }] of jumps.entries()) {
    if (fromIndex < (faults.at(-1)?.endIndex ?? 0)) continue;
    const fault = listCandidates(signal, jumps, jumpIndex).find((excursion) =>
      isFault(excursion, getDurationMs(excursion)),
    );
    if (fault) faults.push(fault);
    yield;
  }
  return faults;
}
