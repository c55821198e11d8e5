import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutPart } from '@/workout/model/workout';
import type { AccessStatus, HealthStore } from '@/workout/store/healthStore';
import { SaveJobError } from './SaveJobError';

/** Rejects when the store is unavailable or workouts themselves are denied. */
export async function requireAccess(
  store: HealthStore,
  activityType?: ActivityType,
): Promise<AccessStatus> {
  const status = await store.getAccessStatus(activityType);
  const { state } = status;
  if (state === 'granted') return status;
  const isStoreMissing = state === 'unavailable' || state === 'updateRequired';
  const code = isStoreMissing ? 'unavailable' : 'accessDenied';
  throw new SaveJobError(code, `The access state is ${state}`);
}

function listDeniedWrites(
  { deniedWrites }: AccessStatus,
  parts: readonly WorkoutPart[],
): AccessStatus['deniedWrites'] {
  return deniedWrites.filter((part) => part === 'workout' || parts.includes(part));
}

/** Throws unless all of `parts` may be written, which deleting them requires too. */
export function assertWritable(status: AccessStatus, parts: readonly WorkoutPart[]): void {
  const deniedParts = listDeniedWrites(status, parts);
  if (deniedParts.length === 0) return;
  const message = `Write access is denied for ${deniedParts.join(', ')}`;
  throw new SaveJobError('accessDenied', message, { parts: deniedParts });
}

/** Like `assertWritable`, but first requests a part that is denied. */
export async function checkWriteAccess(
  store: HealthStore,
  activityType: ActivityType,
  parts: readonly WorkoutPart[],
): Promise<AccessStatus> {
  const initialStatus = await requireAccess(store, activityType);
  if (listDeniedWrites(initialStatus, parts).length === 0) return initialStatus;
  // A type that a system update added counts as denied until the athlete has been asked.
  await store.requestAccess();
  const status = await requireAccess(store, activityType);
  assertWritable(status, parts);
  return status;
}
