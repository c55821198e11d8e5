import { screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildInstantSeries } from '@test/builders/repair';
import { readAllRecords } from '@test/builders/saveJobs';
import { buildContent, buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { enterText, pickDateTime, pressButton, returnToForeground } from '@test/renderApp';

describe('loading a workout into the editor', () => {
  it('can be retried after a failure', async () => {
    const { healthStore } = await openWorkoutDetail();
    healthStore.injectFailure('getWorkout');
    await pressButton('Edit');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Distance')).toHaveDisplayValue('10');
  });

  it('shows the steps when access is off', async () => {
    const { healthStore } = await openWorkoutDetail();
    healthStore.setAccessStatus({ state: 'denied' });

    await pressButton('Edit');

    expect(await screen.findByText('Access to Apple Health is off')).toBeOnTheScreen();
  });

  it('names a part that could not be read', async () => {
    const { healthStore } = await openWorkoutDetail();
    healthStore.injectFailure('getRoute');

    await pressButton('Edit');

    expect(
      screen.getByText('The route couldn’t be read, so your copy won’t have it.'),
    ).toBeOnTheScreen();
  });

  it('reads a denied series on return from the system settings', async () => {
    const healthStore = new InMemoryHealthStore();
    healthStore.setAccessStatus({ deniedReads: ['heartRate'] });
    await openWorkoutDetail(buildRecordedRun(), { healthStore });
    await pressButton('Edit');

    healthStore.setAccessStatus({ deniedReads: [] });
    await returnToForeground();

    expect(screen.getByLabelText('Average heart rate')).toHaveDisplayValue('150');
  });

  it('saves a heart rate that synced while the editor was open', async () => {
    const { healthStore } = await openWorkoutDetail(buildContent());
    await pressButton('Edit');
    await enterText('Energy', '300');
    const heartRate = buildInstantSeries('heartRate', [140, 150]);
    await healthStore.writeSamples('workout-1', heartRate);

    await pressButton('Save');
    await pressButton('Confirm');

    const [saved] = await readAllRecords(healthStore);
    expect(saved.content).toMatchObject({ totals: { energy: 300 }, series: { heartRate } });
  });

  it('applies earlier edits to a route that is allowed later', async () => {
    const seedOptions = { source: GARMIN_SOURCE, needsRouteConsent: true };
    const { healthStore } = await openWorkoutDetail(buildRecordedRun(), { seedOptions });
    jest.spyOn(healthStore, 'requestRouteConsent').mockResolvedValueOnce(false);
    await pressButton('Edit');
    await pickDateTime(/^Start time/, 'time', '09:30');

    await pressButton('Allow');
    await pressButton('Save');
    await pressButton('Confirm');

    const [saved] = await healthStore.listWorkouts({});
    const [firstPoint] = await healthStore.getRoute(saved.id);
    expect(firstPoint.timeMs).toBe(Date.parse('2026-05-09T09:30:00+02:00'));
  });
});
