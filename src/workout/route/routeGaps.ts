import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { getDistanceM } from '@/utils/geo';
import type { Task } from '@/utils/task';
import { getDurationMs } from '@/utils/timeRanges';
import type { RoutePoint } from '../model/route';
import { getRouteRange } from './routeSlices';

const MIN_GAP_MS = 30_000;
/** A route that was thinned has long steps throughout, and none of them is a gap. */
const MIN_GAP_STEP_COUNT = 8;
/** Many devices record no points while the athlete stands still. */
const MIN_GAP_DISTANCE_M = 100;

export interface RouteGap extends TimeRange {
  /** The straight line between the points on either side. */
  distanceM: number;
}

/** Returns each stretch over which the athlete moved and `route` has no points, paused or not. */
export function* listRouteGaps(route: readonly RoutePoint[]): Task<RouteGap[]> {
  const meanStepMs = getDurationMs(getRouteRange(route)) / route.length;
  const minGapMs = Math.max(MIN_GAP_MS, meanStepMs * MIN_GAP_STEP_COUNT);
  const gaps: RouteGap[] = [];
  yield* forEachInBatches(route, (to, index) => {
    const from = route[Math.max(index - 1, 0)];
    if (to.timeMs - from.timeMs < minGapMs) return;
    const distanceM = getDistanceM(from, to);
    if (distanceM >= MIN_GAP_DISTANCE_M)
      gaps.push({ startMs: from.timeMs, endMs: to.timeMs, distanceM });
  });
  return gaps;
}
