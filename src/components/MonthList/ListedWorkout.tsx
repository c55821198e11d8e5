import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useIsFixed } from '@/hooks/useIsFixed';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutSummary } from '@/workout/model/workout';
import RowFrame from '../RowFrame';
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
  const warning = useSuggestions().badgesById.get(summary.id);
  const copyId = useWorkoutHistory().copiesByOriginalId.get(summary.id)?.[0].id;
  const fixedMark = useIsFixed(summary) ? 'fixed' : undefined;

  const handleOpen = (): void =>
    navigation.navigate('WorkoutDetail', { workoutId: copyId ?? summary.id });
  const handleToggle = onToggle && !copyId ? () => onToggle(summary.id) : undefined;

  return (
    <RowFrame isFirst={isFirst} isLast={isLast} isSelected={isSelected}>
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
    </RowFrame>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE_SCALE.md },
});

export default React.memo(ListedWorkout);
