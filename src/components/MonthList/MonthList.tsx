import React, { useCallback, useMemo, useState } from 'react';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItem,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { groupByMonth, listMonthItems, type MonthItem } from '@/history/monthSections';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import ListedWorkout from './ListedWorkout';
import MonthHeading from './MonthHeading';

const ITEMS_PER_SCREEN = 12;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;
/** A batch of new rows renders without a break. */
const ROWS_PER_BATCH = 3;
const BATCH_INTERVAL_MS = 10;

/** Must be memoized. A replaced original cannot be selected. */
export interface ListSelection {
  /** Null until a selection starts. */
  selectedIds: ReadonlySet<string> | null;
  /** Called by "Select" in a month's heading. */
  onStart: () => void;
  /** Called by a long press on a row, and during a selection by any press. */
  onToggle: (workoutId: string) => void;
}

interface MonthListProps {
  workouts: readonly IndexedWorkout[];
  header?: React.ReactNode;
  emptyState: React.ReactNode;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  selection?: ListSelection;
}

/** Workouts in one card for each month, with pull to refresh. */
const MonthList: React.FC<MonthListProps> = ({
  workouts,
  header,
  emptyState,
  scrollResetKey,
  selection,
}) => {
  const { colors } = useTheme();
  const { refreshAccess } = useAccess();
  const { isLoading, reloadHistory } = useWorkoutHistory();
  const { badgesById } = useSuggestions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.lg;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => listMonthItems(groupByMonth(workouts)), [workouts]);

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.all([refreshAccess(), reloadHistory()]);
    setIsRefreshing(false);
  };

  const renderItem = useCallback<ListRenderItem<MonthItem>>(
    ({ item }) =>
      item.kind === 'heading' ? (
        <MonthHeading
          year={item.section.year}
          monthIndex={item.section.monthIndex}
          durationSec={item.section.durationSec}
          onSelect={selection?.selectedIds ? undefined : selection?.onStart}
        />
      ) : (
        <ListedWorkout
          summary={item.workout.summary}
          isFirst={item.isFirst}
          isLast={item.isLast}
          warning={badgesById.get(item.workout.summary.id)}
          copyId={item.workout.copyId}
          isSelected={selection?.selectedIds?.has(item.workout.summary.id)}
          onToggle={selection?.onToggle}
        />
      ),
    [badgesById, selection],
  );

  return (
    <FlatList
      // A new list renders one screen of rows, where an updated one would render its whole window.
      key={scrollResetKey}
      data={items}
      renderItem={renderItem}
      initialNumToRender={ITEMS_PER_SCREEN}
      windowSize={RENDER_WINDOW_SIZE}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      updateCellsBatchingPeriod={BATCH_INTERVAL_MS}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
      ListFooterComponent={
        isLoading && workouts.length > 0 ? (
          <ActivityIndicator
            aria-label="Loading older workouts"
            color={colors.secondary}
            style={styles.spinner}
          />
        ) : null
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.secondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
          onRefresh={handleRefresh}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE_SCALE.lg, paddingTop: SPACE_SCALE.sm },
  emptyState: { flexGrow: 1, paddingHorizontal: SPACE_SCALE.lg },
  spinner: { marginTop: SPACE_SCALE.md },
});

export default MonthList;
