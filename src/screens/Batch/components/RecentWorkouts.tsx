import React from 'react';
import type { BatchState } from '@/batchJob/batch';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import WorkoutLabelRow from '@/components/WorkoutLabelRow';
import { useServices } from '@/context/ServicesContext';
import { BATCH_TEXTS } from '@/presentation/batch/batchTexts';
import { listRecentWorkouts } from '@/presentation/batch/describeProgress';

interface RecentWorkoutsProps {
  batch: BatchState;
}

const RecentWorkouts: React.FC<RecentWorkoutsProps> = ({ batch }) => {
  const workouts = listRecentWorkouts(batch, useServices().healthStore.capabilities);
  if (workouts.length === 0) return null;
  return (
    <>
      <SectionHeading title={BATCH_TEXTS[batch.kind].recentHeading} />
      <RowGroup>
        {workouts.map(([itemIndex, workout]) => (
          <WorkoutLabelRow key={itemIndex} workout={workout} />
        ))}
      </RowGroup>
    </>
  );
};

export default RecentWorkouts;
