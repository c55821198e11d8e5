import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import { readStoredRecord } from '@/workout/store/readWorkoutRecord';
import { readJournal, type JournalEntry } from './journal';
import type { SaveServices, WorkoutChanges } from './saveJob';
import { createErrorHandler, SaveJobError } from './SaveJobError';
import { getSnapshotName, readSnapshot } from './snapshots';
import { findWorkout, type WorkoutRef } from './workoutRef';

export interface SavePlan extends WorkoutChanges {
  restoration?: JournalEntry['restoration'];
  /** Workouts that belong to the result and are in the store already. */
  existingSummaries?: readonly WorkoutSummary[];
}

async function readExistingRecords(
  { healthStore, yieldControl }: SaveServices,
  refs: readonly WorkoutRef[],
): Promise<WorkoutRecord[]> {
  const records: WorkoutRecord[] = [];
  for (const ref of refs) {
    const summary = await findWorkout(healthStore, ref);
    if (!summary) continue;
    const record = await readStoredRecord(healthStore, summary.id, yieldControl);
    if (Object.values(record.unreadableParts).includes('failed')) {
      throw new SaveJobError('failed', `Reading a part of workout ${summary.id} failed`);
    }
    records.push(record);
  }
  return records;
}

/** Plans the inverse of job `jobId`: write back its missing originals, and remove its outputs. */
export async function planRestore(services: SaveServices, jobId: string): Promise<SavePlan> {
  const entries = await readJournal(services.storage);
  const entry = entries.find((candidate) => candidate.jobId === jobId);
  if (!entry) throw new SaveJobError('snapshotDamaged', `The journal has no job ${jobId}`);

  const removalRefs = [...entry.outputs];
  const outputs: WorkoutContent[] = [];
  const previousKeys: string[] = [];
  const existingSummaries: WorkoutSummary[] = [];
  for (const [index, original] of entry.originals.entries()) {
    const summary = await findWorkout(services.healthStore, original);
    if (summary && !entry.removalIds.includes(summary.id)) {
      existingSummaries.push(summary);
      continue;
    }
    // An original whose delete was interrupted may lack samples, so its snapshot replaces it.
    if (summary) removalRefs.push(original);
    const snapshotName = getSnapshotName(jobId, index);
    const handleError = createErrorHandler(
      'snapshotDamaged',
      `Reading snapshot ${snapshotName} failed`,
    );
    outputs.push(await readSnapshot(services, snapshotName).catch(handleError));
    previousKeys.push(original.key);
  }
  const originals = await readExistingRecords(services, removalRefs);
  return { outputs, originals, existingSummaries, restoration: { jobId, previousKeys } };
}
