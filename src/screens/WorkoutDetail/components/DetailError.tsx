import SearchX from 'lucide-react-native/icons/search-x';
import React from 'react';
import Button from '@/components/common/Button';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { HealthStoreErrorCode } from '@/workout/store/healthStoreError';

interface DetailErrorProps {
  errorCode: HealthStoreErrorCode;
  onRetry: () => void;
  onLeave: () => void;
}

const DetailError: React.FC<DetailErrorProps> = ({ errorCode, onRetry, onLeave }) => {
  const { storeName } = useStoreTexts();
  const { reloadHistory } = useWorkoutHistory();

  // The list was read before the error, so it can still hold a workout that no longer exists.
  const handleLeave = (): void => {
    void reloadHistory();
    onLeave();
  };

  return (
    <>
      <ScreenHeader title="Workout" onLeave={handleLeave} />
      <ScrollBody>
        {errorCode === 'notFound' ? (
          <PageMessage
            icon={SearchX}
            title="Workout not found"
            message={`It’s no longer in ${storeName}. It may have been deleted or replaced.`}
          >
            <Button label="Back to workouts" variant="tinted" onPress={handleLeave} />
          </PageMessage>
        ) : (
          <StoreErrorMessage
            title="Couldn’t open this workout"
            errorCode={errorCode}
            onRetry={onRetry}
          />
        )}
      </ScrollBody>
    </>
  );
};

export default DetailError;
