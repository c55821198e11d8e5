import type { Task } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import type { Points } from '../points';
import type { RawTrack } from '../rawTrack';
import { isPlausibleRange } from './buildTimeline';
import { measureOdometer, measureRoute } from './measureDistance';
import { getMeasuredRange } from './unrecordedDistance';

/**
 * A TCX lap states its timer time but not its end, so the pauses of a truncated lap leave less active
 * time than its distance took. Moves the end by that time, unless the recorded speed shows that the
 * timer counted the pauses, as some apps' does.
 */
export function* restoreLostTime(
  timeline: WorkoutTimeline,
  { isTruncated, timerMs, totals }: RawTrack,
  points: Points,
  route: readonly RoutePoint[],
): Task<WorkoutTimeline> {
  if (!isTruncated || !timerMs || !totals.distance) return timeline;
  const { pauses, endMs } = timeline;
  const activeMs = getActiveMs(timeline);
  const extendedTimeline = { ...timeline, endMs: endMs + Math.round(timerMs - activeMs) };
  if (activeMs >= timerMs || !isPlausibleRange(extendedTimeline)) return timeline;

  const breaks = { pauses, laps: [] };
  const byDevice = yield* measureOdometer(points, breaks);
  const measured = byDevice.totalM > 0 ? byDevice : yield* measureRoute(route, breaks);
  if (measured.totalM === 0) return timeline;
  const measuredMs = getActiveMs({ ...getMeasuredRange(measured), pauses });
  const expectedMs = (measuredMs * totals.distance) / measured.totalM;
  const isTimerNearer = expectedMs > (activeMs + timerMs) / 2;
  return isTimerNearer ? extendedTimeline : timeline;
}
