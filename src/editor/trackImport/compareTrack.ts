import { getDistanceM } from '@/utils/geo';
import { selectEvenly } from '@/utils/math';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs } from '@/utils/timeRanges';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import type { TrackContent } from './trackContent';

const ROUTE_PROBE_COUNT = 50;
const SAME_POINT_TOLERANCE_M = 1;
/** Two measurements of one distance differ by less than this fraction by chance. */
const DISTANCE_TOLERANCE = 0.02;

/** True for a route and its own export. */
export function isSameRoute(
  route: readonly RoutePoint[],
  fileRoute: readonly RoutePoint[],
): boolean {
  const [probes, fileProbes] = [route, fileRoute].map((points) =>
    selectEvenly(points, ROUTE_PROBE_COUNT),
  );
  const isSamePoint = (point: RoutePoint, index: number): boolean =>
    getDistanceM(point, fileProbes[index]) < SAME_POINT_TOLERANCE_M &&
    Math.abs((point.altM ?? 0) - (fileProbes[index].altM ?? 0)) < SAME_POINT_TOLERANCE_M;
  return route.length > 0 && route.length === fileRoute.length && probes.every(isSamePoint);
}

function getRelativeDifference(first: number, second: number): number {
  return Math.abs(first - second) / Math.max(first, second, 1);
}

export function hasOtherDistance(content: WorkoutContent, track: WorkoutContent): boolean {
  return (
    getRelativeDifference(content.totals.distance ?? 0, track.totals.distance ?? 0) >
    DISTANCE_TOLERANCE
  );
}

/**
 * True when `track` recorded this athlete during this workout. Another athlete's file of the same
 * race has the same total distance, but not over the time that both cover.
 */
export function* isSameEffort(content: WorkoutContent, track: TrackContent): Task<boolean> {
  if (track.timing !== 'real' || getOverlapMs(content, track) === 0) return false;
  if (!content.totals.distance || !track.totals.distance || hasOtherDistance(content, track))
    return true;
  const overlap = clipRange(track, content);
  const ownM = getAmountInRange(yield* createTotalCurve(content, 'distance'), overlap);
  const fileM = getAmountInRange(yield* createTotalCurve(track, 'distance'), overlap);
  return (
    getRelativeDifference((ownM / content.totals.distance) * track.totals.distance, fileM) <=
    DISTANCE_TOLERANCE
  );
}
