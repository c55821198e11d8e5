import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import type { TimeRange } from '@/types/time';
import { skipYield } from '@/utils/task';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import { exportBytes } from '@test/builders/exports';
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
import { buildContent } from '@test/builders/workouts';
import { TRACK_FORMATS } from './exportWorkout';
import { readTrackFile } from './readTrackFile';
import type { ImportedTrack } from './track';
import { TrackFileError } from './trackFileError';

/** For each of the seven files. */
const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 100);
/** Each loop yields after a batch, so this bounds both the time and the memory of an import. */
const MAX_YIELD_COUNT = 1000;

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
  buildFitMessage('lap', { startTime: getFitTime(0), distanceM: 87, energyKcal: 6 }),
  buildFitMessage('lap', { startTime: getFitTime(130), distanceM: 90, avgHeartRate: 150 }),
  buildFitMessage('length', { startTime: getFitTime(0), elapsedSec: 29, strokeCount: 12 }),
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
    lapOrder: areOrderedWithin(track.laps.filter(isLapOrRest), track),
    lengthOrder: areOrderedWithin(track.laps.filter(isPoolLength), track),
    sampleOrder: Object.values(track.series).every(({ samples }) =>
      areOrderedWithin(samples, track),
    ),
  };
  return Object.entries(invariants).flatMap(([name, isKept]) => (isKept ? [] : [name]));
}

function recoverTracks(error: unknown): ImportedTrack[] {
  if (error instanceof TrackFileError) return error.recoverableTracks;
  throw error;
}

/** Imports `bytes` with up to three edits, and passes each track to `assertTrack`. */
function assertMutations(bytes: Uint8Array, assertTrack: (track: ImportedTrack) => void) {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(bytes.length)),
    removedCount: fc.constantFrom(0, 1, 1, 1, 1, 13, 200, bytes.length),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 1 }),
      fc.constantFrom(...'0199-e<"&').map(Buffer.from),
    ),
  });
  const property = fc.asyncProperty(
    fc.array(edit, { minLength: 1, maxLength: 3 }),
    async (edits) => {
      const mutatedBytes = edits.reduce(
        (result, { offset, removedCount, inserted }) =>
          Buffer.concat([
            result.subarray(0, offset),
            inserted,
            result.subarray(offset + removedCount),
          ]),
        bytes,
      );
      let yieldCount = 0;
      const countYield = async () => {
        yieldCount += 1;
        if (yieldCount > MAX_YIELD_COUNT) throw new Error('yieldCount exceeds MAX_YIELD_COUNT');
      };

      (await importTracks(mutatedBytes, countYield).catch(recoverTracks)).forEach(assertTrack);
    },
  );
  return fc.assert(property, { seed: 6, numRuns: MUTATION_COUNT });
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

  it('gives valid tracks or a TrackFileError for a mutated file', () =>
    assertMutations(bytes, (track) => expect(listBrokenInvariants(track)).toEqual([])));
});

// An export keeps a store's samples where they are, also outside of the workout.
describe.each(TRACK_FORMATS)('readTrackFile on an export as %s', (format) => {
  it('gives usable tracks or a TrackFileError for a mutated file', async () => {
    const [track] = await importTracks(FIT);
    const bytes = await exportBytes(
      buildContent({ ...track, route: track.route.slice(0, 5) }),
      format,
    );

    await assertMutations(bytes, (mutatedTrack) =>
      expect([hasOnlyFiniteNumbers(mutatedTrack), getActiveMs(mutatedTrack) > 0]).toEqual([
        true,
        true,
      ]),
    );
  });
});

describe('readTrackFile', () => {
  it('gives the same result wherever its own blocks end', async () => {
    const expectedTracks = await importTracks(GPX);

    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(16_384)), async (paddingLength) => {
        expect(await importTracks(' '.repeat(paddingLength) + GPX)).toEqual(expectedTracks);
      }),
      { seed: 3 },
    );
  });

  it('gives valid tracks or a TrackFileError for any times and positions', async () => {
    const makeOptional = (value: fc.Arbitrary<number>) => fc.option(value, { nil: undefined });
    const seconds = makeOptional(
      fc.oneof(fc.nat(5), fc.nat(900), fc.constantFrom(0.001, -90_000, 90_000)),
    );
    const meters = makeOptional(fc.oneof(fc.nat(3), fc.nat(100_000)));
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
        const tracks = await importTracks(buildTcx(laps)).catch(recoverTracks);

        expect(tracks.flatMap(listBrokenInvariants)).toEqual([]);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
