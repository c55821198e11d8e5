import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import { isAutoPause } from '../model/laps';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import type { PathPoint } from '../route/path';
import { getPositionAtTime, getRouteRange } from '../route/routeSlices';
import { createTotalCurve } from '../series/totalCurve';
import type { RouteKind } from './dependents/followRoute';
import { updateDependents } from './dependents/updateDependents';
import { redrawAroundPauses } from './section/redrawAroundPauses';
import type { RedrawnSection } from './section/redrawSection';
import { setTotals } from './setTotal';
import { isRouteSpreadEvenly, spreadRoute } from './spreadRoute';

/** A line without waypoints is straight. `isPauseRemoved` makes the paused time in it active. */
export type SectionFix =
  | { method: 'pause' }
  | { method: 'line'; waypoints: readonly PathPoint[]; isPauseRemoved: boolean };

/** The route's points and the sensors' samples stay, and count for nothing while it is paused. */
function* pauseSection(content: WorkoutContent, range: TimeRange): Task<RedrawnSection | null> {
  const edited = { ...content, pauses: mergeRanges([...content.pauses, range]) };
  if (getActiveMs(edited) === 0) return null;
  const kinds: RouteKind[] = [];
  for (const kind of ['distance', 'elevation'] as const) {
    // A total that the route contradicts already excludes this section, such as a lift ride.
    if ((yield* createTotalCurve(content, kind)).resolution !== 'none') kinds.push(kind);
  }
  return {
    content: yield* updateDependents(content, edited, { chosenRoute: { range, kinds } }),
    range,
    lengthM: 0,
    isPaceRecorded: false,
  };
}

function removePauses(content: WorkoutContent, range: TimeRange): WorkoutContent {
  return {
    ...content,
    pauses: content.pauses.flatMap((pause) => subtractRanges(pause, [range])),
    laps: content.laps.filter((lap) => !isAutoPause(lap) || getOverlapMs(lap, range) === 0),
  };
}

/** Generated times say nothing of when the athlete was where, so the new route is spread again. */
function* regenerateRouteTimes(
  before: WorkoutContent,
  redrawn: WorkoutContent,
): Task<WorkoutContent> {
  const content = yield* setTotals({ ...before, pauses: redrawn.pauses }, redrawn.totals);
  return { ...content, route: yield* spreadRoute(redrawn, content) };
}

/**
 * Changes the route in `range`, and with it the distance and the climb of that time. Returns null if
 * `content` has no route, or if a line or the workout would be left without active time.
 */
export function* fixSection(
  content: WorkoutContent,
  range: TimeRange,
  fix: SectionFix,
): Task<RedrawnSection | null> {
  if (fix.method === 'pause') return yield* pauseSection(content, range);
  const { route } = content;
  if (route.length < 2) return null;

  // A straight line has no positions beyond the recorded ones.
  const isStraight = fix.waypoints.length === 0;
  const lineRange = isStraight ? clipRange(range, getRouteRange(route)) : range;
  const waypoints = isStraight
    ? [getPositionAtTime(route, range.startMs), getPositionAtTime(route, range.endMs)]
    : fix.waypoints;
  const edited = fix.isPauseRemoved ? removePauses(content, lineRange) : content;
  if (getActiveMs({ ...lineRange, pauses: edited.pauses }) <= 0) return null;

  const section = yield* redrawAroundPauses(content, edited, lineRange, waypoints);
  const isUntimed = yield* isRouteSpreadEvenly(content);
  return isUntimed
    ? { ...section, content: yield* regenerateRouteTimes(content, section.content) }
    : section;
}
