import { millisecondsInDay } from 'date-fns/constants';
import { forEachInBatches } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import { runTask, type Task } from '@/utils/task';
import { deleteSnapshots } from './finishJob';
import type { Journal } from './journal/Journal';
import type { FinishedEntry } from './journal/journalEntry';
import { openJournal } from './journal/openJournal';
import { listSuccessors } from './journal/successors';
import type { SaveServices } from './saveServices';

// The caller of each function that takes `SaveServices` must hold the job lock.

export const RESTORE_DAY_COUNT = 30;

/**
 * Returns each job's expiry by its id. A chain is undone newest first, so none precedes an older
 * one's. The period of a batch's jobs starts with the last of them.
 */
export function* computeExpiries({ journal, jobHooks }: SaveServices): Task<Map<string, number>> {
  const entries = journal.finishedJobs.listValues();
  yield* ensureSorted(entries, (first, second) => first.sequenceNumber - second.sequenceNumber);
  const expiriesMs = new Map<string, number>();
  const extendExpiry = ({ jobId }: FinishedEntry, expiryMs: number): number => {
    const extendedMs = Math.max(expiryMs, expiriesMs.get(jobId) ?? -Infinity);
    expiriesMs.set(jobId, extendedMs);
    return extendedMs;
  };
  const batchEndsMs = new Map<string | undefined, number>();
  yield* forEachInBatches(entries, ({ batchId, finishedAtMs }) => {
    if (batchId !== undefined) batchEndsMs.set(batchId, finishedAtMs);
  });
  for (const entry of entries) {
    const isHeld = entry.originals.some(({ key }) => jobHooks.isAwaitingRemoval(key));
    const periodMs = isHeld ? Infinity : RESTORE_DAY_COUNT * millisecondsInDay;
    const periodStartMs = Math.max(
      entry.retainedFromMs,
      batchEndsMs.get(entry.batchId) ?? -Infinity,
    );
    const expiryMs = extendExpiry(entry, periodStartMs + periodMs);
    for (const successor of listSuccessors(journal, entry)) extendExpiry(successor, expiryMs);
    yield;
  }
  return expiriesMs;
}

/** Starts the period for which the snapshots of job `jobId` are kept again. */
export async function restartRetention(journal: Journal, jobId: string): Promise<void> {
  const entry = journal.finishedJobs.getValue(jobId);
  const retainedFromMs = journal.clock.getPeriodStartMs();
  if (entry) await journal.finishedJobs.setValue(jobId, { ...entry, retainedFromMs });
}

export async function deleteExpiredRestorePoints(services: SaveServices): Promise<void> {
  const { journal, jobHooks, yieldControl } = services;
  await openJournal(services);
  await journal.clock.updateReading(async (confirmedMs) => {
    const expiredIds = [...(await runTask(computeExpiries(services), yieldControl))]
      .filter(
        ([jobId, expiryMs]) => expiryMs <= confirmedMs && !journal.pendingJobs.getValue(jobId),
      )
      .map(([jobId]) => jobId);
    await deleteSnapshots(services, expiredIds);
    await jobHooks.onDeleteRestorePoints();
  });
}
