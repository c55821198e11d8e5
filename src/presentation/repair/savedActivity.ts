import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutKind } from '../workoutName';

/** Returns the activity of two workouts that become one. A multisport workout holds every sport. */
export function selectSavedActivity(
  [own, other]: readonly [WorkoutKind, WorkoutKind],
  chosenType: ActivityType | null,
): ActivityType {
  if (chosenType === own.activityType || chosenType === other.activityType) return chosenType;
  return other.sportCount ? other.activityType : own.activityType;
}
