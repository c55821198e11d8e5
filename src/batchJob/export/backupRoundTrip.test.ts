import { unzipSync, zipSync } from 'fflate';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import { joinChunks } from '@/utils/fileChunks';
import { getDistanceM } from '@/utils/geo';
import { completeTask, skipYield } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import { listLegs } from '@/workout/model/legs';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createProblemWorkouts } from '@dev/sampleData/problemWorkouts';
import { createSampleHistory, createSampleYear } from '@dev/sampleData/sampleHistory';
import { findDifference } from '@dev/storeCheck/findDifference';
import {
  buildBatchDevice,
  buildDailyRuns,
  launchBatchServices,
  reviewFile,
  runItems,
  runOnAllWorkouts,
  type BatchApp,
} from '@test/builders/batches';
import { listSampleOrigins } from '@test/builders/sampleOrigins';
import { buildShortRun, listDistances, readAllRecords } from '@test/builders/saveJobs';
import {
  buildContent,
  buildRange,
  buildSample,
  buildSeries,
  NOW_MS,
} from '@test/builders/workouts';
import { buildTriathlon } from '@test/builders/triathlon';
import { createHealthConnectHarness } from '@test/nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '@test/nativeFakes/healthKit/harness';
import { saveContent } from '@test/nativeFakes/saveContent';
import { packArchive } from './packArchive';

/** The native fakes search all their records for each read, which is too slow for a whole year. */
const IS_WHOLE_YEAR = process.env.BACKUP_YEAR === '1';

const STORES = {
  iOS: () => createHealthKitHarness().createStore(),
  Android: () => createHealthConnectHarness().createStore(),
};

async function backUpStore(store: HealthStore) {
  const app = launchBatchServices(buildBatchDevice(store));
  const [newest] = await app.healthStore.listWorkouts({});
  await app.workoutTexts.saveTexts(getWorkoutKey(newest), {
    title: '=Üetliberg 🏔',
    notes: 'Cold;\n"windy"',
  });
  const zipBytes = await joinChunks(
    packArchive(app, await runOnAllWorkouts(app, { kind: 'backup' })),
  );
  return { app, zipBytes };
}

async function restoreBackup(zipBytes: Uint8Array, store: HealthStore) {
  const app = launchBatchServices(buildBatchDevice(store));
  await runItems(app, ...(await reviewFile(app, zipBytes)));
  return app;
}

/** FIT rounds a position to 1 cm and an altitude to 0.2 m. */
function isSamePoint(actual: RoutePoint, expected: RoutePoint) {
  const altitudeErrorM = Math.abs((actual.altM ?? -1000) - (expected.altM ?? -1000));
  return (
    actual.timeMs === expected.timeMs &&
    getDistanceM(actual, expected) < 0.02 &&
    altitudeErrorM < 0.11
  );
}

function sortContents(contents: WorkoutContent[]) {
  return contents.sort(compareRanges);
}

/** Resolves each workout of `app` as `target` would hold a copy of it, less the name of its device. */
async function listExpectedContents({ healthStore }: BatchApp, target: HealthStore) {
  const isSamePlatform = healthStore.capabilities.platform === target.capabilities.platform;
  const contents = [];
  for (const { id } of await healthStore.listWorkouts({})) {
    const { content } = await readWorkoutRecord(healthStore, id, skipYield);
    const copy = {
      ...content,
      device: content.device && { ...content.device, name: null },
      passthrough: isSamePlatform ? content.passthrough : {},
    };
    contents.push(completeTask(normalizeForStore(copy, target.capabilities)).content);
  }
  return sortContents(contents);
}

describe.each([
  ['iOS', 'iOS'],
  ['iOS', 'Android'],
  ['Android', 'iOS'],
] as const)('a backup of the sample history on %s, imported on %s', (sourceName, targetName) => {
  it('gives every workout back', async () => {
    const capabilities = STORES[sourceName]().capabilities;
    const source = new InMemoryHealthStore({ capabilities });
    const seeds = IS_WHOLE_YEAR
      ? [...createSampleYear(NOW_MS), ...createProblemWorkouts(NOW_MS)]
      : createSampleHistory(NOW_MS, 4);
    seeds.forEach((seed) => source.addSeed({ ...seed, needsRouteConsent: false }));
    const { app, zipBytes } = await backUpStore(source);
    const adapter = STORES[targetName]();
    const target = IS_WHOLE_YEAR
      ? new InMemoryHealthStore({ capabilities: adapter.capabilities })
      : adapter;

    const { healthStore } = await restoreBackup(zipBytes, target);

    const expected = await listExpectedContents(app, target);
    const actual = sortContents((await readAllRecords(healthStore)).map(({ content }) => content));
    expect(actual).toHaveLength(seeds.length);
    actual.forEach(({ route, ...fields }, index) => {
      const { route: expectedRoute, ...expectedFields } = expected[index];
      expect(findDifference(fields, expectedFields)).toBeNull();
      expect(
        route.filter((point, pointIndex) => isSamePoint(point, expectedRoute[pointIndex])).length,
      ).toBe(expectedRoute.length);
    });
  });
});

describe('the import of a backup', () => {
  async function backUpContents(contents: WorkoutContent[], store = STORES.Android()) {
    for (const content of contents) await saveContent(store, content);
    return (await backUpStore(store)).zipBytes;
  }

  it('gives the pushes of a wheelchair workout back', async () => {
    const zipBytes = await backUpContents([
      buildContent({ activityType: 'wheelchair', totals: { wheelchairPushes: 1600 } }),
    ]);

    const { healthStore } = await restoreBackup(zipBytes, STORES.iOS());

    expect((await readAllRecords(healthStore))[0].content.totals.wheelchairPushes).toBe(1600);
  });

  it.each([
    ['two recordings of one effort', [buildShortRun(1000), buildShortRun(1010)]],
    ['a pace that the editor would refuse', [buildShortRun(90_000)]],
    ['a negative elevation gain', [buildContent({ totals: { elevation: -12 } })]],
    ['a date that FIT cannot hold', [buildShortRun(1000, -1e9, -1e9 + 600)]],
  ])('brings back %s', async (_name, contents) => {
    const { healthStore } = await restoreBackup(await backUpContents(contents), STORES.Android());

    const records = await readAllRecords(healthStore);
    expect(new Set(records.map(({ content }) => [content.startMs, content.totals]))).toEqual(
      new Set(contents.map(({ startMs, totals }) => [startMs, totals])),
    );
  });

  it('brings back the fields that only the store knows', async () => {
    const passthrough = { HKWeatherCondition: 3 };
    const zipBytes = await backUpContents([buildContent({ passthrough })], STORES.iOS());

    const { healthStore } = await restoreBackup(zipBytes, STORES.iOS());

    expect((await readAllRecords(healthStore))[0].content.passthrough).toMatchObject(passthrough);
  });

  it('brings back the device of each sample, without its name', async () => {
    const strap = { isManual: false, passthrough: { name: 'Anna’s strap', model: 'H10' } };
    const heartRate = {
      ...buildSeries('heartRate', [buildSample(0, 0, 140), buildSample(5.25, 5.25, 150)]),
      passthrough: { name: 'Anna’s watch', model: 'Watch' },
      otherOrigins: [{ ...strap, ranges: [buildRange(5.25, 5.25)] }],
    };
    const zipBytes = await backUpContents([buildContent({ series: { heartRate } })], STORES.iOS());

    const { healthStore } = await restoreBackup(zipBytes, STORES.iOS());

    const [{ content }] = await readAllRecords(healthStore);
    expect(listSampleOrigins(content.series.heartRate)).toEqual([
      { isManual: false, passthrough: { model: 'Watch' } },
      { isManual: false, passthrough: { model: 'H10' } },
    ]);
  });

  it('brings the legs of a triathlon from iOS to Android', async () => {
    const zipBytes = await backUpContents([buildTriathlon()], STORES.iOS());

    const { healthStore } = await restoreBackup(zipBytes, STORES.Android());

    const [{ content }] = await readAllRecords(healthStore);
    expect(listLegs(content).map(({ sport }) => sport)).toEqual(['swim', 'ride', 'run']);
  });

  it('adds nothing the second time', async () => {
    const zipBytes = await backUpContents(buildDailyRuns(2));
    const app = await restoreBackup(zipBytes, STORES.Android());

    expect((await reviewFile(app, zipBytes))[0]).toEqual([]);
  });

  it('loses only the workout whose details are damaged', async () => {
    const entries = unzipSync(await backUpContents(buildDailyRuns(2)));
    entries[Object.keys(entries)[1]] = new TextEncoder().encode('{"format":');

    const { healthStore } = await restoreBackup(zipSync(entries), STORES.Android());

    expect(await listDistances(healthStore)).toEqual([1001]);
  });
});
