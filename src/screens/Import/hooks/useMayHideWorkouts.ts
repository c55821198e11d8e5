import { useServices } from '@/context/ServicesContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { isOwnWorkout } from '@/saveJob/ownWorkouts';

/** True when Apple Health lists no workout of another app, as it also does for a denied read. */
export function useMayHideWorkouts(): boolean {
  const { healthStore } = useServices();
  const { listedSummaries, isLoading } = useWorkoutHistory();
  return (
    healthStore.capabilities.platform === 'healthKit' &&
    !isLoading &&
    listedSummaries.every((summary) => isOwnWorkout(healthStore, summary))
  );
}
