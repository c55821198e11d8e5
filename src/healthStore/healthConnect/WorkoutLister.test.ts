import type { HealthStore } from '@/workout/store/healthStore';
import {
  buildDistanceRecord,
  buildIsoRange,
  buildSessionRecord,
  seedRecords,
} from '@test/nativeFakes/healthConnect/foreignRecords';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';

const DAY_SEC = 86_400;

/** Returns a session for each of `dayCount` days. The one of `n` days ago covers 5000 + n meters. */
function buildDailyRuns(dayCount: number): object[] {
  return Array.from({ length: dayCount }, (_, ageInDays) => {
    const startSec = -ageInDays * DAY_SEC;
    return [
      buildSessionRecord(buildIsoRange(startSec, startSec + 3000)),
      buildDistanceRecord(startSec, startSec + 3000, 5000 + ageInDays),
    ];
  }).flat();
}

/** Returns three sessions a week apart, and 10 meters for every minute from the first to the last. */
function buildAllDayTracking(): object[] {
  const sessions = [0, -7, -14].map((day) =>
    buildSessionRecord(buildIsoRange(day * DAY_SEC, day * DAY_SEC + 3000)),
  );
  const distances = Array.from({ length: 15 * 1440 }, (_, minute) => {
    const startSec = minute * 60 - 14.5 * DAY_SEC;
    return buildDistanceRecord(startSec, startSec + 60, 10);
  });
  return [...sessions, ...distances];
}

function createSeededSetup(records: object[]) {
  const { library, store } = createHealthConnectSetup();
  const readRecords = jest.spyOn(library, 'readRecords');
  const countDistanceReads = () =>
    readRecords.mock.calls.filter(([recordType]) => recordType === 'Distance').length;
  return { library, store, readRecords, countDistanceReads, ids: seedRecords(library, records) };
}

async function listDistances(store: HealthStore): Promise<(number | null)[]> {
  return (await store.listWorkouts({})).map((summary) => summary.distanceM);
}

describe('listing sessions', () => {
  it('requests no route points', async () => {
    const { store, readRecords } = createSeededSetup([]);

    await store.listWorkouts({});

    expect(readRecords.mock.calls).toMatchObject([
      ['ExerciseSession', { includeRoutePoints: false }],
    ]);
  });

  it.each([
    ['com.sec.android.app.shealth', 'Samsung Health'],
    ['org.example.tracker', 'org.example.tracker'],
  ])('names the source %s "%s"', async (packageName, sourceName) => {
    const { library, store } = createHealthConnectSetup();
    seedRecords(library, [buildSessionRecord()], packageName);

    expect(await store.listWorkouts({})).toMatchObject([{ sourceName }]);
  });
});

describe('listing around an invalid session', () => {
  it.each([[[0]], [[37]], [[99]], [[3, 4, 60]]])(
    'omits only the sessions of %j days ago',
    async (invalidAges) => {
      const { library, store, ids } = createSeededSetup(buildDailyRuns(100));
      const sessionIds = ids.filter((_, index) => index % 2 === 0);
      for (const age of invalidAges) library.invalidRecordIds.add(sessionIds[age]);

      const summaries = await store.listWorkouts({});

      expect(summaries.map(({ id }) => id)).toEqual(
        sessionIds.filter((_, age) => !invalidAges.includes(age)),
      );
    },
  );

  it('lists the sessions a second before and after it', async () => {
    const sessions = [2, 1, 0].map((startSec) => buildSessionRecord(buildIsoRange(startSec, 60)));
    const { library, store, ids } = createSeededSetup(sessions);
    library.invalidRecordIds.add(ids[1]);

    expect(await store.listWorkouts({})).toMatchObject([{ id: ids[0] }, { id: ids[2] }]);
  });

  it('takes fewer than 50 calls of the quota', async () => {
    const { library, store, ids } = createSeededSetup(buildDailyRuns(100));
    library.invalidRecordIds.add(ids[74]);
    library.remainingCallCount = 49;

    expect(await store.listWorkouts({})).toHaveLength(99);
  });
});

describe('listing distances', () => {
  it('gives each workout its own distance', async () => {
    const { store } = createSeededSetup(buildDailyRuns(3));

    expect(await listDistances(store)).toEqual([5000, 5001, 5002]);
  });

  it('reads the distances of 200 workouts in one call', async () => {
    const { store, countDistanceReads } = createSeededSetup(buildDailyRuns(200));

    await store.listWorkouts({});

    expect(countDistanceReads()).toBe(1);
  });

  it('sums a workout whose records fill several pages', async () => {
    const distances = Array.from({ length: 6000 }, (_, index) =>
      buildDistanceRecord(index / 2, (index + 1) / 2, 2),
    );
    const { store } = createSeededSetup([buildSessionRecord(), ...distances]);

    expect(await listDistances(store)).toEqual([12_000]);
  });

  it('takes only the minutes of each workout from an all-day tracker', async () => {
    const { store } = createSeededSetup(buildAllDayTracking());

    expect(await listDistances(store)).toEqual([500, 500, 500]);
  });

  it('skips the pages that an all-day tracker fills between workouts', async () => {
    const { store, countDistanceReads } = createSeededSetup(buildAllDayTracking());

    await store.listWorkouts({});

    expect(countDistanceReads()).toBe(3);
  });

  it('reuses the distances when the list reloads', async () => {
    const { store, countDistanceReads } = createSeededSetup(buildDailyRuns(2));
    await store.listWorkouts({});

    expect(await listDistances(store)).toEqual([5000, 5001]);
    expect(countDistanceReads()).toBe(1);
  });

  it('rereads the distance of a session that may still be syncing', async () => {
    const { library, store } = createHealthConnectSetup();
    library.database.modifiedMs = Date.now();
    seedRecords(library, [buildSessionRecord(), buildDistanceRecord(0, 1500, 5000)]);
    await store.listWorkouts({});

    seedRecords(library, [buildDistanceRecord(1500, 3000, 5000)]);

    expect(await listDistances(store)).toEqual([10_000]);
  });

  it('omits only the distance of the workout that has an invalid record', async () => {
    const { library, store, ids } = createSeededSetup(buildDailyRuns(4));
    const secondDistanceId = ids[3];
    library.invalidRecordIds.add(secondDistanceId);

    expect(await listDistances(store)).toEqual([5000, null, 5002, 5003]);
  });

  it('lists workouts without distances when distance access is denied', async () => {
    const { library, store } = createSeededSetup(buildDailyRuns(2));
    library.permissions.revokePermission('read', 'Distance');
    library.permissions.revokePermission('write', 'Distance');

    expect(await listDistances(store)).toEqual([null, null]);
  });
});
