import { screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { seedPastRun } from '@test/builders/history';
import { setUpReplace } from '@test/builders/saveJobs';
import { GARMIN_SOURCE } from '@test/builders/workouts';
import { pressButton, pressControl, renderApp, type RenderAppOptions } from '@test/renderApp';

const GAP_TEXT = 'Nothing for 8 days';

/** Holds a run on each day from 17 to 30 April, and one today, 9 May. */
function createStoreWithGap() {
  const healthStore = new InMemoryHealthStore();
  seedPastRun(healthStore, 0, { source: GARMIN_SOURCE });
  for (let dayCount = 9; dayCount <= 22; dayCount += 1) seedPastRun(healthStore, dayCount);
  return healthStore;
}

async function openHistory(options: RenderAppOptions = { healthStore: createStoreWithGap() }) {
  const services = await renderApp(options);
  await pressButton(/^See history/);
  return services;
}

describe('HistoryOverviewScreen', () => {
  it('opens the only workout of a day', async () => {
    await openHistory();

    await pressButton('Sat 9 May 2026: 1 workout · 50 min, Running');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('lists the workouts of a bar', async () => {
    await openHistory();
    await pressControl('radio', 'Year');

    await pressButton('May 2026: 1 workout · 50 min');

    expect(screen.getByRole('button', { name: /^Running, / })).toHaveAccessibleName(/Today/);
  });

  it('steps to the totals of the previous month', async () => {
    await openHistory();

    await pressButton('Previous month');

    expect(screen.getByLabelText('Running, 14 workouts, 140 km, 11 h 40 min')).toBeOnTheScreen();
  });

  it('counts a fixed workout once', async () => {
    const { device, runner, request } = await setUpReplace(GARMIN_SOURCE);
    await runner.runJob(request);

    await openHistory(device);

    expect(screen.getByLabelText('Running, 1 workout, 2.0 km, 10 min')).toBeOnTheScreen();
  });

  it('leads from a gap to Import', async () => {
    await openHistory();

    await pressButton('Import');

    expect(screen.getByRole('heading', { name: 'Import' })).toBeOnTheScreen();
  });

  it('keeps a gap dismissed on the next launch', async () => {
    const services = await openHistory();
    expect(screen.getByText(GAP_TEXT)).toBeOnTheScreen();
    await pressButton('Dismiss the gap of 1–8 May 2026');
    screen.unmount();

    await openHistory(services);

    expect(screen.queryByText(GAP_TEXT)).toBeNull();
  });

  it('marks no gap in a limited history', async () => {
    const healthStore = createStoreWithGap();
    healthStore.setAccessStatus({ isHistoryLimited: true });

    await openHistory({ healthStore });

    expect(screen.getByText('By activity')).toBeOnTheScreen();
    expect(screen.queryByText(GAP_TEXT)).toBeNull();
  });
});
