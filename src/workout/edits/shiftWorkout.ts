import type { YieldControl } from '@/types/time';
import type { WorkoutContent } from '../model/workout';
import { mapWorkoutTimes } from './mapWorkoutTimes';

/** Adds `offsetMs` to the times of the workout and of its samples, points, pauses and laps. */
export async function shiftWorkout(
  content: WorkoutContent,
  offsetMs: number,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  if (offsetMs === 0) return content;
  return mapWorkoutTimes(content, (timeMs) => timeMs + offsetMs, yieldControl);
}
