import React from 'react';
import AccessBanner from '@/components/AccessBanner';
import Notice from '@/components/common/Notice';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { describeStoreError } from '@/presentation/store/storeTexts';
import LimitedHistoryNotice from './LimitedHistoryNotice';
import PendingJobNotice from './PendingJobNotice';

/** Says why the listed workouts may not be all of them. */
const HistoryNotices: React.FC = () => {
  const { platform } = useServices().healthStore.capabilities;
  const { accessStatus } = useAccess();
  const { errorCode, resumeHistory } = useWorkoutHistory();
  return (
    <>
      {accessStatus && accessStatus.state !== 'granted' && <AccessBanner />}
      {errorCode && (
        <Notice
          tone="error"
          message={`This list may be incomplete. ${describeStoreError(errorCode, platform)}`}
          action={{ label: 'Retry', onPress: resumeHistory }}
        />
      )}
      <PendingJobNotice />
      <LimitedHistoryNotice />
    </>
  );
};

export default HistoryNotices;
