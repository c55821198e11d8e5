import type { Task } from '@/utils/task';
import { isRouteSpreadEvenly } from '@/workout/edits/spreadRoute';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeRouteLength, getWorkoutDistance } from '@/workout/route/routeLength';
import { findRemainders, getLikeliestLengthM } from '../routeRepair/course';

/** A course that is longer than a recording by less than this fraction measured the same way. */
const MIN_MISSING_FRACTION = 0.1;

/** True when `track` is much longer than the recording of `content`, and continues it at an end. */
export function* isLongerCourse(content: WorkoutContent, track: WorkoutContent): Task<boolean> {
  if (content.route.length < 2 || track.route.length < 2) return false;
  if (yield* isRouteSpreadEvenly(content)) return false;
  const recordedM = yield* getWorkoutDistance(content);
  const minMissingM = recordedM * MIN_MISSING_FRACTION;
  if ((yield* computeRouteLength(track)) <= recordedM + minMissingM) return false;
  const { start, end } = yield* findRemainders(content.route, [track]);
  return getLikeliestLengthM(start) + getLikeliestLengthM(end) > minMissingM;
}
