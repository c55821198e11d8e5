import { gzipSync } from 'node:zlib';
import { StorageError } from '@/utils/storageError';
import { MemoryBatchFiles } from '@dev/fakes/MemoryBatchFiles';
import { buildRunGpx, buildRunPoints, buildZip, scanFiles, scanZip } from '@test/builders/archives';
import { buildFit, buildFitMessage, buildFitSession } from '@test/builders/fitFiles';
import { buildTcx, formatGpxTrack, wrapGpx } from '@test/builders/trackFiles';
import { getDisplayName } from './archiveEntry';

const RUN = buildRunGpx();
const TWO_RUNS = { 'a.gpx': RUN, 'b.gpx': buildRunGpx(3600) };

function buildFitOfType(type: number) {
  return buildFit(
    [],
    [buildFitMessage('fileId', { type }), buildFitSession({ elapsedSec: 600, distanceM: 1800 })],
  );
}

function nestZip(depth: number): Uint8Array {
  return buildZip(depth === 1 ? { 'run.gpx': RUN } : { 'inner.zip': nestZip(depth - 1) });
}

describe('a ZIP of workout files', () => {
  it.each([
    ['deflated entries with data descriptors', {}],
    ['stored entries', { isStored: true }],
    ['ZIP64 records', { isZip64: true }],
    ['a comment that looks like its end', { comment: 'PK\x05\x06'.padEnd(40, 'x') }],
  ])('is read with %s', async (_trait, options) => {
    const { tracks } = await scanZip(TWO_RUNS, options);

    expect(tracks.map(({ route }) => route.length)).toEqual([61, 61]);
  });

  it.each([
    ['2025/RUN.FIT', buildFit(buildRunPoints())],
    ['Läufe\\run.tcx', buildTcx([{ tracks: [buildRunPoints()] }])],
    ['run.gpx.gz', gzipSync(RUN)],
  ])('gives the workout in %s', async (name, content) => {
    expect((await scanZip({ [name]: content })).tracks).toHaveLength(1);
  });

  it.each([
    ['__MACOSX/._run.gpx', 'Mac OS X'],
    ['photo.jpg', 'JFIF'],
    ['settings.xml', '<settings/>'],
    ['course.fit', buildFitOfType(6)],
    ['monitoring.fit.gz', gzipSync(buildFitOfType(32))],
  ])('skips %s without a failure', async (name, content) => {
    expect((await scanZip({ [name]: content })).results).toEqual([]);
  });

  it('skips the untimed course beside a recording', async () => {
    const course = formatGpxTrack([buildRunPoints(0, { offsetSec: undefined })]);

    const { tracks } = await scanZip({
      'run.gpx': wrapGpx(course + formatGpxTrack([buildRunPoints()])),
    });

    expect(tracks.map(({ timing }) => timing)).toEqual(['real']);
  });

  it.each([
    ['a wrong checksum', { crc: 1 }, 'damagedEntry'],
    ['more data than it states', { unpackedBytes: 100 }, 'damagedEntry'],
    ['an offset past the end', { offset: 9e8 }, 'damagedEntry'],
    ['a password', { flags: 1 }, 'encrypted'],
    ['another compression method', { method: 9 }, 'compressionMethod'],
    ['a size of 60 MB', { unpackedBytes: 6e7 }, 'fileSize'],
  ])('loses only an entry with %s', async (_fault, fields, problem) => {
    const { results } = await scanZip(TWO_RUNS, { fieldsByName: { 'a.gpx': fields } });

    expect(results).toMatchObject([
      { fileName: 'a.gpx', problem, workout: null },
      { problem: null },
    ]);
  });

  it('loses only the entry whose directory header is damaged', async () => {
    const zip = buildZip(TWO_RUNS);
    zip[Buffer.from(zip).indexOf('PK\x01\x02')] = 0;

    const { results } = await scanFiles({ 'runs.zip': zip });

    expect(results).toMatchObject([
      { problem: 'damagedDirectory' },
      { fileName: 'b.gpx', problem: null },
    ]);
  });

  it('is incomplete when it is cut just after a ZIP inside it', async () => {
    const zip = buildZip({ 'inner.zip': nestZip(1) }, { isStored: true });

    expect((await scanFiles({ 'runs.zip': zip.subarray(0, -60) })).problems).toEqual([
      'incompleteZip',
    ]);
  });

  it('writes no file under the name of an entry', async () => {
    const batchFiles = new MemoryBatchFiles();

    await scanFiles({ '../a.zip': buildZip({ '../../b.zip': nestZip(1) }) }, batchFiles);

    expect([...batchFiles.bytesByPath.keys()]).toEqual(['batch/picked-0', 'batch/temporary-1']);
  });
});

describe('the limits of an import', () => {
  it.each([
    [3, null],
    [4, 'zipNesting'],
  ])('gives %d levels of ZIPs the problem %s', async (depth, problem) => {
    expect((await scanFiles({ 'runs.zip': nestZip(depth) })).results).toMatchObject([{ problem }]);
  });

  it('refuses entries that state over 32 GB', async () => {
    const options = { isZip64: true, fieldsByName: { 'b.gpx': { unpackedBytes: 35e9 } } };

    await expect(scanZip(TWO_RUNS, options)).rejects.toMatchObject({ limit: 'unpackedBytes' });
  });

  it('stops when a nested ZIP does not fit on the disk', async () => {
    const batchFiles = Object.assign(new MemoryBatchFiles(), { freeBytes: 100 });

    await expect(scanFiles({ 'runs.zip': nestZip(2) }, batchFiles)).rejects.toThrow(StorageError);
  });
});

describe('picked files', () => {
  it('are read whatever their names', async () => {
    expect((await scanFiles({ 'Opened file': RUN, download: nestZip(1) })).tracks).toHaveLength(2);
  });

  it.each([
    ['photo.jpg', 'JFIF', 'unknownFormat'],
    ['course.fit', buildFitOfType(6), 'notActivity'],
  ])('name the problem of %s', async (name, content, problem) => {
    expect((await scanFiles({ [name]: content })).problems).toEqual([problem]);
  });
});

describe('an export that the app cannot read', () => {
  it.each([
    ['polar', 'training-session-2025-01-0#.json'],
    ['fitbit', 'Takeout/Fitbit/Global Export Data/exercise-#00.json'],
    ['samsung', 'com.samsung.shealth.exercise.2025010#.csv'],
    ['huawei', 'Motion path detail data & description/motion path detail data#.json'],
    ['kml', 'track-#.kmz'],
  ])('is named once as %s', async (problem, pattern) => {
    const files = { [pattern.replace('#', '1')]: '{}', [pattern.replace('#', '2')]: '{}' };

    expect((await scanZip(files)).problems).toEqual([problem]);
  });
});

describe('getDisplayName', () => {
  it.each([
    ['Part1.zip/jo_ann@example.com_3001.fit', '…3001.fit'],
    ['jo@example.co.uk.fit.gz', '….fit.gz'],
    ['runs/Café walk.gpx', 'Café walk.gpx'],
  ])('shows %s as %s', (path, expected) => {
    expect(getDisplayName(path)).toBe(expected);
  });
});
