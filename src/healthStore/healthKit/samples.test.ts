import { buildContent, buildSample, buildSeries, START_MS } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { addWatchSample, addWatchWorkout } from '@test/nativeFakes/healthKit/watchData';

function createStoreWithWatchRun() {
  const testStore = createTestStore();
  return { ...testStore, workoutId: addWatchWorkout(testStore.healthKit) };
}

describe('HealthKitStore.getSeries', () => {
  it('returns every entry of a condensed series', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    const samples = [buildSample(0, 0, 120), buildSample(5, 20, 181), buildSample(25, 25, 150)];
    addWatchSample(healthKit, 'HeartRate', samples, { workoutId });

    expect(await store.getSeries(workoutId, 'heartRate')).toMatchObject({ samples });
  });

  it('finds the samples that another app did not associate with its workout', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    const samples = [buildSample(0, 60, 170)];
    addWatchSample(healthKit, 'StepCount', samples);

    expect(await store.getSeries(workoutId, 'steps')).toMatchObject({ samples });
  });

  it.each([
    ['total', 'steps', 'StepCount', 14_000],
    ['average', 'heartRate', 'HeartRate', 64],
  ] as const)('ignores an unassociated daily %s', async (_title, kind, typeName, value) => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    addWatchSample(healthKit, typeName, [buildSample(-28_800, 57_600, value)]);

    expect(await store.getSeries(workoutId, kind)).toBeNull();
  });

  it('prorates a short unassociated sample that crosses the start', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    addWatchSample(healthKit, 'StepCount', [buildSample(-450, 150, 800)]);

    const series = await store.getSeries(workoutId, 'steps');

    expect(series?.samples).toEqual([buildSample(0, 150, 200)]);
  });

  it('ignores unassociated samples from a different source', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    const source = { name: 'iPhone', bundleIdentifier: 'com.apple.health.2' };
    addWatchSample(healthKit, 'StepCount', [buildSample(0, 60, 170)], { source });

    expect(await store.getSeries(workoutId, 'steps')).toBeNull();
  });

  it.each([
    ['Watch7,5', [buildSample(60, 60, 150)]],
    [undefined, undefined],
  ])(
    'matches the heart rate of the Watch to an app that ran on %s',
    async (watchProductType, expected) => {
      const { healthKit, store } = createTestStore();
      const source = { name: 'Trail Tracker', bundleIdentifier: 'org.example.trail' };
      const workoutId = addWatchWorkout(healthKit, { source, watchProductType });
      addWatchSample(healthKit, 'HeartRate', [buildSample(60, 60, 150)], {
        watchProductType: 'Watch7,5',
      });

      expect((await store.getSeries(workoutId, 'heartRate'))?.samples).toEqual(expected);
    },
  );

  it('ignores unassociated samples when the workout has associated ones', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    const samples = [buildSample(0, 60, 10)];
    addWatchSample(healthKit, 'ActiveEnergyBurned', samples, { workoutId });
    addWatchSample(healthKit, 'ActiveEnergyBurned', [buildSample(0, 60, 4)]);

    expect(await store.getSeries(workoutId, 'energy')).toMatchObject({ samples });
  });

  it('ignores background steps during a ride', async () => {
    const { healthKit, store } = createTestStore();
    const workoutId = addWatchWorkout(healthKit, { activityType: 13 });
    addWatchSample(healthKit, 'StepCount', [buildSample(0, 60, 12)]);

    expect(await store.getSeries(workoutId, 'steps')).toBeNull();
  });

  it('never reads its own workout by date range', async () => {
    const { store, writeContent } = createTestStore();
    const heartRate = buildSeries('heartRate', [buildSample(10, 10, 140)]);
    await writeContent(buildContent({ series: { heartRate } }));
    const overlappingId = await writeContent(buildContent());

    expect(await store.getSeries(overlappingId, 'heartRate')).toBeNull();
  });

  it('returns associated samples outside the workout whole', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    const samples = [buildSample(-45, 15, 160), buildSample(3000, 3060, 170)];
    addWatchSample(healthKit, 'StepCount', samples, { workoutId });

    expect((await store.getSeries(workoutId, 'steps'))?.samples).toEqual(samples);
  });

  it('keeps the value of an unassociated rate that crosses the start', async () => {
    const { healthKit, store, workoutId } = createStoreWithWatchRun();
    addWatchSample(healthKit, 'HeartRate', [buildSample(-45, 15, 160)]);

    const series = await store.getSeries(workoutId, 'heartRate');

    expect(series?.samples).toEqual([buildSample(0, 15, 160)]);
  });

  it('reads a type that was never requested as absent from its own workout', async () => {
    const { healthKit, store, writeContent } = createTestStore();
    healthKit.permissions.set('HKQuantityTypeIdentifierBasalEnergyBurned', null);

    expect(await store.getSeries(await writeContent(buildContent()), 'restingEnergy')).toBeNull();
  });

  it('keeps the whole of a sample that shares fractional times with its workout', async () => {
    const { healthKit, store } = createTestStore();
    const range = { startMs: START_MS + 0.75, endMs: START_MS + 60_000.75 };
    const workoutId = addWatchWorkout(healthKit, range);
    addWatchSample(healthKit, 'StepCount', [{ ...range, value: 170 }], { workoutId });

    expect((await store.getSeries(workoutId, 'steps'))?.samples).toEqual([buildSample(0, 60, 170)]);
  });
});

describe('HealthKitStore.writeSamples', () => {
  it('writes 4,500 samples in three native calls', async () => {
    const { healthKit, harness, store, writeContent } = createTestStore();
    const id = await writeContent(buildContent());
    const samples = Array.from({ length: 4500 }, (_, index) =>
      buildSample(index / 2, index / 2, 140),
    );
    const storedCounts: number[] = [];
    harness.setCallInterceptor(async (callName, runCall) => {
      const result = await runCall();
      if (callName === 'addSamples') storedCounts.push(healthKit.samples.size);
      return result;
    });

    await store.writeSamples(id, buildSeries('heartRate', samples));

    expect(storedCounts).toEqual([2000, 4000, 4500]);
  });

  it('marks generated samples as entered by the user', async () => {
    const { healthKit, writeContent } = createTestStore();
    const heartRate = { ...buildSeries('heartRate', [buildSample(0, 0, 140)]), isManual: true };

    await writeContent(buildContent({ series: { heartRate } }));

    expect([...healthKit.samples]).toMatchObject([{ wasUserEntered: true }]);
  });
});
