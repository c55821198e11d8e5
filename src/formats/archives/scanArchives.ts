import { filterInBatches, forEachInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import { BACKUP_KIND } from '../backup/backupKind';
import { APPLE_HEALTH_KIND } from './apple/appleHealthKind';
import type { ArchiveEntry, EntryLocation } from './archiveEntry';
import { assertArchiveLimit } from './archiveError';
import type { ArchiveKind, ArchiveKindName, FoundExport, ScanResult } from './archiveKind';
import type { ArchiveReader } from './ArchiveReader';
import { GARMIN_KIND } from './garmin/garminKind';
import { listEntries, type KeptFile } from './listEntries';
import { STRAVA_KIND } from './strava/stravaKind';
import { UNSUPPORTED_KIND } from './unsupportedExports';
import { LOOSE_FILES_KIND } from './workoutFiles';

/** Each sees only the entries that those before it have left. */
const ARCHIVE_KINDS: readonly ArchiveKind[] = [
  BACKUP_KIND,
  APPLE_HEALTH_KIND,
  UNSUPPORTED_KIND,
  STRAVA_KIND,
  GARMIN_KIND,
  LOOSE_FILES_KIND,
];

export type ScanStep = 'unpacking' | 'reading';

export interface ScanListener {
  onResult(result: ScanResult): Promise<void>;
  /** `fraction` is of `step` alone. */
  onProgress(step: ScanStep, fraction: number): void;
}

async function findExports(
  allEntries: readonly ArchiveEntry[],
  reader: ArchiveReader,
): Promise<(FoundExport & { name: ArchiveKindName })[]> {
  const foundExports = [];
  let entries = allEntries;
  for (const { name, findExport } of ARCHIVE_KINDS) {
    let found = await findExport(entries, reader);
    while (found) {
      foundExports.push({ ...found, name });
      const takenEntries = new Set<ArchiveEntry>();
      await runTask(
        forEachInBatches(found.entries, (entry) => takenEntries.add(entry)),
        reader.yieldControl,
      );
      entries = await runTask(
        filterInBatches(entries, (entry) => !takenEntries.has(entry)),
        reader.yieldControl,
      );
      found = await findExport(entries, reader);
    }
  }
  return foundExports;
}

/** Makes `reader` report how much of the packed bytes of `entryLists` it has passed. */
async function trackProgress(
  reader: ArchiveReader,
  entryLists: readonly (readonly ArchiveEntry[])[],
  onProgress: (fraction: number) => void,
): Promise<void> {
  let totalBytes = 1;
  for (const entries of entryLists) {
    await runTask(
      forEachInBatches(entries, ({ packedBytes }) => (totalBytes += packedBytes)),
      reader.yieldControl,
    );
  }
  let passedBytes = 0;
  let current: { location: EntryLocation; readBytes: number } | undefined;
  reader.onRead = (location, readBytes) => {
    if (current && current.location !== location) {
      passedBytes += current.location.zipEntry?.packedBytes ?? current.readBytes;
    }
    current = { location, readBytes };
    onProgress(Math.min((passedBytes + readBytes) / totalBytes, 1));
  };
}

/**
 * Reads every workout in `keptFiles`, and resolves the kinds of export among them. Rejects with an
 * `ArchiveLimitError`, a `StorageError`, or the rejection of a read or of `yieldControl`.
 */
export async function scanArchives(
  keptFiles: readonly KeptFile[],
  reader: ArchiveReader,
  listener: ScanListener,
): Promise<ArchiveKindName[]> {
  const startStep = (step: ScanStep, entryLists: (readonly ArchiveEntry[])[]): Promise<void> =>
    trackProgress(reader, entryLists, (fraction) => listener.onProgress(step, fraction));
  const { entries, failures } = await listEntries(keptFiles, reader, (zips) =>
    startStep('unpacking', [zips]),
  );
  const foundExports = await findExports(entries, reader);
  await startStep(
    'reading',
    foundExports.map((found) => found.entries),
  );

  let resultCount = 0;
  for (const { scan } of [{ scan: () => failures }, ...foundExports]) {
    for await (const result of scan()) {
      resultCount += 1;
      assertArchiveLimit(resultCount, 'totalWorkoutCount');
      await listener.onResult(result);
      await reader.yieldControl();
    }
  }
  return [...new Set(foundExports.map(({ name }) => name))];
}
