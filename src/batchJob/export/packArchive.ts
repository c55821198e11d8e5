import { INDEX_FILE_NAME, INDEX_HEADER } from '@/formats/backup/backupIndex';
import { deflateEntry, writeZip, type DeflatedEntry } from '@/formats/backup/writeZip';
import type { Batch } from '../batch';
import type { BatchServices } from '../batchServices';
import { readStagedWorkout } from './stagedWorkout';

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
