import { verifyWorkout } from '@/saveJob/verifyWorkout';
import { completeTask } from '@/utils/task';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
} from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { CONTRACT_HARNESSES, readRecord } from './contractSetup';

/** Has the start and the end of `buildRecordedRun`, and different values. */
function buildSimultaneousRun(): WorkoutContent {
  return buildContent({
    ...buildRange(0, 3600),
    effortScore: 3,
    totals: { distance: 7000 },
    series: { heartRate: buildSeries('heartRate', [buildSample(0, 0, 99)]) },
    route: [buildPoint(0, 500), buildPoint(30, 600)],
  });
}

describe.each(CONTRACT_HARNESSES)('%s', (_name, createHarness) => {
  let harness: StoreHarness;
  let store: HealthStore;

  beforeEach(() => {
    harness = createHarness();
    store = harness.createStore();
  });

  describe('two own workouts with identical times', () => {
    it('reads each with only its own data', async () => {
      const first = await saveContent(store, buildRecordedRun());
      const second = await saveContent(store, buildSimultaneousRun());

      expect((await readRecord(store, first.id)).content).toEqual(first.written);
      expect((await readRecord(store, second.id)).content).toEqual(second.written);
    });

    it('lists each with its own distance', async () => {
      const first = await saveContent(store, buildRecordedRun());
      const second = await saveContent(store, buildSimultaneousRun());

      const summaries = await store.listWorkouts({});

      expect(Object.fromEntries(summaries.map(({ id, distanceM }) => [id, distanceM]))).toEqual({
        [first.id]: 10_000,
        [second.id]: 7000,
      });
    });
  });

  describe('deleteWorkout', () => {
    it.each(['running', 'cycling'] as const)(
      'leaves no native object of a %s workout after a restart',
      async (activityType) => {
        const run = buildRecordedRun({ activityType, effortScore: 6 });
        const series = {
          ...run.series,
          cadence: buildSeries('cadence', [buildSample(0, 0, 88)]),
          speed: buildSeries('speed', [buildSample(60, 60, 3.5)]),
          power: buildSeries('power', [buildSample(3600, 3600, 240)]),
        };
        const { id } = await saveContent(store, { ...run, series });

        await harness.createStore().deleteWorkout(id);

        expect(harness.countNativeObjects()).toBe(0);
      },
    );
  });

  describe('another app’s workout', () => {
    it('is read with its totals, samples, pauses and route', async () => {
      const run = buildRecordedRun();

      const { content } = await readRecord(store, await harness.seedForeignWorkout(run));

      expect(content).toMatchObject({ totals: run.totals, series: run.series, pauses: run.pauses });
      expect(content.route).toHaveLength(102);
    });

    it('is read with a total beside its parts counted once', async () => {
      const parts = [buildSample(0, 600, 1000), buildSample(600, 1200, 3000)];
      const steps = buildSeries('steps', [buildSample(0, 3000, 4000), ...parts]);
      const id = await harness.seedForeignWorkout(buildContent({ series: { steps } }));

      const { content } = await readRecord(store, id);

      expect([content.totals.steps, content.series.steps?.samples]).toEqual([4000, parts]);
    });

    it('keeps a total beside per-minute records when its idle half is trimmed', async () => {
      const minutes = Array.from({ length: 25 }, (_, minute) =>
        buildSample(minute * 60, minute * 60 + 60, 400),
      );
      const distance = buildSeries('distance', [buildSample(0, 3000, 10_000), ...minutes]);
      // Only HealthKit has a total on the workout itself.
      const totals = store.capabilities.platform === 'healthKit' ? { distance: 10_000 } : {};
      const id = await harness.seedForeignWorkout(buildContent({ totals, series: { distance } }));
      const { content } = await readRecord(store, id);

      const copy = await saveContent(
        store,
        completeTask(trimWorkout(content, buildRange(0, 1500))),
      );

      expect((await readRecord(store, copy.id)).content.totals.distance).toBeCloseTo(10_000);
    });

    it('is copied and verified with a negative elevation total', async () => {
      const originalId = await harness.seedForeignWorkout(
        buildContent({ totals: { elevation: -12 } }),
      );
      const { id, written } = await saveContent(
        store,
        (await readRecord(store, originalId)).content,
      );

      const isVerified = await verifyWorkout(store, await readRecord(store, id), written);

      expect([written.totals, isVerified]).toEqual([{ elevation: -12 }, true]);
    });

    it('is refused by deleteWorkout with notOwner, and stays whole', async () => {
      const id = await harness.seedForeignWorkout(buildRecordedRun());
      const recordBefore = await readRecord(store, id);

      await expect(store.deleteWorkout(id)).rejects.toMatchObject({ code: 'notOwner' });

      expect(await readRecord(store, id)).toEqual(recordBefore);
    });

    it('is read without the samples of an own workout at the same time', async () => {
      const id = await harness.seedForeignWorkout(buildSimultaneousRun());
      const recordBefore = await readRecord(store, id);

      await saveContent(store, buildRecordedRun());

      expect(await readRecord(store, id)).toEqual(recordBefore);
    });

    it('stays whole when its copy is deleted', async () => {
      const id = await harness.seedForeignWorkout(buildRecordedRun());
      const recordBefore = await readRecord(store, id);
      const copy = await saveContent(store, recordBefore.content);

      await store.deleteWorkout(copy.id);

      expect(await readRecord(store, id)).toEqual(recordBefore);
    });
  });
});
