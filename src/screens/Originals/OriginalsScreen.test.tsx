import { screen } from '@testing-library/react-native';
import { buildShortRun, setUpReplace } from '@test/builders/saveJobs';
import { buildPoint, GARMIN_SOURCE } from '@test/builders/workouts';
import { pressButton, renderApp, returnToForeground } from '@test/renderApp';

/** Replaces Garmin Connect's run of 1 km with one of 2 km, and opens the list. */
async function renderAfterFix({ hasOlderRun = true } = {}) {
  const { store, device, runner, request } = await setUpReplace(GARMIN_SOURCE);
  const olderRun = buildShortRun(3000, -86_400, -85_800);
  if (hasOlderRun) store.seedWorkout(olderRun, { source: GARMIN_SOURCE });
  await runner.runJob(request);
  return { store, ...(await renderApp(device)) };
}

describe('the list after a fix', () => {
  it('leaves the original out of totals and suggestions', async () => {
    await renderAfterFix();

    expect(screen.getByLabelText(/Last 12 weeks: 20 min$/)).toBeOnTheScreen();
    expect(screen.queryByText(/may need a fix/)).not.toBeOnTheScreen();
  });

  it('opens the fixed copy from the row of the original', async () => {
    await renderAfterFix();

    await pressButton(/1.00 km.*Garmin Connect, Original$/);

    expect(await screen.findByLabelText('Distance: 2.00 km')).toBeOnTheScreen();
    expect(screen.getByText(/^This is your fixed copy\./)).toBeOnTheScreen();
  });
});

describe('OriginalsScreen', () => {
  it('ticks an original off on return from the health app', async () => {
    const { store } = await renderAfterFix();
    await pressButton('1 original to remove');

    store.deleteExternally('workout-1');
    await returnToForeground();

    expect(await screen.findByLabelText('Today, 7:30, Removed, 1.00 km')).toBeOnTheScreen();
  });

  it('warns of a recording past the end of the original, and does not vouch for the copy', async () => {
    const { store } = await renderAfterFix();
    await store.writeRoute('workout-1', [buildPoint(0, 0), buildPoint(1200, 2000)]);

    await pressButton('1 original to remove');

    expect(await screen.findByText(/^Only the original has the 10:00 that/)).toBeOnTheScreen();
    expect(screen.queryByText(/^The copy has its/)).not.toBeOnTheScreen();
  });

  it('lets the athlete say that an original is gone when the store cannot tell', async () => {
    const { store } = await renderAfterFix({ hasOlderRun: false });
    await pressButton('1 original to remove');
    store.deleteExternally('workout-1');
    await returnToForeground();

    await pressButton('I removed it');

    expect(screen.getByRole('heading', { name: 'All removed' })).toBeOnTheScreen();
  });

  it('stops asking for the removal when the athlete has deleted the copy instead', async () => {
    const { store } = await renderAfterFix();
    await pressButton('1 original to remove');

    store.deleteExternally('workout-3');
    await returnToForeground();

    expect(screen.getByRole('heading', { name: 'No originals to remove' })).toBeOnTheScreen();
  });

  it('counts both after Keep both, and does not call them duplicates', async () => {
    await renderAfterFix();
    await pressButton('1 original to remove');

    for (const name of ['Keep both', 'Keep both', 'Back to workouts']) await pressButton(name);

    expect(screen.getByLabelText(/Last 12 weeks: 30 min$/)).toBeOnTheScreen();
    expect(screen.queryByText(/may need a fix/)).not.toBeOnTheScreen();
  });
});
