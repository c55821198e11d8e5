import { concatBytes } from '@/utils/fileChunks';
import { buildFit, buildFitMessage, getFitTime } from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildStretch,
  importRejection,
  importTrack,
  listSampleValues,
} from '@test/builders/trackFiles';
import { START_MS } from '@test/builders/workouts';

const POINTS = buildStretch(0, 0);

describe('FIT records', () => {
  it('reads the position, time and altitude', async () => {
    const track = await importTrack(buildFit(buildFilePoints(2, () => ({ altM: -20 }))));

    expect(track.route[0]).toEqual({
      lat: expect.closeTo(47, 6),
      lon: expect.closeTo(8, 6),
      timeMs: START_MS,
      altM: -20,
      hAcc: null,
    });
  });

  it.each([
    [{ heartRate: 150 }, 'heartRate', 150],
    [{ cadence: 84, fractionalCadence: 0.5 }, 'cadence', 169],
    [{ power: 250 }, 'power', 250],
    [{ speed: 3.25 }, 'speed', 3.25],
    [{ stepLengthMm: 1085 }, 'strideLength', 1.085],
    [{ verticalOscillationMm: 77 }, 'verticalOscillation', 0.077],
    [{ stanceTimeMs: 253 }, 'groundContactTime', 0.253],
  ] as const)('reads %j as %s %d', async (fields, kind, expectedValue) => {
    const track = await importTrack(buildFit([fields, { offsetSec: 1 }]));

    expect(listSampleValues(track, kind)).toEqual([expectedValue]);
  });

  it('merges the records of one instant', async () => {
    const records = [0, 1].flatMap((offsetSec) => [
      { offsetSec, altM: 400 },
      { offsetSec, northM: offsetSec },
    ]);

    const track = await importTrack(buildFit(records));

    expect(track.route).toMatchObject([
      { timeMs: START_MS, altM: 400 },
      { timeMs: START_MS + 1000, altM: 400 },
    ]);
  });

  it('accumulates a packed distance across its rollover at 256 m', async () => {
    const records = [0, 150, 300 - 256].map((distanceM, index) => ({
      offsetSec: index * 50,
      compressedSpeedDistance: [0, 0, distanceM],
    }));

    expect((await importTrack(buildFit(records))).totals.distance).toBe(300);
  });

  it('reports timestamps below 0x10000000 as relative', async () => {
    const records = [1000, 1030].map((timestamp) => ({ timestamp, heartRate: 120 }));

    expect(await importTrack(buildFit(records))).toMatchObject({ timing: 'relative' });
  });

  it('takes the heart rate of a swim strap from a chained file', async () => {
    // The packed times are 0xC00 and 0x000: 1 s and 2 s after 0x800, across a rollover.
    const strapFile = buildFit(
      [],
      [
        buildFitMessage('hr', { timestamp: getFitTime(0), eventTimestampSec: 2, filteredBpm: 100 }),
        buildFitMessage('hr', { eventTimestamp12: [0x00, 0x0c, 0x00], filteredBpm: [110, 120] }),
      ],
    );

    const track = await importTrack(new Uint8Array([...buildFit(POINTS), ...strapFile]));

    expect(listSampleValues(track, 'heartRate')).toEqual([100, 110, 120]);
  });
});

describe('the checksum of a FIT file', () => {
  const FILE = buildFit(buildFilePoints(2, () => ({ northM: undefined, heartRate: 151 })));
  const CHANGED_FILE = FILE.map((byte, index) => (index === FILE.indexOf(151, 14) ? 215 : byte));

  it('rejects a changed value, and offers the workout for recovery', async () => {
    const { reason, recoverableTracks } = await importRejection(CHANGED_FILE);

    expect(reason).toBe('checksum');
    expect(listSampleValues(recoverableTracks[0], 'heartRate')).toEqual([215, 151]);
  });

  it.each([
    ['first', [CHANGED_FILE, FILE]],
    ['second', [FILE, CHANGED_FILE]],
  ])('is verified for the %s of two chained files', async (_position, files) => {
    expect((await importRejection(concatBytes(files))).reason).toBe('checksum');
  });

  it.each([
    ['0', FILE.slice().fill(0, -2)],
    ['missing', FILE.slice(0, -2)],
    ['followed by padding', concatBytes([FILE, new Uint8Array(100)])],
  ])('may be %s', async (_form, bytes) => {
    expect(await importTrack(bytes)).toEqual(await importTrack(FILE));
  });
});

describe('unfinished FIT files', () => {
  const DATA_SIZE_OFFSET = 4;
  /** The header, one definition, and 50 records of 13 bytes. */
  const OFFSET_AFTER_50_RECORDS = 14 + 15 + 50 * 13;

  it('gives the records of a file that was cut short', async () => {
    const track = await importTrack(buildFit(POINTS).slice(0, OFFSET_AFTER_50_RECORDS + 10));

    expect(track).toMatchObject({ isTruncated: true, route: { length: 50 } });
  });

  it('offers the records before a damaged message for recovery', async () => {
    const bytes = buildFit(POINTS);
    bytes[OFFSET_AFTER_50_RECORDS] = 0x0f;

    expect(await importRejection(bytes)).toMatchObject({
      reason: 'malformed',
      recoverableTracks: [{ isTruncated: true, route: { length: 50 } }],
    });
  });

  it('gives the records of a file that was cut short after invalid bytes', async () => {
    const bytes = buildFit(POINTS)
      .slice(0, OFFSET_AFTER_50_RECORDS + 10)
      .fill(0x0f, -10);

    expect(await importTrack(bytes)).toMatchObject({ isTruncated: true, route: { length: 50 } });
  });

  it('does not read the checksum as part of an incomplete last record', async () => {
    const bytes = buildFit(buildFilePoints(3), []).slice(0, -2);
    bytes[DATA_SIZE_OFFSET] -= 2;

    expect((await importTrack(bytes)).route).toHaveLength(2);
  });

  it('rejects a file that goes on after its stated data ends inside a record', async () => {
    const bytes = buildFit(buildFilePoints(3));
    bytes[DATA_SIZE_OFFSET] = 45;

    expect((await importRejection(bytes)).reason).toBe('malformed');
  });

  it('reads a file whose header states a data size of 0', async () => {
    const track = await importTrack(buildFit(POINTS).fill(0, 4, 8));

    expect(track).toMatchObject({ isTruncated: false, route: { length: 101 } });
  });

  it('takes the activity from the sport message when no session was written', async () => {
    const track = await importTrack(buildFit(POINTS, [buildFitMessage('sport', { sport: 2 })]));

    expect(track).toMatchObject({ isTruncated: true, activityType: 'cycling' });
  });
});
