import {
  buildFit,
  buildFitMessage,
  buildFitSession,
  buildTimerEvent,
  getFitTime,
} from '@test/builders/fitFiles';
import {
  buildFilePoints,
  buildStretch,
  importTrack,
  importTracks,
  listSampleValues,
} from '@test/builders/trackFiles';
import { buildRange, START_MS } from '@test/builders/workouts';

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

describe('FIT sessions', () => {
  it.each([
    ['running', 'treadmill', 'treadmillRunning'],
    ['training', 'yoga', 'yoga'],
    ['training', 'strength_training', 'strengthTraining'],
    ['fitness_equipment', 'indoor_rowing', 'indoorRowing'],
    ['swimming', 'lap_swimming', 'poolSwimming'],
    ['cycling', 'mountain', 'cycling'],
    ['transition', 'bike_to_run_transition', null],
  ])('reads %s with %s as %s', async (sport, subSport, activityType) => {
    expect(
      await importTrack(buildFit(POINTS, [buildFitSession({ sport, subSport })])),
    ).toMatchObject({ activityType });
  });

  it('prefers the totals of the device', async () => {
    const session = buildFitSession({ distanceM: 320, energyKcal: 25, ascentM: 7 });

    expect((await importTrack(buildFit(POINTS, [session]))).totals).toEqual({
      distance: 320,
      energy: 25,
      elevation: 7,
    });
  });

  it.each([
    ['running', { steps: 280 }],
    ['swimming', { swimStrokes: 140 }],
    ['cycling', {}],
  ])('reads 140 cycles of %s as %j', async (sport, expectedTotals) => {
    const session = buildFitSession({ sport, elapsedSec: 100, cycleCount: 140 });

    expect((await importTrack(buildFit([], [session]))).totals).toEqual(expectedTotals);
  });

  it('gives each session its own records and laps', async () => {
    const tracks = await importTracks(
      buildFit(POINTS, [
        ...[0, 20, 40].map((startSec) =>
          buildFitMessage('lap', { startTime: getFitTime(startSec) }),
        ),
        buildFitSession({ sport: 'cycling', elapsedSec: 40 }),
        buildFitSession({ startSec: 40, elapsedSec: 60 }),
      ]),
    );

    expect(tracks).toMatchObject([
      {
        activityType: 'cycling',
        route: { length: 40 },
        laps: [buildRange(0, 20), buildRange(20, 40)],
      },
      { activityType: 'running', route: { length: 61 }, laps: [buildRange(40, 100)] },
    ]);
  });

  it('reads a session that has no start time', async () => {
    const session = buildFitSession({ startTime: undefined, sport: 'cycling', energyKcal: 25 });

    expect(await importTrack(buildFit(POINTS, [session]))).toMatchObject({
      activityType: 'cycling',
      totals: { energy: 25 },
    });
  });

  it('ignores a session time that disagrees with the records', async () => {
    const session = buildFitSession({ startSec: 7200, elapsedSec: 100 });

    expect(await importTrack(buildFit(POINTS, [session]))).toMatchObject(buildRange(0, 100));
  });

  it.each([
    [19_801, '+05:30'],
    [-25_200, '-07:00'],
    [9_000_000, null],
  ])('reads a local time %d s ahead as the time zone %s', async (offsetSec, timeZone) => {
    const activity = buildFitMessage('activity', {
      timestamp: getFitTime(0),
      localTimestamp: getFitTime(offsetSec),
    });

    expect(await importTrack(buildFit(POINTS, [activity]))).toMatchObject({ timeZone });
  });

  it('reads the name and the description of the workout, up to their terminators', async () => {
    const workout = buildFitMessage('workout', {
      name: [...Buffer.from('Zürich 6 × 800\0old name')],
      description: [...Buffer.from('Easy start')],
    });

    expect(await importTrack(buildFit(POINTS, [workout]))).toMatchObject({
      title: 'Zürich 6 × 800',
      notes: 'Easy start',
    });
  });

  it('gives each session its own pauses', async () => {
    const tracks = await importTracks(
      buildFit(POINTS, [
        buildTimerEvent('stop', 60),
        buildTimerEvent('start', 70),
        buildFitSession({ elapsedSec: 40 }),
        buildFitSession({ startSec: 40, elapsedSec: 60 }),
      ]),
    );

    expect(tracks.map(({ pauses }) => pauses)).toEqual([[], [buildRange(60, 70)]]);
  });

  it('names the device', async () => {
    const fileId = buildFitMessage('fileId', { manufacturer: 1, product: 4315 });

    expect((await importTrack(buildFit(POINTS, [fileId]))).device).toEqual({
      name: null,
      model: 'Forerunner 965',
      manufacturer: 'Garmin',
    });
  });
});

describe('FIT timer', () => {
  it('pauses from the first stop event to the next start event', async () => {
    const events = [
      buildTimerEvent('start', 0),
      buildTimerEvent('stop', 30),
      buildTimerEvent('stop', 33),
      buildTimerEvent('start', 35),
    ];

    expect((await importTrack(buildFit(POINTS, events))).pauses).toEqual([buildRange(30, 35)]);
  });

  it('does not pause for a stop that the timer time includes', async () => {
    const messages = [
      buildTimerEvent('stop', 30),
      buildTimerEvent('start', 50),
      buildFitSession({ elapsedSec: 100, timerSec: 100 }),
    ];

    expect((await importTrack(buildFit(POINTS, messages))).pauses).toEqual([]);
  });

  it('ends at the final stop, not when the recording was saved', async () => {
    const messages = [buildTimerEvent('stop', 101), buildFitSession({ elapsedSec: 160 })];

    expect(await importTrack(buildFit(POINTS, messages))).toMatchObject({
      ...buildRange(0, 101),
      pauses: [],
    });
  });

  it('pauses from the final stop to a record that was written on saving', async () => {
    const records = [...POINTS, { offsetSec: 260 }];

    const track = await importTrack(buildFit(records, [buildTimerEvent('stop', 101)]));

    expect(track.pauses).toEqual([buildRange(101, 260)]);
  });

  it('ignores a final stop after which the recording continues', async () => {
    const track = await importTrack(buildFit(POINTS, [buildTimerEvent('stop', 30)]));

    expect(track).toMatchObject({ ...buildRange(0, 100), pauses: [] });
  });

  it('does not read a gap that the timer counted as a pause', async () => {
    const session = buildFitSession({ elapsedSec: 500, timerSec: 500 });

    const track = await importTrack(buildFit([...POINTS, ...buildStretch(400, 300)], [session]));

    expect(track.pauses).toEqual([]);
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

  it('gives the records before a damaged message', async () => {
    const bytes = buildFit(POINTS);
    bytes[OFFSET_AFTER_50_RECORDS] = 0x0f;

    expect(await importTrack(bytes)).toMatchObject({ isTruncated: true, route: { length: 50 } });
  });

  it('does not read the checksum as part of an incomplete last record', async () => {
    const bytes = buildFit(buildFilePoints(3), []).slice(0, -2);
    bytes[DATA_SIZE_OFFSET] -= 2;

    expect((await importTrack(bytes)).route).toHaveLength(2);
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
