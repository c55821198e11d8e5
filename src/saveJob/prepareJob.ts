import { setEntry } from '@/utils/setEntry';
import { createStorageErrorHandler } from '@/utils/storageError';
import { runTask } from '@/utils/task';
import type { WorkoutContent, WorkoutSummary } from '@/workout/model/workout';
import { hasWorkoutPart, listParts } from '@/workout/model/workoutParts';
import { getTrailingGapMs, setSamples } from '@/workout/series/contentSeries';
import type { HealthStore } from '@/workout/store/healthStore';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import type { NormalizedWorkout, StoreLoss } from '@/workout/store/storeLoss';
import { requireAccess, selectAccessCheck } from './checkAccess';
import type { JobRecord, WorkoutVersion } from './journal/journalEntry';
import { writeOutputTotals } from './outputTotals';
import { isOwnWorkout } from './ownWorkouts';
import { planJob } from './planJob';
import type { SavePlan } from './planRestore';
import type { SaveRequest, WorkoutChanges } from './saveJob';
import type { SaveServices } from './saveServices';
import { getSnapshotName, writeSnapshot } from './snapshots';
import { countParts } from './verifyWorkout';
import { createWorkoutRef } from './workoutRef';

/** A job that has passed its checks and has changed nothing yet. Its `outputs` are normalized. */
export interface PreparedJob extends SavePlan {
  record: JobRecord;
  lossesByOutput: readonly (readonly StoreLoss[])[];
}

async function normalizeOutputs(
  { healthStore, yieldControl }: SaveServices,
  outputs: readonly WorkoutContent[],
  maxRoutePointCount: number,
): Promise<NormalizedWorkout[]> {
  const capabilities = { ...healthStore.capabilities, maxRoutePointCount };
  const workouts: NormalizedWorkout[] = [];
  for (const output of outputs) {
    workouts.push(await runTask(normalizeForStore(output, capabilities), yieldControl));
  }
  return workouts;
}

function createJobRecord(
  { healthStore, journal, createId }: SaveServices,
  request: SaveRequest,
  { outputs, originals, restoration }: SavePlan,
  isHistoryLimited: boolean,
): JobRecord {
  const { saveIds, isFix = originals.length > 0 } = request.action === 'restore' ? {} : request;
  const createVersion = (summary: WorkoutSummary): WorkoutVersion => {
    const ref = createWorkoutRef(summary);
    const isFixed = journal.savedWorkouts.getValue(ref.key)?.isFixed ?? false;
    return { ...ref, isFixed, partCounts: {} };
  };
  return {
    jobId: createId(),
    action: request.action,
    batchId: request.batchId,
    isHistoryLimited,
    outputs: outputs.map((content, index) => ({
      key: saveIds?.[index] ?? createId(),
      startMs: content.startMs,
      endMs: content.endMs,
      partCounts: countParts(content),
      trailingGapMs: getTrailingGapMs(content),
      isFixed: restoration?.previousVersions[index].isFixed ?? isFix,
      previousKey: restoration?.previousVersions[index].key,
    })),
    originals: originals.map(({ summary, content }) => ({
      ...createVersion(summary),
      isOwn: isOwnWorkout(healthStore, summary),
      partCounts: countParts(content),
    })),
    restoration: restoration && {
      jobId: restoration.jobId,
      existing: restoration.existingSummaries.map(createVersion),
    },
  };
}

/** The athlete cannot decline a file's resting energy in the editor, so denying its write does that. */
async function omitDeniedRestingEnergy(
  store: HealthStore,
  { outputs, originals }: WorkoutChanges,
): Promise<readonly WorkoutContent[]> {
  const hasRestingEnergy = (content: WorkoutContent): boolean =>
    hasWorkoutPart(content, 'restingEnergy');
  const isAdded =
    outputs.some(hasRestingEnergy) && !originals.some(({ content }) => hasRestingEnergy(content));
  if (!isAdded || !(await requireAccess(store)).deniedWrites.includes('restingEnergy'))
    return outputs;
  return outputs.map((content) => ({
    ...setSamples(content, 'restingEnergy', []),
    totals: setEntry(content.totals, 'restingEnergy', null),
  }));
}

/** Reads the originals, normalizes the outputs, and checks access to all that the job changes. */
export async function prepareJob(
  services: SaveServices,
  request: SaveRequest,
  maxRoutePointCount: number,
): Promise<PreparedJob> {
  const { healthStore } = services;
  const checkAccess = selectAccessCheck(request);
  const plan = await planJob(services, request, checkAccess);
  const requested =
    request.action === 'save' ? await omitDeniedRestingEnergy(healthStore, plan) : plan.outputs;
  const normalized = await normalizeOutputs(services, requested, maxRoutePointCount);
  const outputs = normalized.map(({ content }) => content);
  const ownOriginals = plan.originals.filter(({ summary }) => isOwnWorkout(healthStore, summary));
  const writtenParts = [...outputs, ...ownOriginals.map(({ content }) => content)].map(
    (content) => ({ activityType: content.activityType, parts: listParts(content) }),
  );
  const { isHistoryLimited } = await checkAccess(healthStore, writtenParts);
  const job = { ...plan, outputs, lossesByOutput: normalized.map(({ losses }) => losses) };
  return { ...job, record: createJobRecord(services, request, job, isHistoryLimited) };
}

/** The job enters the journal first, so that no snapshot ever exists without an entry. */
export async function writeSnapshots(
  services: SaveServices,
  { record, originals, outputs }: PreparedJob,
): Promise<void> {
  if (originals.length > 0) await services.journal.setStep(record, 'preparing');
  for (const [index, original] of originals.entries()) {
    const snapshotName = getSnapshotName(record.jobId, index);
    await writeSnapshot(services, snapshotName, original).catch(
      createStorageErrorHandler(`Writing snapshot ${snapshotName} failed`),
    );
  }
  await writeOutputTotals(services, record, outputs).catch(
    createStorageErrorHandler(`Writing the output totals of job ${record.jobId} failed`),
  );
}
