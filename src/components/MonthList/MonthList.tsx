import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import React, { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { groupByMonth, listMonthItems, type MonthItem } from '@/history/monthSections';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import ListedWorkout from './ListedWorkout';
import MonthHeading from './MonthHeading';

/** `FlashList` lays out all of its items at once, so it is given more only near its end. */
const MONTHS_PER_PAGE = 12;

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

const getItemKey = ({ key }: MonthItem): string => key;
const getItemType = ({ kind }: MonthItem): string => kind;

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
  const { isLoading, copiesByOriginalId, reloadHistory } = useWorkoutHistory();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.lg;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const listRef = useRef<FlashListRef<MonthItem>>(null);
  const sections = useMemo(
    () => groupByMonth(workouts, copiesByOriginalId),
    [workouts, copiesByOriginalId],
  );
  const { items, headingIndexes } = useMemo(
    () => listMonthItems(sections.slice(0, monthCount)),
    [sections, monthCount],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.all([refreshAccess(), reloadHistory()]);
    setIsRefreshing(false);
  };

  const handleEndReached = (): void => {
    if (monthCount < sections.length) setMonthCount(monthCount + MONTHS_PER_PAGE);
  };

  const renderItem = useCallback<ListRenderItem<MonthItem>>(
    ({ item, target }) =>
      item.kind === 'heading' ? (
        <MonthHeading
          year={item.section.year}
          monthIndex={item.section.monthIndex}
          durationSec={item.section.durationSec}
          isSticky={target === 'StickyHeader'}
          onSelect={selection?.selectedIds ? undefined : selection?.onStart}
        />
      ) : (
        <ListedWorkout
          summary={item.summary}
          isFirst={item.isFirst}
          isLast={item.isLast}
          isSelected={selection?.selectedIds?.has(item.summary.id)}
          onToggle={selection?.onToggle}
        />
      ),
    [selection],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      stickyHeaderIndices={headingIndexes}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      onEndReachedThreshold={3}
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
