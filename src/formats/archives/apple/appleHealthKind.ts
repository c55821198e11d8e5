import { filterInBatches, forEachInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import {
  getBaseName,
  getDirectoryPath,
  getDisplayName,
  type ArchiveEntry,
  type EntryLocation,
} from '../archiveEntry';
import { getArchiveProblem } from '../archiveError';
import type { ArchiveKind, ScanResult } from '../archiveKind';
import { readHead, type ArchiveReader } from '../ArchiveReader';
import { ExportParser } from './ExportParser';
import { findRangeAt, groupRecords, packRecords, type SampleRecord } from './recordFile';
import { readAppleWorkout, type AppleSource } from './readAppleWorkout';

const WRITE_RECORD_COUNT = 1000;

type ListedSource = Omit<AppleSource, 'routes'> & { routePaths: string[] };

/** A ZIP from an iPhone has decomposed names. */
function getRouteKey(path: string): string {
  return getBaseName(path).normalize();
}

/** Reads the XML once, and yields its workouts only if all of it was readable. */
async function* readExportXml(
  location: EntryLocation,
  reader: ArchiveReader,
): AsyncGenerator<ListedSource> {
  const parser = new ExportParser();
  let recordCount = 0;
  async function* readRecordChunks(): AsyncGenerator<Uint8Array> {
    const pendingRecords: SampleRecord[] = [];
    for await (const chunk of reader.readEntry(location)) {
      const records = parser.write(chunk);
      recordCount += records.length;
      pendingRecords.push(...records);
      if (pendingRecords.length >= WRITE_RECORD_COUNT) yield packRecords(pendingRecords.splice(0));
    }
    parser.end();
    yield packRecords(pendingRecords);
  }
  const fileName = await reader.writeTemporaryFile(readRecordChunks());

  const ranges = parser.workouts.flatMap(({ row: { startMs, elapsedMs } }) =>
    startMs === null || elapsedMs > MAX_DURATION_MS ? [] : { startMs, endMs: startMs + elapsedMs },
  );
  await reader.yieldControl();
  const allRecords = { fileName, firstIndex: 0, recordCount };
  const sections = await groupRecords(allRecords, mergeRanges(ranges), reader);
  await reader.deleteFile(fileName);
  for (const workout of parser.workouts) {
    const recordSection = findRangeAt(sections, workout.row.startMs ?? 0) ?? null;
    yield { ...workout, type: 'appleHealth', recordSection };
  }
}

async function* scanAppleHealth(
  xmlEntry: ArchiveEntry,
  routeEntries: readonly ArchiveEntry[],
  reader: ArchiveReader,
): AsyncGenerator<ScanResult> {
  const fileName = getDisplayName(xmlEntry.path);
  const routesByKey = new Map<string, EntryLocation>();
  await runTask(
    forEachInBatches(routeEntries, ({ path, location }) =>
      routesByKey.set(getRouteKey(path), location),
    ),
    reader.yieldControl,
  );
  try {
    for await (const { routePaths, ...listed } of readExportXml(xmlEntry.location, reader)) {
      const routes = routePaths.flatMap((path) => routesByKey.get(getRouteKey(path)) ?? []);
      const source = { ...listed, routes: [...new Set(routes)] };
      const { track, problem } = await readAppleWorkout(source, reader);
      const isRouteMissing = routes.length < routePaths.length;
      yield {
        fileName,
        workout: { track, source },
        problem: isRouteMissing ? 'missingFile' : problem,
      };
    }
  } catch (error) {
    yield { fileName, workout: null, problem: getArchiveProblem(error) };
  }
}

/** The XML's name is translated, so it is recognized by its document type. */
async function isExportXml({ location }: ArchiveEntry, reader: ArchiveReader): Promise<boolean> {
  await reader.yieldControl();
  const head = new TextDecoder().decode(await readHead(reader.readEntry(location)));
  return /<(!DOCTYPE )?HealthData/.test(head);
}

export const APPLE_HEALTH_KIND: ArchiveKind = {
  name: 'appleHealth',
  async findExport(allEntries, reader) {
    const filterEntries = (isIncluded: (entry: ArchiveEntry) => boolean): Promise<ArchiveEntry[]> =>
      runTask(filterInBatches(allEntries, isIncluded), reader.yieldControl);
    const xmlEntries = await filterEntries(
      ({ path, location }) => path.endsWith('.xml') || location.zipEntry === null,
    );
    for (const xmlEntry of xmlEntries) {
      if (!(await isExportXml(xmlEntry, reader))) continue;
      const rootPath = getDirectoryPath(xmlEntry.path);
      const routeEntries = await filterEntries(
        ({ path }) =>
          path.startsWith(`${rootPath}workout-routes/`) || path.startsWith(`${rootPath}route_`),
      );
      return {
        entries: routeEntries.concat(xmlEntry),
        scan: () => scanAppleHealth(xmlEntry, routeEntries, reader),
      };
    }
    return null;
  },
};
