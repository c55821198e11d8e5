import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { AccessStatus } from '@/workout/store/healthStore';
import type { HealthStoreErrorCode } from '@/workout/store/healthStoreError';

/** Create, patch, split, join and delete differ only in the lengths of these lists. */
export interface WorkoutChanges {
  /** The workouts to write. */
  outputs: readonly WorkoutContent[];
  /** The workouts that the outputs replace. Only those of this app are deleted. */
  originals: readonly WorkoutRecord[];
}

export interface ChangeRequest extends WorkoutChanges {
  action: 'save' | 'delete';
  /** One for each output, by which `isChangedByBatch` finds it. By default they are new UUIDs. */
  saveIds?: readonly string[];
  /** Marks the outputs as fixed copies. By default they are if they replace an original. */
  isFix?: boolean;
}

export type SaveRequest = (ChangeRequest | { action: 'restore'; jobId: string }) & {
  /** A job of a batch stays in the journal even without an original, so that it can be undone. */
  batchId?: string;
};

export type SaveAction = SaveRequest['action'];

export type WriteStep = 'writingWorkout' | 'writingSamples' | 'writingRoute';

export type SaveStep = 'preparing' | WriteStep | 'verifying' | 'deletingOriginal';

export interface SaveProgress {
  state: SaveStep;
  /** The steps that this job runs, in order. Those that write repeat for each output. */
  steps: readonly SaveStep[];
  outputIndex: number;
  outputCount: number;
}

export type SaveErrorCode =
  | HealthStoreErrorCode
  | 'storageFailed'
  | 'snapshotDamaged'
  | 'readBackMismatch'
  | 'copyMissing'
  | 'originalMissing'
  | 'originalChanged'
  | 'originalUnreadable'
  /** Another job has replaced an original, or has just saved a workout at the same time. */
  | 'superseded';

export interface SaveError {
  errorCode: SaveErrorCode;
  /** The parts that are denied or unreadable. */
  errorParts: AccessStatus['deniedWrites'];
  /** Technical text for a bug report. It holds no health values. */
  errorDetails: string;
}

/** What a result says of its job, whatever the state. */
export interface JobOutline {
  /** Null when the job stopped before it entered the journal. */
  jobId: string | null;
  steps: readonly SaveStep[];
  /** The originals as the job read them. */
  originals: readonly WorkoutRecord[];
  /** The start of each workout that the job may have written or removed. */
  startTimesMs: readonly number[];
}

export interface SaveFailure extends JobOutline, SaveError {
  state: 'rolledBack';
  failedStep: SaveStep;
  /** The size of the route of the output that failed. */
  routePointCount: number;
  /** True when a partly written workout may still be in the store. Its job is still pending. */
  isCleanupPending: boolean;
  /** True when an original is no longer whole either, so its snapshot became a restore point. */
  needsRestore: boolean;
}

/** The outputs are written, and the store does not allow reading them back yet. */
export interface SavePending extends JobOutline, SaveError {
  state: 'pending';
}

export type KeptReason =
  | { reason: 'otherApp' | 'unverified' }
  /** The job is still pending. With `deleteUnconfirmed` the original may be deleted already. */
  | ({ reason: 'deleteFailed' | 'deleteUnconfirmed' } & SaveError);

type KeptOriginal = { record: WorkoutRecord } & KeptReason;

export interface SaveSuccess extends JobOutline {
  state: 'done' | 'doneOriginalKept';
  /** False when the outputs could not be compared in full with what was written. */
  isVerified: boolean;
  /** The workouts that the athlete now has in place of the originals. */
  savedSummaries: readonly WorkoutSummary[];
  keptOriginals: readonly KeptOriginal[];
  /** The point limit that made the store accept a route which it first refused. */
  reducedPointCount?: number;
}

export type SaveResult = SaveSuccess | SavePending | SaveFailure;

export type SaveJob = SaveProgress | SaveResult;

export interface RecoveredJob {
  jobId: string;
  action: SaveAction;
  /** `needsRestore`: the store has no whole version, and the snapshot became a restore point. */
  outcome: 'saved' | 'undone' | 'needsRestore';
  /** True for outcome `saved` when the outputs could not be compared in full. */
  isUnverified: boolean;
  workoutStartMs: number;
  keptReasons: readonly KeptReason[];
}

/** A finished job that Restore can undo. */
export interface RestorePoint {
  jobId: string;
  /** `unknown` is for snapshots whose journal entry cannot be read. */
  cause: 'edit' | 'split' | 'join' | 'delete' | 'restore' | 'interruption' | 'unknown';
  finishedAtMs: number | null;
  /** Infinity while an original is still to be removed, and for cause `unknown`. */
  expiresAtMs: number;
  sizeBytes: number;
  /** The workouts that Restore brings back. */
  summaries: readonly WorkoutSummary[];
  /** True while a later job that removed one of the outputs has not been undone. */
  isSuperseded: boolean;
}

/** The finished jobs of one batch, which are undone together. */
export interface BatchRestorePoint extends Pick<RestorePoint, 'expiresAtMs' | 'sizeBytes'> {
  batchId: string;
  action: SaveAction;
  counts: Record<'added' | 'replaced' | 'deleted', number>;
  firstStartMs: number;
  lastStartMs: number;
  finishedAtMs: number;
}
