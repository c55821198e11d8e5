import type { Task } from '@/utils/task';
import { findAltitudeFaults } from '../detectors/findAltitudeFaults';
import type { CleanUpResult } from '../detectors/findings';
import type { WorkoutContent } from '../model/workout';
import { DEPENDENT_PARTS } from './dependents/followDistance';
import { updateDependents } from './dependents/updateDependents';

/** Removes the wrong altitudes of the route, and with them what they added to the climb. */
export function* removeAltitudeFaults(content: WorkoutContent): Task<CleanUpResult> {
  const { faults, cleanRoute } = yield* findAltitudeFaults(content);
  if (faults.length === 0) return { content, faults };
  // The positions are the same, so all that follows the distance stays as recorded.
  const change = { routeRanges: faults, givenParts: DEPENDENT_PARTS };
  return {
    content: yield* updateDependents(content, { ...content, route: cleanRoute }, change),
    faults,
  };
}
