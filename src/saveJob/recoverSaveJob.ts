import { resumeRemoval, undoJob } from './jobTransitions';
import { readJournal, type JournalEntry } from './journal';
import type { RecoveredJob, SaveServices } from './saveJob';

/** Resolves null when there is nothing to tell the athlete. */
async function recoverEntry(
  services: SaveServices,
  entry: JournalEntry,
): Promise<RecoveredJob | null> {
  const { action, step, outputs, originals, removalIds } = entry;
  const job = {
    action,
    workoutStartMs: [...originals, ...outputs][0].startMs,
    hasForeignOriginal: originals.length > removalIds.length,
  };
  if (step === 'writing') {
    await undoJob(services, entry);
    return { ...job, outcome: 'undone' };
  }
  const isRemoved = await resumeRemoval(services, entry);
  return isRemoved ? { ...job, outcome: 'finished' } : null;
}

/**
 * Finishes or undoes each unfinished job in the journal, and resolves their outcomes. A job
 * that still fails stays in the journal for the next recovery. The caller must hold the job lock.
 */
export async function recoverSaveJob(services: SaveServices): Promise<RecoveredJob[]> {
  const recoveredJobs: RecoveredJob[] = [];
  for (const entry of await readJournal(services.storage)) {
    if (entry.step === 'finished') continue;
    const recoveredJob = await recoverEntry(services, entry).catch(() => null);
    if (recoveredJob) recoveredJobs.push(recoveredJob);
  }
  return recoveredJobs;
}
