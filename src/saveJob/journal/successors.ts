import { listKeys } from '../workoutRef';
import type { Journal } from './Journal';
import { listResultVersions, type FinishedEntry } from './journalEntry';

/** Returns the later jobs that removed a result of `entry`. */
export function listSuccessors({ finishedJobs }: Journal, entry: FinishedEntry): FinishedEntry[] {
  return listKeys(listResultVersions(entry)).flatMap((key) =>
    finishedJobs
      .findValues(key)
      .filter(({ sequenceNumber }) => sequenceNumber > entry.sequenceNumber)
      .filter(({ originals }) => listKeys(originals).includes(key)),
  );
}

export function isSuperseded(journal: Journal, jobId: string): boolean {
  const entry = journal.finishedJobs.getValue(jobId);
  return entry !== undefined && listSuccessors(journal, entry).length > 0;
}
