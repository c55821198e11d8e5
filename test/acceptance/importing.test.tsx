import { screen, waitFor } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { buildFilePoints, buildGpx, buildSegmentedGpx, buildStretch } from '../builders/trackFiles';
import { buildRecordedRun } from '../builders/workouts';
import { buildRunFile, importFile } from '../importFile';
import { STORE_HARNESSES } from '../nativeFakes/storeHarnesses';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

async function openNewEditor(options = {}) {
  const services = await renderApp(options);
  await pressButton('New workout');
  return services;
}

async function openPatchEditor(content = buildRecordedRun()) {
  const healthStore = new InMemoryHealthStore();
  healthStore.seedWorkout(content);
  const services = await renderApp({ healthStore });
  await pressButton(/^Running, Today/);
  await pressButton('Edit');
  return services;
}

function expectFieldText(label: string, text: string) {
  return waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
}

/** Returns a file whose first chunk never arrives. */
function buildStalledFile() {
  return {
    ...buildRunFile(),
    async *readChunks() {
      yield await new Promise(() => undefined);
    },
  };
}

describe('importing a file into a new workout', () => {
  it('check 3: previews the route of a 5,000-point GPX file and offers its distance', async () => {
    await importFile(await openNewEditor(), buildRunFile(5000));

    expect(await screen.findByRole('switch', { name: 'Distance, 15.00 km' })).toBeChecked();
    expect(screen.getByText('GPS route')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route map').props.lines).toHaveLength(1);
  });

  it('check 3: yields the thread at least once per 100 points while reading', async () => {
    const yieldControl = jest.fn().mockResolvedValue(undefined);
    const services = await openNewEditor({ yieldControl });
    yieldControl.mockClear();

    await importFile(services, buildRunFile(5000));

    expect(yieldControl.mock.calls.length).toBeGreaterThan(50);
  });

  it('leaves a declined value empty', async () => {
    await importFile(await openNewEditor(), buildRunFile());

    await pressControl('switch', /^Distance/);
    await pressButton('Add to workout');

    await expectFieldText('Elevation gain', '10');
    await expectFieldText('Distance', '');
  });

  it('names the cause of a refusal and leaves the draft as it was', async () => {
    const services = await openNewEditor();
    await enterText('Distance', '5');

    await importFile(services, createMemoryTrackFile('run.gpx', '<html>Sign in</html>'));

    expect(await screen.findByText('This file has no usable track.')).toBeOnTheScreen();
    expect(screen.getByText(/^It’s not a workout file/)).toBeOnTheScreen();
    await pressButton('Cancel');
    await expectFieldText('Distance', '5');
  });

  it('offers to recover the complete points of a file that is cut short', async () => {
    const text = buildGpx(buildFilePoints(102));
    const file = createMemoryTrackFile('run.gpx', text.slice(0, text.lastIndexOf('lon=')));

    await importFile(await openNewEditor(), file);

    expect(await screen.findByLabelText('Distance: 0.30 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time: 1:40')).toBeOnTheScreen();
    await pressButton('Recover');
    expect(await screen.findByText('Use from this file')).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB by its stated size', async () => {
    await importFile(await openNewEditor(), { ...buildRunFile(), sizeBytes: 60_000_000 });

    expect(await screen.findByText('Lapwright opens files of up to 50 MB.')).toBeOnTheScreen();
  });

  it('shows progress until the import is cancelled', async () => {
    await importFile(await openNewEditor(), buildStalledFile());
    const progressBar = await screen.findByRole('progressbar', { name: 'Import progress' });

    await pressButton('Cancel');

    expect(progressBar).not.toBeOnTheScreen();
  });

  it('asks which of several workouts to use', async () => {
    const gpx = buildSegmentedGpx([buildStretch(-86_400, 0), buildStretch(0, 0)]);
    await importFile(await openNewEditor(), createMemoryTrackFile('week.gpx', gpx));

    await pressButton(/Fri 8 May 2026/);

    expect(
      await screen.findByRole('switch', { name: 'Start and end, Fri 8 May 2026, 7:30–7:31' }),
    ).toBeOnTheScreen();
  });
});

describe.each(STORE_HARNESSES)('recovering a workout on %s', (_name, createHarness) => {
  it('shows the saved workout and then lists it', async () => {
    await importFile(
      await openNewEditor({ healthStore: createHarness().createStore() }),
      buildRunFile(),
    );
    await pressButton('Add to workout');

    await pressButton('Save');

    expect(await screen.findByText('Workout saved')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Avg HR: 150 bpm')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route map').props.lines).toHaveLength(1);
    await pressButton('Back');
    expect(
      await screen.findByRole('button', {
        name: 'Running, Today, 7:30, 3.00 km, 16:40, 5:33 /km, Lapwright',
      }),
    ).toBeOnTheScreen();
  });
});

describe('importing a file into a stored workout', () => {
  it('starts with the switch off for a series that was recorded', async () => {
    await importFile(await openPatchEditor(), buildRunFile());

    expect(await screen.findByRole('switch', { name: /^Heart rate/ })).not.toBeChecked();
  });

  it('cuts off the recording only after asking', async () => {
    await importFile(await openPatchEditor(), buildRunFile());
    await pressControl('switch', /^Start and end/);
    await pressButton('Add to workout');

    await pressControl('radio', 'Cut off the rest');
    await pressButton('Add to workout');

    await expectFieldText('Duration', '0:16:40');
  });

  it('removes the route after a confirmation', async () => {
    await openPatchEditor();

    await pressButton('Remove route');
    await pressButton('Remove');

    expect(screen.queryByLabelText('Route map')).not.toBeOnTheScreen();
  });
});

describe('adding missing elevation', () => {
  const run = buildRecordedRun({ totals: { distance: 10_000 } });

  it('computes the gain from the altitudes of the route', async () => {
    await openPatchEditor(run);

    await pressButton('Get it from the route or a file');
    await pressButton('Use 100 m from the route');

    await expectFieldText('Elevation gain', '100');
  });

  it('takes the altitudes of a file onto the existing route', async () => {
    const services = await openPatchEditor(run);

    await pressButton('Get it from the route or a file');
    await importFile(services, buildRunFile(3334), 'Take altitudes from a file');

    await expectFieldText('Elevation gain', '33');
    expect(screen.getByRole('button', { name: 'Remove route' })).toBeOnTheScreen();
  });
});
