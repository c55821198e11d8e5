import type { WorkoutSummary } from '@/workout/model/workout';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import { finishJob, undoJob } from './jobTransitions';
import { readJournal, writeJournalEntry } from './journal';
import { createOwnSummary } from './ownWorkouts';
import { prepareJob, type PreparedJob } from './prepareJob';
import type {
  KeptOriginal,
  SaveFailure,
  SaveProgress,
  SaveRequest,
  SaveResult,
  SaveServices,
  SaveStep,
} from './saveJob';
import { SaveJobError } from './SaveJobError';
import { createInitialProgress } from './saveProgress';
import { verifyWorkout } from './verifyWorkout';
import { writeWorkoutContent } from './writeWorkoutContent';

export interface SaveJobOptions {
  onProgress?: (progress: SaveProgress) => void;
  /** Replaces the limit in the store's capabilities. */
  maxRoutePointCount?: number;
}

type ReportProgress = (changes: Partial<SaveProgress>) => void;

interface WrittenOutputs {
  summaries: WorkoutSummary[];
  isVerified: boolean;
}

async function writeOutputs(
  services: SaveServices,
  { outputs, entry }: PreparedJob,
  reportProgress: ReportProgress,
): Promise<WrittenOutputs> {
  const { healthStore } = services;
  const written: WrittenOutputs = { summaries: [], isVerified: true };
  for (const [outputIndex, content] of outputs.entries()) {
    const reportStep = (state: SaveStep): void => reportProgress({ state, outputIndex });
    const saveId = entry.outputs[outputIndex].key;
    const id = await writeWorkoutContent(healthStore, saveId, content, reportStep);
    reportStep('verifying');
    if (!(await verifyWorkout(services, id, content))) written.isVerified = false;
    written.summaries.push(createOwnSummary(healthStore, content, { id, saveId }));
  }
  return written;
}

/** Writes the outputs and records that in the journal, or deletes them again and rejects. */
async function commitOutputs(
  services: SaveServices,
  job: PreparedJob,
  reportProgress: ReportProgress,
): Promise<WrittenOutputs> {
  try {
    const written = await writeOutputs(services, job, reportProgress);
    if (written.isVerified) {
      await writeJournalEntry(services.storage, { ...job.entry, step: 'removing' });
    } else {
      await finishJob(services, { ...job.entry, removalIds: [] }, { isVerified: false });
    }
    return written;
  } catch (error) {
    // A failed rollback stays in the journal. The first error is the one to report.
    await undoJob(services, job.entry).catch(() => undefined);
    throw error;
  }
}

/** Never rejects: after the commit, whatever fails stays in the journal and is rolled forward. */
async function removeOriginals(
  services: SaveServices,
  { originals, entry }: PreparedJob,
  reportProgress: ReportProgress,
): Promise<KeptOriginal[]> {
  const keptOriginals: KeptOriginal[] = [];
  for (const record of originals) {
    if (!entry.removalIds.includes(record.summary.id)) {
      keptOriginals.push({ record, reason: 'otherApp' });
      continue;
    }
    reportProgress({ state: 'deletingOriginal' });
    await services.healthStore.deleteWorkout(record.summary.id).catch((error: unknown) => {
      keptOriginals.push({ record, reason: 'deleteFailed', errorCode: getStoreErrorCode(error) });
    });
  }
  if (keptOriginals.every(({ reason }) => reason === 'otherApp')) {
    await finishJob(services, entry).catch(() => undefined);
  }
  return keptOriginals;
}

function listStartTimes({ entry }: PreparedJob): number[] {
  return [...entry.outputs, ...entry.originals].map((ref) => ref.startMs);
}

async function createFailure(
  { storage }: SaveServices,
  job: PreparedJob | null,
  { state: failedStep, steps, outputIndex }: SaveProgress,
  error: unknown,
): Promise<SaveFailure> {
  const entries = await readJournal(storage).catch(() => []);
  const isJobError = error instanceof SaveJobError;
  return {
    state: 'rolledBack',
    steps,
    failedStep,
    startTimesMs: job ? listStartTimes(job) : [],
    routePointCount: job?.outputs.at(outputIndex)?.route.length ?? 0,
    errorCode: isJobError ? error.code : getStoreErrorCode(error),
    deniedParts: isJobError ? error.deniedParts : [],
    isCleanupPending: entries.some((entry) => entry.step === 'writing'),
  };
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

  let job: PreparedJob | null = null;
  try {
    job = await prepareJob(services, request, maxRoutePointCount);
    reportProgress(createInitialProgress(job, healthStore));
    const { summaries, isVerified } = await commitOutputs(services, job, reportProgress);
    const keptOriginals: KeptOriginal[] = isVerified
      ? await removeOriginals(services, job, reportProgress)
      : job.originals.map((record) => ({ record, reason: 'unverified' }));
    return {
      state: keptOriginals.length > 0 ? 'doneOriginalKept' : 'done',
      jobId: job.entry.jobId,
      savedSummaries: [...summaries, ...(job.existingSummaries ?? [])],
      keptOriginals,
      startTimesMs: listStartTimes(job),
    };
  } catch (error) {
    return createFailure(services, job, progress, error);
  }
}
