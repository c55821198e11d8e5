import { useEffect, useMemo, useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { FilterSet } from '@/history/search/filter';
import { filterWorkouts } from '@/history/search/filterWorkouts';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import type { SearchTerm } from '@/history/search/searchTerm';
import { runSearch } from '@/history/search/searchWorkouts';
import { useNowMs } from '@/hooks/useNowMs';
import { listFilterChips, type FilterChip } from '@/presentation/history/filterChips';

const SEARCH_DEBOUNCE_MS = 60;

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

/**
 * Debounces `text`, so that the field shows a keystroke before the list renders.
 * `useDeferredValue` would make that render interruptible, and an interrupted `SectionList` pairs
 * its new sections with its old items.
 */
function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}

export function useWorkoutSearch(
  workouts: readonly IndexedWorkout[],
  searchText: string,
  filter: FilterSet,
): WorkoutSearch {
  const nowMs = useNowMs();
  const format = useDisplayFormat();
  const debouncedText = useDebouncedText(searchText);
  const { matches: textMatches, terms } = useMemo(
    () => runSearch(workouts, debouncedText, { format, nowMs }),
    [workouts, debouncedText, format, nowMs],
  );
  return useMemo(() => {
    const filterChips = listFilterChips(filter, format, nowMs);
    const searchKey = debouncedText.trim() + filterChips.map(({ label }) => label).join();
    return {
      textMatches,
      results: filterWorkouts(textMatches, filter, format.units),
      terms,
      filterChips,
      searchKey,
    };
  }, [textMatches, terms, debouncedText, filter, format, nowMs]);
}
