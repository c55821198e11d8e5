import type { HealthStore } from '@/workout/store/healthStore';
import { buildContent, buildRange, buildRecordedRun, START_MS } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { addWatchWorkout } from '@test/nativeFakes/healthKit/watchData';

describe('HealthKitStore', () => {
  it('reads a recorded run back as written', async () => {
    const { writeContent, readRecord } = createTestStore();
    const content = buildRecordedRun({ effortScore: 7 });

    const record = await readRecord(await writeContent(content));

    const series = { ...content.series, cadence: expect.anything() };
    expect(record.content).toEqual({ ...content, series });
  });

  it('disposes of every workout proxy, also after a failure', async () => {
    const { healthKit, store, writeContent, readRecord } = createTestStore();

    await readRecord(await writeContent(buildRecordedRun()));
    await store.listWorkouts({});
    await store.getWorkout('not-a-uuid');
    await store.deleteWorkout(addWatchWorkout(healthKit)).catch(() => undefined);

    expect(healthKit.undisposedProxyCount).toBe(0);
  });

  it('finds no workout for a malformed id', async () => {
    const { store, writeContent } = createTestStore();
    await writeContent(buildContent());

    expect(await store.getWorkout('not-a-uuid')).toBeNull();
  });

  it.each<[string, (store: HealthStore, id: string) => Promise<unknown>]>([
    ['listWorkouts', (store) => store.listWorkouts({})],
    ['getWorkout', (store, id) => store.getWorkout(id)],
    ['getSeries', (store, id) => store.getSeries(id, 'heartRate')],
    ['getRoute', (store, id) => store.getRoute(id)],
    ['deleteWorkout', (store, id) => store.deleteWorkout(id)],
  ])('rejects %s as locked while the phone is locked', async (_name, callStore) => {
    const { healthKit, store, writeContent } = createTestStore();
    const id = await writeContent(buildRecordedRun());
    healthKit.isLocked = true;

    await expect(callStore(store, id)).rejects.toMatchObject({ code: 'locked' });
  });

  it('rejects getWorkout when the phone locks before the effort is read', async () => {
    const { healthKit, harness, store } = createTestStore();
    const id = addWatchWorkout(healthKit);
    harness.setCallInterceptor((callName, runCall) => {
      healthKit.isLocked = callName === 'getSamples';
      return runCall();
    });

    await expect(store.getWorkout(id)).rejects.toMatchObject({ code: 'locked' });
  });
});

describe('HealthKitStore.listWorkouts', () => {
  it('pages from the newest workout with toMs and limit', async () => {
    const { healthKit, store } = createTestStore();
    const [firstId, secondId, thirdId] = [0, 100, 200].map((startSec) =>
      addWatchWorkout(healthKit, buildRange(startSec, 3000)),
    );

    const firstPage = await store.listWorkouts({ limit: 2 });
    const secondPage = await store.listWorkouts({ limit: 2, toMs: firstPage[1].startMs - 1 });

    expect(firstPage.map(({ id }) => id)).toEqual([thirdId, secondId]);
    expect(secondPage.map(({ id }) => id)).toEqual([firstId]);
  });

  it('includes a workout that starts a fraction of a millisecond after toMs', async () => {
    const { healthKit, store } = createTestStore();
    addWatchWorkout(healthKit, { startMs: START_MS + 0.75 });

    const summaries = await store.listWorkouts({ fromMs: START_MS, toMs: START_MS });

    expect(summaries).toMatchObject([{ startMs: START_MS }]);
  });

  it('excludes a workout that began before fromMs and overlaps it', async () => {
    const { healthKit, store } = createTestStore();
    addWatchWorkout(healthKit);

    expect(await store.listWorkouts({ fromMs: START_MS + 1 })).toEqual([]);
  });

  it('resolves no workout for a limit of 0', async () => {
    const { healthKit, store } = createTestStore();
    addWatchWorkout(healthKit);

    expect(await store.listWorkouts({ limit: 0 })).toEqual([]);
  });

  it('does not take the HKExternalUUID of another app as a save id', async () => {
    const { healthKit, store } = createTestStore();
    addWatchWorkout(healthKit, { strings: { HKExternalUUID: 'save-1' } });

    expect(await store.listWorkouts({})).toMatchObject([{ saveId: null }]);
  });
});
