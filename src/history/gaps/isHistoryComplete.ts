import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import type { AccessStatus, HealthStore } from '@/workout/store/healthStore';
import type { WorkoutHistory } from '../HistoryLoader';

/** Returns true when a day without a workout in `history` has none in `store` either. */
export function isHistoryComplete(
  { summaries, isLoading, errorCode }: WorkoutHistory,
  accessStatus: AccessStatus | null,
  store: HealthStore,
): boolean {
  if (isLoading || errorCode) return false;
  if (accessStatus?.state !== 'granted' || accessStatus.isHistoryLimited) return false;
  // HealthKit answers a denied read with this app's own workouts.
  return (
    store.capabilities.platform !== 'healthKit' ||
    summaries.some((summary) => !isOwnWorkout(store, summary))
  );
}
