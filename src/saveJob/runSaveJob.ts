import type { WorkoutSummary } from '@/workout/model/workout';
import { iterateStoredRecords } from '@/workout/store/groupCalls';
import { applySettlement, createFailure } from './jobResults';
import { listAllVersions, type PendingEntry } from './journal/journalEntry';
import { openJournal } from './journal/openJournal';
import { createOwnSummary } from './ownWorkouts';
import { prepareJob, writeSnapshots, type PreparedJob } from './prepareJob';
import type {
  JobOutline,
  SaveErrorCode,
  SaveProgress,
  SaveRequest,
  SaveResult,
  WriteStep,
} from './saveJob';
import { getSaveErrorCode } from './SaveJobError';
import { createInitialProgress } from './saveProgress';
import type { SaveServices } from './saveServices';
import { keepBothVersions, removeOriginals, settleJob, type Settlement } from './settleJob';
import { verifyWorkout } from './verifyWorkout';
import { writeWorkoutGroup } from './writeWorkoutGroup';

/** A read-back that fails with one of these says nothing about what was written. */
const POSTPONING_CODES: readonly SaveErrorCode[] = [
  'locked',
  'quotaExceeded',
  'accessDenied',
  'unavailable',
  'notFound',
];

export interface SaveJobOptions {
  onProgress?: (progress: SaveProgress) => void;
  /** Called before the first write, with what the store cannot hold of each output. */
  onLosses?: (lossesByOutput: PreparedJob['lossesByOutput']) => void;
  /** Replaces the limit in the store's capabilities. */
  maxRoutePointCount?: number;
}

type ReportProgress = (changes: Partial<SaveProgress>) => void;

async function writeOutputs(
  { healthStore }: SaveServices,
  { outputs, record }: PreparedJob,
  reportProgress: ReportProgress,
): Promise<WorkoutSummary[]> {
  const workouts = outputs.map((content, index) => ({
    content,
    saveId: record.outputs[index].key,
  }));
  // The progress of a single job shows one output after another.
  const groupSize = record.batchId === undefined ? 1 : workouts.length;
  const ids: string[] = [];
  for (let outputIndex = 0; outputIndex < workouts.length; outputIndex += groupSize) {
    const group = workouts.slice(outputIndex, outputIndex + groupSize);
    const reportStep = (state: WriteStep): void => reportProgress({ state, outputIndex });
    ids.push(...(await writeWorkoutGroup(healthStore, group, reportStep)));
  }
  return workouts.map(({ content, saveId }, index) =>
    createOwnSummary(healthStore, content, { id: ids[index], saveId }),
  );
}

/** Like `verifyWorkout` for each output. Only one record is held at a time. */
async function verifyOutputs(
  { healthStore, yieldControl }: SaveServices,
  { outputs }: PreparedJob,
  summaries: readonly WorkoutSummary[],
): Promise<boolean> {
  let isVerified = true;
  let outputIndex = 0;
  for await (const record of iterateStoredRecords(healthStore, summaries, yieldControl)) {
    if (!(await verifyWorkout(healthStore, record, outputs[outputIndex]))) isVerified = false;
    outputIndex += 1;
  }
  return isVerified;
}

/** Runs the job from its snapshots to its end. After a rejection, the caller must roll back. */
async function executeJob(
  services: SaveServices,
  job: PreparedJob,
  reportProgress: ReportProgress,
): Promise<Settlement> {
  const { journal } = services;
  await writeSnapshots(services, job);
  await journal.setStep(job.record, 'writing');
  await services.jobHooks.onWrite(job.record, job.outputs);
  const summaries = await writeOutputs(services, job, reportProgress);

  if (summaries.length > 0) reportProgress({ state: 'verifying' });
  const entry = await journal.setStep(job.record, 'verifying');
  let isVerified: boolean;
  try {
    isVerified = await verifyOutputs(services, job, summaries);
  } catch (error) {
    if (POSTPONING_CODES.includes(getSaveErrorCode(error))) return settleJob(services, entry);
    throw error;
  }

  const savedSummaries = [...summaries, ...(job.restoration?.existingSummaries ?? [])];
  if (!isVerified) return keepBothVersions(services, entry, savedSummaries);
  const committedEntry = await journal.setStep(entry, 'removing');
  if (entry.originals.some(({ isOwn }) => isOwn)) reportProgress({ state: 'deletingOriginal' });
  const settlement = await removeOriginals(services, committedEntry, savedSummaries);
  return settlement ?? settleJob(services, committedEntry);
}

async function rollBackJob(services: SaveServices, { record }: PreparedJob): Promise<Settlement> {
  const { journal } = services;
  const step = journal.pendingJobs.getValue(record.jobId)?.step ?? 'preparing';
  if (step === 'preparing') {
    // Nothing is in the store, so a failure here leaves only files for the next recovery.
    await settleJob(services, { ...record, step });
    return { outcome: 'undone' };
  }
  const entry: PendingEntry = { ...record, step: 'writing' };
  // Recovery checks both versions at any step, so the rollback is safe without this write.
  if (step !== 'writing') await journal.setStep(entry, 'writing').catch(() => undefined);
  return settleJob(services, entry);
}

/** Runs the protocol of docs/saving.md. Never rejects. The caller must hold the job lock. */
export async function runSaveJob(
  services: SaveServices,
  request: SaveRequest,
  options: SaveJobOptions = {},
): Promise<SaveResult> {
  const { healthStore } = services;
  const { onProgress, maxRoutePointCount = healthStore.capabilities.maxRoutePointCount } = options;
  let progress = createInitialProgress(request, healthStore);
  const reportProgress: ReportProgress = (changes) => {
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  };

  let outline: JobOutline = { jobId: null, steps: progress.steps, originals: [], startTimesMs: [] };
  let job: PreparedJob;
  try {
    await openJournal(services);
    job = await prepareJob(services, request, maxRoutePointCount);
  } catch (error) {
    return createFailure(outline, 'preparing', error);
  }

  options.onLosses?.(job.lossesByOutput);
  reportProgress(createInitialProgress(job, healthStore));
  outline = {
    jobId: job.record.jobId,
    steps: progress.steps,
    originals: job.originals,
    startTimesMs: listAllVersions(job.record).map((version) => version.startMs),
  };
  try {
    return applySettlement(outline, await executeJob(services, job, reportProgress));
  } catch (error) {
    const routePointCount = job.outputs.at(progress.outputIndex)?.route.length ?? 0;
    const failure = { ...createFailure(outline, progress.state, error), routePointCount };
    return applySettlement(failure, await rollBackJob(services, job));
  }
}
