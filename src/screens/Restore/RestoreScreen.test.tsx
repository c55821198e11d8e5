import {
  buildShortRun,
  listDistances,
  replaceAllWorkouts,
  setUpReplace,
} from '@test/builders/saveJobs';
import { pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

/** Edits a run of 1,000 m to each of `distancesM` in turn, and opens Settings. */
async function openSettingsAfterEdits(distancesM: number[]) {
  const { services, device } = await setUpReplace();
  for (const distanceM of distancesM)
    await replaceAllWorkouts(services, [buildShortRun(distanceM)]);
  await renderApp(device);
  await pressButton('Settings');
  return services;
}

async function openRestoreAfterEdits(distancesM: number[]) {
  const services = await openSettingsAfterEdits(distancesM);
  await pressButton(/^Restore workouts/);
  return services;
}

describe('RestoreScreen', () => {
  it('says when there is nothing to restore', async () => {
    await openRestoreAfterEdits([]);

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('lists a replaced workout with the time left and its size', async () => {
    await openRestoreAfterEdits([2000]);

    expect(await screen.findByLabelText(/^Running, .* 1.00 km, 10:00/)).toBeOnTheScreen();
    expect(screen.getByText('30 days left · 1 KB')).toBeOnTheScreen();
  });

  it('brings the original back in place of the edit', async () => {
    const { healthStore } = await openRestoreAfterEdits([2000]);

    await pressButton('Restore');
    await pressButton('Restore now');

    await screen.findByText('Workout restored');
    expect(await listDistances(healthStore)).toEqual([1000]);
  });

  it('disables an older edit and says why', async () => {
    await openRestoreAfterEdits([2000, 3000]);

    expect(await screen.findByText(/^Restore the newer change first/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Restore' })[1]).toBeDisabled();
  });

  it('clears the list after a confirmation', async () => {
    await openRestoreAfterEdits([2000]);

    await pressButton('Clear');
    await pressButton('Clear list');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('loads on Retry after a storage failure', async () => {
    const { snapshotFiles } = await openSettingsAfterEdits([2000]);
    jest.spyOn(snapshotFiles, 'listDirectoryNames').mockRejectedValueOnce(new Error('EIO'));
    await pressButton(/^Restore workouts/);

    await pressButton('Retry');

    expect(await screen.findByLabelText(/^Running, .* 1.00 km, 10:00/)).toBeOnTheScreen();
  });
});
