import SearchX from 'lucide-react-native/icons/search-x';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import StateMessage from '@/components/common/StateMessage';
import IncompleteHistoryNotice from '@/components/IncompleteHistoryNotice';
import MonthList, { type ListSelection } from '@/components/MonthList/MonthList';
import SearchChips from '@/components/SearchChips';
import WorkoutRowSkeletons from '@/components/WorkoutRowSkeletons';
import { SPACE_SCALE } from '@/constants/theme';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import type { FilterChip } from '@/presentation/history/filterChips';
import type { WorkoutSearch } from '../hooks/useWorkoutSearch';
import ActiveFilterChips from './ActiveFilterChips';
import EmptyHistory from './EmptyHistory';
import PendingJobNotice from './PendingJobNotice';
import RecentWeeksCard from './RecentWeeksCard';
import ResultCount from './ResultCount';

interface ResultListProps {
  workouts: readonly IndexedWorkout[];
  search: WorkoutSearch;
  selection?: ListSelection;
  onRemoveChip: (chip: FilterChip) => void;
  onClearSearch: () => void;
}

/** Chooses the list's header and its empty state. */
const ResultList: React.FC<ResultListProps> = ({
  workouts,
  search,
  selection,
  onRemoveChip,
  onClearSearch,
}) => {
  const { results, terms, filterChips, searchKey } = search;
  const { isLoading } = useWorkoutHistory();
  if (workouts.length === 0) return <MonthList workouts={workouts} emptyState={<EmptyHistory />} />;

  const isSearching = searchKey !== '';
  const header = (
    <View style={styles.header}>
      <SearchChips terms={terms} />
      {filterChips.length > 0 && <ActiveFilterChips chips={filterChips} onRemove={onRemoveChip} />}
      <IncompleteHistoryNotice />
      <PendingJobNotice />
      {!isSearching && !selection?.selectedIds && <RecentWeeksCard workouts={workouts} />}
      {isSearching && results.length > 0 && (
        <ResultCount resultCount={results.length} totalCount={workouts.length} />
      )}
    </View>
  );
  const noMatchState = (
    <StateMessage
      icon={SearchX}
      scene="rows"
      title="No workouts found"
      message="Nothing matches. Try a name, an activity, an app, “march”, “10k” or “over 1 hour”."
    >
      <Button label="Show all workouts" variant="tinted" onPress={onClearSearch} />
    </StateMessage>
  );
  return (
    <MonthList
      workouts={results}
      header={header}
      scrollResetKey={searchKey}
      selection={selection}
      emptyState={isLoading ? <WorkoutRowSkeletons /> : noMatchState}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACE_SCALE.sm, paddingBottom: SPACE_SCALE.xs },
});

// Memoized so that a keystroke renders the list only once, with the deferred results.
export default React.memo(ResultList);
