import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { seedDailyRuns, seedPastRun } from '@test/builders/history';
import { GARMIN_SOURCE } from '@test/builders/workouts';
import { pressButton, renderApp, returnToForeground } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

/** Seeds the same run from this app and from Garmin Connect, and opens the pair. */
async function openDuplicates(healthStore = new InMemoryHealthStore()) {
  const ownId = seedPastRun(healthStore, 100, { totals: { distance: 9900 } });
  const garminId = seedPastRun(healthStore, 100, { source: GARMIN_SOURCE });
  await renderApp({ healthStore });
  await pressButton('2 workouts may need a fix');
  await pressButton('Compare');
  return { healthStore, ownId, garminId };
}

describe('DuplicatesScreen', () => {
  it('shows the values of both workouts side by side', async () => {
    await openDuplicates();

    expect(await screen.findByLabelText('Distance: 10.00 km and 9.90 km')).toBeOnTheScreen();
  });

  it('deletes the copy that this app saved', async () => {
    const { healthStore, garminId } = await openDuplicates();

    await pressButton('Lapwright: Remove this one');
    await pressButton('Delete');

    expect(await healthStore.listWorkouts({})).toMatchObject([{ id: garminId }]);
  });

  it('gives the steps to remove the copy of another app', async () => {
    await openDuplicates();

    await pressButton('Garmin Connect: Remove this one');

    expect(screen.getByText(/under Browse → Workouts/)).toBeOnTheScreen();
  });

  it('dismisses the suggestion on Keep both', async () => {
    await openDuplicates();

    await pressButton('Keep both');

    expect(screen.getByRole('heading', { name: 'Nothing to fix' })).toBeOnTheScreen();
  });

  it('notices that an old copy was removed in the health app', async () => {
    const healthStore = new InMemoryHealthStore();
    seedDailyRuns(healthStore, 60);
    const { ownId } = await openDuplicates(healthStore);
    await healthStore.deleteWorkout(ownId);

    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'Duplicate removed' })).toBeOnTheScreen();
  });

  it('loads both workouts on Retry after a failure', async () => {
    const healthStore = new InMemoryHealthStore();
    healthStore.injectFailure('getWorkout');
    await openDuplicates(healthStore);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Keep both' })).toBeOnTheScreen();
  });
});
