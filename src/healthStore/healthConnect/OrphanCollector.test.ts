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

  it('stay when a new history limit hides its session', async () => {
    const { harness, library, store } = await createListedRun(33);
    const objectCount = harness.countNativeObjects();
    library.permissions.revokePermission('read', 'ReadHealthDataHistory');
    library.historyStartMs = START_MS + 1;

    await store.listWorkouts({});

    expect(harness.countNativeObjects()).toBe(objectCount);
  });
});
