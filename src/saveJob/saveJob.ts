import type { KeyValueStorage, SnapshotFiles } from '@/types/services';
import type { YieldControl } from '@/types/time';
import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { AccessStatus, HealthStore } from '@/workout/store/healthStore';
import type { HealthStoreErrorCode } from '@/workout/store/healthStoreError';

export interface SaveServices {
  healthStore: HealthStore;
  storage: KeyValueStorage;
  snapshotFiles: SnapshotFiles;
  getNowMs: () => number;
  /** Returns a new UUID. */
  createId: () => string;
  yieldControl: YieldControl;
}

/** Create, patch, split, join and delete differ only in the lengths of these lists. */
export interface WorkoutChanges {
  /** The workouts to write. */
  outputs: readonly WorkoutContent[];
  /** The workouts that the outputs replace. Only those of this app are deleted. */
  originals: readonly WorkoutRecord[];
}

export type SaveRequest =
  ({ action: 'save' | 'delete' } & WorkoutChanges) | { action: 'restore'; jobId: string };

export type SaveAction = SaveRequest['action'];

export type WriteStep = 'writingWorkout' | 'writingSamples' | 'writingRoute';

export type SaveStep = 'preparing' | WriteStep | 'verifying' | 'deletingOriginal';

export interface SaveProgress {
  state: SaveStep;
  /** The steps that this job runs, in order. Those that write and verify repeat for each output. */
  steps: readonly SaveStep[];
  outputIndex: number;
  outputCount: number;
}

export type SaveErrorCode =
  HealthStoreErrorCode | 'storageFailed' | 'snapshotDamaged' | 'readBackMismatch';

interface SaveOutcome {
  /** The start of each workout that the job may have written or removed. */
  startTimesMs: readonly number[];
}

export interface SaveFailure extends SaveOutcome {
  state: 'rolledBack';
  steps: readonly SaveStep[];
  failedStep: SaveStep;
  /** The size of the route of the output that failed. */
  routePointCount: number;
  errorCode: SaveErrorCode;
  deniedParts: AccessStatus['deniedWrites'];
  /** True when a partly written workout is still in the store, and in the journal. */
  isCleanupPending: boolean;
}

export type KeptOriginal = { record: WorkoutRecord } & (
  | { reason: 'otherApp' | 'unverified' }
  | { reason: 'deleteFailed'; errorCode: HealthStoreErrorCode }
);

export interface SaveSuccess extends SaveOutcome {
  state: 'done' | 'doneOriginalKept';
  jobId: string;
  /** The workouts that the athlete now has in place of the originals. */
  savedSummaries: readonly WorkoutSummary[];
  keptOriginals: readonly KeptOriginal[];
  /** The point limit that made the store accept a route which it first refused. */
  reducedPointCount?: number;
}

export type SaveResult = SaveSuccess | SaveFailure;

export type SaveJob = SaveProgress | SaveResult;

export interface RecoveredJob {
  action: SaveAction;
  outcome: 'finished' | 'undone';
  workoutStartMs: number;
  hasForeignOriginal: boolean;
}

/** A finished job that Restore can undo. */
export interface RestorePoint {
  jobId: string;
  cause: 'edit' | 'split' | 'join' | 'delete' | 'restore';
  finishedAtMs: number;
  expiresAtMs: number;
  /** The workouts that Restore brings back. */
  summaries: readonly WorkoutSummary[];
  /** True while a later job that removed one of the outputs has not been undone. */
  isSuperseded: boolean;
}
