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

  it('returns the newest workouts up to the limit', async () => {
    await seedWorkouts([2, 0, 1]);

    expect(await listAgesInDays({ limit: 2 })).toEqual([0, 1]);
  });

  it('returns each workout of a long history once', async () => {
    const agesInDays = Array.from({ length: 130 }, (_, index) => index);
    await seedWorkouts(agesInDays);

    expect(await listAgesInDays({})).toEqual(agesInDays);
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
