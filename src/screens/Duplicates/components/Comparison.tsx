import { useNavigation } from '@react-navigation/native';
import Layers2 from 'lucide-react-native/icons/layers-2';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import FooterBar from '@/components/common/FooterBar';
import ScrollBody from '@/components/common/ScrollBody';
import DeleteWorkoutDialog from '@/components/DeleteWorkoutDialog';
import { SPACE_SCALE } from '@/constants/theme';
import type { StackNavigation } from '@/navigation/routeParams';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import ComparisonTable from './ComparisonTable';
import DuplicateCard from './DuplicateCard';
import RemovalButton from './RemovalButton';

interface ComparisonProps {
  first: WorkoutRecord;
  second: WorkoutRecord;
}

/** Two workouts in two columns, each above the button that removes it. */
const Comparison: React.FC<ComparisonProps> = ({ first, second }) => {
  const navigation = useNavigation<StackNavigation>();
  const [summaryToDelete, setSummaryToDelete] = useState<WorkoutSummary | null>(null);

  const handleCombine = (): void =>
    navigation.navigate('Editor', {
      workoutId: first.summary.id,
      tool: 'combine',
      otherWorkoutId: second.summary.id,
    });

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
      <FooterBar>
        <Button
          label="Combine into one"
          icon={Layers2}
          onPress={handleCombine}
          style={styles.combine}
        />
        {[first, second].map(({ summary }) => (
          <RemovalButton
            key={summary.id}
            summary={summary}
            onPress={() => setSummaryToDelete(summary)}
          />
        ))}
      </FooterBar>
      {summaryToDelete && (
        <DeleteWorkoutDialog summary={summaryToDelete} onClose={() => setSummaryToDelete(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE_SCALE.md },
  combine: { width: '100%' },
});

export default Comparison;
