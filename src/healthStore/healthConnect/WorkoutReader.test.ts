import { buildRange, buildRecordedRun, buildSample } from '@test/builders/workouts';
import {
  buildDistanceRecord,
  buildIsoRange,
  buildIsoTime,
  buildSessionRecord,
  seedRecords,
} from '@test/nativeFakes/healthConnect/foreignRecords';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { recordNativeCalls } from '@test/nativeFakes/nativeCalls';

/** Reads another app's 50-minute run, which is stored beside `records`. */
function readForeignRun(records: object[], sessionOverrides: object = {}) {
  const { library, readRecord } = createHealthConnectSetup();
  const [id] = seedRecords(library, [buildSessionRecord(sessionOverrides), ...records]);
  return readRecord(id);
}

function buildHeartRateRecord(fromSec: number, toSec: number, timesSec: number[]): object {
  const samples = timesSec.map((timeSec) => ({ time: buildIsoTime(timeSec), beatsPerMinute: 150 }));
  return { recordType: 'HeartRate', ...buildIsoRange(fromSec, toSec), samples };
}

function buildEnergyRecord(recordType: string, value: number): object {
  return { recordType, ...buildIsoRange(0, 3000), energy: { value, unit: 'kilocalories' } };
}

function buildLocation(timeSec: number, latitude: number): object {
  return { time: buildIsoTime(timeSec), latitude, longitude: 8 };
}

describe('reading another app’s series', () => {
  it('clips a record that spans the day to the workout', async () => {
    const { content } = await readForeignRun([
      buildHeartRateRecord(-27_000, 40_000, [-1, 0, 3000, 3001]),
    ]);

    expect(content.series.heartRate?.samples).toEqual([
      buildSample(0, 0, 150),
      buildSample(3000, 3000, 150),
    ]);
  });

  it('merges overlapping records into sorted samples with distinct times', async () => {
    const { content } = await readForeignRun([
      buildHeartRateRecord(0, 100, [10, 30]),
      buildHeartRateRecord(5, 100, [20, 30]),
    ]);

    expect(content.series.heartRate?.samples).toEqual([
      buildSample(10, 10, 150),
      buildSample(20, 20, 150),
      buildSample(30, 30, 150),
    ]);
  });
});

describe('reading another app’s totals', () => {
  it('prorates the intervals that cross the start and the end', async () => {
    const { content } = await readForeignRun([
      buildDistanceRecord(-45, 15, 200),
      buildDistanceRecord(2970, 3030, 200),
    ]);

    expect(content.series.distance?.samples).toEqual([
      buildSample(0, 15, 50),
      buildSample(2970, 3000, 100),
    ]);
  });

  it('ignores a daily total', async () => {
    const { content } = await readForeignRun([buildDistanceRecord(-600, 85_800, 14_000)]);

    expect(content.totals).toEqual({});
  });

  it('reads a total beside the minutes of its active half as those minutes', async () => {
    const startsSec = Array.from({ length: 25 }, (_, minute) => minute * 60);
    const minutes = startsSec.map((startSec) => buildDistanceRecord(startSec, startSec + 60, 320));

    const { content } = await readForeignRun([buildDistanceRecord(0, 3000, 10_000), ...minutes]);

    expect(content.series.distance?.samples).toEqual(
      startsSec.map((startSec) => buildSample(startSec, startSec + 60, 400)),
    );
  });

  it('counts a total once when a minute crosses its start', async () => {
    const { content } = await readForeignRun([
      buildDistanceRecord(-30, 30, 150),
      buildDistanceRecord(30, 90, 200),
      buildDistanceRecord(0, 3000, 10_000),
    ]);

    expect(content.totals.distance).toBeCloseTo(10_000);
  });

  it('ignores the distance that a third app recorded at the same time', async () => {
    const { library, readRecord } = createHealthConnectSetup();
    const [id] = seedRecords(library, [buildSessionRecord()]);
    seedRecords(library, [buildDistanceRecord(0, 3000, 9900)], 'com.strava');

    expect((await readRecord(id)).content.totals).toEqual({});
  });

  it('marks a total as unreadable when one of its records is invalid', async () => {
    const { library, readRecord } = createHealthConnectSetup();
    const records = [buildSessionRecord(), buildDistanceRecord(0, 60, 200)];
    const [id, distanceId] = seedRecords(library, records);
    library.invalidRecordIds.add(distanceId);

    expect((await readRecord(id)).unreadableParts).toEqual({ distance: 'failed' });
  });
});

describe('reading energy', () => {
  const activeRecord = buildEnergyRecord('ActiveCaloriesBurned', 640);
  const totalRecord = buildEnergyRecord('TotalCaloriesBurned', 700);

  it('prefers active calories', async () => {
    expect((await readForeignRun([activeRecord, totalRecord])).content.totals.energy).toBe(640);
  });

  it('uses total calories when there are no active calories', async () => {
    expect((await readForeignRun([totalRecord])).content.totals.energy).toBe(700);
  });

  it('reads what total calories add to active ones as resting energy', async () => {
    const { content } = await readForeignRun([activeRecord, totalRecord]);

    expect(content.totals.restingEnergy).toBe(60);
  });

  it.each([
    [470, 70],
    [600, 0],
  ])(
    'subtracts %d active kcal from finer totals of 540 as a whole',
    async (activeKcal, expected) => {
      const { content } = await readForeignRun([
        buildEnergyRecord('ActiveCaloriesBurned', activeKcal),
        { ...buildEnergyRecord('TotalCaloriesBurned', 450), ...buildIsoRange(0, 1500) },
        { ...buildEnergyRecord('TotalCaloriesBurned', 90), ...buildIsoRange(1500, 3000) },
      ]);

      expect(content.totals.restingEnergy).toBeCloseTo(expected);
    },
  );

  it.each([
    [
      'is unreadable without',
      [totalRecord],
      { energy: 'accessDenied', restingEnergy: 'accessDenied' },
    ],
    ['is readable with', [activeRecord, totalRecord], { restingEnergy: 'accessDenied' }],
  ])('%s active calories when total calories are denied', async (_case, records, expected) => {
    const { library, readRecord } = createHealthConnectSetup();
    const [id] = seedRecords(library, [buildSessionRecord(), ...records]);
    library.permissions.revokePermission('read', 'TotalCaloriesBurned');

    expect((await readRecord(id)).unreadableParts).toEqual(expected);
  });
});

describe('reading a session', () => {
  const pause = { ...buildIsoRange(900, 960), segmentType: 39 };
  const rest = { ...buildIsoRange(300, 420), segmentType: 44 };
  const runningSegment = { ...buildIsoRange(0, 300), segmentType: 46 };

  it('returns pause and rest segments as sorted pauses', async () => {
    const { content } = await readForeignRun([], { segments: [pause, rest, runningSegment] });

    expect(content.pauses).toEqual([buildRange(300, 420), buildRange(900, 960)]);
  });

  it('sorts the route by time', async () => {
    const route = [buildLocation(20, 47.2), buildLocation(10, 47.1)];

    const { content } = await readForeignRun([], { exerciseRoute: { route } });

    expect(content.route.map((point) => point.lat)).toEqual([47.1, 47.2]);
  });

  it('queries the permissions and the session once for all parts', async () => {
    const { harness, store, readRecord } = createHealthConnectSetup();
    const id = await harness.seedForeignWorkout(buildRecordedRun());
    await store.getAccessStatus();

    expect(await recordNativeCalls(harness, () => readRecord(id))).toEqual([
      'getGrantedPermissions',
      'readRecord',
      ...Array(10).fill('readRecords'),
    ]);
  });
});
