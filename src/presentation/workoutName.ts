import { LEG_SPORTS } from '@/workout/model/laps';
import { countSports } from '@/workout/model/legs';
import type { WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from './activityAppearance';
import { isGenericName } from './genericName';

export type WorkoutKind = Pick<WorkoutSummary, 'activityType' | 'sportCount'>;

export function getActivityLabel({ activityType, sportCount }: WorkoutKind): string {
  if (!sportCount) return ACTIVITY_APPEARANCE[activityType].label;
  return sportCount === LEG_SPORTS.length ? 'Triathlon' : 'Multisport';
}

export function getWorkoutKind(
  workout: Pick<WorkoutAttributes, 'activityType' | 'laps'>,
): WorkoutKind {
  return { activityType: workout.activityType, sportCount: countSports(workout) };
}

/** Returns `title` on one line, or the activity's label when `title` is absent or generic. */
export function getWorkoutName(workout: WorkoutKind & Pick<WorkoutSummary, 'title'>): string {
  const name = workout.title?.trim().replace(/\s+/g, ' ');
  return name && !isGenericName(name, workout.activityType) ? name : getActivityLabel(workout);
}
