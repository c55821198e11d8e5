import { recoverSaveJob } from './recoverSaveJob';
import { deleteRestorePoints } from './restorePoints';
import { retrySaveJob } from './retrySaveJob';
import { runSaveJob } from './runSaveJob';
import type {
  RecoveredJob,
  SaveJob,
  SaveProgress,
  SaveRequest,
  SaveResult,
  SaveServices,
} from './saveJob';
import { createInitialProgress, isJobRunning } from './saveProgress';
import { deleteUnusedSnapshots } from './snapshots';

export interface ActiveJob {
  request: SaveRequest;
  job: SaveJob;
}

/** Holds the job lock and the latest job. Everything that changes the journal goes through it. */
export class SaveJobRunner {
  private readonly services: SaveServices;
  private readonly onChange: (activeJob: ActiveJob) => void;
  private activeJob: ActiveJob | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(services: SaveServices, onChange: (activeJob: ActiveJob) => void) {
    this.services = services;
    this.onChange = onChange;
  }

  /** Does nothing while a job is running. */
  async startJob(request: SaveRequest): Promise<void> {
    if (this.activeJob && isJobRunning(this.activeJob.job)) return;
    this.setJob(request, createInitialProgress(request, this.services.healthStore));
    await this.runAttempt(request, (onProgress) =>
      runSaveJob(this.services, request, { onProgress }),
    );
  }

  /** Does nothing while a job is running. */
  async retryJob(): Promise<void> {
    if (!this.activeJob) return;
    const { request, job } = this.activeJob;
    if (isJobRunning(job)) return;
    const progress = createInitialProgress(request, this.services.healthStore);
    const removalProgress: SaveProgress = {
      ...progress,
      state: 'deletingOriginal',
      steps: ['deletingOriginal'],
    };
    this.setJob(request, job.state === 'rolledBack' ? progress : removalProgress);
    await this.runAttempt(request, (onProgress) =>
      retrySaveJob(this.services, request, job, onProgress),
    );
  }

  /** Finishes or undoes interrupted jobs and deletes expired restore points. Never rejects. */
  recoverJobs(): Promise<RecoveredJob[]> {
    return this.runWithLock(async () => {
      const recoveredJobs = await recoverSaveJob(this.services).catch(() => []);
      await deleteRestorePoints(this.services, this.services.getNowMs()).catch(() => undefined);
      return recoveredJobs;
    });
  }

  clearRestorePoints(): Promise<void> {
    return this.runWithLock(() => deleteRestorePoints(this.services, Infinity));
  }

  private runAttempt(
    request: SaveRequest,
    runJob: (onProgress: (progress: SaveProgress) => void) => Promise<SaveResult>,
  ): Promise<void> {
    return this.runWithLock(async () => {
      this.setJob(request, await runJob((progress) => this.setJob(request, progress)));
      // The next recovery deletes the files that remain after a failure here.
      await deleteUnusedSnapshots(this.services).catch(() => undefined);
    });
  }

  private runWithLock<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask, runTask);
    this.lastTask = task;
    return task;
  }

  private setJob(request: SaveRequest, job: SaveJob): void {
    this.activeJob = { request, job };
    this.onChange(this.activeJob);
  }
}
