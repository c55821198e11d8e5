import { runTask } from '@/utils/task';
import { METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutPart, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import { listParts } from '@/workout/model/workoutParts';
import { readStoredRecords } from '@/workout/store/groupCalls';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import { interpretRecord } from '@/workout/store/interpretRecord';
import { isKindEditable } from '@/workout/store/metricAvailability';
import { requireAccess, type AccessCheck } from './checkAccess';
import { findDifferences } from './findDifferences';
import { isOwnWorkout } from './ownWorkouts';
import { SaveJobError } from './SaveJobError';
import type { JournalServices } from './saveServices';
import { getWorkoutKey } from './workoutRef';

/** Returns the parts that this app wrote, or all that it can have written if that is not known. */
function listWrittenParts(
  { journal, healthStore }: JournalServices,
  summary: WorkoutSummary,
): WorkoutPart[] {
  const { capabilities } = healthStore;
  return (
    journal.savedWorkouts.getValue(getWorkoutKey(summary))?.parts ?? [
      ...METRIC_KINDS.filter((kind) => isKindEditable(kind, summary.activityType, capabilities)),
      'route',
    ]
  );
}

export function assertReadable(
  { unreadableParts }: WorkoutRecord,
  requiredParts: readonly WorkoutPart[],
): void {
  const parts = requiredParts.filter((part) => unreadableParts[part]);
  if (parts.length === 0) return;
  const isDenied = parts.every((part) => unreadableParts[part] === 'accessDenied');
  const reasons = parts.map((part) => `${part} (${unreadableParts[part]})`);
  const message = `Unreadable parts of the original: ${reasons.join(', ')}`;
  throw new SaveJobError(isDenied ? 'accessDenied' : 'originalUnreadable', message, { parts });
}

/**
 * Reads workouts that a job is about to replace, as they are stored. One that the job will delete
 * must be readable in full, or its snapshot would permanently lack a part.
 */
export async function readOriginals(
  services: JournalServices,
  summaries: readonly WorkoutSummary[],
  checkAccess: AccessCheck,
): Promise<WorkoutRecord[]> {
  const { healthStore, yieldControl } = services;
  const ownWorkouts = summaries
    .filter((summary) => isOwnWorkout(healthStore, summary))
    .map((summary) => ({ ...summary, parts: listWrittenParts(services, summary) }));
  if (ownWorkouts.length > 0 && healthStore.capabilities.platform === 'healthKit') {
    // A part whose type is turned off reads as absent there.
    await checkAccess(healthStore, ownWorkouts);
  }
  const handleError = async (error: unknown): Promise<never> => {
    if (getStoreErrorCode(error) !== 'notFound') throw error;
    await requireAccess(healthStore);
    const workoutIds = summaries.map(({ id }) => id).join(' or ');
    throw new SaveJobError('originalMissing', `Workout ${workoutIds} is not in the store`);
  };
  const records = await readStoredRecords(healthStore, summaries, yieldControl).catch(handleError);
  for (const record of records) {
    assertReadable(record, ownWorkouts.find(({ id }) => id === record.summary.id)?.parts ?? []);
  }
  return records;
}

/** Reads `original` again, and rejects unless it is still what the outputs were made from. */
export async function rereadOriginal(
  services: JournalServices,
  original: WorkoutRecord,
  checkAccess: AccessCheck,
): Promise<WorkoutRecord> {
  const [record] = await readOriginals(services, [original.summary], checkAccess);
  const readParts = listParts(original.content).filter((part) => !original.unreadableParts[part]);
  assertReadable(record, readParts);
  const { content } = await runTask(interpretRecord(record), services.yieldControl);
  const differences = await runTask(
    findDifferences(original.content, content),
    services.yieldControl,
  );
  if (differences.length > 0) throw new SaveJobError('originalChanged', differences.join('; '));
  // A restored workout can keep a moving time only through its pauses.
  return { ...record, content: { ...record.content, pauses: content.pauses } };
}
