import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useIsFixed } from '@/hooks/useIsFixed';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutSummary } from '@/workout/model/workout';
import WorkoutRow from '../WorkoutRow';

interface ListedWorkoutProps {
  summary: WorkoutSummary;
  isFirst: boolean;
  isLast: boolean;
  /** Undefined outside a selection. */
  isSelected: boolean | undefined;
  onToggle: ((workoutId: string) => void) | undefined;
}

/** A row with its part of the month's card. A replaced original opens its copy. */
const ListedWorkout: React.FC<ListedWorkoutProps> = ({
  summary,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}) => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const warning = useSuggestions().badgesById.get(summary.id);
  const copyId = useWorkoutHistory().copiesByOriginalId.get(summary.id)?.[0].id;
  const fixedMark = useIsFixed(summary) ? 'fixed' : undefined;

  const handleOpen = (): void =>
    navigation.navigate('WorkoutDetail', { workoutId: copyId ?? summary.id });
  const handleToggle = onToggle && !copyId ? () => onToggle(summary.id) : undefined;
  const colorStyle = {
    backgroundColor: isSelected ? colors.selectedRow : colors.surface,
    borderColor: colors.border,
    borderTopColor: isFirst ? colors.border : colors.track,
  };

  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last, colorStyle]}>
      <WorkoutRow
        summary={summary}
        isInMonth
        warning={warning}
        mark={copyId ? 'original' : fixedMark}
        isSelected={isSelected}
        onPress={isSelected === undefined ? handleOpen : handleToggle}
        onLongPress={handleToggle}
        style={styles.row}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACE_SCALE.lg, borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: CORNER_RADII.card, borderTopRightRadius: CORNER_RADII.card },
  last: {
    marginBottom: SPACE_SCALE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
  },
  row: { paddingHorizontal: SPACE_SCALE.md },
});

export default React.memo(ListedWorkout);
