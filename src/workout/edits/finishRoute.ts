import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { containsRange, subtractRanges } from '@/utils/timeRanges';
import { createLap, isLapOrRest, type WorkoutLap } from '../model/laps';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import type { RouteEdge } from '../route/courseRemainders';
import type { PathPoint } from '../route/path';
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

/** Returns the time at `edge` for which the workout ran on without a route. It can be empty. */
export function getUnroutedRange(content: WorkoutContent, edge: RouteEdge): TimeRange {
  const { route, pauses } = content;
  const { startMs, endMs } = getFullRange(content);
  const edgeMs = edge === 'start' ? startMs : endMs;
  const range =
    edge === 'start'
      ? { startMs, endMs: route[0].timeMs }
      : { startMs: route[route.length - 1].timeMs, endMs };
  return getActiveMs({ ...range, pauses }) > MAX_EDGE_OFFSET_MS
    ? range
    : { startMs: edgeMs, endMs: edgeMs };
}

/** Beside recorded laps, the added time is one more. `updateDependents` gives it its distance. */
function addLap(
  { laps, totals }: WorkoutContent,
  addedRanges: readonly TimeRange[],
): readonly WorkoutLap[] {
  if (!laps.some(isLapOrRest)) return laps;
  const hasDistances = totals.distance && laps.some((lap) => isLapOrRest(lap) && lap.distanceM);
  const addedLaps = addedRanges.map((range) =>
    createLap({ ...range, distanceM: hasDistances ? 0 : null }),
  );
  return [...addedLaps, ...laps].sort((first, second) => first.startMs - second.startMs);
}

/**
 * Adds a line to one end of the route, and moves that end of the workout to give it `activeMs`. The
 * added time has only a distance and a climb. Returns null if it leaves the line no time.
 */
export function* finishRoute(
  given: WorkoutContent,
  { edge, waypoints, activeMs }: RouteFinish,
): Task<RedrawnSection | null> {
  if (given.route.length < 2 || waypoints.length === 0) return null;
  const fullRange = getFullRange(given);
  const content = containsRange(given, fullRange) ? given : yield* extendWorkout(given, fullRange);
  const addedMs = activeMs - getActiveMs(content);
  const newBound =
    edge === 'start' ? { startMs: content.startMs - addedMs } : { endMs: content.endMs + addedMs };
  const range = { ...getUnroutedRange(content, edge), ...newBound };
  if (addedMs < 0 || range.endMs <= range.startMs) return null;

  const edited = {
    ...content,
    ...newBound,
    laps: addLap(content, subtractRanges(range, [content])),
  };
  return yield* redrawSection(content, edited, range, waypoints);
}
