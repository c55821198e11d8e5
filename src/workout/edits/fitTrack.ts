import type { Task } from '@/utils/task';
import { getActiveMs, getTimeAtActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { scaleSeries } from '../series/scaleSeries';
import { mapWorkoutTimes } from './mapWorkoutTimes';

/** Maps the active time of `track` linearly onto that of `target`, whose range and pauses it takes. */
export function* fitTrack(track: WorkoutContent, target: WorkoutTimeline): Task<WorkoutContent> {
  const ratio = getActiveMs(target) / Math.max(getActiveMs(track), 1);
  const mapTime = (timeMs: number): number => {
    const activeMs = getActiveMs({ startMs: track.startMs, endMs: timeMs, pauses: track.pauses });
    return getTimeAtActiveMs(target, Math.round(activeMs * ratio));
  };
  const mapped = yield* mapWorkoutTimes(track, mapTime);
  const { startMs, endMs, pauses } = target;
  return yield* scaleSeries({ ...mapped, startMs, endMs, pauses }, 'speed', 1 / ratio);
}
