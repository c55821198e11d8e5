import type { TimeRange } from '@/types/time';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { WorkoutContent } from '../model/workout';
import { scaleSeries } from '../series/scaleSeries';
import { mapWorkoutTimes } from './mapWorkoutTimes';

/** Maps all times linearly into `targetRange`. Totals stay, so speed samples scale inversely. */
export function* stretchWorkout(
  content: WorkoutContent,
  { startMs, endMs }: TimeRange,
): Task<WorkoutContent> {
  if (startMs === content.startMs && endMs === content.endMs) return content;
  const ratio = hasDuration(content) ? (endMs - startMs) / (content.endMs - content.startMs) : 1;
  const mapTime = (timeMs: number): number =>
    clampValue(startMs + Math.round((timeMs - content.startMs) * ratio), startMs, endMs);

  const mapped = yield* mapWorkoutTimes(content, mapTime);
  // Rounding to milliseconds can collapse a short pause or lap, which the stores reject.
  const pauses = mapped.pauses.filter(hasDuration);
  const laps = mapped.laps.filter(hasDuration);
  return yield* scaleSeries({ ...mapped, endMs, pauses, laps }, 'speed', 1 / ratio);
}
