import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { followCadence } from './followCadence';
import { followDistance, type DependentPart } from './followDistance';
import { followRoute } from './followRoute';
import { restoreConsistency } from './restoreConsistency';
import { scaleDependents } from './scaleDependents';

/** How an edit changed the primary data. A cut or a new pause needs none of these. */
interface PrimaryChange {
  /** The duration or a total was multiplied by one factor over the whole workout. */
  isScaled?: boolean;
  /** Where the route was changed. The distance and the climb follow it there. */
  routeRanges?: readonly TimeRange[];
  /** Where the distance samples were replaced. */
  distanceRanges?: readonly TimeRange[];
  isCadenceReplaced?: boolean;
  /** Dependent parts that the edit supplied together with the distance. They stay as given. */
  givenParts?: readonly DependentPart[];
}

/** The last step of every edit: updates all that depends on what differs from `before`. */
export function* updateDependents(
  before: WorkoutContent,
  edited: WorkoutContent,
  {
    isScaled,
    routeRanges,
    distanceRanges = routeRanges,
    isCadenceReplaced,
    givenParts = [],
  }: PrimaryChange = {},
): Task<WorkoutContent> {
  let content = edited;
  if (isScaled) content = yield* scaleDependents(before, content);
  if (isCadenceReplaced) content = yield* followCadence(before, content);
  if (routeRanges) {
    content = yield* followRoute(before, content, 'distance', routeRanges);
    content = yield* followRoute(before, content, 'elevation', routeRanges);
  }
  if (distanceRanges) {
    // A watch that filters GPS errors has right laps along a wrong route.
    const isDistanceKept = routeRanges && content.totals.distance === before.totals.distance;
    content = yield* followDistance(
      content,
      distanceRanges,
      isDistanceKept ? [...givenParts, 'laps'] : givenParts,
    );
  }
  return yield* restoreConsistency(before, content, givenParts);
}
