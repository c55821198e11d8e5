import type { HealthStore } from '@/types/healthStore';
import type { WorkoutContent } from '@/types/workout';
import { SaveJobError } from './SaveJobError';
import { hasWorkoutPart } from './workoutParts';

/** Rejects unless every part of `content` may be written, which deleting it requires too. */
export async function checkWriteAccess(store: HealthStore, content: WorkoutContent): Promise<void> {
  const { state, deniedWrites } = await store.getAccessStatus(content.activityType);
  if (state !== 'granted') {
    const isStoreMissing = state === 'unavailable' || state === 'updateRequired';
    const code = isStoreMissing ? 'unavailable' : 'accessDenied';
    throw new SaveJobError(code, `The access state is ${state}`);
  }
  const deniedParts = deniedWrites.filter(
    (part) => part === 'workout' || hasWorkoutPart(content, part),
  );
  if (deniedParts.length > 0) {
    const message = `Write access is denied for ${deniedParts.join(', ')}`;
    throw new SaveJobError('accessDenied', message, { deniedParts });
  }
}
