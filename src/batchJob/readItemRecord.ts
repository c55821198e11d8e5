import { assertReadable } from '@/saveJob/readOriginals';
import { SaveJobError } from '@/saveJob/SaveJobError';
import type { WorkoutRecord } from '@/workout/model/workout';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import type { BatchRun } from './batchRun';

/** Reads the workout of an item. One refusal of a route ends the batch's requests for consent. */
export async function readItemRecord(
  { services, choices }: Pick<BatchRun, 'services' | 'choices'>,
  workoutId: string,
): Promise<WorkoutRecord> {
  const { healthStore, yieldControl } = services;
  const record = await readWorkoutRecord(healthStore, workoutId, yieldControl);
  if (record.unreadableParts.route !== 'consentRequired' || !choices.requestsRoutes) return record;
  choices.requestsRoutes = await healthStore.requestRouteConsent(workoutId);
  return choices.requestsRoutes ? readWorkoutRecord(healthStore, workoutId, yieldControl) : record;
}

/** Nobody reviews a batch's copy, so an original with an unreadable part is refused, whoever owns it. */
export function assertFullyReadable(original: WorkoutRecord): void {
  if (original.unreadableParts.route === 'consentRequired') {
    throw new SaveJobError('consentRequired', `The route of ${original.summary.id} needs consent`);
  }
  assertReadable(original, WORKOUT_PARTS);
}
