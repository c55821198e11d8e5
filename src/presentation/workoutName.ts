import type { WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from './activityAppearance';

/** Returns `title` on one line, or the activity's label when `title` is null or blank. */
export function getWorkoutName({
  title,
  activityType,
}: Pick<WorkoutSummary, 'title' | 'activityType'>): string {
  return title?.trim().replace(/\s+/g, ' ') || ACTIVITY_APPEARANCE[activityType].label;
}
