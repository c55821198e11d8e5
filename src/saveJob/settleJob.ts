import type { WorkoutSummary } from '@/workout/model/workout';
import { deleteOriginals, deleteOutputs } from './deleteVersions';
import {
  discardJob,
  finishIncomplete,
  finishReplacement,
  finishUnverified,
  recordDeletedWorkouts,
  recordSavedWorkouts,
} from './finishJob';
import { findJobWorkouts, inspectVersions, type Inspection } from './inspectVersions';
import { listResultVersions, type PendingEntry } from './journal/journalEntry';
import { readOutputTotals } from './outputTotals';
import type { KeptReason } from './saveJob';
import { SaveJobError } from './SaveJobError';
import type { SaveServices } from './saveServices';
import type { WorkoutRef } from './workoutRef';

export type Settlement =
  | {
      outcome: 'saved';
      isVerified: boolean;
      savedSummaries: readonly WorkoutSummary[];
      /** For each original, why it is still in the store, or null if it is deleted. */
      keptReasons: readonly (KeptReason | null)[];
    }
  | { outcome: 'undone' | 'needsRestore' }
  /** The job is still pending. */
  | { outcome: 'blocked'; error: unknown };

/** An original that the job has not begun to delete is whole even if a part cannot be read. */
async function areOriginalsWhole(services: SaveServices, entry: PendingEntry): Promise<boolean> {
  return (await inspectVersions(services, entry, entry.originals)).every(({ state }, index) => {
    const isUntouched = entry.step !== 'removing' || !entry.originals[index].isOwn;
    return state === 'whole' || (state === 'unreadable' && isUntouched);
  });
}

/** Rolls back a job whose originals are whole. */
async function undoJob(services: SaveServices, entry: PendingEntry): Promise<Settlement> {
  await deleteOutputs(services.healthStore, entry, entry.outputs);
  // The athlete can have deleted an original while the copy was still beside it.
  const summariesByKey = await findJobWorkouts(services.healthStore, entry, entry.originals);
  if (entry.originals.some(({ key }) => !summariesByKey.has(key))) {
    return abandonJob(services, entry, []);
  }
  await discardJob(services, entry);
  return { outcome: 'undone' };
}

/** Ends a job with no whole version. Only outputs that are known to be incomplete are deleted. */
async function abandonJob(
  services: SaveServices,
  entry: PendingEntry,
  results: readonly Inspection[],
): Promise<Settlement> {
  const isKept = ({ key }: WorkoutRef): boolean =>
    results.some((result) => result.version.key === key && mayBeWhole(result));
  const incompleteOutputs = entry.outputs.filter((output) => !isKept(output));
  await deleteOutputs(services.healthStore, entry, incompleteOutputs);
  await recordDeletedWorkouts(services, incompleteOutputs);
  await finishIncomplete(services, { ...entry, outputs: entry.outputs.filter(isKept) });
  return { outcome: 'needsRestore' };
}

function mayBeWhole({ state }: Inspection): boolean {
  return state === 'whole' || state === 'unreadable';
}

/** Ends a job whose outputs the store does not allow to be read in full. */
export async function keepBothVersions(
  services: SaveServices,
  entry: PendingEntry,
  savedSummaries: readonly WorkoutSummary[],
): Promise<Settlement> {
  const summariesByKey = await findJobWorkouts(services.healthStore, entry, entry.originals);
  await finishUnverified(services, entry);
  const keptReasons = entry.originals.map(({ key }): KeptReason | null =>
    summariesByKey.has(key) ? { reason: 'unverified' } : null,
  );
  return { outcome: 'saved', isVerified: false, savedSummaries, keptReasons };
}

/**
 * Completes a job at step `removing` whose results, `savedSummaries`, were just seen whole. Resolves
 * null, with the job pending, if one of them has left the store in the meantime.
 */
export async function removeOriginals(
  services: SaveServices,
  entry: PendingEntry,
  savedSummaries: readonly WorkoutSummary[],
): Promise<Settlement | null> {
  const { keptReasons, isResultMissing } = await deleteOriginals(services.healthStore, entry);
  if (isResultMissing) return null;
  const isStoreFinal = keptReasons.every((kept) => !kept || kept.reason === 'otherApp');
  const recordResult = isStoreFinal ? finishReplacement : recordSavedWorkouts;
  // If this write fails, the next recovery repeats it.
  await recordResult(services, entry).catch(() => undefined);
  return { outcome: 'saved', isVerified: true, savedSummaries, keptReasons };
}

async function chooseSettlement(services: SaveServices, entry: PendingEntry): Promise<Settlement> {
  const { step } = entry;
  if (step === 'reporting') return { outcome: 'needsRestore' };
  if (step === 'preparing') {
    await discardJob(services, entry);
    return { outcome: 'undone' };
  }
  if (step === 'writing' && (await areOriginalsWhole(services, entry))) {
    return undoJob(services, entry);
  }

  const totals = await readOutputTotals(services, entry);
  const results = await inspectVersions(services, entry, listResultVersions(entry), totals ?? []);
  const summaries = results.flatMap(({ summary }) => summary ?? []);
  const areTotalsCompared = totals !== null || step === 'removing';
  if (areTotalsCompared && results.every(({ state }) => state === 'whole')) {
    const committedEntry = await services.journal.setStep(entry, 'removing');
    const settlement = await removeOriginals(services, committedEntry, summaries);
    if (settlement) return settlement;
    throw new SaveJobError('copyMissing', `An output of job ${entry.jobId} left the store`);
  }
  if (step === 'writing') return abandonJob(services, entry, results);
  if (results.every(mayBeWhole)) {
    if (step === 'verifying') return keepBothVersions(services, entry, summaries);
    throw new SaveJobError(
      'accessDenied',
      `An output of job ${entry.jobId} has an unreadable part`,
    );
  }
  return (await areOriginalsWhole(services, entry))
    ? undoJob(services, entry)
    : abandonJob(services, entry, results);
}

/**
 * Ends a pending job by what the store holds now. A rollback, a Retry and a recovery all use it, and
 * it deletes one version only after it has seen the other whole. Never rejects.
 */
export async function settleJob(services: SaveServices, entry: PendingEntry): Promise<Settlement> {
  try {
    return await chooseSettlement(services, entry);
  } catch (error) {
    return { outcome: 'blocked', error };
  }
}
