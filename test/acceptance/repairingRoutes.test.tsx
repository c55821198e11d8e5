import { screen } from '@testing-library/react-native';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { createCleanSeed, type ProblemName } from '@dev/sampleData/problemWorkouts';
import { SAMPLE_FILES } from '@dev/sampleData/sampleFiles';
import { createSeedContent } from '@dev/sampleData/workoutSeed';
import { analyzeContent } from '../builders/analysis';
import { buildProblemWorkout } from '../builders/repair';
import { readAllRecords } from '../builders/saveJobs';
import { buildRecordedRun, GARMIN_SOURCE, NOW_MS } from '../builders/workouts';
import { importFile } from '../importFile';
import { openRepairTool, pressRepairTool } from '../openRepairTool';
import { openWorkoutDetail } from '../openWorkoutDetail';
import { enterText, pressButton, pressControl } from '../renderApp';
import { applyAndSave, renderWithPlatformStore, restoreOriginal } from '../repairSteps';

const WEEK_MS = 7 * 86_400_000;

/** Opens the sample problem in the store of the platform under test. */
async function openProblem(name: ProblemName, rowText: string, otherWorkouts = []) {
  const services = await renderWithPlatformStore([buildProblemWorkout(name), ...otherWorkouts]);
  await pressButton(new RegExp(`^Running, .*${rowText}`));
  const readLatest = async () => (await readAllRecords(services.healthStore)).at(-1).content;
  return { services, readLatest, original: await readLatest() };
}

function listFirstSplitsSec(content, count: number) {
  return analyzeContent(content)
    .splits.segments.slice(0, count)
    .map(({ activeSec }) => activeSec.toFixed(2));
}

describe('repairing a route', () => {
  it('redraws a drift without a gesture, saves it and restores the original', async () => {
    const { original, readLatest } = await openProblem('gpsDrift', '54:47');

    await pressRepairTool('Fix a section');
    await enterText('From distance', '2.5');
    await pressControl('radio', 'Time');
    await enterText('To', '20:00');
    await pressControl('radio', 'Draw');
    await pressButton('Add a point');
    await pressButton('Move 50 m north');
    await applyAndSave();
    const fixed = await readLatest();
    await restoreOriginal();

    expect(fixed).toMatchObject({
      totals: { distance: expect.closeTo(9610, -2) },
      series: { heartRate: original.series.heartRate },
    });
    expect(await readLatest()).toEqual(original);
  });

  it('finishes a half marathon from its imported course, saves it and restores the original', async () => {
    const { services, original, readLatest } = await openProblem('deadBattery', '1:07:30');

    await pressButton('Edit');
    await importFile(
      services,
      createMemoryTrackFile('course.gpx', SAMPLE_FILES['half-marathon.gpx'](NOW_MS)),
    );
    await pressButton('Finish the route');
    await enterText('Finish time', '1:45:00');
    await applyAndSave();
    const finished = await readLatest();
    await restoreOriginal();

    expect(finished).toMatchObject({
      endMs: original.startMs + 6_300_000,
      totals: { distance: expect.closeTo(21_098, -1) },
    });
    expect(listFirstSplitsSec(finished, 15)).toEqual(listFirstSplitsSec(original, 15));
    expect(await readLatest()).toEqual(original);
  });

  it('takes the missing part from an earlier workout', async () => {
    const earlierRace = createSeedContent(createCleanSeed('deadBattery', NOW_MS - WEEK_MS));
    await openProblem('deadBattery', '1:07:30', [{ ...earlierRace, series: {} }]);

    await pressRepairTool('Finish the route');
    await pressButton('One of your workouts');
    await pressButton(/^Running, .* 21.10 km/);

    expect(await screen.findByLabelText('Distance: from 15.00 to 21.10 km')).toBeOnTheScreen();
  });

  it.each(['Fix a section', 'Finish the route'])(
    'says that %s needs a route that was refused',
    async (toolName) => {
      const seedOptions = { source: GARMIN_SOURCE, needsRouteConsent: true };
      const { healthStore } = await openWorkoutDetail(buildRecordedRun(), { seedOptions });
      jest.spyOn(healthStore, 'requestRouteConsent').mockResolvedValue(false);

      await pressRepairTool(toolName);

      expect(await screen.findByText('This tool needs the route')).toBeOnTheScreen();
    },
  );

  it('asks before closing discards a drawing', async () => {
    await openRepairTool('Finish the route');
    await pressButton('Draw it');
    await pressButton('Add a point');

    await pressButton('Close');

    expect(screen.getByText('Discard these changes?')).toBeOnTheScreen();
  });
});
