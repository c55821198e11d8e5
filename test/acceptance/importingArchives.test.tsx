import { act, screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { buildRunGpx, buildStravaCsv, buildTrackFiles, buildZip } from '../builders/archives';
import { buildRecordedRun, GARMIN_SOURCE } from '../builders/workouts';
import { importFile } from '../importFile';
import { flushPromises, pressButton, renderApp } from '../renderApp';

const STRAVA_ZIP = buildZip({
  'activities.csv': buildStravaCsv([
    { name: 'Already synced' },
    { name: 'Canal loop', date: '2026-05-08 05:30:00', file: 'activities/1.gpx' },
    { name: 'Doubles', date: '2026-05-07 17:00:00', type: 'Padel' },
  ]),
  'activities/1.gpx': buildRunGpx(-86_400),
});

async function pickInEditor(zip: Uint8Array) {
  const services = await renderApp();
  await pressButton('New workout');
  await importFile(services, createMemoryTrackFile('export.zip', zip));
  return services;
}

describe('importing an archive', () => {
  it('adds only the missing workouts to the list, after asking for an unknown activity', async () => {
    const healthStore = new InMemoryHealthStore();
    healthStore.seedWorkout(buildRecordedRun(), { source: GARMIN_SOURCE });
    const { trackFiles } = await renderApp({ healthStore });
    jest
      .mocked(trackFiles.pickFiles)
      .mockResolvedValue(buildTrackFiles({ 'export.zip': STRAVA_ZIP }));
    await pressButton('Import');
    await pressButton('Choose files');
    await pressButton(/^1 needs details/);
    await pressButton('Add activity');
    await pressButton(/^Activity/);
    await pressButton('Tennis');
    await pressButton('Use these details');
    await pressButton('Done');

    await pressButton('Import 2 workouts');
    await pressButton('Done');

    const rows = await screen.findAllByRole('button', { name: /, Lapwright$/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName(/^Running, Canal loop/);
    expect(rows[1]).toHaveAccessibleName(/^Tennis, Doubles/);
  });

  it('opens a ZIP with one workout in the editor', async () => {
    await pickInEditor(buildZip({ '17_ACTIVITY.gpx': buildRunGpx() }));

    expect(await screen.findByText('Use from this file')).toBeOnTheScreen();
  });

  it('leads from the editor to the review, and deletes its copy when the athlete leaves', async () => {
    const { batchFiles } = await pickInEditor(STRAVA_ZIP);
    await screen.findByRole('button', { name: 'Import 2 workouts' });

    await pressButton('Close');
    await pressButton('Leave');

    expect(await batchFiles.listDirectoryNames()).toEqual([]);
  });

  it('reviews several files that another app shares', async () => {
    const { trackFiles } = await renderApp();
    const files = buildTrackFiles({ a: buildRunGpx(), b: buildRunGpx(3600) });
    jest.mocked(trackFiles.openFile).mockImplementation(async () => files.pop());
    const [onOpen] = jest.mocked(trackFiles.subscribeToOpenedFiles).mock.lastCall;

    act(() => onOpen('content://a', 'content://b'));
    await flushPromises();

    expect(await screen.findByRole('button', { name: 'Import 2 workouts' })).toBeOnTheScreen();
  });
});
