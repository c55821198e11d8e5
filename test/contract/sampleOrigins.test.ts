import { completeTask } from '@/utils/task';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { SampleOrigin } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { createMixedSeries } from '@/workout/series/sampleOrigins';
import type { HealthStore } from '@/workout/store/healthStore';
import { listSampleOrigins } from '../builders/sampleOrigins';
import { buildStoreServices, launchServices, readAllRecords } from '../builders/saveJobs';
import { buildContent, buildRange, buildSample } from '../builders/workouts';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { saveContent } from '../nativeFakes/saveContent';
import { readRecord } from './contractSetup';

/** A run with a heart rate every 500 s. Each of `origins` is that of one sample. */
function buildRun(origins: SampleOrigin[]) {
  const samples = origins.map((_origin, index) => buildSample(index * 500, index * 500, 140));
  const heartRate = completeTask(
    createMixedSeries({ kind: 'heartRate', samples }, (_sample, index) => origins[index]),
  );
  const device = { name: null, manufacturer: 'Garmin', model: 'Forerunner 965' };
  return buildContent({ device, series: { heartRate } });
}

describe.each([
  ['HealthKit', createHealthKitHarness, { HKHeartRateSensorLocation: 1 }],
  ['Health Connect', createHealthConnectHarness, { type: 7 }],
])('%s: the origin of each heart rate sample', (_name, createHarness, fields) => {
  const strap = { isManual: false, passthrough: { ...fields, model: 'H10' } };
  const armband = { isManual: false, passthrough: { ...fields, model: 'OH1' } };
  const watch = { isManual: false };
  const typed = { isManual: true };

  async function saveAndRead(store: HealthStore, content: WorkoutContent) {
    const { id } = await saveContent(store, content);
    return (await readRecord(store, id)).content;
  }

  it.each([
    ['one sensor', [strap, strap, strap, strap], [strap, strap, strap]],
    ['a strap that drops out', [strap, strap, watch, strap], [strap, watch, strap]],
    ['a strap that is trimmed away', [strap, watch, watch, watch], [watch, watch, watch]],
    ['an entered value', [watch, typed, armband, watch], [typed, armband, watch]],
  ])('is in a trimmed copy of another app’s workout with %s', async (_case, origins, expected) => {
    const harness = createHarness();
    const store = harness.createStore();
    const original = await readRecord(store, await harness.seedForeignWorkout(buildRun(origins)));
    const trimmed = completeTask(trimWorkout(original.content, buildRange(250, 3000)));

    const copy = await saveAndRead(store, trimmed);

    expect(listSampleOrigins(copy.series.heartRate)).toEqual(expected);
  });

  it('moves with the workout', async () => {
    const moved = completeTask(shiftWorkout(buildRun([watch, strap, watch]), 500_000));

    const copy = await saveAndRead(createHarness().createStore(), moved);

    expect(listSampleOrigins(copy.series.heartRate)).toEqual([watch, strap, watch]);
  });

  it('stays when workouts of two sensors are joined', async () => {
    const store = createHarness().createStore();
    const later = completeTask(shiftWorkout(buildRun([armband, watch]), 3_000_000));
    const joined = completeTask(
      joinWorkouts(buildRun([strap, strap]), later, 'running', store.capabilities),
    );

    const copy = await saveAndRead(store, joined);

    expect(listSampleOrigins(copy.series.heartRate)).toEqual([strap, strap, armband, watch]);
  });

  it('comes back with a deleted workout', async () => {
    const store = createHarness().createStore();
    await saveContent(store, buildRun([strap, armband, strap]));
    const { runner } = await launchServices(buildStoreServices(store));
    await runner.startJob({
      action: 'delete',
      outputs: [],
      originals: await readAllRecords(store),
    });
    const [{ jobId }] = await runner.listRestorePoints();

    await runner.startJob({ action: 'restore', jobId });

    const [{ content }] = await readAllRecords(store);
    expect(listSampleOrigins(content.series.heartRate)).toEqual([strap, armband, strap]);
  });
});
