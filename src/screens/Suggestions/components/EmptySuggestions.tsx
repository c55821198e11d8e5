import Check from 'lucide-react-native/icons/check';
import React from 'react';
import Button from '@/components/common/Button';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import WorkoutRowSkeletons from '@/components/WorkoutRowSkeletons';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';

interface EmptySuggestionsProps {
  onLeave: () => void;
}

const EmptySuggestions: React.FC<EmptySuggestionsProps> = ({ onLeave }) => {
  const { isLoading, errorCode, resumeHistory } = useWorkoutHistory();
  if (isLoading) return <WorkoutRowSkeletons />;
  if (errorCode) {
    return (
      <StoreErrorMessage
        title="Some workouts weren’t checked"
        errorCode={errorCode}
        onRetry={resumeHistory}
      />
    );
  }
  return (
    <PageMessage
      icon={Check}
      scene="map"
      color="success"
      title="Nothing to fix"
      message="Duplicates, workouts in two parts and watches left running will show up here."
    >
      <Button label="Back to workouts" variant="tinted" onPress={onLeave} />
    </PageMessage>
  );
};

export default EmptySuggestions;
