import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';

/** Returns the stretches of `route` between `pauses`, without the points inside a pause. */
export function splitRouteAtPauses<Point extends { timeMs: number }>(
  route: readonly Point[],
  pauses: readonly TimeRange[],
): Point[][] {
  const segments: Point[][] = [];
  let startIndex = 0;
  for (const pause of pauses) {
    const endIndex = findFirstIndex(route, (point) => point.timeMs > pause.startMs);
    segments.push(route.slice(startIndex, endIndex));
    startIndex = findFirstIndex(route, (point) => point.timeMs >= pause.endMs);
  }
  segments.push(route.slice(startIndex));
  return segments.filter((segment) => segment.length > 0);
}
