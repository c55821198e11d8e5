import { INDEX_FILE_NAME, INDEX_HEADER } from '@/formats/backup/backupIndex';
import { deflateEntry, needsZip64, writeZip, type DeflatedEntry } from '@/formats/backup/writeZip';
import type { Batch } from '../batch';
import type { BatchServices } from '../batchServices';
import { readStagedWorkout } from './stagedWorkout';

/** Of one entry: its local and its central header, each with its name. */
const MAX_HEADER_BYTES = 256;
/** A file system refuses writes while it still reports some free space. */
const RESERVED_DISK_BYTES = 200_000_000;

type PackServices = Pick<BatchServices, 'batchFiles' | 'getNowMs' | 'yieldControl'>;

async function* listEntries(
  { batchFiles, yieldControl }: PackServices,
  { batchId, outcomes }: Batch,
): AsyncGenerator<DeflatedEntry> {
  const encoder = new TextEncoder();
  const indexChunks = [encoder.encode(INDEX_HEADER)];
  for (const [itemIndex, outcome] of outcomes.entries()) {
    if (outcome?.state !== 'done') continue;
    const { entries, indexRow } = await readStagedWorkout(batchFiles, batchId, itemIndex);
    indexChunks.push(encoder.encode(indexRow));
    yield* entries;
  }
  yield { name: INDEX_FILE_NAME, ...(await deflateEntry(indexChunks, yieldControl)) };
}

/** Yields the ZIP file of an export or a backup that has finished. */
export async function* packArchive(
  services: PackServices,
  batch: Batch,
): AsyncGenerator<Uint8Array> {
  for await (const chunk of writeZip(listEntries(services, batch), services.getNowMs())) {
    yield chunk;
    await services.yieldControl();
  }
}

export interface PackFailure {
  cause: 'tooLarge' | 'diskFull';
  /** The size of the ZIP file, or slightly more. */
  sizeBytes: number;
}

/** Resolves why the ZIP file of `batch` cannot be written, or null if its size is not the cause. */
export async function findPackFailure(
  services: PackServices,
  batch: Batch,
): Promise<PackFailure | null> {
  let sizeBytes = 0;
  let entryCount = 0;
  for await (const { deflatedBytes } of listEntries(services, batch)) {
    sizeBytes += deflatedBytes + MAX_HEADER_BYTES;
    entryCount += 1;
    await services.yieldControl();
  }
  if (needsZip64(entryCount, sizeBytes)) return { cause: 'tooLarge', sizeBytes };
  const freeBytes = await services.batchFiles.getFreeBytes();
  return freeBytes < sizeBytes + RESERVED_DISK_BYTES ? { cause: 'diskFull', sizeBytes } : null;
}
