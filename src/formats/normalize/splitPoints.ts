import { millisecondsInHour } from 'date-fns/constants';
import { findIndexInBatches, forEachIndex, mapInBatches } from '@/utils/batches';
import { sortInBatches } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { countPoints, filterIndexes, selectPoints, slicePoints, type Points } from '../points';
import { assertCount } from '../trackFileError';

export const MAX_WORKOUT_GAP_MS = 12 * millisecondsInHour;

interface Segment {
  startIndex: number;
  count: number;
  firstMs: number;
  /** Outliers are usually at the ends of a segment. */
  middleMs: number;
  lastMs: number;
}

/** True when the point at `index` starts a segment other than the first. */
export function isSegmentStart({ segmentIndex }: Points, index: number): boolean {
  return index > 0 && segmentIndex[index] !== segmentIndex[index - 1];
}

export function isWorkoutGap(fromMs: number, toMs: number): boolean {
  return toMs - fromMs > MAX_WORKOUT_GAP_MS || fromMs - toMs > MAX_WORKOUT_GAP_MS;
}

export function* splitAtWorkoutGaps(points: Points): Task<Points[]> {
  const { timeMs } = points;
  const isStart = (index: number): boolean =>
    index === 0 || isWorkoutGap(timeMs[index - 1], timeMs[index]);
  const startIndexes = yield* filterIndexes(timeMs.length, isStart);
  assertCount(startIndexes.length, 'workoutCount');
  const parts: Points[] = [];
  for (const [index, startIndex] of startIndexes.entries()) {
    parts.push(slicePoints(points, startIndex, startIndexes.at(index + 1)));
    yield;
  }
  return parts;
}

function createSegment({ timeMs }: Points, startIndex: number, endIndex = timeMs.length): Segment {
  return {
    startIndex,
    count: endIndex - startIndex,
    firstMs: timeMs[startIndex],
    middleMs: timeMs[Math.floor((startIndex + endIndex - 1) / 2)],
    lastMs: timeMs[endIndex - 1],
  };
}

function areSimultaneous(earlier: Segment, later: Segment): boolean {
  return later.firstMs < earlier.middleMs && later.middleMs < earlier.lastMs;
}

/**
 * Puts the segments of `points` in time order, as a merged file may list the newest first. A segment
 * that covers the same time as the one before it starts a recording of its own.
 */
export function* splitRecordings(points: Points): Task<Points[]> {
  if (points.segmentIndex[0] === points.segmentIndex.at(-1)) return [points];
  const isStart = (index: number): boolean => index === 0 || isSegmentStart(points, index);
  const startIndexes = yield* filterIndexes(countPoints(points), isStart);
  // Some loggers start a new segment at every point.
  if (startIndexes.length === countPoints(points)) return [points];
  const listedSegments = yield* mapInBatches(startIndexes, (startIndex, index) =>
    createSegment(points, startIndex, startIndexes.at(index + 1)),
  );
  const isUntimed = ({ middleMs }: Segment): boolean => Number.isNaN(middleMs);
  if ((yield* findIndexInBatches(listedSegments, isUntimed)) >= 0) return [points];
  const segments = yield* sortInBatches(
    listedSegments,
    (first, second) => first.middleMs - second.middleMs,
  );

  const recordings: Points[] = [];
  const indexes: number[] = [];
  for (const [index, segment] of segments.entries()) {
    yield* forEachIndex(segment.count, (offset) => indexes.push(segment.startIndex + offset));
    const next = segments.at(index + 1);
    if (!next || areSimultaneous(segment, next)) {
      recordings.push(yield* selectPoints(points, indexes));
      indexes.length = 0;
    }
  }
  return recordings;
}
