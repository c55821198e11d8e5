import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { seedPastRun } from '@test/builders/history';
import { pressButton, renderApp, returnToForeground } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function createUndecidedStore() {
  const healthStore = new InMemoryHealthStore();
  healthStore.setAccessStatus({ state: 'notDetermined' });
  seedPastRun(healthStore, 0);
  return healthStore;
}

describe('PermissionIntroScreen', () => {
  it('lists the workouts once access is granted', async () => {
    await renderApp({ healthStore: createUndecidedStore(), settings: null });

    await pressButton('Grant access');

    expect(await screen.findByRole('button', { name: /^Running, Today/ })).toBeOnTheScreen();
  });

  it('reads no workout before access is requested', async () => {
    const healthStore = createUndecidedStore();
    const listWorkouts = jest.spyOn(healthStore, 'listWorkouts');

    await renderApp({ healthStore });
    await returnToForeground();

    expect(listWorkouts).not.toHaveBeenCalled();
  });

  it('appears again when the settings were restored without the access', async () => {
    await renderApp({ healthStore: createUndecidedStore(), settings: { permissionAsked: true } });

    expect(await screen.findByRole('button', { name: 'Grant access' })).toBeOnTheScreen();
  });

  it('does not appear on the launch after the request', async () => {
    const services = await renderApp({ healthStore: createUndecidedStore(), settings: null });
    await pressButton('Grant access');
    screen.unmount();

    await renderApp({ ...services, settings: null });

    expect(await screen.findByRole('heading', { name: 'Workouts' })).toBeOnTheScreen();
  });

  it('says so when the request fails', async () => {
    const healthStore = createUndecidedStore();
    healthStore.injectFailure('requestAccess');
    await renderApp({ healthStore, settings: null });

    await pressButton('Grant access');

    expect(
      screen.getByText('Apple Health didn’t finish the request. Try again.'),
    ).toBeOnTheScreen();
  });
});
