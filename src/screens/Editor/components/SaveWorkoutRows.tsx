import React from 'react';
import AppText from '@/components/common/AppText';
import RowGroup from '@/components/common/RowGroup';
import WorkoutRow from '@/components/WorkoutRow';
import type { WorkoutSummary } from '@/workout/model/workout';

interface SaveWorkoutRowsProps {
  title: string;
  summaries: readonly WorkoutSummary[];
}

const SaveWorkoutRows: React.FC<SaveWorkoutRowsProps> = ({ title, summaries }) =>
  summaries.length > 0 && (
    <>
      <AppText role="heading" variant="caption" color="secondary">
        {title}
      </AppText>
      <RowGroup>
        {summaries.map((summary) => (
          <WorkoutRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
    </>
  );

export default SaveWorkoutRows;
