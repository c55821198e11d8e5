import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildInstantSeries } from '@test/builders/repair';
import { buildContent, buildRange, buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { buildRunFile, importFile } from '@test/importFile';
import { getApplyButton, openRepairTool, pressRepairTool } from '@test/openRepairTool';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, pressControl, typeText } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function openWithGarminRun() {
  const healthStore = new InMemoryHealthStore();
  healthStore.seedWorkout(buildRecordedRun(), { source: GARMIN_SOURCE, needsRouteConsent: true });
  const content = buildContent({
    ...buildRange(0, 3600),
    activityType: 'treadmillRunning',
    totals: { energy: 650 },
    series: { power: buildInstantSeries('power', [240, 250]) },
  });
  await openRepairTool('Combine', content, { healthStore });
}

async function chooseRunFile(content) {
  const services = await openWorkoutDetail(content);
  await pressRepairTool('Combine');
  await importFile(services, buildRunFile(), 'Choose a file');
}

describe('CombineTool', () => {
  it('asks for the route of the other workout', async () => {
    await openWithGarminRun();

    expect(
      await screen.findByRole('radio', { name: 'Route from Garmin Connect, 10.00 km' }),
    ).toBeChecked();
  });

  it('previews a chosen source', async () => {
    await openWithGarminRun();
    await screen.findByLabelText('Energy: from 650 to 700 kcal');

    await pressControl('radio', 'Energy from Lapwright, 650 kcal');

    expect(await screen.findByLabelText('Energy: 650 kcal')).toBeOnTheScreen();
  });

  it('refuses an offset at which the recordings do not overlap', async () => {
    await openWithGarminRun();
    await pressButton('Adjust the clocks');

    await typeText('Seconds between the clocks', '3600');

    expect(screen.getByText(/the two recordings don’t overlap/)).toBeOnTheScreen();
    expect(getApplyButton()).toBeDisabled();
  });

  it('adds the heart rate of a file', async () => {
    await chooseRunFile(buildContent(buildRange(0, 1000)));
    await screen.findByLabelText('Avg heart rate: from None to 150 bpm');

    await pressButton('Apply');

    expect(await screen.findByLabelText('Average heart rate')).toHaveDisplayValue('150');
  });

  it('refuses a file of another time', async () => {
    await chooseRunFile(buildContent(buildRange(7200, 9000)));

    expect(await screen.findByText('This file is from another time.')).toBeOnTheScreen();
  });
});
