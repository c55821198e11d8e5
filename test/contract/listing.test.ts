import type { HealthStore, WorkoutQuery } from '@/workout/store/healthStore';
import { buildContent, buildRange, buildRecordedRun, START_MS } from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { CONTRACT_HARNESSES } from './contractSetup';

const DAY_SEC = 86_400;
const DAY_MS = DAY_SEC * 1000;

describe.each(CONTRACT_HARNESSES)('%s: listWorkouts', (_name, createHarness) => {
  let harness: StoreHarness;
  let store: HealthStore;

  beforeEach(() => {
    harness = createHarness();
    store = harness.createStore();
  });

  async function seedWorkouts(agesInDays: number[]): Promise<void> {
    for (const ageInDays of agesInDays) {
      const startSec = -ageInDays * DAY_SEC;
      await harness.seedForeignWorkout(buildContent(buildRange(startSec, startSec + 3000)));
    }
  }

  async function listAgesInDays(query: WorkoutQuery): Promise<number[]> {
    const summaries = await store.listWorkouts(query);
    return summaries.map((summary) => (START_MS - summary.startMs) / DAY_MS);
  }

  it('returns nothing for an empty store', async () => {
    expect(await store.listWorkouts({})).toEqual([]);
  });

  it('returns the newest workout first', async () => {
    await seedWorkouts([2, 0, 1]);

    expect(await listAgesInDays({})).toEqual([0, 1, 2]);
  });

  it('returns the newest workouts up to the limit', async () => {
    await seedWorkouts([2, 0, 1]);

    expect(await listAgesInDays({ limit: 2 })).toEqual([0, 1]);
  });

  it('includes workouts that start exactly on either bound', async () => {
    await seedWorkouts([0, 1, 2, 3]);

    const query = { fromMs: START_MS - 2 * DAY_MS, toMs: START_MS - DAY_MS };

    expect(await listAgesInDays(query)).toEqual([1, 2]);
  });

  it('omits a workout that started before fromMs and ended after it', async () => {
    await seedWorkouts([0]);

    expect(await listAgesInDays({ fromMs: START_MS + 1000 })).toEqual([]);
  });

  it('returns each workout of a long history once', async () => {
    const agesInDays = Array.from({ length: 130 }, (_, index) => index);
    await seedWorkouts(agesInDays);

    expect(await listAgesInDays({})).toEqual(agesInDays);
  });

  it('summarizes a workout with its active time and distance', async () => {
    await saveContent(store, buildRecordedRun());

    expect(await store.listWorkouts({})).toMatchObject([
      { ...buildRange(0, 3600), activityType: 'running', durationSec: 3000, distanceM: 10_000 },
    ]);
  });

  it('identifies its own workout by save id after a restart', async () => {
    const { id, saveId } = await saveContent(store, buildRecordedRun());

    expect(await harness.createStore().listWorkouts({})).toMatchObject([
      { id, saveId, sourceName: 'Lapwright', sourceBundleId: store.ownSourceId },
    ]);
  });

  it('names the source of another app’s workout and gives it no save id', async () => {
    await harness.seedForeignWorkout(buildRecordedRun());

    expect(await store.listWorkouts({})).toMatchObject([
      { saveId: null, sourceName: 'Garmin Connect' },
    ]);
  });
});
