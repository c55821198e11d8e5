import { SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutPart, WorkoutRecord } from '@/workout/model/workout';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { buildRecordedRun } from '../builders/workouts';
import { failNativeCall, recordNativeCalls } from '../nativeFakes/nativeCalls';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { CONTRACT_HARNESSES, readRecord } from './contractSetup';

const RUN = buildRecordedRun({ effortScore: 6 });

async function seedOwnRun(harness: StoreHarness): Promise<string> {
  return (await saveContent(harness.createStore(), RUN)).id;
}

/** Returns the parts that `record` neither holds nor marks as unreadable. */
function getAbsentParts({ content, unreadableParts }: WorkoutRecord): WorkoutPart[] {
  const parts: WorkoutPart[] = SAMPLED_METRIC_KINDS.filter((kind) => !content.series[kind]);
  if (content.route.length === 0) parts.push('route');
  if (content.effortScore === null) parts.push('effortScore');
  return parts.filter((part) => !unreadableParts[part]);
}

/** Returns null for a `failed` store error, and rethrows any other error. */
function ignoreFailedError(error: unknown): null {
  if (error instanceof HealthStoreError && error.code === 'failed') return null;
  throw error;
}

describe.each(CONTRACT_HARNESSES)('%s: a failure at each native call', (_name, createHarness) => {
  it.each([
    ['its own', seedOwnRun],
    ['another app’s', (harness: StoreHarness) => harness.seedForeignWorkout(RUN)],
  ])('never reads a part of %s workout as absent', async (_owner, seedRun) => {
    const harness = createHarness();
    const id = await seedRun(harness);
    const readRun = () => readRecord(harness.createStore(), id);
    const absentParts = getAbsentParts(await readRun());

    for (const callIndex of (await recordNativeCalls(harness, readRun)).keys()) {
      failNativeCall(harness, callIndex);
      const record = await readRun().catch(ignoreFailedError);

      expect(absentParts).toEqual(expect.arrayContaining(record ? getAbsentParts(record) : []));
    }
  });

  it('makes listWorkouts reject', async () => {
    const harness = createHarness();
    await seedOwnRun(harness);
    const listWorkouts = () => harness.createStore().listWorkouts({});

    for (const callIndex of (await recordNativeCalls(harness, listWorkouts)).keys()) {
      failNativeCall(harness, callIndex);

      await expect(listWorkouts()).rejects.toBeInstanceOf(HealthStoreError);
    }
  });

  it('leaves a partial write that listWorkouts finds and deleteWorkout removes', async () => {
    const probe = createHarness();

    for (const callIndex of (await recordNativeCalls(probe, () => seedOwnRun(probe))).keys()) {
      const harness = createHarness();
      failNativeCall(harness, callIndex);
      await expect(seedOwnRun(harness)).rejects.toBeInstanceOf(HealthStoreError);

      const store = harness.createStore();
      for (const { id } of await store.listWorkouts({})) await store.deleteWorkout(id);

      expect(harness.countNativeObjects()).toBe(0);
    }
  });

  it('leaves a partial delete that a second deleteWorkout completes', async () => {
    const probe = createHarness();
    const probeId = await seedOwnRun(probe);
    const callNames = await recordNativeCalls(probe, () =>
      probe.createStore().deleteWorkout(probeId),
    );

    for (const callIndex of callNames.keys()) {
      const harness = createHarness();
      const id = await seedOwnRun(harness);
      const deleteRun = () => harness.createStore().deleteWorkout(id);
      failNativeCall(harness, callIndex);
      await expect(deleteRun()).rejects.toBeInstanceOf(HealthStoreError);

      await deleteRun();

      expect(harness.countNativeObjects()).toBe(0);
    }
  });
});
