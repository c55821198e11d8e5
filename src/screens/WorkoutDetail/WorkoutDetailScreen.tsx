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

  const renderContent = (): React.ReactNode => {
    if (errorCode) {
      return (
        <DetailError errorCode={errorCode} onRetry={reloadRecord} onLeave={navigation.goBack} />
      );
    }
    if (!record || !analysis) {
      return <DetailSkeleton workoutId={workoutId} onLeave={navigation.goBack} />;
    }
    return (
      <ChartCursorProvider>
        <WorkoutDetails
          record={record}
          analysis={analysis}
          onEdit={() => navigation.navigate('Editor', { workoutId })}
          onReload={reloadRecord}
          onLeave={navigation.goBack}
        />
      </ChartCursorProvider>
    );
  };

  return <Screen>{renderContent()}</Screen>;
};

export default WorkoutDetailScreen;
