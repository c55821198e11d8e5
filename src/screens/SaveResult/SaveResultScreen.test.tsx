import { listDistances } from '@test/builders/saveJobs';
import { buildContent, buildSample, buildSeries, GARMIN_SOURCE } from '@test/builders/workouts';
import { createStoreWithRun, openSaveSheet } from '@test/openSaveSheet';
import {
  pressButton,
  pressControl,
  remountApp,
  renderApp,
  returnToForeground,
} from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

describe('the result of a patch', () => {
  it('still reads 5:00 /km after an effort edit of 10 km in 50:00 with a 10-minute pause', async () => {
    await renderApp({ healthStore: createStoreWithRun() });
    await pressButton(/^Running, Today/);
    await pressButton('Edit');
    await pressControl('radio', 'Effort 7, Hard');
    await pressButton('Save');

    await pressButton('Confirm');
    await screen.findByText('Workout saved');
    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: /10.00 km, 50:00, 5:00 \/km/ }),
    ).toBeOnTheScreen();
  });

  it('shows progress by step, with no way to leave', async () => {
    const healthStore = createStoreWithRun();
    jest.spyOn(healthStore, 'writeRoute').mockReturnValue(new Promise(() => undefined));
    await openSaveSheet({ healthStore });

    await pressButton('Confirm');

    expect(await screen.findByLabelText('Write the route: In progress')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('returns to the intact draft after a failure', async () => {
    const healthStore = createStoreWithRun();
    healthStore.injectFailure('writeSamples');
    await openSaveSheet({ healthStore });
    await pressButton('Confirm');

    await pressButton('Back to editor');

    expect(await screen.findByLabelText('Distance')).toHaveDisplayValue('12');
  });

  it('explains denied write access and links to the settings', async () => {
    const healthStore = createStoreWithRun();
    const { links } = await openSaveSheet({ healthStore });
    healthStore.setAccessStatus({ deniedWrites: ['route'] });
    await pressButton('Confirm');

    await pressButton('Open settings');

    expect(screen.getByText(/^Access to route is off in Apple Health/)).toBeOnTheScreen();
    expect(links.openHealthAccess).toHaveBeenCalled();
  });

  it('copies the details of a failure', async () => {
    const healthStore = createStoreWithRun();
    healthStore.injectFailure('writeRoute');
    const { copyToClipboard } = await openSaveSheet({ healthStore });
    await pressButton('Confirm');

    await pressButton('Copy details');

    expect(copyToClipboard).toHaveBeenCalledWith(
      'Lapwright 1.2.3, healthKit: failed at writingRoute; Injected failure in writeRoute',
    );
  });

  it('leads only back to the editor when the original has changed since the review', async () => {
    const healthStore = createStoreWithRun();
    await openSaveSheet({ healthStore });
    await healthStore.writeSamples('workout-1', buildSeries('power', [buildSample(0, 0, 250)]));

    await pressButton('Confirm');

    expect(screen.getByText(/^The workout has changed in Apple Health/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('completes, with one workout, when the root remounts during the job', async () => {
    const healthStore = createStoreWithRun();
    await openSaveSheet({ healthStore });
    let resumeJob;
    jest.spyOn(healthStore, 'writeRoute').mockImplementationOnce(async (id, route) => {
      await new Promise((resolve) => (resumeJob = resolve));
      return healthStore.writeRoute(id, route);
    });
    await pressButton('Confirm');

    await remountApp();
    await act(async () => resumeJob());

    await screen.findByText('Workout saved');
    expect(await listDistances(healthStore)).toEqual([12_000]);
  });

  it('waits for a spent quota, and completes on return to the foreground', async () => {
    const healthStore = createStoreWithRun();
    await openSaveSheet({ healthStore });
    jest
      .spyOn(healthStore, 'writeRoute')
      .mockImplementationOnce((id, route) =>
        healthStore.writeRoute(id, route).finally(() => healthStore.setQuota(0)),
      );
    await pressButton('Confirm');
    await screen.findByText('Your workout isn’t checked yet');

    healthStore.setQuota(Infinity);
    await returnToForeground();

    await screen.findByText('Workout saved');
    expect(await listDistances(healthStore)).toEqual([12_000]);
  });

  it('removes the original on Retry after a failed delete', async () => {
    const healthStore = createStoreWithRun();
    healthStore.injectFailure('deleteWorkout');
    await openSaveSheet({ healthStore });
    await pressButton('Confirm');
    await screen.findByText(/^The original couldn’t be removed\./);

    await pressButton('Retry');

    await screen.findByText('Workout saved');
    expect(await listDistances(healthStore)).toEqual([12_000]);
  });

  it('names what the copy of a foreign workout usually has and lacks', async () => {
    await openSaveSheet({
      healthStore: createStoreWithRun({ source: GARMIN_SOURCE }, buildContent()),
    });

    await pressButton('Confirm');

    await screen.findByText('Your fixed run is saved');
    expect(screen.getByText(/^The copy has no heart rate or route\./)).toBeOnTheScreen();
  });
});
