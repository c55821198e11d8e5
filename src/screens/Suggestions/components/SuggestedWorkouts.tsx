import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import WorkoutRow from '@/components/WorkoutRow';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutSummary } from '@/workout/model/workout';

interface SuggestedWorkoutsProps {
  workouts: readonly WorkoutSummary[];
}

/** The workouts that one suggestion concerns. Each row opens its detail screen. */
const SuggestedWorkouts: React.FC<SuggestedWorkoutsProps> = ({ workouts }) => {
  const navigation = useNavigation<StackNavigation>();
  const borderColor = useTheme().colors.track;
  return (
    <View style={[styles.rows, { borderColor }]}>
      {workouts.map((summary) => (
        <WorkoutRow
          key={summary.id}
          summary={summary}
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId: summary.id })}
          style={[styles.row, { borderColor }]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { marginTop: SPACE_SCALE.xs, borderTopWidth: 1 },
  row: { borderBottomWidth: 1 },
});

export default SuggestedWorkouts;
