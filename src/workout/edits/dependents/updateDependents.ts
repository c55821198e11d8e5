import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { followCadence } from './followCadence';
import { followDistance, type DependentPart } from './followDistance';
import { followRoute, type RouteKind } from './followRoute';
import { followSportDistances } from './followSportDistances';
import { measureAlongRoute } from './measureAlongRoute';
import { restoreConsistency } from './restoreConsistency';
import { scaleDependents } from './scaleDependents';

/** How an edit changed the primary data. A cut, or a pause in a stop, needs none of these. */
interface PrimaryChange {
  /** The duration or a total was multiplied by one factor over the whole workout. */
  isScaled?: boolean;
  /** Where errors left the route. They leave the distance and the climb too, if those hold them. */
  routeRanges?: readonly TimeRange[];
  /** Where the athlete said how the route went. Each of `kinds` becomes the route's there. */
  chosenRoute?: { range: TimeRange; kinds: readonly RouteKind[] };
  /** Where the distance samples were replaced. */
  distanceRanges?: readonly TimeRange[];
  isCadenceReplaced?: boolean;
  /** Dependent parts that the edit supplied together with the distance. They stay as given. */
  givenParts?: readonly DependentPart[];
}

/** A sample or a lap that only touches a chosen range is not part of it. */
function excludeBounds({ startMs, endMs }: TimeRange): TimeRange {
  return { startMs: startMs + 1, endMs: endMs - 1 };
}

/** Updates all that depends on what differs from `before`. */
export function* updateDependents(
  before: WorkoutContent,
  edited: WorkoutContent,
  {
    isScaled,
    routeRanges,
    chosenRoute,
    distanceRanges = chosenRoute ? [excludeBounds(chosenRoute.range)] : routeRanges,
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
  if (chosenRoute) {
    for (const kind of chosenRoute.kinds)
      content = yield* measureAlongRoute(before, content, kind, chosenRoute.range);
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
  content = yield* restoreConsistency(before, content, givenParts);
  return yield* followSportDistances(before, content);
}
