import { crc32, deflateRawSync } from 'node:zlib';
import { enterValues } from '@/batchJob/import/importCandidate';
import type { EnteredValues } from '@/batchJob/import/importItem';
import { createImportContext } from '@/batchJob/import/importTrack';
import { reviewCandidates, type ReviewGroup } from '@/batchJob/import/reviewCandidates';
import { createImportItem, groupEntries, NO_FILTER } from '@/batchJob/import/reviewSelection';
import { keepImportFiles, scanImport } from '@/batchJob/import/scanImport';
import type { ScanResult } from '@/formats/archives/archiveKind';
import { ArchiveReader } from '@/formats/archives/ArchiveReader';
import { scanArchives } from '@/formats/archives/scanArchives';
import { completeTask, skipYield } from '@/utils/task';
import { MemoryBatchFiles } from '@dev/fakes/MemoryBatchFiles';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { runItems, type BatchApp } from './batches';
import { buildFilePoints, buildGpx, type FilePoint } from './trackFiles';
import { START_MS } from './workouts';

/** Contents by name. */
export type Files = Record<string, string | Uint8Array>;

/** What the central directory states of an entry, in place of the truth. */
type HeaderFields = Partial<
  Record<'flags' | 'method' | 'crc' | 'unpackedBytes' | 'offset', number>
>;

interface ZipOptions {
  isStored?: boolean;
  isZip64?: boolean;
  comment?: string;
  fieldsByName?: Record<string, HeaderFields>;
}

/** Each field is its size in bytes and its little-endian value. */
function packFields(...fields: [size: number, value: number][]): Buffer {
  return Buffer.from(
    fields.flatMap(([size, value]) =>
      Array.from({ length: size }, (_, index) => (value / 256 ** index) % 256),
    ),
  );
}

/** Returns a ZIP as a streaming writer makes it, with the sizes after the data. */
export function buildZip(files: Files, options: ZipOptions = {}): Uint8Array {
  const { isStored, isZip64, comment = '', fieldsByName = {} } = options;
  const narrow = (value: number) => (isZip64 ? 0xffffffff : value);
  const entries: Buffer[] = [];
  const headers: Buffer[] = [];
  let nextOffset = 0;
  for (const [name, content] of Object.entries(files)) {
    const [nameBytes, bytes] = [Buffer.from(name), Buffer.from(content)];
    const data = isStored ? bytes : deflateRawSync(bytes);
    const {
      flags = 8,
      method = isStored ? 0 : 8,
      crc = crc32(bytes),
      unpackedBytes = bytes.length,
      offset = nextOffset,
    } = fieldsByName[name] ?? {};
    const extra = isZip64
      ? packFields([2, 1], [2, 24], [8, unpackedBytes], [8, data.length], [8, offset])
      : packFields();
    const shared = packFields([2, 45], [2, flags], [2, method], [4, 0]);
    const entry = Buffer.concat([
      ...[
        packFields([4, 0x04034b50]),
        shared,
        packFields([12, 0], [4, nameBytes.length]),
        nameBytes,
      ],
      ...[data, packFields([4, 0x08074b50], [4, crc], [4, data.length], [4, bytes.length])],
    ]);
    headers.push(
      ...[packFields([4, 0x02014b50], [2, 45]), shared],
      packFields([4, crc], [4, narrow(data.length)], [4, narrow(unpackedBytes)]),
      packFields([2, nameBytes.length], [2, extra.length], [10, 0], [4, narrow(offset)]),
      ...[nameBytes, extra],
    );
    entries.push(entry);
    nextOffset += entry.length;
  }

  const directory = Buffer.concat(headers);
  const zip64End = [
    packFields([4, 0x06064b50], [8, 44], [12, 0], [8, entries.length], [8, entries.length]),
    packFields([8, directory.length], [8, nextOffset]),
    packFields([8, 0x07064b50], [8, nextOffset + directory.length], [4, 1]),
  ];
  const end = [
    packFields([8, 0x06054b50], [2, narrow(entries.length)], [2, narrow(entries.length)]),
    packFields([4, narrow(directory.length)], [4, narrow(nextOffset)], [2, comment.length]),
    Buffer.from(comment),
  ];
  return new Uint8Array(
    Buffer.concat([...entries, directory, ...(isZip64 ? zip64End : []), ...end]),
  );
}

/** Returns the points of ten minutes and 1,800 m that start `startSec` after `START_MS`. */
export function buildRunPoints(
  startSec = 0,
  fields: FilePoint = {},
  minuteCount = 10,
): FilePoint[] {
  return buildFilePoints(6 * minuteCount + 1, (index) => ({
    offsetSec: startSec + index * 10,
    northM: index * 30,
    ...fields,
  }));
}

export function buildRunGpx(...args: Parameters<typeof buildRunPoints>): string {
  return buildGpx(buildRunPoints(...args));
}

const STRAVA_HEADERS = [
  'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance',
  'Max Heart Rate,Relative Effort,Commute,Activity Private Note,Activity Gear,Filename',
  'Athlete Weight,Bike Weight,Elapsed Time,Moving Time,Distance,Max Speed,Average Speed',
  'Elevation Gain,a,b,c,d,e,f,g,h,i,Max Heart Rate,Average Heart Rate,j,k,Calories,l,m,Relative Effort',
].flatMap((line) => line.split(','));

const STRAVA_COLUMNS = {
  ...{ id: 0, date: 1, name: 2, type: 3, description: 4, elapsed: 5, kilometers: 6, file: 12 },
  ...{ moving: 16, meters: 17, elevation: 20, maxHeartRate: 30, avgHeartRate: 31, calories: 34 },
};

export type StravaCells = Partial<Record<keyof typeof STRAVA_COLUMNS, string>>;

/** By default, a row is a manual run of ten minutes at `START_MS`. */
export function buildStravaCsv(rows: StravaCells[], delimiter = ','): string {
  const lines = rows.map((row) => {
    const cells = STRAVA_HEADERS.map(() => '');
    const defaults = { id: '71', date: 'May 9, 2026, 5:30:00 AM', type: 'Run', elapsed: '600' };
    for (const [name, text] of Object.entries({ ...defaults, ...row })) {
      cells[STRAVA_COLUMNS[name]] = `"${text.replaceAll('"', '""')}"`;
    }
    return cells;
  });
  return [STRAVA_HEADERS, ...lines].map((cells) => `${cells.join(delimiter)}\n`).join('');
}

/** Returns the time `offsetSec` after `START_MS` as an iPhone in New York writes it. */
export function formatAppleTime(offsetSec: number): string {
  const date = new Date(START_MS + (offsetSec - 4 * 3600) * 1000);
  return `${date.toISOString().slice(0, 19).replace('T', ' ')} -0400`;
}

/** `quantity` is a value and its unit, such as "2 km". */
export function formatAppleRecord(
  type: string,
  startSec: number,
  endSec: number,
  quantity: string,
  sourceName = 'Watch',
): string {
  const [value, unit] = quantity.split(' ');
  const times = `startDate="${formatAppleTime(startSec)}" endDate="${formatAppleTime(endSec)}"`;
  return `<Record type="HKQuantityTypeIdentifier${type}" sourceName="${sourceName}" unit="${unit}" ${times} value="${value}"/>`;
}

export function formatAppleSum(type: string, sum: number, unit: string): string {
  return `<WorkoutStatistics type="HKQuantityTypeIdentifier${type}" sum="${sum}" unit="${unit}"/>`;
}

export function formatHeartRateRecord(
  offsetSec: number,
  value: number,
  sourceName?: string,
): string {
  return formatAppleRecord('HeartRate', offsetSec, offsetSec, `${value} count/min`, sourceName);
}

/** By default it is a run of ten minutes at `START_MS`. */
export function formatAppleWorkout({
  type = 'Running',
  startSec = 0,
  attributes = '',
  children = '',
} = {}): string {
  const times = `startDate="${formatAppleTime(startSec)}" endDate="${formatAppleTime(startSec + 600)}"`;
  const tag = `<Workout workoutActivityType="HKWorkoutActivityType${type}" ${attributes} sourceName="Watch" ${times}`;
  return children ? `${tag}>\n ${children}\n</Workout>` : `${tag}/>`;
}

export function buildAppleXml(elements: string[]): string {
  const doctype = '<!DOCTYPE HealthData [\n<!ELEMENT Workout EMPTY>\n<!ATTLIST Workout\n]>';
  return `<?xml version="1.0" encoding="UTF-8"?>\n${doctype}\n<HealthData>\n${elements.join('\n')}\n</HealthData>\n`;
}

export function buildTrackFiles(files: Files) {
  return Object.entries(files).map(([name, content]) => createMemoryTrackFile(name, content));
}

/** Scans `files` as if the athlete had picked them. */
export async function scanFiles(files: Files, batchFiles = new MemoryBatchFiles()) {
  const { keptFiles } = await keepImportFiles(buildTrackFiles(files), 'batch', batchFiles);
  const reader = new ArchiveReader(batchFiles, 'batch', skipYield);
  const results: ScanResult[] = [];
  const kindNames = await scanArchives(keptFiles, reader, {
    onResult: async (result) => void results.push(result),
    onProgress: () => undefined,
  });
  return {
    results,
    kindNames,
    reader,
    tracks: results.flatMap(({ workout, problem }) => (workout && !problem ? workout.track : [])),
    problems: results.flatMap(({ problem }) => problem ?? []),
  };
}

export function scanZip(files: Files, options?: ZipOptions) {
  return scanFiles({ 'export.zip': buildZip(files, options) });
}

/** Takes `files` as far as the review. */
export async function reviewFiles(app: BatchApp, files: Files, values?: EnteredValues) {
  const batchId = app.batchRunner.reserveBatchId();
  const scan = await scanImport(
    await keepImportFiles(buildTrackFiles(files), batchId, app.batchFiles),
    app,
  );
  const valuesById = new Map(values ? scan.candidates.map(({ id }) => [id, values]) : []);
  const candidates = completeTask(
    enterValues(scan.candidates, valuesById, createImportContext(app)),
  );
  const { entries } = await reviewCandidates(candidates, app);
  return { batchId, entries, groups: entries.map(({ group }) => group) };
}

/** Imports the workouts of `files` that are in `group`. `values` are entered for each. */
export async function importFiles(
  app: BatchApp,
  files: Files,
  group: ReviewGroup = 'new',
  values?: EnteredValues,
) {
  const { batchId, entries } = await reviewFiles(app, files, values);
  return runItems(app, groupEntries(entries, NO_FILTER)[group].map(createImportItem), batchId);
}
