import { filterInBatches, findIndexInBatches, forEachInBatches } from '@/utils/batches';
import { appendToGroup } from '@/utils/collections';
import { runTask } from '@/utils/task';
import type { ImportedTrack } from '../../track';
import { getMatchFraction } from '../applyListedWorkout';
import { getBaseName, getDirectoryPath, isWorkoutFile, type ArchiveEntry } from '../archiveEntry';
import { getArchiveProblem } from '../archiveError';
import type { ArchiveKind, ScanResult } from '../archiveKind';
import type { ArchiveReader } from '../ArchiveReader';
import type { ListedWorkout } from '../listedWorkout';
import { scanRow, scanWorkoutFile } from '../workoutFiles';
import { readStravaIndex, type StravaIndex, type StravaRow } from './readStravaIndex';

const INDEX_NAME = 'activities.csv';

/** A file keeps its key when the athlete unpacks its gzip. */
function getFileKey(path: string): string {
  const name = getBaseName(path).toLowerCase();
  return name.endsWith('.gz') ? name.slice(0, -3) : name;
}

/** Strava lists each leg of a multisport file as a row of its own. */
function selectRows(
  rows: readonly StravaRow[],
  track: ImportedTrack,
  tracks: readonly ImportedTrack[],
): ListedWorkout[] {
  const isBestTrack = ({ workout }: StravaRow): boolean => {
    const fraction = getMatchFraction(track, workout);
    return fraction > 0 && tracks.every((other) => getMatchFraction(other, workout) <= fraction);
  };
  return (tracks.length === 1 ? rows : rows.filter(isBestTrack)).map(({ workout }) => workout);
}

async function* scanFile(
  entry: ArchiveEntry,
  rows: readonly StravaRow[],
  reader: ArchiveReader,
): AsyncGenerator<ScanResult> {
  const rowProblem = rows.some((row) => row.hasUnreadableNumber) ? 'rowNumber' : null;
  const results = await scanWorkoutFile(entry, reader, async (...args) =>
    selectRows(rows, ...args),
  );
  for (const result of results) {
    if (result.workout || rows.length === 0) {
      yield { ...result, problem: result.problem ?? rowProblem };
      continue;
    }
    // An indoor workout that was timed without any sensor has a file without points.
    const problem = result.problem === 'noPoints' ? rowProblem : result.problem;
    for (const { workout } of rows) yield await scanRow(workout, { ...result, problem }, reader);
  }
}

async function* scanStrava(
  indexEntry: ArchiveEntry,
  fileEntries: readonly ArchiveEntry[],
  reader: ArchiveReader,
): AsyncGenerator<ScanResult> {
  const fileName = INDEX_NAME;
  let index: StravaIndex = { rows: [], errorRowCount: 0 };
  try {
    index = await readStravaIndex(reader.readEntry(indexEntry.location), reader.yieldControl);
  } catch (error) {
    yield { fileName, workout: null, problem: getArchiveProblem(error), isIndex: true };
  }
  for (let count = 0; count < index.errorRowCount; count += 1) {
    yield { fileName, workout: null, problem: 'rowNotExported' };
  }

  const rowsByFile = new Map<string, StravaRow[]>();
  const addRow = (row: StravaRow): void => appendToGroup(rowsByFile, getFileKey(row.filePath), row);
  await runTask(forEachInBatches(index.rows, addRow), reader.yieldControl);
  for (const entry of fileEntries) {
    const key = getFileKey(entry.path);
    yield* scanFile(entry, rowsByFile.get(key) ?? [], reader);
    rowsByFile.delete(key);
  }

  for (const rows of rowsByFile.values()) {
    for (const { workout, filePath, hasUnreadableNumber } of rows) {
      const rowProblem = hasUnreadableNumber ? 'rowNumber' : null;
      const problem = filePath === '' ? rowProblem : 'missingFile';
      yield await scanRow(workout, { fileName, problem }, reader);
    }
  }
}

export const STRAVA_KIND: ArchiveKind = {
  name: 'strava',
  async findExport(allEntries, reader) {
    const isIndex = ({ path }: ArchiveEntry): boolean => getFileKey(path) === INDEX_NAME;
    const position = await runTask(findIndexInBatches(allEntries, isIndex), reader.yieldControl);
    if (position < 0) return null;
    const indexEntry = allEntries[position];
    const rootPath = getDirectoryPath(indexEntry.path);
    const listFiles = (directoryNames: string[]): Promise<ArchiveEntry[]> => {
      const paths = directoryNames.map((name) => rootPath + name);
      const isIncluded = (entry: ArchiveEntry): boolean =>
        paths.includes(getDirectoryPath(entry.path)) && isWorkoutFile(entry) && !isIndex(entry);
      return runTask(filterInBatches(allEntries, isIncluded), reader.yieldControl);
    };

    const fileEntries = await listFiles(['', 'activities/']);
    // Saved routes are taken so that no other kind imports them.
    const routeEntries = await listFiles(['routes/']);
    return {
      entries: [indexEntry].concat(fileEntries, routeEntries),
      scan: () => scanStrava(indexEntry, fileEntries, reader),
    };
  },
};
