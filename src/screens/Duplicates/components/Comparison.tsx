import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import ScrollBody from '@/components/common/ScrollBody';
import DeleteWorkoutDialog from '@/components/DeleteWorkoutDialog';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import ComparisonTable from './ComparisonTable';
import DuplicateCard from './DuplicateCard';

interface ComparisonProps {
  first: WorkoutRecord;
  second: WorkoutRecord;
}

/** Two workouts in two columns, each above the button that removes it. */
const Comparison: React.FC<ComparisonProps> = ({ first, second }) => {
  const navigation = useNavigation<StackNavigation>();
  const { healthStore } = useServices();
  const [summaryToDelete, setSummaryToDelete] = useState<WorkoutSummary | null>(null);

  const renderRemoval = ({ summary }: WorkoutRecord): React.ReactNode => {
    const isOwn = isOwnWorkout(healthStore, summary);
    const label = isOwn ? 'Delete this one' : 'How to remove';
    return (
      <View key={summary.id} style={styles.removal}>
        <AppText
          variant="small"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
          style={styles.source}
        >
          {summary.sourceName}
        </AppText>
        <Button
          label={label}
          accessibilityLabel={`${summary.sourceName}: ${label}`}
          variant={isOwn ? 'destructive' : 'tinted'}
          onPress={() => setSummaryToDelete(summary)}
          style={styles.removalButton}
        />
      </View>
    );
  };

  return (
    <>
      <ScrollBody>
        <View style={styles.columns}>
          {[first, second].map((record) => (
            <DuplicateCard
              key={record.summary.id}
              record={record}
              onPress={() => navigation.navigate('WorkoutDetail', { workoutId: record.summary.id })}
            />
          ))}
        </View>
        <ComparisonTable first={first} second={second} />
      </ScrollBody>
      <FooterBar>{[first, second].map(renderRemoval)}</FooterBar>
      {summaryToDelete && (
        <DeleteWorkoutDialog summary={summaryToDelete} onClose={() => setSummaryToDelete(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE_SCALE.md },
  removal: { flex: 1, gap: 6 },
  source: { textAlign: 'center' },
  removalButton: { flexGrow: 1, paddingHorizontal: SPACE_SCALE.xs },
});

export default Comparison;
