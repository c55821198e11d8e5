import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import ThrowingRouteMap from '@dev/fakes/ThrowingRouteMap';
import { buildRecordedRun } from '@test/builders/workouts';
import { pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('ErrorBoundary', () => {
  it('leads back to the list after a screen throws', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const healthStore = new InMemoryHealthStore();
    healthStore.seedWorkout(buildRecordedRun());
    await renderApp({ healthStore, RouteMap: ThrowingRouteMap });
    await pressButton(/^Running, Today/);

    await pressButton('Back to workouts');

    expect(await screen.findByRole('button', { name: /^Running, Today/ })).toBeOnTheScreen();
  });
});
