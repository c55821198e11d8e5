import { getDistanceM } from '@/utils/geo';
import { getMedian, selectEvenly } from '@/utils/math';
import type { RoutePoint } from '../model/route';
import { getPositionAtTime, sliceRoute } from './routeSlices';

const PROBE_COUNT = 100;
/** Two receivers on one athlete are nearer than this most of the time. */
const MAX_SEPARATION_M = 200;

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
