import type { WorkoutContent, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import type { HealthStore } from '@/workout/store/healthStore';

/** Both stores let an app delete only the workouts that it wrote. */
export function isOwnWorkout(store: HealthStore, summary: WorkoutSummary): boolean {
  return summary.sourceBundleId === store.ownSourceId;
}

/** Returns the summary of `content` as a workout of this app, without a read of the store. */
export function createOwnSummary(
  store: HealthStore,
  content: WorkoutContent,
  ids: Pick<WorkoutSummary, 'id' | 'saveId'>,
): WorkoutSummary {
  return createWorkoutSummary(content, {
    ...ids,
    sourceName: 'Lapwright',
    sourceBundleId: store.ownSourceId,
    hasRoute: content.route.length > 0,
  });
}
