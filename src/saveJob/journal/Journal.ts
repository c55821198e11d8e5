import { StoredTable } from '@/utils/StoredTable';
import type { StoreServices } from '../saveServices';
import { listKeys } from '../workoutRef';
import { ExpiryClock } from './ExpiryClock';
import {
  FINISHED_ENTRY_SCHEMA,
  listAllVersions,
  listUnverifiedOutputs,
  PENDING_ENTRY_SCHEMA,
  SAVED_WORKOUT_SCHEMA,
  type FinishedEntry,
  type JobRecord,
  type PendingEntry,
  type SavedWorkout,
} from './journalEntry';

const JOURNAL_VERSION = 2;

function listIndexKeys(job: JobRecord): string[] {
  const workoutKeys = listKeys(listAllVersions(job));
  return job.restoration ? [...workoutKeys, job.restoration.jobId] : workoutKeys;
}

/** What the app knows of its jobs. It holds no health values. A writer must hold the job lock. */
export class Journal {
  /** By job id. `findValues` takes the key of any workout of a job, or the id of the job it undoes. */
  readonly pendingJobs: StoredTable<PendingEntry>;
  /** The restore points, with the keys of `pendingJobs`. */
  readonly finishedJobs: StoredTable<FinishedEntry>;
  /** The workouts that finished jobs wrote and that are not known to be deleted, by save id. */
  readonly savedWorkouts: StoredTable<SavedWorkout>;
  readonly clock: ExpiryClock;
  /** True once `openJournal` has succeeded. */
  isOpen = false;
  private lastSequenceNumber = 0;

  constructor(services: StoreServices) {
    this.pendingJobs = new StoredTable(services, {
      name: 'lapwright.pendingJobs',
      version: JOURNAL_VERSION,
      schema: PENDING_ENTRY_SCHEMA,
      getIndexKeys: listIndexKeys,
    });
    this.finishedJobs = new StoredTable(services, {
      name: 'lapwright.finishedJobs',
      version: JOURNAL_VERSION,
      schema: FINISHED_ENTRY_SCHEMA,
      getIndexKeys: listIndexKeys,
    });
    this.savedWorkouts = new StoredTable(services, {
      name: 'lapwright.savedWorkouts',
      version: JOURNAL_VERSION,
      schema: SAVED_WORKOUT_SCHEMA,
    });
    this.clock = new ExpiryClock(services);
  }

  async loadTables(): Promise<void> {
    await this.pendingJobs.loadRows();
    await this.savedWorkouts.loadRows();
    await this.finishedJobs.loadRows();
    await this.clock.loadReading();
    for (const { sequenceNumber } of this.finishedJobs.listValues()) {
      this.lastSequenceNumber = Math.max(this.lastSequenceNumber, sequenceNumber);
    }
  }

  /** Stores `job` at `step`, and resolves its new entry. */
  async setStep(job: JobRecord, step: PendingEntry['step']): Promise<PendingEntry> {
    const entry = { ...job, step };
    await this.pendingJobs.setValue(job.jobId, entry);
    return entry;
  }

  createSequenceNumber(): number {
    this.lastSequenceNumber += 1;
    return this.lastSequenceNumber;
  }

  /** True for a copy that a pending job has not yet read back. */
  isUnverified(workoutKey: string): boolean {
    return this.pendingJobs
      .listValues()
      .some((entry) => listKeys(listUnverifiedOutputs(entry)).includes(workoutKey));
  }
}
