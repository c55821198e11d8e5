import type { Task } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import {
  listCourseRemainders,
  type CourseRemainder,
  type RouteEdge,
} from '@/workout/route/courseRemainders';

/** A recording that lacks less of a course than this has reached its end. */
export const MIN_REMAINDER_M = 30;

/** A file or another workout whose route a repair follows. Only its positions are used. */
export interface NamedCourse {
  name: string;
  /** One for each track of a file. None is empty. */
  routes: readonly (readonly RoutePoint[])[];
}

export type RemaindersByEdge = Record<RouteEdge, readonly CourseRemainder[]>;

/** Returns what `route` can lack of the best of `courseRoutes` at each of its ends, the likeliest first. */
export function* findRemainders(
  route: readonly RoutePoint[],
  courseRoutes: NamedCourse['routes'],
): Task<RemaindersByEdge> {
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
