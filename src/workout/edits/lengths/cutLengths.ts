import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { isPoolLength, type WorkoutLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { listLengths } from '@/workout/pool/poolLengths';
import { setLengths } from './setLengths';

function isCutAt({ startMs, endMs }: TimeRange, cutMs: number): boolean {
  return startMs < cutMs && cutMs < endMs;
}

function isInFirstHalf({ startMs, endMs }: TimeRange, cutMs: number): boolean {
  return cutMs - startMs < endMs - cutMs;
}

/** Returns `cutMs`, or the nearer end of the pool length in which it lies. */
export function snapToTurn(cutMs: number, laps: readonly WorkoutLap[]): number {
  const length = laps.find((lap) => isPoolLength(lap) && isCutAt(lap, cutMs));
  if (!length) return cutMs;
  return isInFirstHalf(length, cutMs) ? length.startMs : length.endMs;
}

/**
 * Puts a length that one of `cutsMs` divides on the side of its larger part, with its whole distance.
 * No store holds part of a length: it would read back as a shorter pool.
 */
export function* keepLengthsWhole(
  content: WorkoutContent,
  cutsMs: readonly number[],
): Task<WorkoutContent> {
  const isLengthCut = cutsMs.some((cutMs) => snapToTurn(cutMs, content.laps) !== cutMs);
  if (!isLengthCut || !content.totals.distance) return content;
  const lengths = yield* mapInBatches(yield* listLengths(content), (length) => {
    const cutMs = cutsMs.find((candidateMs) => isCutAt(length, candidateMs));
    if (cutMs === undefined) return length;
    return isInFirstHalf(length, cutMs)
      ? { ...length, startMs: cutMs }
      : { ...length, endMs: cutMs };
  });
  return yield* setLengths(content, lengths);
}
