import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { seedPastRun } from '@test/builders/history';
import { GARMIN_SOURCE } from '@test/builders/workouts';
import { enterText, pressButton, pressControl, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('browsing', () => {
  it('check 1: a fresh install shows the intro, and denying access shows the steps', async () => {
    const healthStore = new InMemoryHealthStore({ answerPrompt: async () => false });
    healthStore.setAccessStatus({ state: 'notDetermined' });
    await renderApp({ healthStore, settings: null });
    expect(await screen.findByText('What it reads')).toBeOnTheScreen();

    await pressButton('Grant access');

    expect(await screen.findByText('Access to Apple Health is off')).toBeOnTheScreen();
    expect(screen.getByText('Under Privacy, tap Apps, then Lapwright.')).toBeOnTheScreen();
  });

  it('check 2: an empty store shows the empty state with a create button', async () => {
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'No workouts found' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create workout' })).toBeOnTheScreen();
  });

  it('check 10: filtering by one source and 10 km or more lists only the matching rows', async () => {
    const healthStore = new InMemoryHealthStore();
    seedPastRun(healthStore, 1, { source: GARMIN_SOURCE, totals: { distance: 10_000 } });
    seedPastRun(healthStore, 2, { source: GARMIN_SOURCE, totals: { distance: 9900 } });
    seedPastRun(healthStore, 3, { totals: { distance: 12_000 } });
    await renderApp({ healthStore });

    await pressButton('Filter');
    await pressControl('checkbox', 'Garmin Connect');
    await enterText('Minimum distance', '10');
    await pressButton('Show 1 workout');

    expect(screen.getByRole('button', { name: /^Running, / })).toHaveAccessibleName(
      'Running, Yesterday, 7:30, 10.00 km, 50:00, 5:00 /km, Garmin Connect',
    );
  });
});
