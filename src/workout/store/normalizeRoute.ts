import { filterInBatches, mapInBatches } from '@/utils/batches';
import { clampValue, selectEvenly } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';
import { simplifyLine } from '../route/routeLines';
import type { StoreCapabilities } from './healthStore';

const CORNER_TOLERANCES_M = [2, 5, 10, 25, 50];

/**
 * Uses up to half of `maxCount` for corners, which hold the shape, and the rest for evenly spaced
 * points, which hold the pace and the altitude along straight stretches.
 */
function* reduceRoute(route: readonly RoutePoint[], maxCount: number): Task<readonly RoutePoint[]> {
  if (route.length <= maxCount) return route;
  const maxCornerCount = Math.ceil(maxCount / 2);
  let corners = route;
  for (const toleranceM of CORNER_TOLERANCES_M) {
    if (corners.length <= maxCornerCount) break;
    corners = yield* simplifyLine(corners, toleranceM);
  }
  const keptPoints = new Set(selectEvenly(corners, maxCornerCount));
  const otherPoints = yield* filterInBatches(route, (point) => !keptPoints.has(point));
  for (const point of selectEvenly(otherPoints, maxCount - keptPoints.size)) keptPoints.add(point);
  yield;
  return yield* filterInBatches(route, (point) => keptPoints.has(point));
}

/** Returns the route within the store's point limit, with increasing times inside the workout. */
export function* normalizeRoute(
  { route, startMs, endMs }: WorkoutContent,
  { maxRoutePointCount, isRouteEndExclusive, normalizePoint }: StoreCapabilities,
): Task<RoutePoint[]> {
  const maxTimeMs = isRouteEndExclusive ? endMs - 1 : endMs;
  const maxCount = Math.min(maxRoutePointCount, maxTimeMs - startMs + 1);
  const points = yield* reduceRoute(route, maxCount);

  let earliestMs = startMs;
  const constrainTime = (point: RoutePoint, index: number): RoutePoint => {
    // Each later point needs one millisecond before `maxTimeMs`.
    const latestMs = maxTimeMs - (points.length - 1 - index);
    const timeMs = clampValue(point.timeMs, earliestMs, latestMs);
    earliestMs = timeMs + 1;
    return normalizePoint(timeMs === point.timeMs ? point : { ...point, timeMs });
  };
  return yield* mapInBatches(points, constrainTime);
}
