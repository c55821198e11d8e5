import { useCallback } from 'react';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { buildSearchIndex, type IndexedWorkout } from '@/history/search/searchIndex';
import { useTaskResult } from '@/hooks/useTaskResult';

const NO_WORKOUTS: readonly IndexedWorkout[] = [];

/** Returns the indexed history. The previous index stays until the next one is complete. */
export function useSearchIndex(): readonly IndexedWorkout[] {
  const { listedSummaries } = useWorkoutHistory();
  const computeIndex = useCallback(() => buildSearchIndex(listedSummaries), [listedSummaries]);
  return useTaskResult(computeIndex) ?? NO_WORKOUTS;
}
