import { millisecondsInHour } from 'date-fns/constants';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { RawPoint, TimedPoint } from '../rawTrack';

const MAX_WORKOUT_GAP_MS = 12 * millisecondsInHour;
/** Sorting is synchronous. A file with more segments is read in file order. */
const MAX_SORTED_SEGMENT_COUNT = 500;

function* splitPoints<Point>(
  points: readonly Point[],
  isBoundary: (from: Point, to: Point) => boolean,
): Task<Point[][]> {
  const parts: Point[][] = [];
  const addPoint = (point: Point, index: number): void => {
    if (index === 0 || isBoundary(points[index - 1], point)) parts.push([point]);
    else parts[parts.length - 1].push(point);
  };
  yield* forEachInBatches(points, addPoint);
  return parts;
}

export function isSegmentBoundary(from: RawPoint, to: RawPoint): boolean {
  return from.segmentIndex !== to.segmentIndex;
}

export function isWorkoutGap(from: TimedPoint, to: TimedPoint): boolean {
  return Math.abs(to.timeMs - from.timeMs) > MAX_WORKOUT_GAP_MS;
}

export function* splitAtWorkoutGaps(points: readonly TimedPoint[]): Task<TimedPoint[][]> {
  return yield* splitPoints(points, isWorkoutGap);
}

/** Returns the time at `fraction` of the segment's points, or NaN if that point has none. */
function getSegmentTimeMs(segment: readonly RawPoint[], fraction: number): number {
  return segment[Math.floor((segment.length - 1) * fraction)].timeMs ?? NaN;
}

/** Outliers are usually at the ends of a segment. */
function getMiddleTimeMs(segment: readonly RawPoint[]): number {
  return getSegmentTimeMs(segment, 0.5);
}

function areSimultaneous(earlier: readonly RawPoint[], later: readonly RawPoint[]): boolean {
  return (
    getSegmentTimeMs(later, 0) < getMiddleTimeMs(earlier) &&
    getMiddleTimeMs(later) < getSegmentTimeMs(earlier, 1)
  );
}

/**
 * Puts the segments of `points` in time order, as a merged file may list the newest first. A segment
 * that covers the same time as the one before it starts a recording of its own.
 */
export function* splitRecordings(points: readonly RawPoint[]): Task<(readonly RawPoint[])[]> {
  const segments = yield* splitPoints(points, isSegmentBoundary);
  if (segments.length === 1 || segments.length > MAX_SORTED_SEGMENT_COUNT) return [points];
  if (segments.map(getMiddleTimeMs).some(Number.isNaN)) return [points];
  segments.sort((first, second) => getMiddleTimeMs(first) - getMiddleTimeMs(second));

  const recordings: RawPoint[][] = [];
  for (const [index, segment] of segments.entries()) {
    if (index === 0 || areSimultaneous(segments[index - 1], segment)) recordings.push([]);
    const recording = recordings[recordings.length - 1];
    yield* forEachInBatches(segment, (point) => recording.push(point));
  }
  return recordings;
}
