import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { PRIMARY_SERIES_KINDS } from '@/workout/model/metrics';
import { hasPosition, type RawPoint, type RawPointField } from '../rawTrack';

const VALUE_FIELDS: readonly RawPointField[] = [
  'altM',
  'hAcc',
  'distanceM',
  ...PRIMARY_SERIES_KINDS,
];

function isSameInstant(first: RawPoint, second: RawPoint): boolean {
  if (first.timeMs !== second.timeMs || first.timeMs === null) return false;
  if (!hasPosition(first) || !hasPosition(second)) return true;
  return first.lat === second.lat && first.lon === second.lon;
}

function copyMissingFields(target: RawPoint, source: RawPoint): void {
  if (hasPosition(source)) {
    target.lat = source.lat;
    target.lon = source.lon;
  }
  for (const field of VALUE_FIELDS) target[field] ??= source[field];
}

/**
 * Merges each run of points that describe one instant into its first point. Some devices write the
 * position and the sensor values separately, and TCX repeats the point at which a lap ends.
 */
export function* mergeSimultaneousPoints(points: readonly RawPoint[]): Task<RawPoint[]> {
  const mergedPoints: RawPoint[] = [];
  const addPoint = (point: RawPoint, index: number): void => {
    const previous = mergedPoints[mergedPoints.length - 1];
    if (index > 0 && isSameInstant(previous, point)) copyMissingFields(previous, point);
    else mergedPoints.push(point);
  };
  yield* forEachInBatches(points, addPoint);
  return mergedPoints;
}
