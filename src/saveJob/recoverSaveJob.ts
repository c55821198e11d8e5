import { listAllVersions, type PendingEntry } from './journal/journalEntry';
import { openJournal } from './journal/openJournal';
import type { RecoveredJob } from './saveJob';
import type { SaveServices } from './saveServices';
import { settleJob, type Settlement } from './settleJob';

export interface Recovery {
  entry: PendingEntry;
  settlement: Exclude<Settlement, { outcome: 'blocked' }>;
}

export function createRecoveredJob({ entry, settlement }: Recovery): RecoveredJob {
  const keptReasons = settlement.outcome === 'saved' ? settlement.keptReasons : [];
  return {
    jobId: entry.jobId,
    action: entry.action,
    outcome: settlement.outcome,
    isUnverified: settlement.outcome === 'saved' && !settlement.isVerified,
    workoutStartMs: listAllVersions(entry)[0].startMs,
    keptReasons: keptReasons.filter((kept) => kept !== null),
  };
}

/**
 * Settles each pending job, and resolves those that have ended. The others stay in the journal for
 * the next recovery. The caller must hold the job lock.
 */
export async function recoverSaveJob(services: SaveServices): Promise<Recovery[]> {
  const { pendingJobs } = services.journal;
  await openJournal(services);
  const recoveries: Recovery[] = [];
  for (const entry of pendingJobs.listValues()) {
    const settlement = await settleJob(services, entry);
    if (settlement.outcome === 'blocked') continue;
    if (settlement.outcome === 'saved' && pendingJobs.getValue(entry.jobId)) continue;
    recoveries.push({ entry, settlement });
  }
  return recoveries;
}
