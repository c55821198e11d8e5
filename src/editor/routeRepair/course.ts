import type { Task } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  listCourseRemainders,
  type CourseRemainder,
  type RouteEdge,
} from '@/workout/route/courseRemainders';
import { splitRouteAtPauses } from '@/workout/route/routeSegments';
import { getDisplacementM } from '@/workout/route/routeSlices';

/** A recording that lacks less of a course than this has reached its end. */
export const MIN_REMAINDER_M = 30;

/** A course that moves farther than this during a pause went on by other means, such as a ferry. */
const MAX_BRIDGED_PAUSE_M = 1000;

type CourseTrack = Pick<WorkoutContent, 'route' | 'pauses'>;

/** A file or another workout whose route a repair follows. It gives no times. */
export interface NamedCourse {
  name: string;
  /** No route is empty. */
  tracks: readonly CourseTrack[];
}

export type RemaindersByEdge = Record<RouteEdge, readonly CourseRemainder[]>;

function listConnectedRoutes({ route, pauses }: CourseTrack): RoutePoint[][] {
  const transfers = pauses.filter((pause) => getDisplacementM(route, pause) > MAX_BRIDGED_PAUSE_M);
  return splitRouteAtPauses(route, transfers);
}

/** Returns what `route` can lack of the best of `tracks` at each of its ends, the likeliest first. */
export function* findRemainders(
  route: readonly RoutePoint[],
  tracks: readonly CourseTrack[],
): Task<RemaindersByEdge> {
  const courseRoutes = tracks.flatMap(listConnectedRoutes);
  function* listRemainders(edge: RouteEdge): Task<CourseRemainder[]> {
    let longest: CourseRemainder[] = [];
    for (const courseRoute of courseRoutes) {
      const remainders = yield* listCourseRemainders(route, courseRoute, edge);
      if (getLikeliestLengthM(remainders) > getLikeliestLengthM(longest) || longest.length === 0)
        longest = remainders;
    }
    return longest;
  }
  return { start: yield* listRemainders('start'), end: yield* listRemainders('end') };
}

export function getLikeliestLengthM(remainders: readonly CourseRemainder[]): number {
  return remainders.at(0)?.lengthM ?? 0;
}
