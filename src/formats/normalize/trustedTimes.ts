import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { hasTime, type RawPoint, type TimedPoint } from '../rawTrack';
import { isWorkoutGap } from './splitPoints';

const MAX_OUTLIER_COUNT = 3;
/** Route planners give every point the time of the export. */
const MAX_EQUAL_TIME_FRACTION = 0.8;

interface SequenceNode {
  point: TimedPoint;
  previous: SequenceNode | undefined;
}

interface TrustedTimes {
  /** At least two points, in file order, with strictly increasing times. */
  trustedPoints: TimedPoint[];
  /** Leading and trailing points whose times lie far from the rest. */
  leadingOutliers: TimedPoint[];
  trailingOutliers: TimedPoint[];
}

/** Returns the longest subsequence of `points` whose times increase strictly. */
function* findIncreasingPoints(points: readonly TimedPoint[]): Task<TimedPoint[]> {
  // `tails[index]` ends the subsequence of length `index + 1` that has the earliest last time.
  const tails: SequenceNode[] = [];
  const addPoint = (point: TimedPoint): void => {
    const isLatest = tails.length === 0 || point.timeMs > tails[tails.length - 1].point.timeMs;
    const index = isLatest
      ? tails.length
      : findFirstIndex(tails, (tail) => tail.point.timeMs >= point.timeMs);
    if (isLatest || point.timeMs < tails[index].point.timeMs) {
      tails[index] = { point, previous: tails[index - 1] };
    }
  };
  yield* forEachInBatches(points, addPoint);

  let node = tails[tails.length - 1];
  const takeLastPoint = (): TimedPoint => {
    const { point, previous } = node;
    node = previous ?? node;
    return point;
  };
  return (yield* mapInBatches(tails, takeLastPoint)).reverse();
}

/** `endPoints` run inward from one end of the recording, and the last of them is not an outlier. */
function countOutliers(endPoints: readonly TimedPoint[]): number {
  return endPoints.findIndex((point) => !isWorkoutGap(point, endPoints[endPoints.length - 1]));
}

/** Selects the points whose times agree with the file order. Resolves null if too few do. */
export function* findTrustedTimes(points: readonly RawPoint[]): Task<TrustedTimes | null> {
  const timedPoints: TimedPoint[] = [];
  yield* forEachInBatches(points, (point) => hasTime(point) && timedPoints.push(point));
  const middleMs = timedPoints.at(timedPoints.length / 2)?.timeMs;
  const hasMiddleTime = (point: TimedPoint): boolean => point.timeMs === middleMs;
  const equalPoints = yield* filterInBatches(timedPoints, hasMiddleTime);
  if (equalPoints.length >= timedPoints.length * MAX_EQUAL_TIME_FRACTION) return null;

  const endCount = Math.min(MAX_OUTLIER_COUNT + 1, Math.ceil(timedPoints.length / 2));
  const leadingCount = countOutliers(timedPoints.slice(0, endCount));
  const trailingCount = countOutliers(timedPoints.slice(-endCount).reverse());
  const trailingOutliers = timedPoints.splice(timedPoints.length - trailingCount);
  const leadingOutliers = timedPoints.splice(0, leadingCount);
  const trustedPoints = yield* findIncreasingPoints(timedPoints);
  return trustedPoints.length > 1 ? { trustedPoints, leadingOutliers, trailingOutliers } : null;
}
