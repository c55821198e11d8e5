import { z } from 'zod';
import { forEachInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import {
  ENTRY_LOCATION_SCHEMA,
  type ArchiveEntry,
  type EntryLocation,
} from '../archives/archiveEntry';
import { ArchiveError, getArchiveProblem } from '../archives/archiveError';
import type { ArchiveKind, ScanResult } from '../archives/archiveKind';
import type { ArchiveReader } from '../archives/ArchiveReader';
import { scanWorkoutFile } from '../archives/workoutFiles';
import { DETAILS_EXTENSION, parseBackupDetails, type BackupDetails } from './backupDetails';

/** Several times the longest notes together with the fields of a very long swim's lengths. */
const MAX_DETAILS_BYTES = 1024 * 1024;

export const BACKUP_SOURCE_SCHEMA = z.object({
  type: z.literal('backup'),
  location: ENTRY_LOCATION_SCHEMA,
  detailsLocation: ENTRY_LOCATION_SCHEMA,
});

export async function readBackupDetails(
  location: EntryLocation,
  reader: ArchiveReader,
): Promise<BackupDetails> {
  const decoder = new TextDecoder();
  let text = '';
  for await (const chunk of reader.readEntry(location)) {
    text += decoder.decode(chunk, { stream: true });
    if (text.length > MAX_DETAILS_BYTES) throw new ArchiveError('damagedEntry');
  }
  const details = parseBackupDetails(text);
  if (!details) throw new ArchiveError('damagedEntry');
  return details;
}

/** Without readable details, the track file is still offered as any other file is. */
async function scanWorkout(
  entry: ArchiveEntry,
  detailsLocation: EntryLocation,
  reader: ArchiveReader,
): Promise<ScanResult[]> {
  const results = await scanWorkoutFile(entry, reader);
  const track = results.length === 1 && !results[0].problem ? results[0].workout?.track : null;
  if (!track?.activityType || track.timing !== 'real') return results;
  try {
    await readBackupDetails(detailsLocation, reader);
  } catch (error) {
    return [{ ...results[0], problem: getArchiveProblem(error) }];
  }
  const source = { type: 'backup', location: entry.location, detailsLocation } as const;
  return [{ ...results[0], workout: { track, source } }];
}

/** Takes each track file that has its details beside it. The index is not read. */
export const BACKUP_KIND: ArchiveKind = {
  name: 'backup',
  async findExport(allEntries, reader) {
    const detailsByPath = new Map<string, ArchiveEntry>();
    const addDetails = (entry: ArchiveEntry): void => {
      if (entry.path.endsWith(DETAILS_EXTENSION)) detailsByPath.set(entry.path, entry);
    };
    await runTask(forEachInBatches(allEntries, addDetails), reader.yieldControl);
    if (detailsByPath.size === 0) return null;

    const pairs: [track: ArchiveEntry, details: ArchiveEntry][] = [];
    const addPair = (entry: ArchiveEntry): void => {
      const details = detailsByPath.get(entry.path.replace(/(fit|tcx)$/, DETAILS_EXTENSION));
      if (details && details !== entry) pairs.push([entry, details]);
    };
    await runTask(forEachInBatches(allEntries, addPair), reader.yieldControl);
    if (pairs.length === 0) return null;
    return {
      entries: pairs.flat(),
      async *scan() {
        for (const [entry, details] of pairs)
          yield* await scanWorkout(entry, details.location, reader);
      },
    };
  },
};
