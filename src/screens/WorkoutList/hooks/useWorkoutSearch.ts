import { useDeferredValue, useMemo } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { FilterSet } from '@/history/search/filter';
import { filterWorkouts } from '@/history/search/filterWorkouts';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import type { SearchTerm } from '@/history/search/searchTerm';
import { searchWorkouts } from '@/history/search/searchWorkouts';
import { useNowMs } from '@/hooks/useNowMs';
import { listFilterChips, type FilterChip } from '@/presentation/history/filterChips';

export interface WorkoutSearch {
  /** The workouts that match the search text, whatever the filter. */
  textMatches: readonly IndexedWorkout[];
  results: readonly IndexedWorkout[];
  /** How the search text was understood. */
  terms: readonly SearchTerm[];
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
  // The field shows a keystroke at once, and React renders the results in short slices.
  const deferredText = useDeferredValue(searchText);
  const deferredFilter = useDeferredValue(filter);
  const { matches: textMatches, terms } = useMemo(
    () => searchWorkouts(workouts, deferredText, { format, nowMs }),
    [workouts, deferredText, format, nowMs],
  );
  return useMemo(() => {
    const filterChips = listFilterChips(deferredFilter, format, nowMs);
    const searchKey = deferredText.trim() + filterChips.map(({ label }) => label).join();
    return {
      textMatches,
      results: filterWorkouts(textMatches, deferredFilter, format.units),
      terms,
      filterChips,
      searchKey,
    };
  }, [textMatches, terms, deferredText, deferredFilter, format, nowMs]);
}
