import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutPart } from '@/workout/model/workout';
import type { AccessStatus, HealthStore } from '@/workout/store/healthStore';
import type { SaveRequest } from './saveJob';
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

/** The parts of one workout that a job writes or deletes. Both need write access. */
interface WrittenParts {
  activityType: ActivityType;
  parts: readonly WorkoutPart[];
}

/** Resolves the status with only those `deniedWrites` that concern `workouts`. */
async function readWriteAccess(
  store: HealthStore,
  workouts: readonly WrittenParts[],
): Promise<AccessStatus> {
  const activityTypes = [...new Set(workouts.map((workout) => workout.activityType))];
  const parts = workouts.flatMap((workout) => workout.parts);
  // The status of no activity has the denied parts of all, so one call usually answers for a group.
  const status = await requireAccess(
    store,
    activityTypes.length > 1 ? undefined : activityTypes[0],
  );
  const deniedWrites = status.deniedWrites.filter(
    (part) => part === 'workout' || parts.includes(part),
  );
  if (activityTypes.length <= 1 || deniedWrites.length === 0) return { ...status, deniedWrites };

  const statuses: AccessStatus[] = [];
  for (const type of activityTypes) {
    const ofType = workouts.filter(({ activityType }) => activityType === type);
    statuses.push(await readWriteAccess(store, ofType));
  }
  return { ...status, deniedWrites: [...new Set(statuses.flatMap((other) => other.deniedWrites))] };
}

/** Rejects unless all parts of `workouts` may be written. */
export async function requireWriteAccess(
  store: HealthStore,
  workouts: readonly WrittenParts[],
): Promise<AccessStatus> {
  const status = await readWriteAccess(store, workouts);
  if (status.deniedWrites.length === 0) return status;
  const message = `Write access is denied for ${status.deniedWrites.join(', ')}`;
  throw new SaveJobError('accessDenied', message, { parts: status.deniedWrites });
}

/** Like `requireWriteAccess`, but first requests a part that is denied. */
async function checkWriteAccess(
  store: HealthStore,
  workouts: readonly WrittenParts[],
): Promise<AccessStatus> {
  const status = await readWriteAccess(store, workouts);
  if (status.deniedWrites.length === 0) return status;
  // A type that a system update added counts as denied until the athlete has been asked.
  await store.requestAccess();
  return requireWriteAccess(store, workouts);
}

export type AccessCheck = typeof requireWriteAccess;

/** A batch runs while the athlete is on any screen, so its check opens no prompt. */
export function selectAccessCheck({ batchId }: SaveRequest): AccessCheck {
  return batchId === undefined ? checkWriteAccess : requireWriteAccess;
}
