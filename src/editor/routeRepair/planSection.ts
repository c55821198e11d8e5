import type { Coordinate } from '@/types/coordinate';
import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { clipRanges, getOverlapMs } from '@/utils/timeRanges';
import { fixSection, type SectionFix } from '@/workout/edits/fixSection';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { findCourseSection } from '@/workout/route/courseSection';
import type { PathPoint } from '@/workout/route/path';
import { getWorkoutDistance } from '@/workout/route/routeLength';
import { getDisplacementM, getRouteRange } from '@/workout/route/routeSlices';
import type { NamedCourse } from './course';
import { createRoutePlan, type RoutePlan } from './routePlan';

export type SectionMethod = 'straight' | 'draw' | 'course' | 'pause';

type InputError = 'noPositions' | 'noWaypoints' | 'noCourse' | 'offCourse';

export type SectionError = InputError | 'noActiveTime' | 'tooFast';

export interface SectionInput {
  range: TimeRange;
  method: SectionMethod;
  drawnPoints: readonly Coordinate[];
  course: NamedCourse | null;
  isPauseRemoved: boolean;
}

function hasPositions({ route }: WorkoutContent, range: TimeRange): boolean {
  return getOverlapMs(range, getRouteRange(route)) > 0;
}

/** A range before the first point or after the last has only one end, and so no straight line. */
export function getInitialMethod(content: WorkoutContent, range: TimeRange): SectionMethod {
  return hasPositions(content, range) ? 'straight' : 'draw';
}

function* followCourse(
  content: WorkoutContent,
  { range, course, isPauseRemoved }: SectionInput,
): Task<PathPoint[] | InputError> {
  if (!course) return 'noCourse';
  const distanceM = yield* getWorkoutDistance(content);
  const pauses = isPauseRemoved ? [] : clipRanges(content.pauses, range);
  const expectedM =
    (distanceM * getActiveMs({ ...range, pauses })) / getActiveMs(content) +
    sumBy(pauses, (pause) => getDisplacementM(content.route, pause));
  for (const track of course.tracks) {
    const points = yield* findCourseSection(content.route, range, track.route, expectedM);
    if (points) return points;
  }
  return 'offCourse';
}

function* listWaypoints(
  content: WorkoutContent,
  input: SectionInput,
): Task<readonly PathPoint[] | InputError> {
  const { method, range, drawnPoints } = input;
  if (method === 'course') return yield* followCourse(content, input);
  if (method === 'draw') return drawnPoints.length > 0 ? drawnPoints : 'noWaypoints';
  return hasPositions(content, range) ? [] : 'noPositions';
}

export function* planSection(
  content: WorkoutContent,
  input: SectionInput,
): Task<RoutePlan<SectionError>> {
  const { method, range, isPauseRemoved } = input;
  const waypoints = method === 'pause' ? null : yield* listWaypoints(content, input);
  if (typeof waypoints === 'string') return { error: waypoints };

  const fix: SectionFix = waypoints
    ? { method: 'line', waypoints, isPauseRemoved }
    : { method: 'pause' };
  const { startMs, endMs } = content;
  const offsets = {
    elapsedMs: endMs - startMs,
    fromMs: range.startMs - startMs,
    toMs: range.endMs - startMs,
  };
  return createRoutePlan(
    { type: 'fixSection', ...offsets, ...fix },
    yield* fixSection(content, range, fix),
  );
}
