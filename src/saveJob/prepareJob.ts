import { runTask } from '@/utils/task';
import { getOverlapMs } from '@/utils/timeRanges';
import type { WorkoutContent } from '@/workout/model/workout';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { checkWriteAccess } from './checkWriteAccess';
import { resumeRemoval, undoJob } from './jobTransitions';
import { readJournal, writeJournalEntry, type JournalEntry } from './journal';
import { isOwnWorkout } from './ownWorkouts';
import { planRestore, type SavePlan } from './planRestore';
import type { SaveRequest, SaveServices } from './saveJob';
import { createErrorHandler } from './SaveJobError';
import { getSnapshotName, writeSnapshot } from './snapshots';
import { createWorkoutRef } from './workoutRef';

/** A job that is in the journal and has written nothing yet. Its `outputs` are normalized. */
export interface PreparedJob extends SavePlan {
  entry: JournalEntry;
}

/** Recovers unfinished jobs at the time of `outputs`, so that no workout is written twice. */
async function recoverOverlappingJobs(
  services: SaveServices,
  outputs: readonly WorkoutContent[],
): Promise<void> {
  for (const entry of await readJournal(services.storage)) {
    const isOverlapping = entry.outputs.some((ref) =>
      outputs.some((output) => getOverlapMs(ref, output) > 0),
    );
    if (!isOverlapping) continue;
    if (entry.step === 'writing') await undoJob(services, entry);
    if (entry.step === 'removing') await resumeRemoval(services, entry);
  }
}

async function normalizeOutputs(
  { healthStore, yieldControl }: SaveServices,
  outputs: readonly WorkoutContent[],
  maxRoutePointCount: number,
): Promise<WorkoutContent[]> {
  const capabilities = { ...healthStore.capabilities, maxRoutePointCount };
  const contents: WorkoutContent[] = [];
  for (const output of outputs) {
    contents.push((await runTask(normalizeForStore(output, capabilities), yieldControl)).content);
  }
  return contents;
}

/** Checks access, writes a snapshot of each original, and adds the job to the journal. */
export async function prepareJob(
  services: SaveServices,
  request: SaveRequest,
  maxRoutePointCount: number,
): Promise<PreparedJob> {
  const { healthStore, storage, createId, getNowMs } = services;
  const plan: SavePlan =
    request.action === 'restore' ? await planRestore(services, request.jobId) : request;
  const outputs = await normalizeOutputs(services, plan.outputs, maxRoutePointCount);
  const ownOriginals = plan.originals.filter(({ summary }) => isOwnWorkout(healthStore, summary));
  for (const content of [...outputs, ...ownOriginals.map((original) => original.content)]) {
    await checkWriteAccess(healthStore, content);
  }
  await recoverOverlappingJobs(services, outputs);

  const jobId = createId();
  for (const [index, original] of plan.originals.entries()) {
    const snapshotName = getSnapshotName(jobId, index);
    const handleError = createErrorHandler(
      'storageFailed',
      `Writing snapshot ${snapshotName} failed`,
    );
    await writeSnapshot(services, snapshotName, original).catch(handleError);
  }
  const entry: JournalEntry = {
    jobId,
    action: request.action,
    step: 'writing',
    updatedAtMs: getNowMs(),
    outputs: outputs.map(({ startMs, endMs }) => ({ key: createId(), startMs, endMs })),
    originals: plan.originals.map(({ summary }) => createWorkoutRef(summary)),
    removalIds: ownOriginals.map(({ summary }) => summary.id),
    restoration: plan.restoration,
  };
  await writeJournalEntry(storage, entry);
  return { ...plan, outputs, entry };
}
