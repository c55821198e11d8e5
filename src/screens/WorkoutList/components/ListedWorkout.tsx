import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import WorkoutCard from '@/components/WorkoutCard';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsFixed } from '@/hooks/useIsFixed';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutSummary } from '@/workout/model/workout';

interface ListedWorkoutProps {
  summary: WorkoutSummary;
  badge: string | undefined;
  /** Set for a replaced original, whose row opens its copy. */
  copyId: string | undefined;
}

const ListedWorkout: React.FC<ListedWorkoutProps> = ({ summary, badge, copyId }) => {
  const navigation = useNavigation<StackNavigation>();
  const fixedMark = useIsFixed(summary) ? 'fixed' : undefined;
  return (
    <View style={styles.row}>
      <WorkoutCard
        summary={summary}
        badge={badge}
        mark={copyId ? 'original' : fixedMark}
        onPress={() => navigation.navigate('WorkoutDetail', { workoutId: copyId ?? summary.id })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: SPACE_SCALE.md },
});

export default React.memo(ListedWorkout);
