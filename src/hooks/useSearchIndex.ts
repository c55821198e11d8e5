import { useCallback } from 'react';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { buildSearchIndex, type IndexedWorkout } from '@/history/search/searchIndex';
import type { WorkoutSummary } from '@/workout/model/workout';
import { useTaskResult } from './useTaskResult';

const NO_WORKOUTS: readonly IndexedWorkout[] = [];

/** Returns the index of `summaries`. The previous index stays until the next one is complete. */
export function useSearchIndex(summaries: readonly WorkoutSummary[]): readonly IndexedWorkout[] {
  const { copiesByOriginalId } = useWorkoutHistory();
  const computeIndex = useCallback(
    () => buildSearchIndex(summaries, copiesByOriginalId),
    [summaries, copiesByOriginalId],
  );
  return useTaskResult(computeIndex) ?? NO_WORKOUTS;
}
