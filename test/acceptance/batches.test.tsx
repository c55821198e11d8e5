import { act, screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildShortRun } from '../builders/saveJobs';
import { listSharedFiles } from '../builders/services';
import { GARMIN_SOURCE } from '../builders/workouts';
import { flushPromises, pressButton, renderApp, typeText } from '../renderApp';

/** The history is a run of this app, a run of another app and a walk. */
async function renderHistory(seedOptions = {}) {
  const healthStore = new InMemoryHealthStore();
  healthStore.seedWorkout(buildShortRun(1000));
  healthStore.seedWorkout(buildShortRun(2000, 7200, 7800), {
    source: GARMIN_SOURCE,
    ...seedOptions,
  });
  healthStore.seedWorkout({ ...buildShortRun(800, 14_400, 15_000), activityType: 'walking' });
  return { healthStore, services: await renderApp({ healthStore }) };
}

async function deleteAllWorkouts() {
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete');
  await pressButton('Delete 2 workouts');
}

describe('many workouts at once', () => {
  it('moves all results of a search, after saying how many become copies', async () => {
    await renderHistory();
    await typeText('Search workouts', 'running');
    await screen.findByText('2 of 3 workouts');
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Time');
    await typeText('Hours', '1');
    expect(screen.getByText('1 from another app')).toBeOnTheScreen();

    await pressButton('Change 2 workouts');

    expect(await screen.findByText('Remove 1 original')).toBeOnTheScreen();
  });

  it('undoes a deletion from Restore', async () => {
    await renderHistory();
    await deleteAllWorkouts();
    await pressButton('Hide');
    expect(screen.queryByRole('button', { name: /^Walking/ })).toBeNull();
    await pressButton('2 workouts deleted, Finished');
    await pressButton(/^Changed your mind/);

    await pressButton('Undo');
    await pressButton('Undo 2 workouts');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: /^Walking/ })).toBeOnTheScreen();
  });

  it('keeps the screen on through a spent quota, and resumes by itself', async () => {
    const { healthStore, services } = await renderHistory();
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    healthStore.injectFailure('getWorkout', 'quotaExceeded');
    await deleteAllWorkouts();
    const releaseScreen = jest.mocked(services.keepScreenAwake).mock.results.at(-1).value;
    expect(releaseScreen).not.toHaveBeenCalled();

    const [handleTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 300_000);
    setTimeoutSpy.mockRestore();
    act(handleTimeout);
    await flushPromises();

    expect([healthStore.listExternally().length, releaseScreen.mock.calls.length]).toEqual([1, 1]);
  });

  it('names a route that a backup lacks before the file is shared', async () => {
    const { services } = await renderHistory({ needsRouteConsent: true });
    await pressButton('Settings');
    await pressButton(/^Back up workouts/);
    await pressButton('Back up 3 workouts');
    expect(await screen.findByText('1 without route')).toBeOnTheScreen();

    await pressButton('Save or share');

    expect(listSharedFiles(services)).toMatchObject([{ name: 'lapwright-backup-2026-05-09.zip' }]);
  });
});
