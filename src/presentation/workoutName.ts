import type { WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from './activityAppearance';
import { isGenericName } from './genericName';

/** Returns `title` on one line, or the activity's label when `title` is absent or generic. */
export function getWorkoutName({
  title,
  activityType,
}: Pick<WorkoutSummary, 'title' | 'activityType'>): string {
  const name = title?.trim().replace(/\s+/g, ' ');
  return name && !isGenericName(name, activityType)
    ? name
    : ACTIVITY_APPEARANCE[activityType].label;
}
