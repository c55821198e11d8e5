import { buildRecordedRun } from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import { CONTRACT_HARNESSES, readRecord } from './contractSetup';

describe.each(CONTRACT_HARNESSES)('%s: a change from outside the app', (_name, createHarness) => {
  async function createStoreWithRun() {
    const harness = createHarness();
    const store = harness.createStore();
    return { harness, store, ...(await saveContent(store, buildRecordedRun())) };
  }

  it('resolves null for a workout that was deleted in the health app', async () => {
    const { harness, store, id } = await createStoreWithRun();
    await store.getWorkout(id);

    harness.deleteExternally(id);

    expect(await store.getWorkout(id)).toBeNull();
  });

  it('rejects a read after access was revoked', async () => {
    const { harness, store, id } = await createStoreWithRun();

    harness.setAccess('workout', false);

    await expect(store.getWorkout(id)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('reports a revoked part as a denied write', async () => {
    const { harness, store } = await createStoreWithRun();

    harness.setAccess('route', false);

    expect((await store.getAccessStatus()).deniedWrites).toEqual(['route']);
  });

  it('rejects a read that spends the quota, with the native description', async () => {
    const { harness, store, id } = await createStoreWithRun();

    harness.setQuota(3);

    await expect(readRecord(store, id)).rejects.toMatchObject({
      code: expect.stringMatching(/^(quotaExceeded|locked)$/),
      nativeDescription: expect.stringMatching(/quota|^HKError 6: "Protected|^Injected/),
    });
  });

  it('reads the whole workout once access and quota are back', async () => {
    const { harness, store, id, written } = await createStoreWithRun();
    harness.setAccess('workout', false);
    harness.setQuota(0);
    await store.getWorkout(id).catch(() => null);

    harness.setAccess('workout', true);
    harness.setQuota(Infinity);

    expect((await readRecord(store, id)).content).toEqual(written);
  });
});
