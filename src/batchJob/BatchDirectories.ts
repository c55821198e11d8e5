import { countOutcomes, hasEnded, type BatchState } from './batch';
import { isExportKind } from './batchItem';
import { QUEUE_DIRECTORY_NAME } from './BatchQueue';
import type { BatchServices } from './batchServices';

/** After its end, a batch needs its files only for Retry, or to be shared. */
function needsFiles(batch: BatchState): boolean {
  if (!hasEnded(batch)) return true;
  return (
    batch.status === 'finished' && (isExportKind(batch.kind) || countOutcomes(batch, 'failed') > 0)
  );
}

/** Decides how long the files of a batch stay. Each batch has a directory, named by its id. */
export class BatchDirectories {
  private readonly reservedIds = new Set<string>();

  constructor(
    private readonly services: BatchServices,
    private readonly getBatch: () => BatchState | null,
  ) {}

  reserveId(): string {
    const batchId = this.services.createId();
    this.reservedIds.add(batchId);
    return batchId;
  }

  /** Ends the reservation, and deletes the directory unless its batch has started. */
  async releaseId(batchId: string): Promise<void> {
    if (this.reservedIds.delete(batchId)) await this.deleteIfUnused(batchId);
  }

  /** The stored batch must have been read. Never rejects: the next launch repeats what fails. */
  async deleteUnusedDirectories(): Promise<void> {
    const names = await this.services.batchFiles.listDirectoryNames().catch(() => []);
    for (const name of names) await this.deleteIfUnused(name);
  }

  private isUsed(name: string): boolean {
    const batch = this.getBatch();
    if (name === QUEUE_DIRECTORY_NAME) return batch !== null;
    return name === batch?.batchId ? needsFiles(batch) : this.reservedIds.has(name);
  }

  private async deleteIfUnused(name: string): Promise<void> {
    if (!this.isUsed(name))
      await this.services.batchFiles.deleteDirectory(name).catch(() => undefined);
  }
}
