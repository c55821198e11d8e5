import React, { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, RefreshControl, SectionList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { groupByMonth, type MonthSection } from '@/history/historyTotals';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import ListedWorkout from './ListedWorkout';
import MonthHeading from './MonthHeading';

/** In screen heights. The default of 21 mounts about 150 cards again after each keystroke. */
const RENDER_WINDOW_SIZE = 7;

interface MonthListProps {
  workouts: readonly IndexedWorkout[];
  header?: React.ReactElement;
  emptyState: React.ReactElement;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
}

/** Workout cards under month headings, with pull to refresh. */
const MonthList: React.FC<MonthListProps> = ({ workouts, header, emptyState, scrollResetKey }) => {
  const { colors } = useTheme();
  const { refreshAccess } = useAccess();
  const { isLoading, copiesByOriginalId, reloadHistory } = useWorkoutHistory();
  const { badgesById } = useSuggestions();
  const isLargeText = useIsLargeText();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE_SCALE.lg;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sections = useMemo(
    () => groupByMonth(workouts, copiesByOriginalId),
    [workouts, copiesByOriginalId],
  );
  const listRef = useRef<SectionList<IndexedWorkout, MonthSection>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await Promise.all([refreshAccess(), reloadHistory()]);
    setIsRefreshing(false);
  };

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={({ summary }) => summary.id}
      renderSectionHeader={({ section }) => <MonthHeading section={section} />}
      renderItem={({ item: { summary } }) => (
        <ListedWorkout
          summary={summary}
          badge={badgesById.get(summary.id)}
          copyId={copiesByOriginalId.get(summary.id)?.[0].id}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        isLoading && workouts.length > 0 ? (
          <ActivityIndicator aria-label="Loading older workouts" color={colors.secondary} />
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
      // With large text, a sticky heading would cover much of the list.
      stickySectionHeadersEnabled={!isLargeText}
      windowSize={RENDER_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE_SCALE.lg, paddingTop: SPACE_SCALE.sm },
});

export default MonthList;
