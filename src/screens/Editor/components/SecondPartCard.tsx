import React from 'react';
import SectionHeading from '@/components/common/SectionHeading';
import WorkoutCard from '@/components/WorkoutCard';
import type { WorkoutContent } from '@/types/workout';
import { createWorkoutSummary } from '@/utils/workoutSummary';

const UNSAVED_IDENTITY = {
  id: '',
  saveId: null,
  sourceName: 'Not saved yet',
  sourceBundleId: '',
  hasRoute: null,
};

interface SecondPartCardProps {
  content: WorkoutContent;
}

/** Shows the later part of a split, and labels the fields below it as the first part. */
const SecondPartCard: React.FC<SecondPartCardProps> = ({ content }) => (
  <>
    <SectionHeading title="Second part" />
    <WorkoutCard summary={createWorkoutSummary(content, UNSAVED_IDENTITY)} />
    <SectionHeading title="First part" />
  </>
);

export default SecondPartCard;
