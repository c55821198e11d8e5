import { z } from 'zod';
import type { DeflatedEntry } from '@/formats/backup/writeZip';
import type { BatchFiles } from '@/types/services';
import { readFileChunks, readTextFile, writeTextFile } from '@/utils/fileChunks';

const HEADER_SCHEMA = z.object({
  indexRow: z.string(),
  entries: z.array(
    z.object({ name: z.string(), crc: z.int(), sizeBytes: z.int(), deflatedBytes: z.int() }),
  ),
});

/** One workout's share of the ZIP file. Each is stored as it is made, so an export can resume. */
interface StagedWorkout {
  indexRow: string;
  entries: readonly DeflatedEntry[];
}

export async function writeStagedWorkout(
  files: BatchFiles,
  batchId: string,
  itemIndex: number,
  workout: StagedWorkout,
): Promise<void> {
  const prefix = `${batchId}/${itemIndex}`;
  for (const [entryIndex, { chunks }] of workout.entries.entries()) {
    await files.writeFile(`${prefix}.${entryIndex}`, chunks);
  }
  await writeTextFile(files, `${prefix}.json`, JSON.stringify(HEADER_SCHEMA.parse(workout)));
}

export async function readStagedWorkout(
  files: BatchFiles,
  batchId: string,
  itemIndex: number,
): Promise<StagedWorkout> {
  const prefix = `${batchId}/${itemIndex}`;
  const header = HEADER_SCHEMA.parse(JSON.parse(await readTextFile(files, `${prefix}.json`)));
  const entries = header.entries.map((entry, entryIndex) => ({
    ...entry,
    chunks: readFileChunks(files, `${prefix}.${entryIndex}`),
  }));
  return { ...header, entries };
}
