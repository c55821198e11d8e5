import { buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, returnToForeground } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

async function openDeleteDialog(seedOptions = {}) {
  const { healthStore } = await openWorkoutDetail(buildRecordedRun(), { seedOptions });
  await pressButton(/^More/);
  await pressButton('Delete workout');
  return healthStore;
}

describe('DeleteWorkoutDialog', () => {
  it('deletes our workout and returns to the list', async () => {
    await openDeleteDialog();

    await pressButton('Delete');

    expect(await screen.findByText('Workout deleted')).toBeOnTheScreen();
    expect(await screen.findByText('No workouts found')).toBeOnTheScreen();
  });

  it('removes the row before the store has listed its workouts again', async () => {
    const healthStore = await openDeleteDialog();
    const listWorkouts = healthStore.listWorkouts.bind(healthStore);
    // Only the history reads in pages.
    healthStore.listWorkouts = (query) =>
      query.limit ? new Promise(() => undefined) : listWorkouts(query);

    await pressButton('Delete');

    expect(await screen.findByText('No workouts found')).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    const healthStore = await openDeleteDialog();

    await pressButton('Cancel');

    expect(await healthStore.listWorkouts({})).toHaveLength(1);
  });

  it('completes a failed delete on Retry', async () => {
    const healthStore = await openDeleteDialog();
    healthStore.injectFailure('deleteWorkout');
    await pressButton('Delete');
    await screen.findByText('Your workout isn’t deleted yet');

    await pressButton('Retry');

    expect(await screen.findByText('No workouts found')).toBeOnTheScreen();
  });

  it('stops when a restore could not bring all of the workout back', async () => {
    await openDeleteDialog({ needsRouteConsent: true });

    await pressButton('Delete');

    expect(await screen.findByText(/^The workout’s route couldn’t be read/)).toBeOnTheScreen();
  });

  it('says where to remove a foreign workout, and offers no Delete', async () => {
    await openDeleteDialog({ source: GARMIN_SOURCE });

    expect(screen.getByText(/the Garmin Connect icon at 7:30 on 9 May 2026/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('leads back to the list once a foreign workout is removed in the health app', async () => {
    const healthStore = await openDeleteDialog({ source: GARMIN_SOURCE });
    jest.spyOn(healthStore, 'listWorkouts').mockResolvedValue([]);
    await returnToForeground();

    await pressButton('Back to workouts');

    expect(await screen.findByText('No workouts found')).toBeOnTheScreen();
  });
});
