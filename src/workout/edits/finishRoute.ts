import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { compareStarts, containsRange, hasDuration, subtractRanges } from '@/utils/timeRanges';
import { createLap, isLapOrRest, type WorkoutLap } from '../model/laps';
import { extendLegs } from '../model/legs';
import type { RoutePoint } from '../model/route';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import type { RouteEdge } from '../route/courseRemainders';
import {
  getPathPosition,
  measurePath,
  reversePoints,
  slicePath,
  type PathPoint,
} from '../route/path';
import { getRouteRange } from '../route/routeSlices';
import { joinAnchors } from '../route/sectionAnchors';
import { getAmountInRange } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';
import { extendWorkout } from './moveEnd';
import { getFullRange } from './outsideData';
import { redrawSection, type RedrawnSection } from './section/redrawSection';

/** A device's first and last points lie within this time of its start and its stop. */
const MAX_EDGE_OFFSET_MS = 10_000;

export interface RouteFinish {
  edge: RouteEdge;
  /** In the order in which they were passed. */
  waypoints: readonly PathPoint[];
  /** The duration of the whole workout with the added part. */
  activeMs: number;
}

/** Returns the time between the route's outermost point and `edge` of the recording. */
function getEdgeRange(content: WorkoutContent, edge: RouteEdge): TimeRange {
  const { startMs, endMs } = getFullRange(content);
  const routeRange = getRouteRange(content.route);
  return edge === 'start'
    ? { startMs, endMs: routeRange.startMs }
    : { startMs: routeRange.endMs, endMs };
}

/** Returns the time at `edge` for which the workout ran on without a route. It can be empty. */
export function getUnroutedRange(content: WorkoutContent, edge: RouteEdge): TimeRange {
  const range = getEdgeRange(content, edge);
  const edgeMs = edge === 'start' ? range.startMs : range.endMs;
  return getActiveMs({ ...range, pauses: content.pauses }) > MAX_EDGE_OFFSET_MS
    ? range
    : { startMs: edgeMs, endMs: edgeMs };
}

/**
 * A device counts distance for a few seconds beyond its outermost point. This moves that much of the
 * line into the recorded route, so that it does not count twice.
 */
function* advanceRoute(
  content: WorkoutContent,
  { edge, waypoints }: RouteFinish,
): Task<{ route: readonly RoutePoint[]; waypoints: readonly PathPoint[] }> {
  function* orientOutward<Point>(points: readonly Point[]): Task<readonly Point[]> {
    return edge === 'start' ? yield* reversePoints(points) : points;
  }
  const route = yield* orientOutward(content.route);
  const lastPoint = route[route.length - 1];
  const path = yield* measurePath(
    joinAnchors({ start: lastPoint, end: null }, yield* orientOutward(waypoints)),
  );
  const countedM = getAmountInRange(
    yield* createTotalCurve(content, 'distance'),
    getEdgeRange(content, edge),
  );
  const unroutedRange = getUnroutedRange(content, edge);
  if (hasDuration(unroutedRange) || countedM === 0 || countedM >= path.lengthM)
    return { route: content.route, waypoints };

  const { lat, lon } = getPathPosition(path, countedM);
  const edgePoint = { lat, lon, timeMs: unroutedRange.startMs, altM: lastPoint.altM, hAcc: null };
  return {
    route: yield* orientOutward(route.concat(edgePoint)),
    waypoints: yield* orientOutward(yield* slicePath(path, countedM, Infinity)),
  };
}

/** Beside recorded laps, the added time is one more. `updateDependents` gives it its distance. */
function addUnmeasuredLaps(
  { laps, totals }: WorkoutContent,
  addedRanges: readonly TimeRange[],
): readonly WorkoutLap[] {
  if (!laps.some(isLapOrRest)) return laps;
  const hasDistances = totals.distance && laps.some((lap) => isLapOrRest(lap) && lap.distanceM);
  const addedLaps = addedRanges.map((range) =>
    createLap({ ...range, distanceM: hasDistances ? 0 : null }),
  );
  return [...addedLaps, ...laps].sort(compareStarts);
}

/**
 * Adds a line to one end of the route, and moves that end of the workout to give it `activeMs`. The
 * added time has only a distance and a climb. Returns null if it leaves the line no time.
 */
export function* finishRoute(
  given: WorkoutContent,
  finish: RouteFinish,
): Task<RedrawnSection | null> {
  const { edge, waypoints, activeMs } = finish;
  if (given.route.length < 2 || waypoints.length === 0) return null;
  const fullRange = getFullRange(given);
  const content = containsRange(given, fullRange) ? given : yield* extendWorkout(given, fullRange);
  const addedMs = activeMs - getActiveMs(content);
  const newBound =
    edge === 'start' ? { startMs: content.startMs - addedMs } : { endMs: content.endMs + addedMs };
  const range = { ...getUnroutedRange(content, edge), ...newBound };
  if (addedMs < 0 || range.endMs <= range.startMs) return null;

  const advanced = yield* advanceRoute(content, finish);
  const laps = addUnmeasuredLaps(content, subtractRanges(range, [content]));
  const edited = extendLegs({ ...content, ...newBound, route: advanced.route, laps }, content);
  return yield* redrawSection(content, edited, range, advanced.waypoints);
}
