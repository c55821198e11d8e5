import { useServices } from '@/context/ServicesContext';
import type { StoredTexts } from '@/history/WorkoutTextTable';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { WorkoutSummary } from '@/workout/model/workout';

/**
 * Returns a function that sets the name or notes of any app's workout without making a copy. The
 * history and `useWorkoutRecord` show the change. It rejects when the app's storage fails.
 */
export function useSaveTexts(): (summary: WorkoutSummary, changes: StoredTexts) => Promise<void> {
  const { workoutTexts } = useServices();
  return (summary, changes) => workoutTexts.saveTexts(getWorkoutKey(summary), changes);
}
