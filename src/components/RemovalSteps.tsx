import React from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { listRemovalSteps } from '@/presentation/history/removalSteps';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import NumberedSteps from './NumberedSteps';

interface RemovalStepsProps {
  summary: WorkoutSummary;
  /** Null until the workout has been read. */
  record: WorkoutRecord | null;
}

/** The numbered steps that delete another app's workout in the health app. */
const RemovalSteps: React.FC<RemovalStepsProps> = ({ summary, record }) => {
  const { platform } = useServices().healthStore.capabilities;
  const steps = listRemovalSteps(summary, record, platform, useDisplayFormat());
  return <NumberedSteps steps={steps} />;
};

export default RemovalSteps;
