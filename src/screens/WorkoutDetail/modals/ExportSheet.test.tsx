import { screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { listSharedFiles } from '@test/builders/services';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  GARMIN_SOURCE,
} from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { flushPromises, pressButton, pressControl } from '@test/renderApp';

const CONSENT_SEED = { source: GARMIN_SOURCE, needsRouteConsent: true };

async function openExportSheet(...args: Parameters<typeof openWorkoutDetail>) {
  const services = await openWorkoutDetail(...args);
  await pressButton('Export');
  return services;
}

describe('a track export', () => {
  it('shares a workout without a route as FIT', async () => {
    const services = await openExportSheet(buildContent({ activityType: 'yoga' }));

    await pressButton('Export FIT');

    expect(listSharedFiles(services)).toMatchObject([{ name: 'yoga-2026-05-09-0730.fit' }]);
  });

  it('closes the sheet and releases the file after sharing', async () => {
    const services = await openExportSheet();

    await pressButton('Export TCX');

    expect(services.exportFiles.releaseFile).toHaveBeenCalledWith(listSharedFiles(services)[0]);
    expect(screen.queryByText('Export TCX')).toBeNull();
  });

  it('says so and releases the file when sharing fails', async () => {
    const { exportFiles } = await openExportSheet();
    jest.mocked(exportFiles.shareFile).mockRejectedValue(new Error('shareAsync failed'));

    await pressButton('Export GPX');

    expect(screen.getByText(/^The GPX file couldn’t be shared\./)).toBeOnTheScreen();
    expect(exportFiles.releaseFile).toHaveBeenCalledTimes(1);
  });

  it('asks for a route that needs consent, and exports it', async () => {
    const services = await openExportSheet(buildRecordedRun(), { seedOptions: CONSENT_SEED });

    await pressButton('Export TCX');

    expect(listSharedFiles(services)[0].uri).toContain('<LatitudeDegrees>');
  });

  it('says how to allow the route after consent is refused, and disables GPX', async () => {
    const healthStore = new InMemoryHealthStore({ answerPrompt: async () => false });

    await openExportSheet(buildRecordedRun(), { healthStore, seedOptions: CONSENT_SEED });

    expect(screen.getByText(/Tap “Show route” on the workout\.$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Export GPX/ })).toBeDisabled();
  });

  it('shares nothing and reports no error after Cancel', async () => {
    const route = Array.from({ length: 5000 }, (_, index) => buildPoint(index, index * 3));
    const yieldControl = jest.fn().mockResolvedValue(undefined);
    const services = await openExportSheet(buildContent({ ...buildRange(0, 5000), route }), {
      yieldControl,
    });
    let resumeExport = () => {};
    yieldControl.mockReturnValueOnce(new Promise<void>((resolve) => (resumeExport = resolve)));
    await pressButton('Export GPX');

    await pressButton('Cancel');
    resumeExport();
    await flushPromises();

    expect(listSharedFiles(services)).toEqual([]);
    expect(screen.queryByText(/GPX file/)).toBeNull();
  });
});

describe('PDF summary', () => {
  it('hides the start and end by default', async () => {
    const services = await openExportSheet();

    await pressButton('PDF summary');
    await pressButton('Create PDF');

    expect(listSharedFiles(services)[0].uri).toContain('Start and end hidden');
  });

  it('draws the whole route when Hide start and end is turned off', async () => {
    const services = await openExportSheet();

    await pressButton('PDF summary');
    await pressControl('switch', /^Hide start and end/);
    await pressButton('Create PDF');

    expect(listSharedFiles(services)[0].uri).not.toContain('Start and end hidden');
  });

  it('shares a workout without a route at once, in the chosen units', async () => {
    const services = await openExportSheet(buildContent({ totals: { distance: 10_000 } }), {
      settings: { units: 'imperial' },
    });

    await pressButton('PDF summary');

    expect(listSharedFiles(services)[0].uri).toContain('6.21 <small>mi</small>');
  });
});
