import type { RoutePoint } from '@/types/route';
import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { wrapLongitude } from '@/utils/geo';
import { interpolateValue } from '@/utils/math';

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

/** Returns the position at `timeMs`, interpolated and clamped to the non-empty `route`. */
export function getPointAt(route: readonly RoutePoint[], timeMs: number): RoutePoint {
  const index = findFirstIndex(route, (point) => point.timeMs >= timeMs);
  if (index === 0) return route[0];
  if (index === route.length) return route[index - 1];
  const [from, to] = [route[index - 1], route[index]];
  const fraction = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  return {
    ...from,
    timeMs,
    lat: interpolateValue(from.lat, to.lat, fraction),
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}
