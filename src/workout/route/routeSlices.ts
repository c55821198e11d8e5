import type { Coordinate } from '@/types/coordinate';
import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { getDistanceM } from '@/utils/geo';
import type { RoutePoint } from '../model/route';
import { getCoordinateAtTime } from './routePosition';

/** Returns the points of `route` in the range, both ends included. */
export function sliceRoute(
  route: readonly RoutePoint[],
  { startMs, endMs }: TimeRange,
): RoutePoint[] {
  return route.slice(
    findFirstIndex(route, (point) => point.timeMs >= startMs),
    findFirstIndex(route, (point) => point.timeMs > endMs),
  );
}

/** Returns the position at `timeMs` on a `route` that is not empty. */
export function getPositionAtTime(route: readonly RoutePoint[], timeMs: number): Coordinate {
  return getCoordinateAtTime(route, timeMs) ?? route[0];
}

/** Returns the parts of the map's `lines` that lie in `range`, each ending exactly at its bounds. */
export function sliceLines(lines: readonly RoutePoint[][], range: TimeRange): Coordinate[][] {
  return lines
    .filter((line) => line[0].timeMs < range.endMs && line[line.length - 1].timeMs > range.startMs)
    .map((line) => [
      getPositionAtTime(line, range.startMs),
      ...sliceRoute(line, range),
      getPositionAtTime(line, range.endMs),
    ]);
}

/** Returns the range from the first point of a `route` that is not empty to its last. */
export function getRouteRange(route: readonly RoutePoint[]): TimeRange {
  return { startMs: route[0].timeMs, endMs: route[route.length - 1].timeMs };
}

/** Returns the straight distance between the positions at the two ends of `range`. */
export function getDisplacementM(
  route: readonly RoutePoint[],
  { startMs, endMs }: TimeRange,
): number {
  return getDistanceM(getPositionAtTime(route, startMs), getPositionAtTime(route, endMs));
}
