import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import type { ListSelection } from '@/components/MonthList/MonthList';
import { useServices } from '@/context/ServicesContext';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import type { WorkoutSummary } from '@/workout/model/workout';

export interface Selection extends ListSelection {
  /** Null ends the selection. */
  setSelectedIds: (workoutIds: ReadonlySet<string> | null) => void;
}

function toggleId(ids: ReadonlySet<string> | null, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}

/** Android's back button ends a selection. */
export function useSelection(): Selection {
  const { haptics } = useServices();
  const [latestIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  // Starting, ending and "Select all" render every mounted row.
  const selectedIds = useDeferredValue(latestIds);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      Keyboard.dismiss();
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const onToggle = useCallback(
    (workoutId: string) => {
      haptics.playSelection();
      setSelectedIds((ids) => toggleId(ids, workoutId));
    },
    [haptics],
  );
  return useMemo(
    () => ({ selectedIds, setSelectedIds, onToggle, onStart: () => setSelectedIds(new Set()) }),
    [selectedIds, onToggle],
  );
}

interface SelectedWorkouts {
  /** The `results` but for replaced originals. */
  selectableSummaries: readonly WorkoutSummary[];
  selectedSummaries: readonly WorkoutSummary[];
}

/** A workout that the search hides does not count as selected, so no action reaches it unseen. */
export function useSelectedWorkouts(
  results: readonly IndexedWorkout[],
  selectedIds: Selection['selectedIds'],
): SelectedWorkouts {
  return useMemo(() => {
    if (!selectedIds) return { selectableSummaries: [], selectedSummaries: [] };
    const selectableSummaries = results
      .filter(({ copyId }) => !copyId)
      .map(({ summary }) => summary);
    return {
      selectableSummaries,
      selectedSummaries: selectableSummaries.filter(({ id }) => selectedIds.has(id)),
    };
  }, [results, selectedIds]);
}
