import type { KeyValueStorage, SnapshotFiles } from '@/types/services';
import type { YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import type { Journal } from './journal/Journal';
import type { JobRecord } from './journal/journalEntry';

/** What saving takes from the device. */
export interface StoreServices {
  healthStore: HealthStore;
  storage: KeyValueStorage;
  snapshotFiles: SnapshotFiles;
  getNowMs: () => number;
  /** Returns a new UUID. */
  createId: () => string;
  yieldControl: YieldControl;
}

/**
 * Lets the history's own records follow each job. Recovery repeats a call that was interrupted, so
 * each must be idempotent.
 */
interface JobHooks {
  loadTables(): Promise<void>;
  /** True for another app's workout that a copy has replaced, and that is still to be removed. */
  isAwaitingRemoval(workoutKey: string): boolean;
  /** Called before `contents`, one for each output of `job`, are written. */
  onWrite(job: JobRecord, contents: readonly WorkoutContent[]): Promise<void>;
  /** Called when the outputs of `job` have taken the place of its originals. */
  onReplace(job: JobRecord): Promise<void>;
  /** Called when workouts of this app have left the store, or were never written. */
  onDelete(workoutKeys: readonly string[]): Promise<void>;
  onDeleteRestorePoints(): Promise<void>;
}

export interface JournalServices extends StoreServices {
  journal: Journal;
}

export interface SaveServices extends JournalServices {
  jobHooks: JobHooks;
}
