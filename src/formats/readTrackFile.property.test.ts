import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import type { TimeRange } from '@/types/time';
import { skipYield } from '@/utils/task';
import { getActiveMs } from '@/workout/model/timeline';
import {
  buildFit,
  buildFitMessage,
  buildFitSession,
  buildTimerEvent,
  getFitTime,
} from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildSegmentedGpx,
  buildTcx,
  importTracks,
} from '@test/builders/trackFiles';
import { readTrackFile } from './readTrackFile';
import type { ImportedTrack } from './track';
import { TrackFileError } from './trackFileError';

const POINTS = buildFilePoints(60, (index) => ({
  offsetSec: index < 30 ? index : index + 100,
  altM: 400 + index,
  distanceM: index * 3,
  heartRate: 120 + index,
  cadence: 80,
}));
const SEGMENTS = [POINTS.slice(0, 30), POINTS.slice(30)];
const GPX = buildSegmentedGpx(SEGMENTS, { creator: 'fēnix 山' }).replaceAll(
  '</ele>',
  '</ele><!-- <trkpt lat="1" lon="1"/> --><desc><![CDATA[Zürich <trkpt>]]></desc>',
);
const FIT = buildFit(POINTS, [
  buildTimerEvent('stop', 29),
  buildTimerEvent('start', 130),
  buildFitMessage('lap', { startTime: getFitTime(0), distanceM: 177 }),
  buildFitMessage('hr', { timestamp: getFitTime(0), eventTimestampSec: 2, filteredBpm: 100 }),
  buildFitSession({ elapsedSec: 159, timerSec: 58, distanceM: 177 }),
]);
const FILES = Object.entries({
  GPX: Buffer.from(GPX),
  TCX: Buffer.from(buildTcx([{ tracks: SEGMENTS, timerSec: 58, distanceM: 177 }])),
  FIT: Buffer.from(FIT),
  gzip: gzipSync(FIT),
});

async function* cutChunks(bytes: Uint8Array, chunkSizes: number[]) {
  for (let offset = 0, index = 0; offset < bytes.length; index += 1) {
    yield bytes.subarray(offset, (offset += chunkSizes[index % chunkSizes.length]));
  }
}

function areOrderedWithin(ranges: readonly TimeRange[], track: TimeRange): boolean {
  const timesMs = [
    track.startMs,
    ...ranges.flatMap(({ startMs, endMs }) => [startMs, endMs]),
    track.endMs,
  ];
  return timesMs.every(
    (timeMs, index) => Number.isInteger(timeMs) && (index === 0 || timeMs >= timesMs[index - 1]),
  );
}

function hasOnlyFiniteNumbers(value: unknown): boolean {
  if (typeof value === 'number') return Number.isFinite(value);
  return typeof value !== 'object' || Object.values(value ?? {}).every(hasOnlyFiniteNumbers);
}

function listBrokenInvariants(track: ImportedTrack): string[] {
  const routeTimesMs = track.route.map(({ timeMs }) => timeMs);
  const invariants = {
    finiteNumbers: hasOnlyFiniteNumbers(track),
    activeTime: getActiveMs(track) > 0,
    routeOrder: areOrderedWithin(
      routeTimesMs.map((timeMs) => ({ startMs: timeMs, endMs: timeMs })),
      track,
    ),
    distinctRouteTimes: new Set(routeTimesMs).size === routeTimesMs.length,
    pauseOrder: areOrderedWithin(track.pauses, track),
    lapOrder: areOrderedWithin(track.laps, track),
    sampleOrder: Object.values(track.series).every(({ samples }) =>
      areOrderedWithin(samples, track),
    ),
  };
  return Object.entries(invariants).flatMap(([name, isKept]) => (isKept ? [] : [name]));
}

function ignoreRefusal(error: unknown): ImportedTrack[] {
  if (error instanceof TrackFileError) return [];
  throw error;
}

describe.each(FILES)('readTrackFile on %s', (_format, bytes) => {
  it('gives the same result wherever the chunks are cut', async () => {
    const expectedTracks = await importTracks(bytes);

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1 }),
        async (chunkSizes) => {
          expect(await readTrackFile(cutChunks(bytes, chunkSizes), skipYield)).toEqual(
            expectedTracks,
          );
        },
      ),
      { seed: 2, numRuns: 25 },
    );
  });

  it('gives valid tracks or a refusal for a damaged file', async () => {
    const edit = fc.record({
      offset: fc.noBias(fc.nat(bytes.length)),
      removedCount: fc.constantFrom(0, 1, 1, 1, 1, 13, 200, bytes.length),
      inserted: fc.oneof(
        fc.uint8Array({ maxLength: 1 }),
        fc.constantFrom(...'0199-e<"&').map(Buffer.from),
      ),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
        const damagedBytes = edits.reduce(
          (result, { offset, removedCount, inserted }) =>
            Buffer.concat([
              result.subarray(0, offset),
              inserted,
              result.subarray(offset + removedCount),
            ]),
          bytes,
        );

        const tracks = await importTracks(damagedBytes).catch(ignoreRefusal);

        expect(tracks.flatMap(listBrokenInvariants)).toEqual([]);
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});

describe('readTrackFile', () => {
  it('gives the same result wherever its own blocks end', async () => {
    const expectedTracks = await importTracks(GPX);

    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(8192)), async (paddingLength) => {
        expect(await importTracks(' '.repeat(paddingLength) + GPX)).toEqual(expectedTracks);
      }),
      { seed: 3 },
    );
  });

  it('gives valid tracks or a refusal for any times and positions', async () => {
    const optional = (value: fc.Arbitrary<number>) => fc.option(value, { nil: undefined });
    const seconds = optional(
      fc.oneof(fc.nat(5), fc.nat(900), fc.constantFrom(0.001, -90_000, 90_000)),
    );
    const meters = optional(fc.oneof(fc.nat(3), fc.nat(100_000)));
    const point = fc.record({
      offsetSec: seconds,
      northM: meters,
      distanceM: meters,
      heartRate: meters,
    });
    const lap = fc.record({
      tracks: fc.array(fc.array(point), { maxLength: 3 }),
      startSec: seconds,
      timerSec: seconds,
      distanceM: meters,
    });

    await fc.assert(
      fc.asyncProperty(fc.array(lap, { maxLength: 2 }), async (laps) => {
        const tracks = await importTracks(buildTcx(laps)).catch(ignoreRefusal);

        expect(tracks.flatMap(listBrokenInvariants)).toEqual([]);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
