import type { Task } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutTimeline } from '@/workout/model/workout';
import type { Points } from '../points';
import type { RawTrack } from '../rawTrack';
import { isPlausibleRange } from './buildTimeline';
import { measureOdometer, measureRoute } from './measureDistance';
import { getMeasuredRange } from './unrecordedDistance';

/** A shorter difference from the timer time is rounding. */
const MIN_LOST_PAUSE_MS = 5000;

/** The timer events of a lost end are lost too, so `pausedMs` follows the last point as one pause. */
function appendLostPause(
  timeline: WorkoutTimeline,
  { timeMs }: Points,
  pausedMs: number,
): WorkoutTimeline {
  const startMs = timeMs[timeMs.length - 1];
  const pause = { startMs, endMs: startMs + Math.round(pausedMs) };
  if (pausedMs < MIN_LOST_PAUSE_MS || pause.endMs >= timeline.endMs) return timeline;
  return { ...timeline, pauses: mergeRanges([...timeline.pauses, pause]) };
}

/**
 * Gives a truncated file the active time that its device states.
 *
 * A TCX lap states its timer time but not its end, so the pauses of a truncated lap leave less active
 * time than its distance took. The end moves by that time, unless the recorded speed shows that the
 * timer counted the pauses, as some apps' does.
 */
export function* restoreLostTime(
  timeline: WorkoutTimeline,
  { isTruncated, timerMs, totals }: RawTrack,
  points: Points,
  route: readonly RoutePoint[],
): Task<WorkoutTimeline> {
  if (!isTruncated || !timerMs) return timeline;
  const { pauses, endMs } = timeline;
  const activeMs = getActiveMs(timeline);
  if (activeMs >= timerMs) return appendLostPause(timeline, points, activeMs - timerMs);
  const extendedTimeline = { ...timeline, endMs: endMs + Math.round(timerMs - activeMs) };
  if (!totals.distance || !isPlausibleRange(extendedTimeline)) return timeline;

  const breaks = { pauses, laps: [] };
  const byDevice = yield* measureOdometer(points, breaks);
  const measured = byDevice.totalM > 0 ? byDevice : yield* measureRoute(route, breaks);
  if (measured.totalM === 0) return timeline;
  const measuredMs = getActiveMs({ ...getMeasuredRange(measured), pauses });
  const expectedMs = (measuredMs * totals.distance) / measured.totalM;
  const isTimerNearer = expectedMs > (activeMs + timerMs) / 2;
  return isTimerNearer ? extendedTimeline : timeline;
}
