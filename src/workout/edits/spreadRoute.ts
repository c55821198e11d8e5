import { filterInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { RoutePoint } from '../model/route';
import type { WorkoutContent } from '../model/workout';
import { hasGeneratedTimes } from '../route/generatedTimes';
import { computeCumulativeDistances, getWorkoutDistance } from '../route/routeLength';
import { hasRecording } from '../series/contentSeries';
import { getTimeAtAmount } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';

const SPREAD_TOLERANCE_MS = 2000;

/**
 * Returns the route of `course` with the times of `content`: each point is where the workout had
 * covered the same fraction of its distance. Without a recording of that, the pace is even.
 */
export function* spreadRoute(
  course: Pick<WorkoutContent, 'route' | 'pauses'>,
  content: WorkoutContent,
): Task<RoutePoint[]> {
  const distance = (yield* getWorkoutDistance(content)) || 1;
  const curve = yield* createTotalCurve({ ...content, totals: { distance } }, 'distance');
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

/** True for a route that `spreadRoute` gave an even pace, in a workout that recorded no distance. */
export function* isRouteSpreadEvenly(content: WorkoutContent): Task<boolean> {
  if (hasRecording(content, 'distance') || !hasGeneratedTimes(content)) return false;
  // A recording that was stretched also has equal steps of time, but still holds its pace.
  const spread = yield* spreadRoute(content, content);
  const movedPoints = yield* filterInBatches(
    content.route,
    ({ timeMs }, index) => Math.abs(timeMs - spread[index].timeMs) > SPREAD_TOLERANCE_MS,
  );
  return movedPoints.length < content.route.length / 2;
}
