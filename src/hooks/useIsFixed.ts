import { useServices } from '@/context/ServicesContext';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { WorkoutSummary } from '@/workout/model/workout';
import { useTableValue } from './useTableRows';

/** Returns true for a workout that this app saved in place of another. */
export function useIsFixed(summary: WorkoutSummary): boolean {
  const { savedWorkouts } = useServices().saveServices.journal;
  return useTableValue(savedWorkouts, getWorkoutKey(summary))?.isFixed ?? false;
}
