import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import { getPausedMs } from '../model/timeline';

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
