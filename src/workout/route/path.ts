import type { Coordinate } from '@/types/coordinate';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { interpolateCoordinate } from './routePosition';

/** A point of a line without times: one that the athlete drew, or one of a course. */
export interface PathPoint extends Coordinate {
  altM?: number | null;
}

export interface MeasuredPath {
  /** Never empty. */
  points: readonly PathPoint[];
  /** The distance from the first point at each point. */
  distancesM: readonly number[];
  lengthM: number;
}

export function* measurePath(points: readonly PathPoint[]): Task<MeasuredPath> {
  let lengthM = 0;
  const distancesM = yield* mapInBatches(points, (point, index) =>
    index === 0 ? 0 : (lengthM += getDistanceM(points[index - 1], point)),
  );
  return { points, distancesM, lengthM };
}

export function reversePoints<Point>(points: readonly Point[]): Task<Point[]> {
  return mapInBatches(points, (_, index) => points[points.length - 1 - index]);
}

/** Returns the position `distanceM` along `path`, clamped to its ends. */
export function getPathPosition(
  { points, distancesM }: MeasuredPath,
  distanceM: number,
): Coordinate {
  const index = findFirstIndex(distancesM, (candidateM) => candidateM >= distanceM);
  if (index === 0) return points[0];
  if (index === points.length) return points[index - 1];
  const fraction =
    (distanceM - distancesM[index - 1]) / (distancesM[index] - distancesM[index - 1]);
  return interpolateCoordinate(points[index - 1], points[index], fraction);
}

/** Returns the points from `fromM` to `toM` along `path`, both included. */
export function slicePath(
  { points, distancesM }: MeasuredPath,
  fromM: number,
  toM: number,
): Task<PathPoint[]> {
  return filterInBatches(
    points,
    (_, index) => distancesM[index] >= fromM && distancesM[index] <= toM,
  );
}
