import type { WorkoutRecord } from '@/workout/model/workout';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import type { BatchRun } from './batchRun';

/** Reads the workout of an item. One refusal of a route ends the batch's requests for consent. */
export async function readItemRecord(
  { services, choices }: BatchRun,
  workoutId: string,
): Promise<WorkoutRecord> {
  const { healthStore, yieldControl } = services;
  const record = await readWorkoutRecord(healthStore, workoutId, yieldControl);
  if (record.unreadableParts.route !== 'consentRequired' || !choices.requestsRoutes) return record;
  choices.requestsRoutes = await healthStore.requestRouteConsent(workoutId);
  return choices.requestsRoutes ? readWorkoutRecord(healthStore, workoutId, yieldControl) : record;
}
