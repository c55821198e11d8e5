import React from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeJoinCandidate, JOIN_ERROR_TEXTS } from '@/presentation/repair/describeJoin';
import type { WorkoutSummary } from '@/workout/model/workout';

interface SimultaneousWorkoutsProps {
  /** Never empty. */
  summaries: readonly WorkoutSummary[];
  onCombine: (workoutId: string) => void;
}

/** The workouts that overlap too much for a join. Each leads to Combine. */
const SimultaneousWorkouts: React.FC<SimultaneousWorkoutsProps> = ({ summaries, onCombine }) => {
  const format = useDisplayFormat();
  const renderRow = (summary: WorkoutSummary): React.ReactNode => {
    const { label, description } = describeJoinCandidate(summary, format);
    return (
      <ListRow
        key={summary.id}
        label={label}
        description={description}
        trailing={
          <Button
            label="Combine"
            accessibilityLabel={`Combine with ${label}, ${summary.sourceName}`}
            variant="link"
            onPress={() => onCombine(summary.id)}
          />
        }
      />
    );
  };
  return (
    <>
      <SectionHeading title="Recorded at the same time" variant="caption" />
      <RowGroup>{summaries.map(renderRow)}</RowGroup>
      <AppText variant="small" color="secondary">
        {JOIN_ERROR_TEXTS.simultaneous}
      </AppText>
    </>
  );
};

export default SimultaneousWorkouts;
