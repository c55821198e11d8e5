import type { Task } from '@/utils/task';
import { findGpsSpikes } from '../detectors/findGpsSpikes';
import type { CleanUpResult } from '../detectors/findings';
import type { WorkoutContent } from '../model/workout';
import { updateDependents } from './dependents/updateDependents';

/** Removes the points of each GPS spike, and with them what it added to the distance and the climb. */
export function* removeGpsSpikes(content: WorkoutContent): Task<CleanUpResult> {
  const { faults, cleanRoute } = yield* findGpsSpikes(content);
  if (faults.length === 0) return { content, faults };
  const edited = { ...content, route: cleanRoute };
  return {
    content: yield* updateDependents(content, edited, { routeRanges: faults }),
    faults,
  };
}
