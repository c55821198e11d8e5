import { createPromiseQueue } from '@/utils/promiseQueue';
import { Subscribable } from '@/utils/Subscribable';
import { runTask } from '@/utils/task';
import {
  createBatch,
  hasEnded,
  listRetryIndexes,
  type BatchRecord,
  type BatchState,
} from './batch';
import { BatchDirectories } from './BatchDirectories';
import type { BatchItem } from './batchItem';
import { BatchQueue } from './BatchQueue';
import type { BatchChoices } from './batchRun';
import type { BatchServices } from './batchServices';
import { createItemProblem } from './itemOutcome';
import { runBatch } from './runBatch';

const IDLE = { isRunning: false, blocker: null, remainingMs: null };

export class BatchInProgressError extends Error {
  override readonly name = 'BatchInProgressError';
}

/** Runs one batch at a time. Like the `SaveJobRunner`, it outlives any React root. */
export class BatchRunner extends Subscribable {
  private readonly queue: BatchQueue;
  private readonly directories: BatchDirectories;
  /** Orders the runs and the changes of the stored batch. */
  private readonly runInQueue = createPromiseQueue();
  private state: BatchState | null = null;
  private choices: BatchChoices = {};
  private isLoaded = false;
  private isSuspended = false;

  constructor(private readonly services: BatchServices) {
    super();
    this.queue = new BatchQueue(services);
    this.directories = new BatchDirectories(services, this.getState);
  }

  readonly getState = (): BatchState | null => this.state;

  readonly isInProgress = (): boolean => this.state !== null && !hasEnded(this.state);

  /** Returns the id of a future batch, so that files can be kept at `<batchId>/<fileName>` for it. */
  reserveBatchId(): string {
    return this.directories.reserveId();
  }

  /** Deletes the files of `batchId`, unless its batch has started. The next launch does so too. */
  releaseBatchId(batchId: string): Promise<void> {
    return this.directories.releaseId(batchId);
  }

  /**
   * Resolves once the batch is stored, and then runs it. It replaces a batch that has ended. Rejects
   * with a `BatchInProgressError` while there is another, and with a `StorageError`.
   */
  async startBatch(items: readonly BatchItem[], batchId = this.reserveBatchId()): Promise<void> {
    // The first check does not wait for a running batch, and the second sees a stored one.
    this.assertNoBatchInProgress();
    await this.runInQueue(async () => {
      await this.loadBatch();
      this.assertNoBatchInProgress();
      const batch = await runTask(createBatch(batchId, items), this.services.yieldControl);
      this.setState(null);
      await this.queue.writeBatch(batch);
      this.choices = {};
      this.setState({ ...batch, ...IDLE });
      await this.directories.releaseId(batchId);
      await this.directories.deleteUnusedDirectories();
    });
    void this.runIfActive();
  }

  /** Runs the stored batch if it is active. Resolves when it ends, pauses or waits. Never rejects. */
  async continueBatch(): Promise<void> {
    this.isSuspended = false;
    if (!this.isLoaded) await this.runInQueue(() => this.loadBatch()).catch(() => undefined);
    await this.runIfActive();
  }

  /** Lets the items in progress end, and starts no more until `continueBatch`. */
  suspendBatch(): void {
    this.isSuspended = true;
  }

  pauseBatch(): Promise<void> {
    return this.setStatus('paused');
  }

  /** Ends a pause or a wait. */
  async resumeBatch(choices: BatchChoices = {}): Promise<void> {
    Object.assign(this.choices, choices);
    await this.setStatus('active');
    await this.runIfActive();
  }

  /** What is saved stays, and the remaining items are dropped. */
  async stopBatch(): Promise<void> {
    await this.setStatus('stopped');
    await this.runInQueue(() => this.directories.deleteUnusedDirectories());
  }

  /** Runs those items of a finished batch again that failed or lack a part. */
  async retryBatch(): Promise<void> {
    await this.runInQueue(async () => {
      const batch = this.state;
      if (batch?.status !== 'finished') return;
      await this.queue.writeRecord({ ...batch, status: 'active' });
      await this.queue.deleteOutcomes(listRetryIndexes(batch));
      this.choices = { requestsRoutes: true };
      this.updateState({ status: 'active', outcomes: this.queue.listOutcomes(batch) });
    });
    await this.runIfActive();
  }

  /** Forgets a batch that has ended, and deletes its files. Its restore point stays. */
  dismissBatch(): Promise<void> {
    return this.runInQueue(async () => {
      if (!this.state || !hasEnded(this.state)) return;
      this.setState(null);
      await this.directories.deleteUnusedDirectories();
      // If this fails, the next launch shows the batch as stopped.
      await this.queue.deleteBatch().catch(() => undefined);
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.runInQueue(() => Promise.resolve());
  }

  private assertNoBatchInProgress(): void {
    if (!this.state || hasEnded(this.state)) return;
    throw new BatchInProgressError(`Batch ${this.state.batchId} has status "${this.state.status}"`);
  }

  private async loadBatch(): Promise<void> {
    if (this.isLoaded) return;
    const batch = await this.queue.readBatch();
    this.isLoaded = true;
    this.setState(batch && { ...batch, ...IDLE });
    await this.directories.deleteUnusedDirectories();
  }

  /** Takes effect at once. If the write fails, as on a full disk, it lasts until the app closes. */
  private async setStatus(status: BatchRecord['status']): Promise<void> {
    if (this.state?.status !== 'active' && this.state?.status !== 'paused') return;
    this.updateState({ status, blocker: null });
    await this.queue.writeRecord(this.state).catch(() => undefined);
  }

  private runIfActive(): Promise<void> {
    return this.runInQueue(async () => {
      const batch = this.state;
      if (batch?.status !== 'active') return;
      this.updateState({ isRunning: true, blocker: null });
      try {
        const isFinished = await runBatch(batch, {
          services: this.services,
          choices: this.choices,
          isCanceled: () => this.isSuspended || this.state?.status !== 'active',
          recordOutcome: (itemIndex, outcome) => this.queue.writeOutcome(itemIndex, outcome),
          onProgress: (progress) => this.updateState(progress),
        });
        if (!isFinished) return this.updateState(IDLE);
        await this.queue.writeRecord({ ...batch, status: 'finished' });
        this.updateState({ ...IDLE, status: 'finished' });
        await this.directories.deleteUnusedDirectories();
      } catch (error) {
        const blocker = this.state?.status === 'active' ? createItemProblem(error) : null;
        this.updateState({ ...IDLE, blocker });
      }
    });
  }

  private updateState(changes: Partial<BatchState>): void {
    this.setState(this.state && { ...this.state, ...changes });
  }

  private setState(state: BatchState | null): void {
    this.state = state;
    this.notifyListeners();
  }
}
