import { getDistanceM } from '@/utils/geo';
import { getMedian, selectEvenly } from '@/utils/math';
import { getOverlapMs } from '@/utils/timeRanges';
import type { RoutePoint } from '../model/route';
import { getPositionAtTime, getRouteRange, sliceRoute } from './routeSlices';

const PROBE_COUNT = 100;
/** Two receivers on one athlete are nearer than this most of the time. */
const MAX_SEPARATION_M = 200;
const MAX_GPS_ERROR_M = 30;

/** Returns the median distance from a point of `route` to where `otherRoute` is at that time. */
function getSeparationM(
  route: readonly RoutePoint[],
  otherRoute: readonly RoutePoint[],
  offsetMs: number,
): number {
  if (otherRoute.length === 0) return 0;
  const range = {
    startMs: otherRoute[0].timeMs + offsetMs,
    endMs: otherRoute[otherRoute.length - 1].timeMs + offsetMs,
  };
  const probes = selectEvenly(sliceRoute(route, range), PROBE_COUNT);
  return (
    getMedian(
      probes.map((point) =>
        getDistanceM(point, getPositionAtTime(otherRoute, point.timeMs - offsetMs)),
      ),
    ) ?? 0
  );
}

/**
 * True when the routes are in different places at the same time, once `offsetMs` is added to the
 * times of `second`. It is measured from both, so that a dropout in one does not count.
 */
export function areRoutesApart(
  first: readonly RoutePoint[],
  second: readonly RoutePoint[],
  offsetMs = 0,
): boolean {
  return (
    Math.min(getSeparationM(first, second, offsetMs), getSeparationM(second, first, -offsetMs)) >
    MAX_SEPARATION_M
  );
}

/** True when both routes exist, and differ at the same time by no more than GPS errors. */
export function areRoutesTogether(
  first: readonly RoutePoint[],
  second: readonly RoutePoint[],
): boolean {
  if (first.length === 0 || second.length === 0) return false;
  const isSharingTime = getOverlapMs(getRouteRange(first), getRouteRange(second)) > 0;
  return isSharingTime && getSeparationM(first, second, 0) <= MAX_GPS_ERROR_M;
}
