import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import type { AccessStatus } from '@/workout/store/healthStore';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { seedDailyRuns, seedPastRun } from '@test/builders/history';
import { buildRecordedRun, GARMIN_SOURCE, NOW_MS } from '@test/builders/workouts';
import { flushPromises, pressButton, renderApp, returnToForeground } from '@test/renderApp';

const YESTERDAY_ROW = { name: /^Running, Yesterday/ };

function createStore(runCount: number) {
  const healthStore = new InMemoryHealthStore();
  seedDailyRuns(healthStore, runCount);
  return healthStore;
}

describe('WorkoutListScreen', () => {
  it('shows the activity, date, distance, duration, pace and source of a workout', async () => {
    const healthStore = new InMemoryHealthStore();
    healthStore.seedWorkout(buildRecordedRun(), { source: GARMIN_SOURCE });

    await renderApp({ healthStore });

    const name = 'Running, Today, 7:30, 10.00 km, 50:00, 5:00 /km, Garmin Connect';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('heads a month with its name and time', async () => {
    await renderApp({ healthStore: createStore(9) });

    expect(screen.getByRole('heading', { name: 'May' })).toBeOnTheScreen();
    expect(screen.getByText('6 h 40 min')).toBeOnTheScreen();
  });

  it('shows a skeleton until the first page arrives', async () => {
    const healthStore = createStore(1);
    jest.spyOn(healthStore, 'listWorkouts').mockReturnValue(new Promise(() => undefined));

    await renderApp({ healthStore });

    expect(screen.getByRole('progressbar', { name: 'Loading workouts' })).toBeOnTheScreen();
  });

  it('hints at read access when Apple Health returns nothing', async () => {
    await renderApp();

    expect(screen.getByText(/^Missing workouts\?/)).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    const healthStore = createStore(1);
    healthStore.injectFailure('listWorkouts');
    await renderApp({ healthStore });

    await pressButton('Retry');

    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('loads the list when only the access check fails', async () => {
    const healthStore = createStore(1);
    healthStore.injectFailure('getAccessStatus');

    await renderApp({ healthStore });

    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('keeps the rows and says that they are incomplete when a later page fails', async () => {
    const healthStore = createStore(60);
    const firstPage = await healthStore.listWorkouts({ limit: 50 });
    jest
      .spyOn(healthStore, 'listWorkouts')
      .mockResolvedValueOnce(firstPage)
      .mockRejectedValueOnce(new HealthStoreError('quotaExceeded', 'API call quota exceeded'));

    await renderApp({ healthStore });

    expect(screen.getByText(/^Some workouts didn’t load\. .* is limiting/)).toBeOnTheScreen();
    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('lists a new workout after a pull to refresh', async () => {
    const healthStore = createStore(0);
    await renderApp({ healthStore });
    seedPastRun(healthStore, 1);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushPromises();

    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('lists a new workout on return to the foreground', async () => {
    const healthStore = createStore(0);
    await renderApp({ healthStore });
    seedPastRun(healthStore, 1);

    await returnToForeground();

    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('updates relative dates on return to the foreground a day later', async () => {
    const healthStore = createStore(0);
    seedPastRun(healthStore, 0);
    const getNowMs = jest.fn(() => NOW_MS);
    await renderApp({ healthStore, getNowMs });
    getNowMs.mockReturnValue(NOW_MS + 86_400_000);

    await returnToForeground();

    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('replaces the rows with the denied banner when access was revoked', async () => {
    const healthStore = createStore(1);
    await renderApp({ healthStore });
    healthStore.setAccessStatus({ state: 'denied' });

    await returnToForeground();

    expect(screen.getByText('Access to Apple Health is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', YESTERDAY_ROW)).toBeNull();
  });

  it('lists the workouts on return from the settings that granted access', async () => {
    const healthStore = createStore(1);
    healthStore.setAccessStatus({ state: 'denied' });
    await renderApp({ healthStore });
    healthStore.setAccessStatus({ state: 'granted' });

    await returnToForeground();

    expect(screen.getByRole('button', YESTERDAY_ROW)).toBeOnTheScreen();
  });

  it('opens the access settings from the denied banner', async () => {
    const healthStore = createStore(0);
    healthStore.setAccessStatus({ state: 'denied' });
    const { links } = await renderApp({ healthStore });

    await pressButton('Open settings');

    expect(links.openHealthAccess).toHaveBeenCalledTimes(1);
  });

  it.each<[Partial<AccessStatus>, string | RegExp]>([
    [{ state: 'unavailable' }, 'Health Connect isn’t available'],
    [{ state: 'updateRequired' }, 'Health Connect is missing or out of date'],
    [{ isHistoryLimited: true }, /^Older workouts are hidden/],
  ])('explains the Health Connect status %j', async (accessStatus, expectedText) => {
    const capabilities = createHealthConnectCapabilities(34);
    const healthStore = new InMemoryHealthStore({ capabilities });
    seedPastRun(healthStore, 1);
    healthStore.setAccessStatus(accessStatus);

    await renderApp({ healthStore });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
