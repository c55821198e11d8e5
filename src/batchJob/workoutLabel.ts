import { z } from 'zod';
import { ACTIVITY_TYPES } from '@/workout/model/activities';

export const WORKOUT_LABEL_SCHEMA = z.object({
  activityType: z.enum(ACTIVITY_TYPES),
  startMs: z.number(),
  timeZone: z.string().nullable(),
  title: z.string().nullable(),
  durationSec: z.number(),
  distanceM: z.number().nullable(),
});

/** What the progress and the result show of an item. A `WorkoutSummary` has all of it. */
export type WorkoutLabel = z.infer<typeof WORKOUT_LABEL_SCHEMA>;

/** Returns `workout` without any other field. */
export function createWorkoutLabel(workout: WorkoutLabel): WorkoutLabel {
  const { activityType, startMs, timeZone, title, durationSec, distanceM } = workout;
  return { activityType, startMs, timeZone, title, durationSec, distanceM };
}
