import { millisecondsInDay } from 'date-fns/constants';
import { readJournal, updateJournal, type JournalEntry } from './journal';
import type { RestorePoint, SaveServices } from './saveJob';
import { deleteUnusedSnapshots, getSnapshotName, readSnapshotSummary } from './snapshots';

export const RESTORE_DAY_COUNT = 30;

function getExpiryMs(entry: JournalEntry): number {
  return entry.updatedAtMs + RESTORE_DAY_COUNT * millisecondsInDay;
}

function getCause({ action, outputs, originals }: JournalEntry): RestorePoint['cause'] {
  if (action !== 'save') return action;
  if (outputs.length === originals.length) return 'edit';
  return outputs.length > originals.length ? 'split' : 'join';
}

function isSuperseded({ outputs }: JournalEntry, entries: readonly JournalEntry[]): boolean {
  const outputKeys = outputs.map((output) => output.key);
  return entries.some(({ originals }) => originals.some(({ key }) => outputKeys.includes(key)));
}

/** Resolves the restore points, newest first. One whose snapshot header is damaged is left out. */
export async function listRestorePoints(services: SaveServices): Promise<RestorePoint[]> {
  const restorePoints: RestorePoint[] = [];
  const laterEntries: JournalEntry[] = [];
  for (const entry of (await readJournal(services.storage)).reverse()) {
    const { jobId, step, updatedAtMs, originals } = entry;
    const summaries = await Promise.all(
      originals.map((_, index) => readSnapshotSummary(services, getSnapshotName(jobId, index))),
    ).catch(() => null);
    if (!summaries) continue;
    if (step === 'finished' && getExpiryMs(entry) > services.getNowMs()) {
      restorePoints.push({
        jobId,
        summaries,
        cause: getCause(entry),
        finishedAtMs: updatedAtMs,
        expiresAtMs: getExpiryMs(entry),
        isSuperseded: isSuperseded(entry, laterEntries),
      });
    }
    laterEntries.push(entry);
    await services.yieldControl();
  }
  return restorePoints;
}

/** Deletes the restore points that expire by `timeMs`. The caller must hold the job lock. */
export async function deleteRestorePoints(services: SaveServices, timeMs: number): Promise<void> {
  await updateJournal(services.storage, (entries) =>
    entries.filter((entry) => entry.step !== 'finished' || getExpiryMs(entry) > timeMs),
  );
  await deleteUnusedSnapshots(services);
}
