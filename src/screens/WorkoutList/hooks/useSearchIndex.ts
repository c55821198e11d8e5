import { useCallback } from 'react';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { buildSearchIndex, type IndexedWorkout } from '@/history/search/searchIndex';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { YieldControl } from '@/types/time';

const NO_WORKOUTS: readonly IndexedWorkout[] = [];

/** Returns the indexed history. The previous index stays until the next one is complete. */
export function useSearchIndex(): readonly IndexedWorkout[] {
  const { summaries } = useWorkoutHistory();
  const computeIndex = useCallback(
    (yieldControl: YieldControl) => buildSearchIndex(summaries, yieldControl),
    [summaries],
  );
  return useAsyncValue(computeIndex) ?? NO_WORKOUTS;
}
