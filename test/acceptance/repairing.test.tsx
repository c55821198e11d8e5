import { screen } from '@testing-library/react-native';
import type { AppServices } from '@/context/appServices';
import { completeTask } from '@/utils/task';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { InMemoryHealthStore, OWN_SOURCE } from '@dev/fakes/InMemoryHealthStore';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { createProblemSeeds, type ProblemName } from '@dev/sampleData/problemWorkouts';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { buildProblemWorkout } from '../builders/repair';
import { readAllRecords } from '../builders/saveJobs';
import { wrapGpx } from '../builders/trackFiles';
import { NOW_MS } from '../builders/workouts';
import { importFile } from '../importFile';
import { pressRepairTool } from '../openRepairTool';
import { enterText, pressButton, renderApp } from '../renderApp';
import { repairAndRestore } from '../repairSteps';

/** Puts the sample problem in an empty store, and edits the workout whose row has `startTime`. */
async function editProblem(name: ProblemName, startTime: string) {
  const healthStore = new InMemoryHealthStore();
  for (const seed of createProblemSeeds(name, NOW_MS)) {
    healthStore.addSeed({ ...seed, needsRouteConsent: false });
  }
  const services = await renderApp({ healthStore });
  await pressButton(new RegExp(`, ${startTime}, `));
  await pressButton('Edit');
  return services;
}

async function pressApply() {
  await screen.findByRole('button', { name: 'Apply', disabled: false });
  await pressButton('Apply');
}

/** Saves the draft, and returns the app's own workouts, oldest first. */
async function saveDraft({ healthStore }: AppServices) {
  await pressButton('Save');
  await pressButton('Confirm');
  await screen.findByText(/^(Workouts?|Your .+ (is|are)) saved$/);
  return (await readAllRecords(healthStore)).filter(
    ({ summary }) => summary.sourceBundleId === OWN_SOURCE.sourceBundleId,
  );
}

/** Matches a record of `durationSec` whose distance is within 5 m of `distanceM`. */
function matchTotals(distanceM: number, durationSec: number) {
  return { summary: { distanceM: expect.closeTo(distanceM, -1), durationSec } };
}

/** Returns the distance, rounded to 10 m, and the active seconds. */
function getDistanceAndDuration(content: WorkoutContent) {
  return [Math.round(content.totals.distance! / 10) * 10, getActiveMs(content) / 1000];
}

describe('repairing, saving and restoring', () => {
  it('cuts off the drive after a run', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      [buildProblemWorkout('drive')],
      async () => {
        await pressButton(/^Running, /);
        await pressRepairTool('Trim');
        await pressButton('Cut there');
      },
    );

    expect(saved.map(getDistanceAndDuration)).toEqual([[6240, 1910]]);
    expect(restored).toEqual(originals);
  });

  it('removes the distance that GPS spikes added', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      [buildProblemWorkout('gpsSpikes')],
      async () => {
        await pressButton(/^Running, /);
        await pressRepairTool('Clean up');
      },
    );

    expect(saved[0].totals.distance).toBeCloseTo(8100, -2);
    expect(restored).toEqual(originals);
  });

  it('joins a run that was recorded in two parts', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      createProblemSeeds('twoParts', NOW_MS).map(createSeedContent),
      async () => {
        await pressButton(/, 9:20, /);
        await pressRepairTool('Join');
      },
    );

    expect(saved.map(getDistanceAndDuration)).toEqual([[10_400, 3328]]);
    expect(restored).toEqual(originals);
  });

  it('replaces a workout with the two parts of its split', async () => {
    const { originals, saved, restored } = await repairAndRestore(
      [buildProblemWorkout('missingElevationGain')],
      async () => {
        await pressButton(/^Running, /);
        await pressRepairTool('Split');
        await enterText('Split at', '40:00');
        await pressButton(/^Second part activity/);
        await pressButton('Walking');
      },
    );

    expect(saved.map((part) => [part.activityType, getActiveMs(part) / 1000])).toEqual([
      ['running', 2400],
      ['walking', 771],
    ]);
    expect(restored).toEqual(originals);
  });
});

describe('repairing the sample problems', () => {
  it('cuts off an idle tail', async () => {
    const services = await editProblem('idleTail', '18:21');

    await pressRepairTool('Trim');
    await pressButton('Cut there');
    await pressApply();

    expect(await saveDraft(services)).toMatchObject([matchTotals(5600, 1820)]);
  });

  it('removes heart rate and power spikes', async () => {
    const services = await editProblem('sensorFaults', '15:12');

    await pressRepairTool('Clean up');
    await pressApply();

    const [{ content }] = await saveDraft(services);
    const { heartRate, power } = completeTask(computeWorkoutStats(content));
    expect(heartRate?.max).toBeLessThan(170);
    expect(power?.max).toBeLessThan(400);
  });

  it('turns a long stop into a pause', async () => {
    const services = await editProblem('longStop', '16:47');

    await pressRepairTool('Clean up');
    await pressApply();

    expect(await saveDraft(services)).toMatchObject([matchTotals(38_200, 5239)]);
  });

  it('computes a missing elevation gain from the route', async () => {
    const services = await editProblem('missingElevationGain', '6:53');

    await pressButton('Get it from the route or a file');
    await pressButton(/from the route$/);

    const [{ content }] = await saveDraft(services);
    expect(content.totals.elevation).toBeCloseTo(220, -1);
  });

  it('takes missing altitudes from a file of the same course', async () => {
    const services = await editProblem('missingAltitudes', '10:48');
    const { route } = buildProblemWorkout('missingAltitudes');
    const elements = route.map(
      ({ lat, lon }, index) =>
        `<trkpt lat="${lat}" lon="${lon}"><ele>${400 + (100 * index) / route.length}</ele></trkpt>`,
    );
    const gpx = wrapGpx(`<trk><trkseg>${elements.join('')}</trkseg></trk>`);

    await pressButton('Get it from the route or a file');
    await importFile(
      services,
      createMemoryTrackFile('course.gpx', gpx),
      'Take altitudes from a file',
    );

    const [{ content }] = await saveDraft(services);
    expect(content.totals.elevation).toBeCloseTo(100, 0);
  });
});

describe('splitting', () => {
  it('saves a typed average and maximum with both parts', async () => {
    const services = await editProblem('missingAltitudes', '10:48');
    await enterText('Average heart rate', '110');
    await enterText('Maximum heart rate', '135');

    await pressRepairTool('Split');
    await pressApply();

    const records = await saveDraft(services);
    const stats = await Promise.all(
      records.map(({ content }) => completeTask(computeWorkoutStats(content))),
    );
    const expected = { heartRate: { avg: expect.closeTo(110), max: 135 } };
    expect(stats).toMatchObject([expected, expected]);
  });
});
