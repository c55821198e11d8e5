import type { WorkoutContent } from '@/workout/model/workout';
import { hasWorkoutPart } from '@/workout/model/workoutParts';
import type { HealthStore } from '@/workout/store/healthStore';
import type { SaveFailure } from './saveJob';
import { SaveJobError } from './SaveJobError';

/** Rejects when the store is unavailable or workouts themselves are denied. */
async function listDeniedParts(
  store: HealthStore,
  content: WorkoutContent,
): Promise<SaveFailure['deniedParts']> {
  const { state, deniedWrites } = await store.getAccessStatus(content.activityType);
  if (state !== 'granted') {
    const isStoreMissing = state === 'unavailable' || state === 'updateRequired';
    const code = isStoreMissing ? 'unavailable' : 'accessDenied';
    throw new SaveJobError(code, `The access state is ${state}`);
  }
  return deniedWrites.filter((part) => part === 'workout' || hasWorkoutPart(content, part));
}

/** Rejects unless every part of `content` may be written, which deleting it requires too. */
export async function checkWriteAccess(store: HealthStore, content: WorkoutContent): Promise<void> {
  if ((await listDeniedParts(store, content)).length === 0) return;
  // A type that a system update added counts as denied until the athlete has been asked.
  await store.requestAccess();
  const deniedParts = await listDeniedParts(store, content);
  if (deniedParts.length > 0) {
    const message = `Write access is denied for ${deniedParts.join(', ')}`;
    throw new SaveJobError('accessDenied', message, { deniedParts });
  }
}
