import { completeTask } from '@/utils/task';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { buildContent, buildRange, buildRecordedRun, START_MS } from '@test/builders/workouts';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { saveContent } from '@test/nativeFakes/saveContent';

async function createListedRun(apiLevel?: number) {
  const setup = createHealthConnectSetup(apiLevel);
  const saved = await saveContent(setup.store, buildRecordedRun());
  await setup.store.listWorkouts({});
  return { ...setup, ...saved };
}

describe('the samples of an own workout', () => {
  it.each([33, 34])(
    'go when a listing at API level %i finds its session deleted',
    async (apiLevel) => {
      const { harness, store, id } = await createListedRun(apiLevel);
      harness.deleteExternally(id);

      await store.listWorkouts({});

      expect(harness.countNativeObjects()).toBe(0);
    },
  );

  it('go at the next launch when its session was deleted while the app was closed', async () => {
    const { harness, store } = createHealthConnectSetup();
    harness.deleteExternally((await saveContent(store, buildRecordedRun())).id);

    await harness.createStore().listWorkouts({});

    expect(harness.countNativeObjects()).toBe(0);
  });

  it('go under a history limit when its session was yesterday', async () => {
    const { harness, library, store } = createHealthConnectSetup(33);
    const run = completeTask(shiftWorkout(buildRecordedRun(), Date.now() - 86_400_000 - START_MS));
    harness.deleteExternally((await saveContent(store, run)).id);
    library.permissions.revokePermission('read', 'ReadHealthDataHistory');

    await store.listWorkouts({});

    expect(harness.countNativeObjects()).toBe(0);
  });

  it('go for at most 25 workouts in one launch', async () => {
    const { harness, store } = createHealthConnectSetup();
    for (let count = 0; count < 30; count += 1) {
      harness.deleteExternally(
        (await saveContent(store, buildContent({ totals: { energy: 50 } }))).id,
      );
    }

    for (let count = 0; count < 6; count += 1) await store.listWorkouts({});

    expect(harness.countNativeObjects()).toBe(5);
  });

  it('go at a later listing when the quota ran out', async () => {
    const { harness, store, id } = await createListedRun();
    harness.deleteExternally(id);
    harness.setQuota(5);
    await store.listWorkouts({});

    harness.setQuota(Infinity);
    await store.listWorkouts({});

    expect(harness.countNativeObjects()).toBe(0);
  });

  it('stay when a workout of the same time is deleted', async () => {
    const { harness, store, readRecord, id } = await createListedRun();
    const copy = await saveContent(store, buildRecordedRun());
    harness.deleteExternally(id);

    await store.listWorkouts({});

    expect((await readRecord(copy.id)).content).toEqual(copy.written);
  });

  it('stay when it lies beyond the limit of a listing', async () => {
    const { store, readRecord, id, written } = await createListedRun();
    await saveContent(store, buildContent(buildRange(7200, 9000)));

    await store.listWorkouts({ limit: 1 });

    expect((await readRecord(id)).content).toEqual(written);
  });

  it('stay when access to sessions is off at the next launch', async () => {
    const { harness } = await createListedRun();
    const objectCount = harness.countNativeObjects();
    harness.setAccess('workout', false);

    await expect(harness.createStore().listWorkouts({})).rejects.toMatchObject({
      code: 'accessDenied',
    });

    expect(harness.countNativeObjects()).toBe(objectCount);
  });

  it('stay when a history limit hides its session at the next launch', async () => {
    const { harness, library } = await createListedRun(33);
    const objectCount = harness.countNativeObjects();
    library.permissions.revokePermission('read', 'ReadHealthDataHistory');
    library.historyStartMs = START_MS + 1;

    await harness.createStore().listWorkouts({});

    expect(harness.countNativeObjects()).toBe(objectCount);
  });
});
