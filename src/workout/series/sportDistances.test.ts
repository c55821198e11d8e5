import { reviewSave } from '@/presentation/saving/reviewSave';
import { completeTask, skipYield, type Task } from '@/utils/task';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { METRIC_FORMAT } from '@test/builders/formats';
import {
  buildContent,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import { addWatchTriathlon } from '@test/nativeFakes/healthKit/watchWorkouts';
import { saveContent } from '@test/nativeFakes/saveContent';
import { joinWorkouts } from '../edits/joinWorkouts';
import { mergeParts } from '../edits/mergeParts';
import { setTotal } from '../edits/setTotal';
import { splitWorkout } from '../edits/splitWorkout';
import { trimWorkout } from '../edits/trimWorkout';
import type { WorkoutContent } from '../model/workout';
import { readWorkoutRecord } from '../store/interpretRecord';
import { mergeSportDistances } from './sportDistances';

/** It has 50 m of swimming at 0 s, 500 m of cycling at 1,000 s and 200 m of running at 2,000 s. */
async function readTriathlon(overrides = {}) {
  const { healthKit, store } = createTestStore();
  const id = addWatchTriathlon(healthKit);
  Object.assign(healthKit.getWorkout(id), overrides);
  return readWorkoutRecord(store, id, skipYield);
}

async function saveAndRead(content: WorkoutContent) {
  const { store, readRecord } = createTestStore();
  return (await readRecord((await saveContent(store, content)).id)).content;
}

/** Resolves the stored total, and the sums of the swimming, cycling and running samples. */
async function saveDistances(edit: Task<WorkoutContent>) {
  const { totals } = await saveAndRead(completeTask(edit));
  return [totals.distance, totals.swimDistance, totals.rideDistance, totals.footDistance].map(
    (total = 0) => Number(total.toFixed(6)),
  );
}

describe('the sports of a triathlon in HealthKit', () => {
  it.each([
    [750, 900, [900, 60, 600, 240]],
    [750, 7500, [7500, 500, 5000, 2000]],
    [750, null, [0, 0, 0, 0]],
    [undefined, 900, [900, 60, 600, 240]],
  ])('follow a total of %p m that becomes %p', async (distanceM, total, expectedDistancesM) => {
    const { content } = await readTriathlon({ distanceM });

    expect(await saveDistances(setTotal(content, 'distance', total))).toEqual(expectedDistancesM);
  });

  it('stay as recorded where they are a small part of the total', async () => {
    const { content } = await readTriathlon({ distanceM: 15_000 });

    expect(await saveDistances(setTotal(content, 'distance', 16_000))).toEqual([
      16_000, 50, 500, 200,
    ]);
  });

  it('keep their fractions where their samples overlap', async () => {
    const stored = buildContent({
      activityType: 'other',
      totals: { distance: 700, rideDistance: 500, footDistance: 200 },
      series: {
        rideDistance: buildSeries('rideDistance', [buildSample(0, 2000, 500)]),
        footDistance: buildSeries('footDistance', [buildSample(1000, 3000, 200)]),
      },
    });
    const content = completeTask(mergeSportDistances(stored));

    expect(await saveDistances(setTotal(content, 'distance', 1400))).toEqual([1400, 0, 1000, 400]);
  });

  it('have speeds that follow the total', async () => {
    const { content } = await readTriathlon();

    const { series } = await saveAndRead(completeTask(setTotal(content, 'distance', 1125)));

    expect([series.rideSpeed.samples[0].value, series.runSpeed.samples[0].value]).toEqual([
      12, 4.5,
    ]);
  });

  it('give the total of a trim', async () => {
    const { content } = await readTriathlon();

    expect(await saveDistances(trimWorkout(content, buildRange(0, 1030)))).toEqual([
      300, 50, 250, 0,
    ]);
  });

  it('take an imported distance by its time', async () => {
    const { content } = await readTriathlon();
    const samples = [
      buildSample(0, 60, 50),
      buildSample(900, 960, 400),
      buildSample(1000, 1060, 500),
      buildSample(2000, 2060, 180),
    ];
    const track = buildContent({
      totals: { distance: 1130 },
      series: { distance: buildSeries('distance', samples) },
    });

    expect(await saveDistances(mergeParts(content, track, ['distance']))).toEqual([
      1130, 50, 900, 180,
    ]);
  });

  it('count a joined ride as cycling', async () => {
    const { content } = await readTriathlon();
    const ride = buildContent({
      ...buildRange(3000, 3600),
      activityType: 'cycling',
      totals: { distance: 4000 },
    });

    expect(await saveDistances(joinWorkouts(content, ride, 'other', IOS_CAPABILITIES))).toEqual([
      4750, 50, 4500, 200,
    ]);
  });

  it('keep the power of a joined ride', async () => {
    const { content } = await readTriathlon();
    const power = buildSeries('power', [buildSample(3000, 3600, 210)]);
    const ride = buildContent({
      ...buildRange(3000, 3600),
      activityType: 'cycling',
      series: { power },
    });

    const joined = completeTask(joinWorkouts(content, ride, 'other', IOS_CAPABILITIES));

    const { samples } = (await saveAndRead(joined)).series.ridePower;
    expect(samples.map(({ value }) => value)).toEqual([190, 210]);
  });

  it('become the distance, speed and power of a run that is split off', async () => {
    const { content } = await readTriathlon();

    const [, run] = completeTask(
      splitWorkout(content, START_MS + 2_000_000, ['other', 'running'], IOS_CAPABILITIES),
    );

    expect((await saveAndRead(run)).series).toMatchObject({
      distance: { samples: [buildSample(2000, 2060, 200)] },
      speed: { samples: [buildSample(2000, 2060, 3)] },
      power: { samples: [buildSample(2000, 2060, 240)] },
    });
  });

  it('are not named as lost distance samples', async () => {
    const original = await readTriathlon({ segmentActivityTypes: [82] });
    const changes = { outputs: [original.content], originals: [] };

    const review = await reviewSave(createTestStore().store, changes, METRIC_FORMAT, skipYield);

    expect(review.warnings).toEqual([]);
  });
});
