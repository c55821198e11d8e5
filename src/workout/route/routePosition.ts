import type { Coordinate } from '@/types/coordinate';
import { findFirstIndex } from '@/utils/binarySearch';
import { wrapLongitude } from '@/utils/geo';
import { interpolateValue } from '@/utils/math';
import type { RoutePoint } from '../model/route';

interface RouteStep {
  from: RoutePoint;
  to: RoutePoint;
  /** 0 at `from` and 1 at `to`. */
  fraction: number;
}

/** Returns the points around `timeMs`, clamped to the ends. Returns null for an empty route. */
export function findRouteStep(route: readonly RoutePoint[], timeMs: number): RouteStep | null {
  if (route.length === 0) return null;
  const index = findFirstIndex(route, (point) => point.timeMs >= timeMs);
  const from = route[Math.max(index - 1, 0)];
  const to = route[Math.min(index, route.length - 1)];
  const fraction = from === to ? 0 : (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  return { from, to, fraction };
}

/** Takes the shorter way between two longitudes, also across the antimeridian. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: interpolateValue(from.lat, to.lat, fraction),
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

export function getCoordinateAtTime(
  route: readonly RoutePoint[],
  timeMs: number,
): Coordinate | null {
  const step = findRouteStep(route, timeMs);
  return step && interpolateCoordinate(step.from, step.to, step.fraction);
}
