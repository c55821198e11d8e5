import { completeTask, skipYield } from '@/utils/task';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { createLap } from '@/workout/model/laps';
import { listLegs } from '@/workout/model/legs';
import type { WorkoutContent } from '@/workout/model/workout';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import { buildStoreServices, launchServices, readAllRecords } from '../builders/saveJobs';
import { buildTriathlon } from '../builders/triathlon';
import { buildContent, buildRange, buildSample, buildSeries } from '../builders/workouts';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { saveContent } from '../nativeFakes/saveContent';
import { readRecord } from './contractSetup';

const SWIM = { sport: 'swim', ...buildRange(0, 600) };
const RIDE = { sport: 'ride', ...buildRange(720, 2160) };
const RUN = { sport: 'run', ...buildRange(2220, 3000) };

describe.each([
  ['HealthKit', createHealthKitHarness],
  ['Health Connect', createHealthConnectHarness],
])('%s: the legs of a triathlon', (_name, createHarness) => {
  async function listSavedLegs(content: WorkoutContent) {
    const store = createHarness().createStore();
    const { id } = await saveContent(store, content);
    return listLegs((await readRecord(store, id)).content);
  }

  it('are in a trimmed copy', async () => {
    const trimmed = completeTask(trimWorkout(buildTriathlon(), buildRange(0, 2700)));

    expect(await listSavedLegs(trimmed)).toEqual([
      SWIM,
      RIDE,
      { ...RUN, ...buildRange(2220, 2700) },
    ]);
  });

  it('give the listed workout its three sports', async () => {
    const store = createHarness().createStore();
    await saveContent(store, buildTriathlon());

    expect(await store.listWorkouts({})).toMatchObject([{ sportCount: 3 }]);
  });

  it('stay whole around a pause', async () => {
    const paused = buildTriathlon({ pauses: [buildRange(1000, 1100)] });

    expect(await listSavedLegs(paused)).toEqual([SWIM, RIDE, RUN]);
  });

  it('stay whole under the segments that a watch adds', async () => {
    const [swim, ride, run] = buildTriathlon().laps;
    const segment = createLap({ ...buildRange(2220, 2520), kind: 'segment' });

    const legs = await listSavedLegs(buildTriathlon({ laps: [swim, ride, segment, run] }));

    expect(legs).toEqual([SWIM, RIDE, RUN]);
  });

  it('gain a workout that is joined to them', async () => {
    const { capabilities } = createHarness().createStore();
    const ride = buildContent({ activityType: 'cycling', ...buildRange(3100, 4000) });
    const joined = completeTask(joinWorkouts(buildTriathlon(), ride, 'other', capabilities));

    expect((await listSavedLegs(joined)).at(3)).toEqual({
      sport: 'ride',
      ...buildRange(3100, 4000),
    });
  });

  it('keep the cadence of a ride that is joined to them', async () => {
    const store = createHarness().createStore();
    const samples = [buildSample(3200, 3200, 85)];
    const series = { cadence: buildSeries('cadence', samples) };
    const ride = buildContent({ activityType: 'cycling', ...buildRange(3100, 4000), series });
    const joined = completeTask(joinWorkouts(buildTriathlon(), ride, 'other', store.capabilities));

    const { id } = await saveContent(store, joined);

    expect((await readRecord(store, id)).content.series.rideCadence?.samples).toEqual(samples);
  });

  it('come back with a deleted workout', async () => {
    const store = createHarness().createStore();
    const { id } = await saveContent(store, buildTriathlon());
    const original = await readWorkoutRecord(store, id, skipYield);
    const { runner } = await launchServices(buildStoreServices(store));
    await runner.startJob({
      action: 'delete',
      outputs: [],
      originals: [original],
    });
    const [{ jobId }] = await runner.listRestorePoints();

    await runner.startJob({ action: 'restore', jobId });

    expect(listLegs((await readAllRecords(store))[0].content)).toEqual([SWIM, RIDE, RUN]);
  });
});
