import { findIndexInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs, mergeRanges } from '@/utils/timeRanges';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { areRoutesTogether } from '@/workout/route/routeSeparation';
import { getAmountInRange } from '@/workout/series/curve';
import { createTotalCurve } from '@/workout/series/totalCurve';
import type { TrackContent } from './trackContent';

const SAME_POINT_TOLERANCE_M = 1;
/** FIT holds whole seconds. */
const SAME_TIME_TOLERANCE_MS = 2000;
/** Two measurements of one distance differ by less than this fraction by chance. */
const DISTANCE_TOLERANCE = 0.02;
/** Two athletes' devices measure one course within this fraction. */
const COURSE_TOLERANCE = 0.1;
/** A track that covers less than this fraction of a workout lacks a part of it. */
const MIN_COVERED_FRACTION = 0.95;

/** True for a route and its own export, whatever its start. One spike makes it another route. */
export function* isSameRoute(
  route: readonly RoutePoint[],
  fileRoute: readonly RoutePoint[],
): Task<boolean> {
  if (route.length === 0 || route.length !== fileRoute.length) return false;
  const offsetMs = fileRoute[0].timeMs - route[0].timeMs;
  const isOtherPoint = (point: RoutePoint, index: number): boolean =>
    getDistanceM(point, fileRoute[index]) > SAME_POINT_TOLERANCE_M ||
    Math.abs((point.altM ?? 0) - (fileRoute[index].altM ?? 0)) > SAME_POINT_TOLERANCE_M ||
    Math.abs(point.timeMs + offsetMs - fileRoute[index].timeMs) > SAME_TIME_TOLERANCE_MS;
  return (yield* findIndexInBatches(route, isOtherPoint)) === -1;
}

export function getRelativeDifference(first: number, second: number): number {
  return Math.abs(first - second) / Math.max(first, second, 1);
}

export function hasOtherDistance(content: WorkoutContent, track: WorkoutContent): boolean {
  return (
    getRelativeDifference(content.totals.distance ?? 0, track.totals.distance ?? 0) >
    DISTANCE_TOLERANCE
  );
}

export function coversWorkout(track: WorkoutContent, content: WorkoutContent): boolean {
  const overlap = clipRange(track, content);
  const pauses = mergeRanges([...content.pauses, ...track.pauses]);
  return getActiveMs({ ...overlap, pauses }) >= getActiveMs(content) * MIN_COVERED_FRACTION;
}

/** True when `track` has a distance outside the times of `content`. */
export function* addsDistance(content: WorkoutContent, track: WorkoutContent): Task<boolean> {
  const curve = yield* createTotalCurve(track, 'distance');
  const addedM = curve.total - getAmountInRange(curve, clipRange(content, track));
  return addedM > (content.totals.distance ?? 0) * DISTANCE_TOLERANCE;
}

/**
 * True when `track` recorded this athlete during this workout. Another athlete's file of the same
 * race has about the same total distance, but not over the time that both cover.
 */
export function* isSameEffort(content: WorkoutContent, track: TrackContent): Task<boolean> {
  if (track.timing !== 'real' || getOverlapMs(content, track) === 0) return false;
  const [ownTotalM, fileTotalM] = [content.totals.distance, track.totals.distance];
  if (!ownTotalM || !fileTotalM || areRoutesTogether(content.route, track.route)) return true;
  const totalDifference = getRelativeDifference(ownTotalM, fileTotalM);
  if (totalDifference > COURSE_TOLERANCE) return true;

  const overlap = clipRange(track, content);
  const ownM = getAmountInRange(yield* createTotalCurve(content, 'distance'), overlap);
  const fileM = getAmountInRange(yield* createTotalCurve(track, 'distance'), overlap);
  // Each has a part that the other lacks, so a route may be that of a later starter.
  if (Math.max(ownM / ownTotalM, fileM / fileTotalM) < 1 - DISTANCE_TOLERANCE)
    return track.route.length === 0;
  const hasSameProgress =
    getRelativeDifference((ownM / ownTotalM) * fileTotalM, fileM) <= DISTANCE_TOLERANCE;
  const hasOneStoppedEarly =
    totalDifference > Math.max(DISTANCE_TOLERANCE, getRelativeDifference(ownM, fileM));
  return hasSameProgress || hasOneStoppedEarly;
}
