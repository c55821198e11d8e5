import React from 'react';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import { useWorkoutRecord } from '@/hooks/useWorkoutRecord';
import type { ScreenProps } from '@/types/navigation';
import DetailError from './components/DetailError';
import WorkoutDetails from './components/WorkoutDetails';

const WorkoutDetailScreen: React.FC<ScreenProps<'WorkoutDetail'>> = ({ navigation, route }) => {
  const { record, errorCode, reloadRecord } = useWorkoutRecord(route.params.workoutId);
  return (
    <Screen>
      {record && <WorkoutDetails record={record} />}
      {errorCode && (
        <DetailError errorCode={errorCode} onRetry={reloadRecord} onLeave={navigation.goBack} />
      )}
      {!record && !errorCode && <ScreenHeader title="Workout" onLeave={navigation.goBack} />}
    </Screen>
  );
};

export default WorkoutDetailScreen;
