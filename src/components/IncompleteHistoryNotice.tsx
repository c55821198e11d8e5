import React from 'react';
import AccessBanner from './AccessBanner';
import Notice from './common/Notice';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import LimitedHistoryNotice from './LimitedHistoryNotice';

/** Gives the most urgent reason why the loaded workouts may not be all of them. */
const IncompleteHistoryNotice: React.FC = () => {
  const { platform } = useServices().healthStore.capabilities;
  const { accessStatus } = useAccess();
  const { errorCode, resumeHistory } = useWorkoutHistory();
  if (accessStatus && accessStatus.state !== 'granted') return <AccessBanner />;
  if (!errorCode) return <LimitedHistoryNotice />;
  return (
    <Notice
      tone="error"
      message={`Some workouts didn’t load. ${describeStoreError(errorCode, platform)}`}
      action={{ label: 'Retry', onPress: resumeHistory }}
    />
  );
};

export default IncompleteHistoryNotice;
