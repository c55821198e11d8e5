import { forEachInBatches, forEachIndex } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { filterIndexes } from '../points';
import { isWorkoutGap } from './splitPoints';

const MAX_OUTLIER_COUNT = 3;
/** Route planners give every point the time of the export. */
const MAX_EQUAL_TIME_FRACTION = 0.8;

/** Each holds indexes of points. */
interface TrustedTimes {
  /** At least two, in file order, with strictly increasing times. */
  trustedIndexes: number[];
  /** Leading and trailing points whose times lie far from the rest. */
  leadingOutliers: number[];
  trailingOutliers: number[];
}

/** Returns the longest subsequence of `indexes` whose times increase strictly. */
function* findIncreasingIndexes(timesMs: Float64Array, indexes: readonly number[]): Task<number[]> {
  // `tails[length - 1]` ends the subsequence of that length that has the earliest last time.
  const tails: number[] = [];
  const predecessors = new Int32Array(timesMs.length);
  yield* forEachInBatches(indexes, (index) => {
    const timeMs = timesMs[index];
    const isLatest = tails.length === 0 || timeMs > timesMs[tails[tails.length - 1]];
    const tailIndex = isLatest
      ? tails.length
      : findFirstIndex(tails, (tail) => timesMs[tail] >= timeMs);
    if (!isLatest && timeMs === timesMs[tails[tailIndex]]) return;
    tails[tailIndex] = index;
    if (tailIndex > 0) predecessors[index] = tails[tailIndex - 1];
  });
  // Following the predecessors from the last tail turns `tails` into the longest subsequence.
  yield* forEachIndex(tails.length - 1, (stepCount) => {
    const tailIndex = tails.length - 1 - stepCount;
    tails[tailIndex - 1] = predecessors[tails[tailIndex]];
  });
  return tails;
}

/** `endIndexes` run inward from one end of the recording, and the last of them is not an outlier. */
function listOutliers(timesMs: Float64Array, endIndexes: readonly number[]): number[] {
  const innerMs = timesMs[endIndexes[endIndexes.length - 1]];
  return endIndexes.slice(
    0,
    endIndexes.findIndex((index) => !isWorkoutGap(timesMs[index], innerMs)),
  );
}

/** Selects the points whose times agree with the file order. Returns null if too few do. */
export function* findTrustedTimes(timesMs: Float64Array): Task<TrustedTimes | null> {
  const hasTime = (index: number): boolean => !Number.isNaN(timesMs[index]);
  const timedIndexes = yield* filterIndexes(timesMs.length, hasTime);
  const middleMs = timesMs[timedIndexes[Math.floor(timedIndexes.length / 2)]];
  const equalIndexes = yield* filterIndexes(timesMs.length, (index) => timesMs[index] === middleMs);
  if (equalIndexes.length >= timedIndexes.length * MAX_EQUAL_TIME_FRACTION) return null;

  const endCount = Math.min(MAX_OUTLIER_COUNT + 1, Math.ceil(timedIndexes.length / 2));
  const leadingOutliers = listOutliers(timesMs, timedIndexes.slice(0, endCount));
  const trailingOutliers = listOutliers(timesMs, timedIndexes.slice(-endCount).reverse());
  const firstIndex = timedIndexes[leadingOutliers.length];
  const endIndex = trailingOutliers.at(-1) ?? timesMs.length;
  const innerIndexes = yield* filterIndexes(
    endIndex,
    (index) => index >= firstIndex && hasTime(index),
  );
  const trustedIndexes = yield* findIncreasingIndexes(timesMs, innerIndexes);
  return trustedIndexes.length > 1 ? { trustedIndexes, leadingOutliers, trailingOutliers } : null;
}
