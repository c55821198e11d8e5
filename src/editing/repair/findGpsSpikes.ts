import type { RoutePoint } from '@/types/route';
import type { TimeRange, YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { getDistanceM } from '@/utils/geo';
import { listRemovedRuns, removeOutliers } from './removeOutliers';
import { getSpeedLimits } from './speedLimits';

interface GpsSpikeReport {
  /** Each runs from the last valid point to the next valid one. */
  spikes: TimeRange[];
  /** The route without the points of `spikes`. */
  cleanRoute: readonly RoutePoint[];
}

/** Ordinary position error. Without it, noise would pass a speed limit between close points. */
const POSITION_TOLERANCE_M = 15;
const MAX_SPIKE_POINT_COUNT = 30;
const MAX_SPIKE_DURATION_MS = 60_000;
/** The path through a spike is at least this many times as long as the direct line. */
const MIN_DETOUR_RATIO = 2;
/** A spike at either end of the route has no return to confirm it, so its jump must be faster. */
const ROUTE_END_SPEED_FACTOR = 3;

type Route = readonly RoutePoint[];

/** Returns false when either index is outside `route`. */
function isJump(route: Route, fromIndex: number, toIndex: number, maxSpeed: number): boolean {
  if (fromIndex < 0 || toIndex >= route.length) return false;
  const durationSec = Math.max((route[toIndex].timeMs - route[fromIndex].timeMs) / 1000, 1);
  const reachableM = maxSpeed * durationSec + POSITION_TOLERANCE_M;
  return getDistanceM(route[fromIndex], route[toIndex]) > reachableM;
}

function isBrief(route: Route, startIndex: number, endIndex: number): boolean {
  const durationMs = route[endIndex - 1].timeMs - route[startIndex].timeMs;
  return endIndex - startIndex <= MAX_SPIKE_POINT_COUNT && durationMs <= MAX_SPIKE_DURATION_MS;
}

/** A drive is too fast as well, but it does not come back. */
function isDetour(route: Route, fromIndex: number, toIndex: number, maxSpeed: number): boolean {
  if (toIndex >= route.length || isJump(route, fromIndex, toIndex, maxSpeed)) return false;
  let pathM = 0;
  for (let index = fromIndex; index < toIndex; index += 1) {
    pathM += getDistanceM(route[index], route[index + 1]);
  }
  return pathM > MIN_DETOUR_RATIO * getDistanceM(route[fromIndex], route[toIndex]);
}

/** True when the step to `index` is far too fast and, unlike in a drive, its neighbors are not. */
function isIsolatedJump(route: Route, index: number, maxSpeed: number): boolean {
  return (
    isJump(route, index - 1, index, maxSpeed * ROUTE_END_SPEED_FACTOR) &&
    !isJump(route, index - 2, index - 1, maxSpeed) &&
    !isJump(route, index, index + 1, maxSpeed)
  );
}

/** Counts the points from a jump away, at `index`, to the jump back. */
function countDetourPoints(route: Route, index: number, maxSpeed: number): number {
  for (let endIndex = index + 1; endIndex < route.length; endIndex += 1) {
    if (!isBrief(route, index, endIndex)) break;
    const isReturn = isJump(route, endIndex - 1, endIndex, maxSpeed);
    if (isReturn && isDetour(route, index - 1, endIndex, maxSpeed)) return endIndex - index;
  }
  return 0;
}

/** Counts the points that were recorded before the receiver found its true position. */
function countLeadingPoints(route: Route, maxSpeed: number): number {
  for (let index = 1; index < route.length / 2 && isBrief(route, 0, index); index += 1) {
    if (!isJump(route, index - 1, index, maxSpeed)) continue;
    const isOneWay = countDetourPoints(route, index, maxSpeed) === 0;
    return isOneWay && isIsolatedJump(route, index, maxSpeed) ? index : 0;
  }
  return 0;
}

function countTrailingPoints(route: Route, index: number, maxSpeed: number): number {
  const isNearEnd = index > route.length / 2 && isBrief(route, index, route.length);
  return isNearEnd && isIsolatedJump(route, index, maxSpeed) ? route.length - index : 0;
}

/** One stray point needs only one of its two steps to be a jump. */
function countStrayPoint(route: Route, index: number, maxSpeed: number): number {
  return isDetour(route, index - 1, index + 1, maxSpeed) ? 1 : 0;
}

function countSpikePoints(route: Route, index: number, maxSpeed: number): number {
  if (index === 0) return countLeadingPoints(route, maxSpeed);
  if (isJump(route, index - 1, index, maxSpeed)) {
    return (
      countDetourPoints(route, index, maxSpeed) ||
      countStrayPoint(route, index, maxSpeed) ||
      countTrailingPoints(route, index, maxSpeed)
    );
  }
  return isJump(route, index, index + 1, maxSpeed) ? countStrayPoint(route, index, maxSpeed) : 0;
}

/** Finds where the route briefly leaves its course faster than the activity allows. */
export async function findGpsSpikes(
  { route, activityType }: Pick<WorkoutContent, 'route' | 'activityType'>,
  yieldControl: YieldControl,
): Promise<GpsSpikeReport> {
  const { spikeSpeed } = getSpeedLimits(activityType);
  const cleanRoute = await removeOutliers(
    route,
    (points, index) => countSpikePoints(points, index, spikeSpeed),
    yieldControl,
  );
  const runs = await listRemovedRuns(route, cleanRoute, yieldControl);
  const spikes = runs.map(({ startIndex, endIndex }) => ({
    startMs: route[Math.max(startIndex - 1, 0)].timeMs,
    endMs: route[Math.min(endIndex, route.length - 1)].timeMs,
  }));
  return { spikes, cleanRoute };
}
