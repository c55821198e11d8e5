import { filterInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { subtractRanges } from '@/utils/timeRanges';
import type { TotalsByKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeElevationGain } from '@/workout/route/elevationGain';
import { sliceRoute } from '@/workout/route/routeSlices';
import { isDescentAsStated } from './summaries';

function getAltitudeChangeM(points: readonly RoutePoint[]): number {
  return (points.at(-1)?.altM ?? 0) - (points.at(0)?.altM ?? 0);
}

/**
 * After an edit, the descent is the climb less the change in altitude outside the pauses. The route
 * gives the climb of a workout that states none.
 */
export function* updateDescent(content: WorkoutContent): Task<TotalsByKind> {
  const { totals, route, pauses, passthrough } = content;
  const basis = { durationMs: getActiveMs(content), totals };
  if (totals.descent === undefined || isDescentAsStated(passthrough, basis)) return totals;
  const points = yield* filterInBatches(route, ({ altM }) => altM !== null);
  if (points.length === 0) return totals;
  const climbM = totals.elevation || (yield* computeElevationGain(points, pauses)) || 0;
  const changeM = sumBy(subtractRanges(content, pauses), (range) =>
    getAltitudeChangeM(sliceRoute(points, range)),
  );
  return { ...totals, descent: Math.max(climbM - changeM, 0) };
}
