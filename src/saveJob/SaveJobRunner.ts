import { createPromiseQueue } from '@/utils/promiseQueue';
import { Subscribable } from '@/utils/Subscribable';
import { listBatchRestorePoints } from './batchRestorePoints';
import { applySettlement } from './jobResults';
import { listAllVersions } from './journal/journalEntry';
import { openJournal } from './journal/openJournal';
import { createRecoveredJob, recoverSaveJob, type Recovery } from './recoverSaveJob';
import { clearRestorePoints, listRestorePoints } from './restorePoints';
import { retrySaveJob } from './retrySaveJob';
import { runSaveJob, type SaveJobOptions } from './runSaveJob';
import type {
  BatchRestorePoint,
  RecoveredJob,
  RestorePoint,
  SaveJob,
  SaveProgress,
  SaveRequest,
  SaveResult,
} from './saveJob';
import { createInitialProgress, createRetryProgress, isJobRunning } from './saveProgress';
import type { SaveServices } from './saveServices';
import { deleteExpiredRestorePoints } from './snapshotRetention';

export interface ActiveJob {
  request: SaveRequest;
  job: SaveJob;
}

export interface RunnerState {
  /** The last job that the athlete started. */
  activeJob: ActiveJob | null;
  /** True until the athlete leaves the progress or the result of `activeJob`. */
  isJobShown: boolean;
  /** Jobs that ended without a result screen, and that have not been reported yet. */
  recoveredJobs: readonly RecoveredJob[];
  /** The starts of the workouts that the last job or recovery may have written or removed. */
  changedStartTimesMs: readonly number[];
}

/**
 * Holds the job lock. Everything that changes the journal goes through it, so a JavaScript runtime
 * has only one, which outlives any React root.
 */
export class SaveJobRunner extends Subscribable {
  private readonly runWithLock = createPromiseQueue();
  private state: RunnerState = {
    activeJob: null,
    isJobShown: false,
    recoveredJobs: [],
    changedStartTimesMs: [],
  };
  /** The result of `activeJob`, which a recovery can change while a Retry waits for the lock. */
  private lastResult: SaveResult | null = null;

  constructor(private readonly services: SaveServices) {
    super();
  }

  readonly getState = (): RunnerState => this.state;

  /** Runs `request` as the active job. Does nothing while that is running. */
  async startJob(request: SaveRequest): Promise<void> {
    if (this.isRunning()) return;
    this.lastResult = null;
    const progress = createInitialProgress(request, this.services.healthStore);
    await this.runAttempt(request, progress, (onProgress) =>
      runSaveJob(this.services, request, { onProgress }),
    );
  }

  /** Does nothing while the active job is running. */
  async retryJob(): Promise<void> {
    const { lastResult, state } = this;
    if (!state.activeJob || !lastResult || this.isRunning()) return;
    const { request } = state.activeJob;
    const progress = createRetryProgress(request, lastResult, this.services.healthStore);
    await this.runAttempt(request, progress, (onProgress) =>
      retrySaveJob(this.services, request, this.lastResult ?? lastResult, onProgress),
    );
  }

  /** Records that the athlete has left the result of the active job. */
  dismissJob(): void {
    if (this.isRunning()) return;
    this.updateState({ isJobShown: false });
    if (this.lastResult?.jobId) void this.markReported([this.lastResult.jobId]);
  }

  dismissRecoveredJobs(): Promise<void> {
    const jobIds = this.state.recoveredJobs.map((job) => job.jobId);
    this.updateState({ recoveredJobs: [] });
    return this.markReported(jobIds);
  }

  /** Runs a job of a batch, in turn with any other, and leaves the state alone. Never rejects. */
  runJob(request: SaveRequest, options?: SaveJobOptions): Promise<SaveResult> {
    return this.runWithLock(() => runSaveJob(this.services, request, options));
  }

  /** Settles pending jobs and deletes expired restore points. Never rejects. */
  recoverJobs(): Promise<void> {
    return this.runWithLock(async () => {
      const recoveries = await recoverSaveJob(this.services).catch(() => []);
      recoveries.forEach((recovery) => this.reportRecovery(recovery));
      const versions = recoveries.flatMap(({ entry }) => listAllVersions(entry));
      if (versions.length > 0) {
        this.updateState({ changedStartTimesMs: versions.map((version) => version.startMs) });
      }
      await deleteExpiredRestorePoints(this.services).catch(() => undefined);
    });
  }

  listRestorePoints(): Promise<RestorePoint[]> {
    return this.runWithLock(() => listRestorePoints(this.services));
  }

  listBatchRestorePoints(): Promise<BatchRestorePoint[]> {
    return this.runExclusively(() => listBatchRestorePoints(this.services));
  }

  clearRestorePoints(): Promise<void> {
    return this.runWithLock(() => clearRestorePoints(this.services));
  }

  /** Runs `runOperation` between jobs, with the journal open. */
  runExclusively<Result>(runOperation: () => Promise<Result>): Promise<Result> {
    return this.runWithLock(() => openJournal(this.services).then(runOperation));
  }

  private isRunning(): boolean {
    return this.state.activeJob !== null && isJobRunning(this.state.activeJob.job);
  }

  private runAttempt(
    request: SaveRequest,
    initialProgress: SaveProgress,
    runJob: (onProgress: (progress: SaveProgress) => void) => Promise<SaveResult>,
  ): Promise<void> {
    const { pendingJobs } = this.services.journal;
    this.updateState({ activeJob: { request, job: initialProgress }, isJobShown: true });
    return this.runWithLock(async () => {
      // The job first settles the pending jobs that concern its workouts.
      const earlierVersions = pendingJobs.listValues().flatMap(listAllVersions);
      const result = await runJob((job) => this.updateState({ activeJob: { request, job } }));
      this.lastResult = result;
      this.updateState({
        activeJob: { request, job: result },
        changedStartTimesMs: [
          ...result.startTimesMs,
          ...earlierVersions.map((version) => version.startMs),
        ],
      });
      for (const entry of pendingJobs.listValues()) {
        if (entry.step !== 'reporting' || entry.jobId === result.jobId) continue;
        this.reportRecovery({ entry, settlement: { outcome: 'needsRestore' } });
      }
    });
  }

  /** Updates the result that the athlete is looking at, or else adds to `recoveredJobs`. */
  private reportRecovery(recovery: Recovery): void {
    const { activeJob, isJobShown, recoveredJobs } = this.state;
    const { jobId, step, batchId } = recovery.entry;
    // A batch reports its own items when it resumes.
    if (batchId !== undefined && recovery.settlement.outcome !== 'needsRestore') return;
    if (!activeJob || !isJobShown || this.lastResult?.jobId !== jobId) {
      const otherJobs = recoveredJobs.filter((job) => job.jobId !== jobId);
      this.updateState({ recoveredJobs: [...otherJobs, createRecoveredJob(recovery)] });
    } else if (step !== 'reporting') {
      this.lastResult = applySettlement(this.lastResult, recovery.settlement);
      if (this.isRunning()) return;
      this.updateState({ activeJob: { ...activeJob, job: this.lastResult } });
    }
  }

  /** If the write fails, the next recovery reports the jobs again. */
  private markReported(jobIds: readonly string[]): Promise<void> {
    const { pendingJobs } = this.services.journal;
    const isReporting = (jobId: string): boolean =>
      pendingJobs.getValue(jobId)?.step === 'reporting';
    const reportedIds = jobIds.filter(isReporting);
    return this.runWithLock(() => pendingJobs.deleteValues(reportedIds).catch(() => undefined));
  }

  private updateState(changes: Partial<RunnerState>): void {
    this.state = { ...this.state, ...changes };
    this.notifyListeners();
  }
}
