import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { seedDailyRuns, seedPastRun } from '@test/builders/history';
import { pickDateTime, pressButton, pressControl, renderApp, typeText } from '@test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import type { Settings } from '@/types/settings';

/** Renders a 10 km run on 8 May, a 40 km ride on 7 May and a 4 km walk on 30 March. */
function renderHistory(settings: Partial<Settings> = {}) {
  const healthStore = new InMemoryHealthStore();
  seedPastRun(healthStore, 1);
  seedPastRun(healthStore, 2, { activityType: 'cycling', totals: { distance: 40_000 } });
  seedPastRun(healthStore, 40, { activityType: 'walking', totals: { distance: 4000 } });
  return renderApp({ healthStore, settings });
}

async function searchWorkouts(searchText: string) {
  await typeText('Search workouts', searchText);
  await screen.findAllByText(/ of \d+ workouts$|^No workouts found$/);
}

function getListedActivities() {
  const rows = screen.queryAllByRole('button', { name: /, Lapwright$/ });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

describe('the search field', () => {
  it('narrows the list as the athlete types', async () => {
    await renderHistory();

    await searchWorkouts('over 5 km');

    expect(getListedActivities()).toEqual(['Running', 'Cycling']);
  });

  it('shows how the text was understood', async () => {
    await renderHistory();

    await searchWorkouts('walk over 5k');

    expect(screen.getByLabelText('Searching for: Walking; Over 5 km')).toBeOnTheScreen();
  });

  it('finds a workout beyond the first page', async () => {
    const healthStore = new InMemoryHealthStore();
    seedDailyRuns(healthStore, 200);
    seedPastRun(healthStore, 300, { activityType: 'hiking' });
    await renderApp({ healthStore });

    await searchWorkouts('hike');

    expect(getListedActivities()).toEqual(['Hiking']);
  });

  it('offers the whole list again when nothing matches', async () => {
    await renderHistory();
    await searchWorkouts('curling');

    await pressButton('Show all workouts');

    await waitFor(() => expect(getListedActivities()).toEqual(['Running', 'Cycling', 'Walking']));
  });
});

describe('the filter sheet', () => {
  it('counts only the workouts that also match the search text', async () => {
    await renderHistory();
    await searchWorkouts('may');
    await pressButton('Filter');

    await typeText('Maximum distance', '20');

    expect(screen.getByRole('button', { name: 'Show 1 workout' })).toBeOnTheScreen();
  });

  it('reads distances in miles for imperial units', async () => {
    await renderHistory({ units: 'imperial' });
    await pressButton('Filter');

    await typeText('Minimum distance', '7');
    await pressButton(/^Show/);

    expect(getListedActivities()).toEqual(['Cycling']);
  });

  it('blocks a maximum below the minimum with an error', async () => {
    await renderHistory();
    await pressButton('Filter');

    await typeText('Minimum duration', '60');
    await typeText('Maximum duration', '30');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 60 min or more.');
    expect(screen.getByRole('button', { name: /^Show/ })).toBeDisabled();
  });

  it('keeps the applied range when it is closed with an invalid maximum', async () => {
    await renderHistory();
    await pressButton('Filter');
    await typeText('Minimum distance', '20');
    await pressButton(/^Show/);
    await pressButton('Filter');

    await typeText('Maximum distance', '5');
    await pressButton('Close');

    await waitFor(() => expect(getListedActivities()).toEqual(['Cycling']));
  });

  it('moves the first day along when the last day is set before it', async () => {
    await renderHistory();
    await pressButton('Filter');
    await pressControl('checkbox', 'Choose dates');

    await pickDateTime(/^Last day/, 'date', '2026-03-30');
    await pressButton(/^Show/);

    expect(getListedActivities()).toEqual(['Walking']);
  });

  it('clears choices and typed bounds on Reset', async () => {
    await renderHistory();
    await pressButton('Filter');
    await pressControl('checkbox', 'Last 30 days');
    await typeText('Minimum distance', '20');

    await pressButton('Reset');

    expect(screen.getByRole('button', { name: 'Show 3 workouts' })).toBeOnTheScreen();
  });

  it('leaves a chip that removes one condition', async () => {
    await renderHistory();
    await pressButton('Filter');
    await pressControl('checkbox', 'Running');
    await pressControl('checkbox', 'Last 30 days');
    await pressButton('Show 1 workout');

    await pressControl('checkbox', 'Filter: Running');

    expect(getListedActivities()).toEqual(['Running', 'Cycling']);
  });
});
