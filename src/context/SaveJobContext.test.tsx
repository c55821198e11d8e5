import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { listDistances, setUpReplace } from '@test/builders/saveJobs';
import { killJobAt } from '@test/killJobAt';
import { pressButton, renderApp, returnToForeground } from '@test/renderApp';

describe('SaveJobProvider', () => {
  it('undoes an interrupted save on launch, and says so', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'writeRoute');

    await renderApp(setup.device);

    expect(
      await screen.findByText(
        /^Saving your workout of 9 May 2026 was interrupted\. Lapwright has undone it/,
      ),
    ).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByRole('button', { name: /^Running, / })).toHaveAccessibleName(/1.00 km/);
  });

  it('finishes an interrupted save on return to the foreground, and says so', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'deleteWorkout');
    setup.store.injectFailure('deleteWorkout');
    await renderApp(setup.device);

    await returnToForeground();

    expect(await screen.findByText(/Lapwright has now finished it\.$/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(screen.getByRole('button', { name: /^Running, / })).toHaveAccessibleName(/2.00 km/);
  });

  it('lists a notice, and not the partial copy, while a rollback cannot be completed', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'writeRoute');
    setup.store.injectFailure('deleteWorkout');

    await renderApp(setup.device);

    expect(screen.getByText(/isn’t finished yet\.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Running, / })).toHaveAccessibleName(/1.00 km/);
  });

  it('leads to the restore point when neither version is whole', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'writeRoute');
    setup.store.deleteExternally('workout-1');
    await renderApp(setup.device);

    for (const name of ['Open Restore', 'Restore', 'Restore now']) await pressButton(name);

    expect(await listDistances(setup.store)).toEqual([1000]);
  });

  it('starts the app when its storage cannot be read', async () => {
    const storage = createMemoryStorage();
    const { getItem } = storage;
    storage.getItem = (key) =>
      key === 'lapwright.settings' ? getItem(key) : Promise.reject(new Error('EIO'));

    await renderApp({ storage });

    expect(await screen.findByText('No workouts found')).toBeOnTheScreen();
  });
});
