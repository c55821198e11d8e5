import { completeTask } from '@/utils/task';
import { listDroppedKinds } from '@/workout/edits/changeActivity';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { HealthStore } from '@/workout/store/healthStore';
import { buildContent, buildRange, buildSample, buildSeries } from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { CONTRACT_HARNESSES, readRecord } from './contractSetup';

const PUSH_SAMPLES = [buildSample(0, 1000, 700), buildSample(1000, 3000, 900)];
const WORKOUT = buildContent({
  activityType: 'wheelchair',
  series: { wheelchairPushes: buildSeries('wheelchairPushes', PUSH_SAMPLES) },
});

describe.each(CONTRACT_HARNESSES)('%s: wheelchair pushes', (_name, createHarness) => {
  let harness: StoreHarness;
  let store: HealthStore;

  beforeEach(() => {
    harness = createHarness();
    store = harness.createStore();
  });

  async function readOriginal() {
    return (await readRecord(store, await harness.seedForeignWorkout(WORKOUT))).content;
  }

  it("are in a copy of another app's workout", async () => {
    const { id } = await saveContent(store, await readOriginal());

    const { content } = await readRecord(store, id);

    expect(content.series.wheelchairPushes?.samples).toEqual(PUSH_SAMPLES);
  });

  it('follow a trim', async () => {
    const trimmed = completeTask(trimWorkout(await readOriginal(), buildRange(0, 2000)));

    const { id } = await saveContent(store, trimmed);

    expect((await readRecord(store, id)).content.totals.wheelchairPushes).toBe(1150);
  });

  it('are kept by a change of activity in HealthKit, and listed as dropped in Health Connect', async () => {
    const expectedKinds = { healthKit: [], healthConnect: ['wheelchairPushes'] };

    expect(listDroppedKinds(await readOriginal(), 'basketball', store.capabilities)).toEqual(
      expectedKinds[store.capabilities.platform],
    );
  });

  it('are deleted with their workout', async () => {
    const { id } = await saveContent(store, WORKOUT);

    await store.deleteWorkout(id);

    expect(harness.countNativeObjects()).toBe(0);
  });
});
