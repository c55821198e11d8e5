import { ensureSorted } from '@/utils/ensureSorted';
import { createPromiseQueue } from '@/utils/promiseQueue';
import { runTask } from '@/utils/task';
import { countOutcomes, hasEnded, type Batch, type BatchRecord, type BatchState } from './batch';
import type { BatchItem } from './batchItem';
import { BatchQueue, QUEUE_DIRECTORY_NAME } from './BatchQueue';
import type { BatchServices } from './batchServices';
import { createItemProblem, type ItemOutcome } from './itemOutcome';
import { runBatch } from './runBatch';

const IDLE = { isRunning: false, obstacle: null, remainingMs: null };

export class BatchInProgressError extends Error {
  override readonly name = 'BatchInProgressError';
}

/** Runs one batch at a time. Like the `SaveJobRunner`, it outlives any React root. */
export class BatchRunner {
  private readonly queue: BatchQueue;
  private readonly listeners = new Set<() => void>();
  private readonly reservedIds = new Set<string>();
  /** Orders the runs and the changes of the stored batch. */
  private readonly enqueue = createPromiseQueue();
  private state: BatchState | null = null;
  private isLoaded = false;
  private isInBackground = false;
  private skipsDeniedItems = false;

  constructor(private readonly services: BatchServices) {
    this.queue = new BatchQueue(services);
  }

  readonly getState = (): BatchState | null => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the id of a future batch, so that files can be kept at `<batchId>/<fileName>` for it. */
  reserveBatchId(): string {
    const batchId = this.services.createId();
    this.reservedIds.add(batchId);
    return batchId;
  }

  /** Deletes the files of `batchId`, unless its batch has started. The next launch does so too. */
  async releaseBatchId(batchId: string): Promise<void> {
    if (this.reservedIds.delete(batchId)) await this.deleteUnusedFiles();
  }

  /**
   * Resolves once the batch is stored, and then runs it. It replaces a batch that has ended. Rejects
   * while there is another, and with a `StorageError`.
   */
  async startBatch(items: readonly BatchItem[], batchId = this.reserveBatchId()): Promise<void> {
    if (this.state && !hasEnded(this.state)) {
      throw new BatchInProgressError(`Batch ${this.state.batchId} has not ended`);
    }
    await this.enqueue(async () => {
      const sortedItems = [...items];
      await runTask(
        ensureSorted(
          sortedItems,
          (first, second) => first.workout.startMs - second.workout.startMs,
        ),
        this.services.yieldControl,
      );
      const record: BatchRecord = {
        version: 1,
        batchId,
        itemCount: items.length,
        status: 'active',
      };
      this.setState(null);
      await this.queue.writeBatch(record, sortedItems);
      this.isLoaded = true;
      this.skipsDeniedItems = false;
      this.setState({ ...record, ...IDLE, items: sortedItems, outcomes: items.map(() => null) });
      await this.releaseBatchId(batchId);
    });
    void this.continueBatch();
  }

  /** Runs the stored batch if it is active. Resolves when it ends, pauses or waits. Never rejects. */
  continueBatch(): Promise<void> {
    this.isInBackground = false;
    return this.enqueue(async () => {
      await this.loadBatch();
      if (this.state?.status === 'active') await this.runUntilIdle();
    });
  }

  /** Lets the items in progress end, and starts no more until `continueBatch`. */
  suspendBatch(): void {
    this.isInBackground = true;
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => Promise.resolve());
  }

  private async loadBatch(): Promise<void> {
    if (this.isLoaded) return;
    const batch = await this.queue.readBatch().catch(() => undefined);
    if (batch === undefined) return;
    this.isLoaded = true;
    this.setState(batch && { ...batch, ...IDLE });
    await this.deleteUnusedFiles();
  }

  private async runUntilIdle(): Promise<void> {
    const { services, skipsDeniedItems } = this;
    const run = {
      services,
      skipsDeniedItems,
      batchId: this.getBatch().batchId,
      isCanceled: () => this.isInBackground || this.getBatch().status !== 'active',
      recordOutcome: (index: number, outcome: ItemOutcome) => this.recordOutcome(index, outcome),
    };
    this.updateState({ isRunning: true, obstacle: null });
    try {
      if (await runBatch(run, () => this.getBatch())) {
        await this.queue.writeRecord({ ...this.getBatch(), status: 'finished' });
        this.updateState({ status: 'finished' });
        await this.deleteUnusedFiles();
      }
      this.updateState(IDLE);
    } catch (error) {
      this.updateState({ ...IDLE, obstacle: createItemProblem(error) });
    }
  }

  private async recordOutcome(itemIndex: number, outcome: ItemOutcome): Promise<void> {
    await this.queue.writeOutcome(itemIndex, outcome);
    const outcomes = this.getBatch().outcomes.slice();
    outcomes[itemIndex] = outcome;
    this.updateState({ outcomes });
  }

  /** Never rejects: the next launch repeats it. */
  private async deleteUnusedFiles(): Promise<void> {
    const { batchFiles } = this.services;
    const isUsed = (name: string): boolean => {
      const { state } = this;
      if (name !== state?.batchId)
        return name === QUEUE_DIRECTORY_NAME || this.reservedIds.has(name);
      return !hasEnded(state) || countOutcomes(state, 'failed') > 0;
    };
    for (const name of await batchFiles.listDirectoryNames().catch(() => [])) {
      if (!isUsed(name)) await batchFiles.deleteDirectory(name).catch(() => undefined);
    }
  }

  private getBatch(): Batch {
    if (!this.state) throw new Error('There is no batch');
    return this.state;
  }

  private updateState(changes: Partial<BatchState>): void {
    this.setState(this.state && { ...this.state, ...changes });
  }

  private setState(state: BatchState | null): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
