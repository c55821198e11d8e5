import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { getActiveMs, getTimeAtActiveMs } from '../model/timeline';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { updateDependents } from './dependents/updateDependents';
import { mapWorkoutTimes } from './mapWorkoutTimes';

/** Maps all times linearly into the given range. Totals stay. */
export function* stretchWorkout(
  content: WorkoutContent,
  { startMs, endMs }: TimeRange,
): Task<WorkoutContent> {
  if (startMs === content.startMs && endMs === content.endMs) return content;
  const ratio = hasDuration(content) ? (endMs - startMs) / (content.endMs - content.startMs) : 1;
  const mapped = yield* mapWorkoutTimes(
    content,
    (timeMs) => startMs + Math.round((timeMs - content.startMs) * ratio),
  );
  return yield* updateDependents(content, { ...mapped, endMs }, { isScaled: true });
}

/** Maps the active time of `content` linearly onto that of `target`, whose range and pauses it takes. */
export function* fitToTimeline(
  content: WorkoutContent,
  target: WorkoutTimeline,
): Task<WorkoutContent> {
  const getActiveOffsetMs = (timeMs: number): number =>
    getActiveMs({ startMs: content.startMs, endMs: timeMs, pauses: content.pauses });
  const withoutPauses = yield* mapWorkoutTimes(content, getActiveOffsetMs);
  const stretched = yield* stretchWorkout(withoutPauses, {
    startMs: 0,
    endMs: getActiveMs(target),
  });
  const mapped = yield* mapWorkoutTimes(stretched, (activeMs) =>
    getTimeAtActiveMs(target, activeMs),
  );
  return { ...mapped, startMs: target.startMs, endMs: target.endMs, pauses: target.pauses };
}
