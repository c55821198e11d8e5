import {
  buildRestoreRequest,
  buildSaveRequest,
  buildShortRun,
  buildStoreServices,
  launchServices,
  readAllRecords,
  replaceAllWorkouts,
} from '@test/builders/saveJobs';
import { createHealthConnectHarness } from '@test/nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '@test/nativeFakes/healthKit/harness';
import { recordNativeCalls } from '@test/nativeFakes/nativeCalls';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { HealthStore } from '@/workout/store/healthStore';
import type { StoredTexts } from './WorkoutTextTable';

const PARTS = [buildShortRun(400, 0, 240), buildShortRun(600, 240, 600)];

async function listTitles(store: HealthStore) {
  return (await readAllRecords(store)).map(({ content }) => content.title);
}

/** Saves `contents` as new workouts. */
async function setUpWorkouts(contents = [buildShortRun(1000)], harness = createHealthKitHarness()) {
  const device = buildStoreServices(harness.createStore());
  const launch = await launchServices(device);
  const { runner, services, healthStore, workoutTexts } = launch;
  await runner.runJob(buildSaveRequest(contents));
  const saveTexts = async (texts: StoredTexts, index = 0) => {
    const { summary } = (await readAllRecords(healthStore))[index];
    await workoutTexts.saveTexts(getWorkoutKey(summary), texts);
  };
  const restoreWorkout = async (distanceM: number) =>
    runner.runJob(await buildRestoreRequest(services, distanceM));
  return { ...launch, harness, device, saveTexts, restoreWorkout };
}

describe('names and notes on HealthKit, which has no field for them', () => {
  it('come from a saved import, and are in its summary after a restart', async () => {
    const texts = { title: 'Lake tempo', notes: 'Windy\n"3 × 2 km"' };
    const { device } = await setUpWorkouts([{ ...buildShortRun(1000), ...texts }]);

    const { healthStore } = await launchServices(device);

    expect(await healthStore.listWorkouts({})).toMatchObject([texts]);
  });

  it('change without a call of the health store', async () => {
    const { harness, workoutTexts } = await setUpWorkouts();

    const saveTitle = () => workoutTexts.saveTexts('any-key', { title: 'Lake' });

    expect(await recordNativeCalls(harness, saveTitle)).toEqual([]);
  });

  it('change one at a time', async () => {
    const { healthStore, saveTexts } = await setUpWorkouts();
    await saveTexts({ title: 'Lake', notes: 'Windy' });

    await saveTexts({ title: ' ' });

    expect(await healthStore.listWorkouts({})).toMatchObject([{ title: null, notes: 'Windy' }]);
  });

  it.each([
    ['copy', [buildShortRun(2000)], ['Lake']],
    ['split', PARTS, ['Lake', 'Lake']],
  ])('follow a workout through a %s', async (_change, outputs, expectedTitles) => {
    const { healthStore, services, saveTexts } = await setUpWorkouts();
    await saveTexts({ title: 'Lake' });

    await replaceAllWorkouts(services, outputs);

    expect(await listTitles(healthStore)).toEqual(expectedTitles);
  });

  it('follow the part that has one through a join', async () => {
    const { healthStore, services, saveTexts } = await setUpWorkouts(PARTS);
    await saveTexts({ title: 'Back' }, 1);

    await replaceAllWorkouts(services, [buildShortRun(1000)]);

    expect(await listTitles(healthStore)).toEqual(['Back']);
  });

  it('stay as they are now when an edit is undone', async () => {
    const { healthStore, services, saveTexts, restoreWorkout } = await setUpWorkouts();
    await saveTexts({ title: 'Lake' });
    await replaceAllWorkouts(services, [buildShortRun(2000)]);
    await saveTexts({ title: 'Lake tempo' });

    await restoreWorkout(1000);

    expect(await listTitles(healthStore)).toEqual(['Lake tempo']);
  });

  it.each([
    ['join', [buildShortRun(1000)]],
    ['delete', []],
  ])('return to each workout when a %s is undone', async (_change, outputs) => {
    const { healthStore, services, saveTexts, restoreWorkout } = await setUpWorkouts(PARTS);
    await saveTexts({ title: 'Out' }, 0);
    await saveTexts({ title: 'Back' }, 1);
    await replaceAllWorkouts(services, outputs);

    await restoreWorkout(400);

    expect(await listTitles(healthStore)).toEqual(['Out', 'Back']);
  });

  it('pass from a fixed copy to another app’s original when the fix is undone', async () => {
    const harness = createHealthKitHarness();
    await harness.seedForeignWorkout(buildShortRun(1000));
    const launch = await launchServices(buildStoreServices(harness.createStore()));
    const { runner, services, healthStore, workoutTexts } = launch;
    await replaceAllWorkouts(services, [buildShortRun(2000)]);
    const [copy] = await healthStore.listWorkouts({});
    await workoutTexts.saveTexts(getWorkoutKey(copy), { title: 'Lake', notes: 'Knee pain' });

    await runner.runJob(await buildRestoreRequest(services, 1000));

    expect(await healthStore.listWorkouts({})).toMatchObject([
      { distanceM: 1000, title: 'Lake', notes: 'Knee pain' },
    ]);
  });

  it('leave the table with their workout', async () => {
    const { services, workoutTexts, saveTexts } = await setUpWorkouts();
    await saveTexts({ notes: 'Knee pain' });

    await replaceAllWorkouts(services, []);

    expect(workoutTexts.listValues()).toEqual([]);
  });
});

describe('names on Health Connect', () => {
  it('start as the title that another app stored', async () => {
    const harness = createHealthConnectHarness();
    await harness.seedForeignWorkout({ ...buildShortRun(1000), title: 'Morning Run' });

    const { healthStore } = await launchServices(buildStoreServices(harness.createStore()));

    expect(await listTitles(healthStore)).toEqual(['Morning Run']);
  });

  it.each(['Lake', null])('are written to the store with the next save: %s', async (title) => {
    const contents = [{ ...buildShortRun(1000), title: 'Morning Run' }];
    const setup = await setUpWorkouts(contents, createHealthConnectHarness());
    await setup.saveTexts({ title });
    const [{ content }] = await readAllRecords(setup.healthStore);

    await replaceAllWorkouts(setup.services, [content]);

    expect(await listTitles(setup.harness.createStore())).toEqual([title]);
  });
});
