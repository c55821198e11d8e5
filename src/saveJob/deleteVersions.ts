import type { WorkoutSummary } from '@/workout/model/workout';
import { deleteWorkouts } from '@/workout/store/groupCalls';
import type { HealthStore } from '@/workout/store/healthStore';
import { requireWriteAccess } from './checkAccess';
import { findJobWorkouts } from './inspectVersions';
import { listAllVersions, listResultVersions, type JobRecord } from './journal/journalEntry';
import type { KeptReason } from './saveJob';
import { createSaveError, SaveJobError } from './SaveJobError';
import { listCountedParts } from './verifyWorkout';
import { findWorkouts, getWorkoutKey, type WorkoutRef } from './workoutRef';

// `deleteWorkout` resolves for a workout that it cannot see, and can reject after it has taken
// effect. So a query, not its result, decides whether a workout is deleted.

interface OriginalsDeletion {
  /** For each original, why it is still in the store, or null if it is deleted. */
  keptReasons: (KeptReason | null)[];
  /** True when a workout that replaces the originals has left the store in the meantime. */
  isResultMissing: boolean;
}

function createStillListedError(workoutKey: string): SaveJobError {
  return new SaveJobError('failed', `Workout ${workoutKey} is still listed after deleteWorkout`);
}

/** Deletes those of `refs` that are in the store, and rejects unless a query confirms it. */
export async function deleteOutputs(
  store: HealthStore,
  job: JobRecord,
  refs: readonly WorkoutRef[],
): Promise<void> {
  const listSummaries = async (): Promise<WorkoutSummary[]> => {
    const summariesByKey = await findJobWorkouts(store, job, refs);
    return refs.flatMap(({ key }) => summariesByKey.get(key) ?? []);
  };
  const summaries = await listSummaries();
  await deleteWorkouts(store, summaries);
  const [remainingSummary] = summaries.length > 0 ? await listSummaries() : [];
  if (remainingSummary) throw createStillListedError(getWorkoutKey(remainingSummary));
}

/** A part whose access has been turned off since the job began would stay behind unseen. */
async function deleteOwnOriginals(store: HealthStore, { originals }: JobRecord): Promise<void> {
  const ownOriginals = originals.filter(({ isOwn }) => isOwn);
  const summariesByKey = await findWorkouts(store, ownOriginals);
  const workouts = ownOriginals.flatMap(({ key, partCounts }) => {
    const summary = summariesByKey.get(key);
    return summary ? [{ ...summary, parts: listCountedParts(partCounts ?? {}) }] : [];
  });
  if (workouts.length === 0) return;
  await requireWriteAccess(store, workouts);
  await deleteWorkouts(store, workouts);
}

/** Deletes the originals that this app owns. Never rejects. */
export async function deleteOriginals(
  store: HealthStore,
  job: JobRecord,
): Promise<OriginalsDeletion> {
  const { originals } = job;
  if (originals.length === 0) return { keptReasons: [], isResultMissing: false };
  const deleteError = await deleteOwnOriginals(store, job).catch((error: unknown) => error);
  const createKeptReason = (
    { isOwn }: JobRecord['originals'][number],
    reason: 'deleteFailed' | 'deleteUnconfirmed',
    error: unknown,
  ): KeptReason =>
    isOwn
      ? { reason, ...createSaveError(deleteError ?? error, 'deletingOriginal') }
      : { reason: 'otherApp' };

  try {
    const summariesByKey = await findJobWorkouts(store, job, listAllVersions(job));
    return {
      keptReasons: originals.map((original) =>
        summariesByKey.has(original.key)
          ? createKeptReason(original, 'deleteFailed', createStillListedError(original.key))
          : null,
      ),
      isResultMissing: listResultVersions(job).some(({ key }) => !summariesByKey.has(key)),
    };
  } catch (error) {
    return {
      keptReasons: originals.map((original) =>
        createKeptReason(original, 'deleteUnconfirmed', error),
      ),
      isResultMissing: false,
    };
  }
}
