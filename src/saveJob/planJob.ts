import type { TimeRange } from '@/types/time';
import { getOverlapMs } from '@/utils/timeRanges';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { AccessCheck } from './checkAccess';
import { findDeleteError } from './jobResults';
import { listAllVersions, type JobRecord, type PendingEntry } from './journal/journalEntry';
import { isSuperseded } from './journal/successors';
import { planRestore, type SavePlan } from './planRestore';
import { rereadOriginal } from './readOriginals';
import { readUnknownJob } from './restorePoints';
import type { SaveRequest, WorkoutChanges } from './saveJob';
import { SaveJobError } from './SaveJobError';
import type { SaveServices } from './saveServices';
import { settleJob, type Settlement } from './settleJob';
import { getWorkoutKey, listKeys } from './workoutRef';

/** Settles `entry`, and rejects with the cause if the job still has work to do. */
async function requireSettlement(services: SaveServices, entry: PendingEntry): Promise<Settlement> {
  const settlement = await settleJob(services, entry);
  if (settlement.outcome === 'blocked') throw settlement.error;
  if (settlement.outcome === 'saved' && services.journal.pendingJobs.getValue(entry.jobId)) {
    const deleteError = findDeleteError(settlement.keptReasons);
    const message = `Earlier job: ${deleteError?.errorDetails ?? 'its entry could not be finished'}`;
    throw new SaveJobError(deleteError?.errorCode ?? 'storageFailed', message);
  }
  return settlement;
}

/**
 * True when a job of batch `batchId` has written or removed the workout `key`, or has undone the job
 * with that id. Settles such a job if it is pending.
 */
export async function isChangedByBatch(
  services: SaveServices,
  batchId: string,
  key: string,
): Promise<boolean> {
  const { pendingJobs, finishedJobs } = services.journal;
  const isInBatch = (job: JobRecord): boolean => job.batchId === batchId;
  const entry = pendingJobs.findValues(key).find(isInBatch);
  if (entry) await requireSettlement(services, entry);
  return finishedJobs.findValues(key).some((job) => isInBatch(job) && !job.isIncomplete);
}

/**
 * Settles each pending job that concerns one of `keys` or writes during one of `ranges`, and rejects
 * if one stays pending. So a workout is never part of two pending jobs, and never written twice.
 */
async function settleRelatedJobs(
  services: SaveServices,
  keys: readonly string[],
  ranges: readonly TimeRange[],
): Promise<void> {
  const { pendingJobs } = services.journal;
  const isRelated = (entry: PendingEntry): boolean =>
    listAllVersions(entry).some(({ key }) => keys.includes(key)) ||
    entry.outputs.some((output) => ranges.some((range) => getOverlapMs(output, range) > 0));

  for (const entry of pendingJobs.listValues().filter(isRelated)) {
    const { outcome } = await requireSettlement(services, entry);
    if (outcome === 'saved' && entry.step !== 'removing') {
      // The athlete made the new request without having seen this copy.
      throw new SaveJobError('superseded', `Pending job ${entry.jobId} has saved its outputs`);
    }
  }
}

async function planChanges(
  services: SaveServices,
  { outputs, originals }: WorkoutChanges,
  checkAccess: AccessCheck,
): Promise<SavePlan> {
  const keys = originals.map(({ summary }) => getWorkoutKey(summary));
  await settleRelatedJobs(services, keys, outputs);
  const replacedKey = keys.find((key) => services.jobHooks.isAwaitingRemoval(key));
  if (replacedKey)
    throw new SaveJobError('superseded', `Workout ${replacedKey} has a copy already`);

  const records: WorkoutRecord[] = [];
  for (const original of originals) {
    records.push(await rereadOriginal(services, original, checkAccess));
  }
  return { outputs, originals: records };
}

/** Resolves what `request` must write and remove, given what the store holds now. */
export async function planJob(
  services: SaveServices,
  request: SaveRequest,
  checkAccess: AccessCheck,
): Promise<SavePlan> {
  if (request.action !== 'restore') return planChanges(services, request, checkAccess);
  const { jobId } = request;
  const readJob = async (): Promise<JobRecord> =>
    services.journal.finishedJobs.getValue(jobId) ?? readUnknownJob(services, jobId);

  const versions = listAllVersions(await readJob());
  await settleRelatedJobs(services, listKeys(versions), versions);
  // Settling can have consumed the restore point, or replaced one of its results.
  const job = await readJob();
  // New workouts are independent: one that was replaced since is deleted, and its copy stays.
  const isBlocked = job.originals.length > 0 && isSuperseded(services.journal, jobId);
  if (listAllVersions(job).length === 0 || isBlocked) {
    throw new SaveJobError('superseded', `Job ${jobId} can no longer be undone`);
  }
  return planRestore(services, job, checkAccess);
}
