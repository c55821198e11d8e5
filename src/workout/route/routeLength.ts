import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import type { RoutePoint } from '../model/route';
import { getPausedMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { computeCumulativeClimbs } from './elevationGain';

/** More than a stationary GPS receiver drifts. */
export const MAX_STATIONARY_DISTANCE_M = 100;

/** Returns the distance from the start at each point. A step across a pause adds none. */
export function* computeCumulativeDistances(
  route: readonly RoutePoint[],
  pauses: readonly TimeRange[],
): Task<number[]> {
  let distanceM = 0;
  const addStep = (point: RoutePoint, index: number): number => {
    if (index === 0) return 0;
    const previous = route[index - 1];
    const isPaused = getPausedMs(previous.timeMs, point.timeMs, pauses) > 0;
    if (!isPaused) distanceM += getDistanceM(previous, point);
    return distanceM;
  };
  return yield* mapInBatches(route, addStep);
}

export function* computeRouteLength({
  route,
  pauses,
}: Pick<WorkoutContent, 'route' | 'pauses'>): Task<number> {
  return (yield* computeCumulativeDistances(route, pauses)).at(-1) ?? 0;
}

/** A workout without a stated distance is as long as its route. */
export function* getWorkoutDistance(
  content: Pick<WorkoutContent, 'route' | 'pauses' | 'totals'>,
): Task<number> {
  return content.totals.distance || (yield* computeRouteLength(content));
}

/** Returns the distance or the climb from each point to the next. */
export function* listRouteSteps(
  { route, pauses }: Pick<WorkoutContent, 'route' | 'pauses'>,
  kind: 'distance' | 'elevation',
): Task<MetricSample[]> {
  const computeAmounts = kind === 'distance' ? computeCumulativeDistances : computeCumulativeClimbs;
  const amounts = yield* computeAmounts(route, pauses);
  return yield* mapInBatches(route.slice(1), ({ timeMs }, index) => ({
    startMs: route[index].timeMs,
    endMs: timeMs,
    value: amounts[index + 1] - amounts[index],
  }));
}
