import { LEG_SPORTS } from '@/workout/model/laps';
import type { WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from './activityAppearance';
import { isGenericName } from './genericName';

type WorkoutKind = Pick<WorkoutSummary, 'activityType' | 'sportCount'>;

export function getActivityLabel({ activityType, sportCount }: WorkoutKind): string {
  if (!sportCount) return ACTIVITY_APPEARANCE[activityType].label;
  return sportCount === LEG_SPORTS.length ? 'Triathlon' : 'Multisport';
}

/** Returns `title` on one line, or the activity's label when `title` is absent or generic. */
export function getWorkoutName(workout: WorkoutKind & Pick<WorkoutSummary, 'title'>): string {
  const name = workout.title?.trim().replace(/\s+/g, ' ');
  return name && !isGenericName(name, workout.activityType) ? name : getActivityLabel(workout);
}
