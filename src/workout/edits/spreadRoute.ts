import { mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';
import { computeCumulativeDistances } from '../route/routeLength';
import { getTimeAtAmount } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';

/**
 * Returns the route of `course` with the times of `content`: each point is where the workout had
 * covered the same fraction of its distance. Without a recording of that, the pace is even.
 */
export function* spreadRoute(
  course: Pick<WorkoutContent, 'route' | 'pauses'>,
  content: WorkoutContent,
): Task<RoutePoint[]> {
  const totals = { distance: content.totals.distance || 1 };
  const curve = yield* createTotalCurve({ ...content, totals, route: [] }, 'distance');
  const distancesM = yield* computeCumulativeDistances(course.route, course.pauses);
  const lengthM = distancesM.at(-1) || 1;
  return yield* mapInBatches(course.route, ({ lat, lon, altM, hAcc }, index) => ({
    lat,
    lon,
    altM,
    hAcc,
    timeMs: getTimeAtAmount(curve, (curve.total * distancesM[index]) / lengthM),
  }));
}
