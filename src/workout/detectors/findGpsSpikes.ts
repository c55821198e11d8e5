import type { TimeRange } from '@/types/time';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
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

interface SpikeSearch extends Pick<WorkoutContent, 'route' | 'pauses'> {
  maxSpeed: number;
}

/** Returns false when either index is outside the route. */
function isJump({ route, maxSpeed }: SpikeSearch, fromIndex: number, toIndex: number): boolean {
  if (fromIndex < 0 || toIndex >= route.length) return false;
  const durationSec = Math.max((route[toIndex].timeMs - route[fromIndex].timeMs) / 1000, 1);
  const reachableM = maxSpeed * durationSec + POSITION_TOLERANCE_M;
  return getDistanceM(route[fromIndex], route[toIndex]) > reachableM;
}

function isWithinSpikeLimits(
  { route }: SpikeSearch,
  startIndex: number,
  endIndex: number,
): boolean {
  const durationMs = route[endIndex - 1].timeMs - route[startIndex].timeMs;
  return endIndex - startIndex <= MAX_SPIKE_POINT_COUNT && durationMs <= MAX_SPIKE_DURATION_MS;
}

/** A drive is too fast as well, but it does not come back. */
function isDetour(search: SpikeSearch, fromIndex: number, toIndex: number): boolean {
  const { route } = search;
  if (toIndex >= route.length || isJump(search, fromIndex, toIndex)) return false;
  let pathM = 0;
  for (let index = fromIndex; index < toIndex; index += 1) {
    pathM += getDistanceM(route[index], route[index + 1]);
  }
  return pathM > MIN_DETOUR_RATIO * getDistanceM(route[fromIndex], route[toIndex]);
}

/**
 * True when the step to `index` is far too fast and, unlike in a drive, its neighbors are not.
 * A step across a pause adds no distance, so it is never one.
 */
function isIsolatedJump(search: SpikeSearch, index: number): boolean {
  const { route, pauses, maxSpeed } = search;
  return (
    getPausedMs(route[index - 1].timeMs, route[index].timeMs, pauses) === 0 &&
    isJump({ ...search, maxSpeed: maxSpeed * ROUTE_END_SPEED_FACTOR }, index - 1, index) &&
    !isJump(search, index - 2, index - 1) &&
    !isJump(search, index, index + 1)
  );
}

/** Counts the points from a jump away, at `index`, to the jump back. */
function countDetourPoints(search: SpikeSearch, index: number): number {
  for (let endIndex = index + 1; endIndex < search.route.length; endIndex += 1) {
    if (!isWithinSpikeLimits(search, index, endIndex)) break;
    const isReturn = isJump(search, endIndex - 1, endIndex);
    if (isReturn && isDetour(search, index - 1, endIndex)) return endIndex - index;
  }
  return 0;
}

/** Counts the points that were recorded before the receiver found its true position. */
function countLeadingPoints(search: SpikeSearch): number {
  for (
    let index = 1;
    index < search.route.length / 2 && isWithinSpikeLimits(search, 0, index);
    index += 1
  ) {
    if (!isJump(search, index - 1, index)) continue;
    const isOneWay = countDetourPoints(search, index) === 0;
    return isOneWay && isIsolatedJump(search, index) ? index : 0;
  }
  return 0;
}

function countTrailingPoints(search: SpikeSearch, index: number): number {
  const pointCount = search.route.length;
  const isNearEnd = index > pointCount / 2 && isWithinSpikeLimits(search, index, pointCount);
  return isNearEnd && isIsolatedJump(search, index) ? pointCount - index : 0;
}

/** One stray point needs only one of its two steps to be a jump. */
function countSingleOutlier(search: SpikeSearch, index: number): number {
  return isDetour(search, index - 1, index + 1) ? 1 : 0;
}

function countSpikePoints(search: SpikeSearch, index: number): number {
  if (index === 0) return countLeadingPoints(search);
  if (isJump(search, index - 1, index)) {
    return (
      countDetourPoints(search, index) ||
      countSingleOutlier(search, index) ||
      countTrailingPoints(search, index)
    );
  }
  return isJump(search, index, index + 1) ? countSingleOutlier(search, index) : 0;
}

/** Finds where the route briefly leaves its course faster than the activity allows. */
export function* findGpsSpikes({
  route,
  pauses,
  activityType,
}: WorkoutContent): Task<GpsSpikeReport> {
  const maxSpeed = getSpeedLimits(activityType).spikeSpeed;
  const cleanRoute = yield* removeOutliers(route, (points, index) =>
    countSpikePoints({ route: points, pauses, maxSpeed }, index),
  );
  const runs = yield* listRemovedRuns(route, cleanRoute);
  const spikes = runs.map(({ startIndex, endIndex }) => ({
    startMs: route[Math.max(startIndex - 1, 0)].timeMs,
    endMs: route[Math.min(endIndex, route.length - 1)].timeMs,
  }));
  return { spikes, cleanRoute };
}
