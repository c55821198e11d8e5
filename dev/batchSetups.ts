import type { ImportItem } from '@/batchJob/import/importItem';
import type { DeviceServices } from '@/context/appServices';
import { skipYield } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import { getActiveMs } from '@/workout/model/timeline';
import { launchProcess, type AppProcess } from './appProcess';
import type { InMemoryHealthStore, WorkoutSeed } from './fakes/InMemoryHealthStore';
import { createSampleHistory } from './sampleData/sampleHistory';

/** The newer ones would overlap the sample year. */
const FIRST_SEED_INDEX = 380;
const WORKOUT_COUNT = 1212;
const SAVED_COUNT = 725;
const WRITE_DELAY_MS = 300;

const TITLES: Partial<Record<ActivityType, string[]>> = {
  running: ['Easy with the dog', 'Track night', 'Lake tempo', 'Lunch run', 'Hill repeats'],
  cycling: ['Over the Klausen', 'Coffee ride', 'Around the lake'],
};

/** Returns the item of a manual entry in an export's index, which needs no file. */
function createManualItem({ attributes }: WorkoutSeed, index: number): ImportItem {
  const { activityType, startMs, endMs, timeZone, totals } = attributes;
  const titles = TITLES[activityType] ?? [];
  const title = titles[index % titles.length] ?? null;
  const activeMs = getActiveMs(attributes);
  const times = { startMs, timeZone, activeMs, elapsedMs: endMs - startMs };
  const row = { ...times, activityName: activityType, title, notes: null, totals, heartRate: null };
  const sizes = { durationSec: activeMs / 1000, distanceM: totals.distance ?? null };
  return {
    kind: 'import',
    workout: { ...sizes, activityType, startMs, timeZone, title },
    source: { type: 'row', row },
    enteredValues: {},
    workoutId: null,
  };
}

async function startImport(device: DeviceServices, workoutCount: number): Promise<AppProcess> {
  const seeds = createSampleHistory(Date.now(), FIRST_SEED_INDEX + workoutCount);
  const appProcess = launchProcess({ ...device, yieldControl: skipYield });
  await appProcess.services.batchRunner.startBatch(
    seeds.slice(FIRST_SEED_INDEX).map(createManualItem),
  );
  return appProcess;
}

/** Leaves an import of several years that was killed in the middle of a group. */
export async function interruptImport(
  store: InMemoryHealthStore,
  device: DeviceServices,
): Promise<void> {
  const appProcess = await startImport(device, WORKOUT_COUNT);
  const writeWorkout = store.writeWorkout.bind(store);
  let writeCount = 0;
  await new Promise<void>((resolve) => {
    store.writeWorkout = (...args) => {
      writeCount += 1;
      if (writeCount === SAVED_COUNT) {
        appProcess.kill();
        resolve();
      }
      return writeWorkout(...args);
    };
  });
  store.injectDelay('writeWorkout', WRITE_DELAY_MS);
}

/** Leaves that import with a quota that refuses its next write. */
export async function spendQuota(
  store: InMemoryHealthStore,
  device: DeviceServices,
): Promise<void> {
  await interruptImport(store, device);
  store.injectFailure('writeWorkout', 'quotaExceeded');
}

/** Leaves an import of 400 workouts as far as the store lets it run. */
export async function runImport(
  _store: InMemoryHealthStore,
  device: DeviceServices,
): Promise<void> {
  const { services } = await startImport(device, 400);
  await services.batchRunner.waitUntilIdle();
}

/** The first failure is that of the group. */
export function failSevenImports(
  store: InMemoryHealthStore,
  device: DeviceServices,
): Promise<void> {
  for (let count = 0; count < 8; count += 1) store.injectFailure('writeWorkout');
  return runImport(store, device);
}
