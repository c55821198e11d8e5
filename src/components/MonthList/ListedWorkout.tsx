import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsFixed } from '@/hooks/useIsFixed';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutSummary } from '@/workout/model/workout';
import RowFrame from '../RowFrame';
import WorkoutRow from '../WorkoutRow';

interface ListedWorkoutProps {
  summary: WorkoutSummary;
  isFirst: boolean;
  isLast: boolean;
  warning: string | undefined;
  /** The copy that has replaced this workout. */
  copyId: string | undefined;
  /** Undefined outside a selection. */
  isSelected: boolean | undefined;
  onToggle: ((workoutId: string) => void) | undefined;
}

/** A row with its part of the month's card. A replaced original opens its copy. */
const ListedWorkout: React.FC<ListedWorkoutProps> = ({
  summary,
  isFirst,
  isLast,
  warning,
  copyId,
  isSelected,
  onToggle,
}) => {
  const navigation = useNavigation<StackNavigation>();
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

// It reads no context of the history, so a change to one workout renders one row.
export default React.memo(ListedWorkout);
