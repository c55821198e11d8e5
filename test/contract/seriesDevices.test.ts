import { completeTask } from '@/utils/task';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import type { PassthroughFields } from '@/workout/model/passthrough';
import { buildStoreServices, launchServices, readAllRecords } from '../builders/saveJobs';
import { buildContent, buildRange, buildSample, buildSeries } from '../builders/workouts';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { saveContent } from '../nativeFakes/saveContent';
import { readRecord } from './contractSetup';

function buildRun(passthrough: PassthroughFields) {
  const heartRate = buildSeries('heartRate', [
    buildSample(0, 0, 140),
    buildSample(2000, 2000, 150),
  ]);
  return buildContent({
    device: { name: null, manufacturer: 'Garmin', model: 'Forerunner 965' },
    series: { heartRate: { ...heartRate, passthrough } },
  });
}

describe.each([
  [
    'HealthKit',
    createHealthKitHarness,
    { manufacturer: 'Polar', model: 'H10', HKHeartRateSensorLocation: 1 },
  ],
  ['Health Connect', createHealthConnectHarness, { manufacturer: 'Polar', model: 'H10', type: 7 }],
])('%s: the chest strap of a heart rate', (_name, createHarness, strap) => {
  it('is in a trimmed copy of another app’s workout', async () => {
    const harness = createHarness();
    const store = harness.createStore();
    const { content } = await readRecord(store, await harness.seedForeignWorkout(buildRun(strap)));

    const { id } = await saveContent(
      store,
      completeTask(trimWorkout(content, buildRange(0, 1000))),
    );

    expect((await readRecord(store, id)).content.series.heartRate.passthrough).toEqual(strap);
  });

  it('comes back with a deleted workout', async () => {
    const store = createHarness().createStore();
    await saveContent(store, buildRun(strap));
    const { runner } = await launchServices(buildStoreServices(store));
    await runner.startJob({
      action: 'delete',
      outputs: [],
      originals: await readAllRecords(store),
    });
    const [{ jobId }] = await runner.listRestorePoints();

    await runner.startJob({ action: 'restore', jobId });

    expect((await readAllRecords(store))[0].content.series.heartRate.passthrough).toEqual(strap);
  });

  it('keeps only what it shares with the sensor of a joined workout', () => {
    const { capabilities } = createHarness().createStore();
    const later = completeTask(
      shiftWorkout(buildRun({ manufacturer: 'Polar', model: 'OH1' }), 3_000_000),
    );

    const joined = completeTask(joinWorkouts(buildRun(strap), later, 'running', capabilities));

    expect(joined.series.heartRate.passthrough).toEqual({ manufacturer: 'Polar' });
  });
});
