import { omitJob, updateJournal, type JournalEntry } from './journal';
import type { SaveServices } from './saveJob';
import { findWorkout, type WorkoutRef } from './workoutRef';

/** Deletes whatever the job wrote, and then its entry. */
export async function undoJob(
  { healthStore, storage }: SaveServices,
  { jobId, outputs }: JournalEntry,
): Promise<void> {
  for (const output of outputs) {
    const summary = await findWorkout(healthStore, output);
    if (summary) await healthStore.deleteWorkout(summary.id);
  }
  await updateJournal(storage, (entries) => omitJob(entries, jobId));
}

/** A restored workout has a new key, and the other entries of its chain must follow it. */
function redirectRefs(entries: JournalEntry[], restoreEntry: JournalEntry): JournalEntry[] {
  const previousKeys = restoreEntry.restoration?.previousKeys ?? [];
  const redirectRef = (ref: WorkoutRef): WorkoutRef =>
    restoreEntry.outputs[previousKeys.indexOf(ref.key)] ?? ref;
  return entries.map((entry) => ({
    ...entry,
    outputs: entry.outputs.map(redirectRef),
    originals: entry.originals.map(redirectRef),
  }));
}

/**
 * Turns `entry` into a restore point, or removes it if the job had no original. A restore consumes
 * the restore point that it undid, unless its outputs could not be verified.
 */
export function finishJob(
  { storage, getNowMs }: SaveServices,
  entry: JournalEntry,
  { isVerified } = { isVerified: true },
): Promise<void> {
  const { jobId, originals, restoration } = entry;
  const restorePoints: JournalEntry[] =
    originals.length > 0 ? [{ ...entry, step: 'finished', updatedAtMs: getNowMs() }] : [];
  return updateJournal(storage, (entries) => {
    const otherEntries = redirectRefs(omitJob(entries, jobId), entry);
    if (!restoration) return [...otherEntries, ...restorePoints];
    if (!isVerified) return otherEntries;
    return [...omitJob(otherEntries, restoration.jobId), ...restorePoints];
  });
}

/**
 * Completes a job at step `removing`. Resolves false, with the originals left in the store, if the
 * athlete has deleted one of its outputs in the meantime.
 */
export async function resumeRemoval(services: SaveServices, entry: JournalEntry): Promise<boolean> {
  const { healthStore } = services;
  const outputs = await Promise.all(entry.outputs.map((ref) => findWorkout(healthStore, ref)));
  const isVerified = outputs.every(Boolean);
  if (isVerified) {
    for (const id of entry.removalIds) await healthStore.deleteWorkout(id);
  }
  await finishJob(services, entry, { isVerified });
  return isVerified;
}
