import type { Task } from '@/utils/task';
import type { WorkoutContent } from '../model/workout';
import { mapWorkoutTimes } from './mapWorkoutTimes';

/** Adds `offsetMs` to the times of the workout and of its samples, points, pauses and laps. */
export function* shiftWorkout(content: WorkoutContent, offsetMs: number): Task<WorkoutContent> {
  if (offsetMs === 0) return content;
  return yield* mapWorkoutTimes(content, (timeMs) => timeMs + offsetMs);
}
