import { useIsFocused } from '@react-navigation/native';
import React, { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import Screen from '@/components/common/Screen';
import { useAccess } from '@/context/AccessContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { FilterSet } from '@/history/search/filter';
import { EMPTY_FILTER } from '@/history/search/filterWorkouts';
import type { ScreenProps } from '@/navigation/routeParams';
import type { FilterChip } from '@/presentation/history/filterChips';
import BatchBar from './components/BatchBar';
import ResultList from './components/ResultList';
import SearchControls from './components/SearchControls';
import TitleBar from './components/TitleBar';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { useWorkoutSearch } from './hooks/useWorkoutSearch';
import FilterSheet from './modals/FilterSheet';
import SelectionActions from './components/SelectionActions';
import SelectionHeader from './components/SelectionHeader';
import { useSelectedWorkouts, useSelection } from './hooks/useSelection';

const WorkoutListScreen: React.FC<ScreenProps<'WorkoutList'>> = ({ navigation }) => {
  const isFocused = useIsFocused();
  const accessState = useAccess().accessStatus?.state;
  const { listedSummaries, isLoading } = useWorkoutHistory();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const workouts = useSearchIndex(listedSummaries);
  const search = useWorkoutSearch(workouts, searchText, filter);
  const selection = useSelection();
  const { selectableSummaries, selectedSummaries } = useSelectedWorkouts(
    search.results,
    selection.selectedIds,
  );

  // A restored backup or a privacy reset keeps the app's settings but not its health access.
  useEffect(() => {
    if (isFocused && accessState === 'notDetermined') navigation.replace('PermissionIntro');
  }, [isFocused, accessState, navigation]);

  const handleOpenFilter = useCallback(() => {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  }, []);

  const handleApplyFilter = (nextFilter: FilterSet): void => {
    setFilter(nextFilter);
    setIsFilterOpen(false);
  };

  const handleRemoveChip = useCallback(({ removal }: FilterChip) => {
    setFilter((current) => ({ ...current, ...removal }));
  }, []);

  const handleClearSearch = useCallback(() => {
    setSearchText('');
    setFilter(EMPTY_FILTER);
  }, []);

  return (
    <Screen>
      {selection.selectedIds ? (
        <SelectionHeader
          selectedCount={selectedSummaries.length}
          selectableSummaries={selectableSummaries}
          onChange={selection.setSelectedIds}
        />
      ) : (
        <TitleBar />
      )}
      {(isLoading || listedSummaries.length > 0) && (
        <SearchControls
          searchText={searchText}
          isFiltered={search.filterChips.length > 0}
          onChangeText={setSearchText}
          onOpenFilter={handleOpenFilter}
        />
      )}
      <ResultList
        workouts={workouts}
        search={search}
        selection={selection}
        onRemoveChip={handleRemoveChip}
        onClearSearch={handleClearSearch}
      />
      {selection.selectedIds ? (
        <SelectionActions
          summaries={selectedSummaries}
          onStart={() => selection.setSelectedIds(null)}
        />
      ) : (
        <BatchBar />
      )}
      {isFilterOpen && (
        <FilterSheet
          initialFilter={filter}
          workouts={workouts}
          textMatches={search.textMatches}
          onApply={handleApplyFilter}
        />
      )}
    </Screen>
  );
};

export default WorkoutListScreen;
