import React from 'react';
import Screen from '@/components/common/Screen';
import { useWorkoutRecord } from '@/hooks/useWorkoutRecord';
import type { ScreenProps } from '@/navigation/routeParams';
import DetailError from './components/DetailError';
import DetailSkeleton from './components/DetailSkeleton';
import WorkoutDetails from './components/WorkoutDetails';
import { ChartCursorProvider } from './hooks/ChartCursorContext';
import { useWorkoutAnalysis } from './hooks/useWorkoutAnalysis';

const WorkoutDetailScreen: React.FC<ScreenProps<'WorkoutDetail'>> = ({ navigation, route }) => {
  const { workoutId } = route.params;
  const { record, errorCode, reloadRecord } = useWorkoutRecord(workoutId);
  const analysis = useWorkoutAnalysis(record);

  return (
    <Screen>
      {analysis && (
        <ChartCursorProvider>
          <WorkoutDetails
            analysis={analysis}
            onEdit={() => navigation.navigate('Editor', { workoutId })}
            onReload={reloadRecord}
            onLeave={navigation.goBack}
          />
        </ChartCursorProvider>
      )}
      {errorCode && (
        <DetailError errorCode={errorCode} onRetry={reloadRecord} onLeave={navigation.goBack} />
      )}
      {!analysis && !errorCode && (
        <DetailSkeleton workoutId={workoutId} onLeave={navigation.goBack} />
      )}
    </Screen>
  );
};

export default WorkoutDetailScreen;
