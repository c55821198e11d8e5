import { buildContent, buildRecordedRun, START_MS } from '@test/builders/workouts';
import { DENIED } from '@test/nativeFakes/healthKit/FakeHealthKit';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';

const WRITE_ONLY = { canRead: false, canShare: true };

describe('HealthKitStore access status', () => {
  it.each([
    ['notDetermined', { defaultPermission: null }],
    ['denied', { defaultPermission: DENIED }],
    ['unavailable', { isAvailable: false }],
  ])('reports the state %s', async (state, initialState) => {
    const { store } = createTestStore(initialState);

    expect(await store.getAccessStatus()).toMatchObject({ state });
  });

  it.each([
    ['cycling', ['power']],
    ['running', ['ridePower']],
  ] as const)('limits denied writes to the types that %s uses', async (type, deniedWrites) => {
    const { healthKit, store } = createTestStore();
    healthKit.permissions.set('HKQuantityTypeIdentifierCyclingPower', DENIED);

    expect(await store.getAccessStatus(type)).toMatchObject({ deniedWrites });
  });
});

describe('HealthKitStore.requestAccess', () => {
  it.each([16, 17, 18])('asks to write every type of iOS %i', async (iosMajorVersion) => {
    const { store } = createTestStore({ iosMajorVersion, defaultPermission: null });

    expect(await store.requestAccess()).toMatchObject({ state: 'granted', deniedWrites: [] });
  });

  it.each([16, 17, 18])('asks for every type that it reads on iOS %i', async (iosMajorVersion) => {
    const { store, harness, readRecord } = createTestStore({
      iosMajorVersion,
      defaultPermission: null,
    });
    const id = await harness.seedForeignWorkout(buildRecordedRun());

    await store.requestAccess();

    expect((await readRecord(id)).unreadableParts).toEqual({});
  });

  it('reports a denial, although the wrapper resolves true', async () => {
    const { store } = createTestStore({ defaultPermission: null, promptAnswer: DENIED });

    expect(await store.requestAccess()).toMatchObject({ state: 'denied' });
  });

  it('reports a device without HealthKit as unavailable', async () => {
    const { store } = createTestStore({ isAvailable: false });

    expect(await store.requestAccess()).toMatchObject({ state: 'unavailable' });
  });
});

describe('HealthKitStore without read access', () => {
  it('cannot report the denial', async () => {
    const { store } = createTestStore({ defaultPermission: WRITE_ONLY });

    expect(await store.getAccessStatus()).toMatchObject({ state: 'granted', deniedReads: [] });
  });

  it('lists only its own workouts', async () => {
    const { store, harness, writeContent } = createTestStore({ defaultPermission: WRITE_ONLY });
    await harness.seedForeignWorkout(buildContent());
    const id = await writeContent(buildContent());

    expect(await store.listWorkouts({})).toMatchObject([{ id }]);
  });

  it('finds no heart rate in the workout of another app', async () => {
    const { healthKit, store, harness } = createTestStore();
    healthKit.permissions.set('HKQuantityTypeIdentifierHeartRate', WRITE_ONLY);
    const id = await harness.seedForeignWorkout(buildRecordedRun());

    expect(await store.getSeries(id, 'heartRate')).toBeNull();
  });
});

describe('HealthKitStore without write access to effort', () => {
  it('rejects a workout with an effort score before it saves anything', async () => {
    const { healthKit, harness, writeContent } = createTestStore();
    healthKit.permissions.set('HKQuantityTypeIdentifierWorkoutEffortScore', DENIED);

    const write = writeContent(buildContent({ effortScore: 7 }));

    await expect(write).rejects.toMatchObject({ code: 'accessDenied' });
    expect(harness.countNativeObjects()).toBe(0);
  });
});

describe('HealthKitStore with limited history', () => {
  it('reports the limit', async () => {
    const { store } = createTestStore({ historyStartMs: START_MS });

    expect(await store.getAccessStatus()).toMatchObject({ isHistoryLimited: true });
  });

  it('saves a workout that starts at the limit', async () => {
    const { store, writeContent } = createTestStore({ historyStartMs: START_MS });

    const id = await writeContent(buildContent());

    expect(await store.listWorkouts({})).toMatchObject([{ id }]);
  });

  it('rejects an earlier workout before it saves anything', async () => {
    const { harness, writeContent } = createTestStore({ historyStartMs: START_MS + 1 });

    await expect(writeContent(buildContent())).rejects.toMatchObject({ code: 'accessDenied' });
    expect(harness.countNativeObjects()).toBe(0);
  });
});
