import { getDistanceM, METERS_PER_DEGREE } from '@/utils/geo';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import type { IndexRange } from './removeOutliers';

/** Ordinary position error. Without it, noise would pass a speed limit between close points. */
const POSITION_TOLERANCE_M = 15;
const MAX_SPIKE_DURATION_MS = 120_000;
/** A spike's jumps are at least this many times as long as the offset that they leave. */
const MIN_DETOUR_RATIO = 2;
/** A spike at either end of the route has no return to confirm it, so its jump must be faster. */
const ROUTE_END_SPEED_FACTOR = 3;

export interface SpikeSearch extends Pick<WorkoutContent, 'route' | 'pauses'> {
  getMaxSpeed(startMs: number, endMs: number): number;
}

/** Returns false when either index is outside the route. */
export function isJump(
  { route, getMaxSpeed }: SpikeSearch,
  fromIndex: number,
  toIndex: number,
  speedFactor = 1,
): boolean {
  if (fromIndex < 0 || toIndex >= route.length) return false;
  const from = route[fromIndex];
  const to = route[toIndex];
  const durationSec = Math.max((to.timeMs - from.timeMs) / 1000, 1);
  const maxSpeed = getMaxSpeed(from.timeMs, to.timeMs) * speedFactor;
  const reachableM = maxSpeed * durationSec + POSITION_TOLERANCE_M;
  // This upper bound rules out almost every step without trigonometry.
  const maxDistanceM = Math.hypot(to.lat - from.lat, to.lon - from.lon) * METERS_PER_DEGREE;
  return maxDistanceM > reachableM && getDistanceM(from, to) > reachableM;
}

function getPathM({ route }: SpikeSearch, fromIndex: number, toIndex: number): number {
  let pathM = 0;
  for (let index = fromIndex; index < toIndex; index += 1) {
    pathM += getDistanceM(route[index], route[index + 1]);
  }
  return pathM;
}

function isBrief({ route }: SpikeSearch, startIndex: number, endIndex: number): boolean {
  return route[endIndex - 1].timeMs - route[startIndex].timeMs <= MAX_SPIKE_DURATION_MS;
}

/**
 * Finds the points from the jump to `startIndex` until later jumps cancel it. A drive is too fast as
 * well, but its steps do not cancel.
 */
function findDetour(search: SpikeSearch, startIndex: number): IndexRange | null {
  const { route } = search;
  const origin = route[startIndex - 1];
  // Where the jumps alone lead from `origin`.
  const offset = { lat: origin.lat, lon: origin.lon };
  let [jumpedM, traveledM, offsetM] = [0, 0, 0];
  // The offset that a return must get below.
  let maxOffsetM = Infinity;
  let detour: IndexRange | null = null;
  for (let index = startIndex; index < route.length; index += 1) {
    const [from, to] = [route[index - 1], route[index]];
    if (!isBrief(search, startIndex, index)) break;
    if (!isJump(search, index - 1, index)) {
      if (detour) break;
      traveledM += getDistanceM(from, to);
      maxOffsetM = Math.min(maxOffsetM, offsetM / MIN_DETOUR_RATIO);
      continue;
    }
    jumpedM += getDistanceM(from, to);
    offset.lat += to.lat - from.lat;
    offset.lon += to.lon - from.lon;
    offsetM = getDistanceM(origin, offset);
    if (detour && offsetM >= maxOffsetM) break;
    // The straight line that replaces the points loses the bends of the distance traveled.
    const errorM = Math.max(offsetM, traveledM - getDistanceM(origin, to));
    const isReturn = offsetM < maxOffsetM && jumpedM > MIN_DETOUR_RATIO * errorM;
    if (isReturn && !isJump(search, startIndex - 1, index)) {
      detour = { startIndex, endIndex: index };
      maxOffsetM = offsetM;
    }
  }
  return detour;
}

/** A single outlier needs only one of its two steps to be a jump. */
function findOutlierPoint(search: SpikeSearch, index: number): IndexRange | null {
  const [previous, next] = [search.route[index - 1], search.route[index + 1]];
  if (!previous || !next || isJump(search, index - 1, index + 1)) return null;
  const pathM = getPathM(search, index - 1, index + 1);
  const isOutlier = pathM > MIN_DETOUR_RATIO * getDistanceM(previous, next);
  return isOutlier ? { startIndex: index, endIndex: index + 1 } : null;
}

/** True when the receiver repeated one position for as long as the step to `index` would take. */
function isAfterSignalLoss(search: SpikeSearch, index: number): boolean {
  const { route } = search;
  const { lat, lon } = route[index - 1];
  let fixIndex = index - 1;
  while (route[fixIndex - 1]?.lat === lat && route[fixIndex - 1].lon === lon) fixIndex -= 1;
  return !isJump(search, fixIndex, index);
}

/**
 * Finds the points between an end of the route and a step to `index` that is far too fast while,
 * unlike in a drive, the next is not. A step across a pause adds no distance, so it is never one.
 */
function findOutlierEnd(search: SpikeSearch, index: number): IndexRange | null {
  const { route, pauses } = search;
  const isIsolated =
    getPausedMs(route[index - 1].timeMs, route[index].timeMs, pauses) === 0 &&
    isJump(search, index - 1, index, ROUTE_END_SPEED_FACTOR) &&
    !isJump(search, index, index + 1);
  const isLeading = index < route.length / 2;
  if (!isIsolated || (!isLeading && isAfterSignalLoss(search, index))) return null;
  const [startIndex, endIndex] = isLeading ? [0, index] : [index, route.length];
  if (endIndex - startIndex >= route.length / 2 || !isBrief(search, startIndex, endIndex))
    return null;
  // The distance traveled is lost with the points, so the jump must be the greater error.
  const isJumpLongerThanPath =
    getPathM(search, index - 1, index) > getPathM(search, startIndex, endIndex - 1);
  return isJumpLongerThanPath ? { startIndex, endIndex } : null;
}

function countSpikePoints(spike: IndexRange | null): number {
  return spike ? spike.endIndex - spike.startIndex : Infinity;
}

/** Returns the outliers that explain the jump to `index`, or null if none do. */
export function findSpikeAtJump(search: SpikeSearch, index: number): IndexRange | null {
  const spike =
    findDetour(search, index) ??
    findOutlierPoint(search, index - 1) ??
    findOutlierPoint(search, index);
  const outlierEnd = findOutlierEnd(search, index);
  if (!spike || outlierEnd?.startIndex !== 0) return spike ?? outlierEnd;
  // The valid points between an outlier start and a later spike look like a detour as well.
  const laterSpike = findDetour(search, spike.endIndex);
  return countSpikePoints(outlierEnd) + countSpikePoints(laterSpike) < countSpikePoints(spike)
    ? outlierEnd
    : spike;
}
