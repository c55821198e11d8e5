import { isOwnWorkout } from '@/saveJob/ownWorkouts';
import { isChangedByBatch } from '@/saveJob/planJob';
import type { SaveRequest, WorkoutChanges } from '@/saveJob/saveJob';
import { SaveJobError } from '@/saveJob/SaveJobError';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { BatchItem } from './batchItem';
import type { BatchRun, QueuedItem } from './batchRun';
import { BatchItemError } from './itemOutcome';
import { loadEdit } from './loadEdit';
import { readItemRecord } from './readItemRecord';

/** It follows from the item's position, so every attempt has the same one. */
function getSaveId(batchId: string, itemIndex: number, outputIndex: number): string {
  return `${batchId}-${itemIndex}-${outputIndex}`;
}

export function isSavedByBatch({ saveId }: WorkoutSummary, batchId: string): boolean {
  return saveId?.startsWith(`${batchId}-`) ?? false;
}

/** Returns the key by which the journal finds the job of `item`. */
function getJournalKey(item: BatchItem, saveId: string): string {
  if (item.kind === 'undo') return item.jobId;
  return item.kind === 'delete' ? item.workoutKey : saveId;
}

/** True when an earlier attempt has made the change of the item. Settles one that is pending. */
export function isItemDone(
  { services, batchId }: BatchRun,
  { index, item }: QueuedItem,
): Promise<boolean> {
  const { runner, saveServices } = services;
  const saveId = getSaveId(batchId, index, 0);
  return runner.runExclusively(
    async () =>
      (await isChangedByBatch(saveServices, batchId, getJournalKey(item, saveId))) ||
      // Clearing the restore points deletes the job's entry, and leaves this one.
      saveServices.journal.savedWorkouts.getValue(saveId) !== undefined,
  );
}

async function loadDeletion(run: BatchRun, workoutId: string): Promise<WorkoutChanges> {
  const original = await readItemRecord(run, workoutId);
  if (isOwnWorkout(run.services.healthStore, original.summary))
    return { outputs: [], originals: [original] };
  throw new SaveJobError('notOwner', `Another app owns workout ${workoutId}`);
}

async function loadChanges(run: BatchRun, item: BatchItem): Promise<WorkoutChanges | null> {
  switch (item.kind) {
    case 'import':
      if (item.workout.startMs < run.readableFromMs)
        throw new BatchItemError({ type: 'beforeHistory' });
      return run.importLoader.loadItem(item);
    case 'edit':
      return loadEdit(run.services, await readItemRecord(run, item.workoutId), item.edit);
    case 'delete':
      return loadDeletion(run, item.workoutId);
    default:
      throw new Error(`An item of kind "${item.kind}" has no outputs or originals`);
  }
}

/** Resolves null when the item has nothing to change. */
export async function loadRequest(
  run: BatchRun,
  { index, item }: QueuedItem,
): Promise<SaveRequest | null> {
  const { batchId } = run;
  if (item.kind === 'undo') return { action: 'restore', jobId: item.jobId, batchId };
  const changes = await loadChanges(run, item);
  if (!changes) return null;
  const saveIds = changes.outputs.map((_, outputIndex) => getSaveId(batchId, index, outputIndex));
  return { ...changes, action: saveIds.length > 0 ? 'save' : 'delete', batchId, saveIds };
}
