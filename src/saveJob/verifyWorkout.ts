import type { WorkoutContent, WorkoutPart, WorkoutRecord } from '@/workout/model/workout';
import { hasWorkoutPart, measureWorkoutPart, WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { getStoreErrorCode, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { readStoredRecord } from '@/workout/store/readWorkoutRecord';
import type { SaveServices } from './saveJob';
import { SaveJobError } from './SaveJobError';

/** These say nothing about what was written, and they would stop a rollback too. */
const REFUSAL_CODES: readonly HealthStoreErrorCode[] = ['accessDenied', 'locked', 'quotaExceeded'];

/** Resolves null when the store does not allow the read. */
async function readBackRecord(
  { healthStore, yieldControl }: SaveServices,
  id: string,
): Promise<WorkoutRecord | null> {
  try {
    return await readStoredRecord(healthStore, id, yieldControl);
  } catch (error) {
    const code = getStoreErrorCode(error);
    if (REFUSAL_CODES.includes(code)) return null;
    if (code === 'notFound' && (await healthStore.getAccessStatus()).isHistoryLimited) return null;
    throw error;
  }
}

function checkPart(part: WorkoutPart, written: WorkoutContent, stored: WorkoutContent): void {
  const expected = measureWorkoutPart(written, part);
  const actual = measureWorkoutPart(stored, part);
  if (actual.itemCount !== expected.itemCount || !isSameTotal(actual.total, expected.total)) {
    throw new SaveJobError('readBackMismatch', `The stored ${part} differs from the written one`);
  }
}

/**
 * Compares the totals, sample counts and point count of workout `id` with `written`. Rejects when
 * they differ or a read fails. Resolves false when the store does not allow a read.
 */
export async function verifyWorkout(
  services: SaveServices,
  id: string,
  written: WorkoutContent,
): Promise<boolean> {
  const record = await readBackRecord(services, id);
  if (!record) return false;
  const writtenParts = WORKOUT_PARTS.filter((part) => hasWorkoutPart(written, part));
  for (const part of writtenParts) {
    const reason = record.unreadableParts[part];
    if (reason === 'failed') throw new SaveJobError('failed', `Reading ${part} of ${id} failed`);
    if (!reason) checkPart(part, written, record.content);
  }
  return writtenParts.every((part) => !record.unreadableParts[part]);
}
