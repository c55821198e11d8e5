import { useDeferredValue, useMemo } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useNowMs } from '@/hooks/useNowMs';
import { listFilterChips, type FilterChip } from '@/search/filterChips';
import { filterWorkouts } from '@/search/filterWorkouts';
import type { IndexedWorkout } from '@/search/searchIndex';
import { searchWorkouts } from '@/search/searchWorkouts';
import type { FilterSet } from '@/types/filter';

export interface WorkoutSearch {
  /** The workouts that match the search text, whatever the filter. */
  textMatches: readonly IndexedWorkout[];
  results: readonly IndexedWorkout[];
  filterChips: readonly FilterChip[];
  /** Changes with the search text and the filter, and is empty when both are. */
  searchKey: string;
}

export function useWorkoutSearch(
  workouts: readonly IndexedWorkout[],
  searchText: string,
  filter: FilterSet,
): WorkoutSearch {
  const nowMs = useNowMs();
  const format = useDisplayFormat();
  // The field shows each keystroke first, and the next keystroke can interrupt the list's render.
  const deferredText = useDeferredValue(searchText);
  const textMatches = useMemo(
    () => searchWorkouts(workouts, deferredText, { format, nowMs }),
    [workouts, deferredText, format, nowMs],
  );
  return useMemo(() => {
    const filterChips = listFilterChips(filter, format, nowMs);
    const searchKey = deferredText.trim() + filterChips.map(({ label }) => label).join();
    return {
      textMatches,
      results: filterWorkouts(textMatches, filter, format.units),
      filterChips,
      searchKey,
    };
  }, [textMatches, deferredText, filter, format, nowMs]);
}
