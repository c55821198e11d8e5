import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  GARMIN_SOURCE,
} from '@test/builders/workouts';
import { listSharedFiles } from '@test/builders/services';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { flushPromises, pressButton, pressControl } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

const CONSENT_SEED = { source: GARMIN_SOURCE, needsRouteConsent: true };

/** Starts the export of 5,000 points, and suspends it after 1,000 until `resumeExport` is called. */
async function startLongExport() {
  const route = Array.from({ length: 5000 }, (_, index) => buildPoint(index, index * 3));
  const yieldControl = jest.fn().mockResolvedValue(undefined);
  const services = await openWorkoutDetail(buildContent({ ...buildRange(0, 5000), route }), {
    yieldControl,
  });

  let resolveYield = () => {};
  yieldControl.mockClear().mockImplementation(async () => {
    if (yieldControl.mock.calls.length === 20)
      await new Promise<void>((resolve) => (resolveYield = resolve));
  });
  await pressButton('Export GPX');
  const resumeExport = () => {
    resolveYield();
    return flushPromises();
  };
  return { services, resumeExport };
}

describe('Export GPX', () => {
  it('releases the file after the share sheet closes', async () => {
    const services = await openWorkoutDetail();

    await pressButton('Export GPX');

    expect(services.exportFiles.releaseFile).toHaveBeenCalledWith(listSharedFiles(services)[0]);
  });

  it('releases the file when the share sheet fails', async () => {
    const { exportFiles } = await openWorkoutDetail();
    jest.mocked(exportFiles.shareFile).mockRejectedValue(new Error('shareAsync failed'));

    await pressButton('Export GPX');

    expect(exportFiles.releaseFile).toHaveBeenCalledTimes(1);
  });

  it('says so when the file cannot be written', async () => {
    const { exportFiles } = await openWorkoutDetail();
    jest.mocked(exportFiles.writeGpxFile).mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export GPX');

    expect(screen.getByText(/^The GPX file couldn’t be shared\./)).toBeOnTheScreen();
  });

  it('says that a workout without a route has nothing to export', async () => {
    await openWorkoutDetail(buildContent());

    await pressButton('Export GPX');

    expect(screen.getByRole('heading', { name: 'No route to export' })).toBeOnTheScreen();
  });

  it('says how to allow a route that awaits consent', async () => {
    await openWorkoutDetail(buildRecordedRun(), { seedOptions: CONSENT_SEED });

    await pressButton('Export GPX');

    expect(screen.getByText(/Tap “Show route” on the workout\.$/)).toBeOnTheScreen();
  });

  it('shows the progress of a long route', async () => {
    await startLongExport();

    expect(screen.getByRole('progressbar', { name: 'Export progress' })).toHaveAccessibilityValue({
      now: 20,
    });
  });

  it('shares a long route when it is complete', async () => {
    const { services, resumeExport } = await startLongExport();

    await resumeExport();

    expect(listSharedFiles(services)[0].uri.match(/<trkpt /g)).toHaveLength(5000);
  });

  it('shares nothing and reports no error after Cancel', async () => {
    const { services, resumeExport } = await startLongExport();

    await pressButton('Cancel');
    await resumeExport();

    expect(listSharedFiles(services)).toEqual([]);
    expect(screen.queryByText(/GPX file/)).toBeNull();
  });
});

describe('PDF summary', () => {
  it('hides the start and end by default', async () => {
    const services = await openWorkoutDetail();

    await pressButton('PDF summary');
    await pressButton('Create PDF');

    expect(listSharedFiles(services)[0].uri).toContain('Start and end hidden');
  });

  it('draws the whole route when Hide start and end is turned off', async () => {
    const services = await openWorkoutDetail();

    await pressButton('PDF summary');
    await pressControl('switch', /^Hide start and end/);
    await pressButton('Create PDF');

    expect(listSharedFiles(services)[0].uri).not.toContain('Start and end hidden');
  });

  it('uses the chosen units', async () => {
    const services = await openWorkoutDetail(buildRecordedRun(), {
      settings: { units: 'imperial' },
    });

    await pressButton('PDF summary');
    await pressButton('Create PDF');

    expect(listSharedFiles(services)[0].uri).toContain('6.21 <small>mi</small>');
  });

  it('shares a workout without a route at once', async () => {
    const services = await openWorkoutDetail(buildContent({ activityType: 'yoga' }));

    await pressButton('PDF summary');

    expect(listSharedFiles(services)).toMatchObject([{ name: 'yoga-2026-05-09-0730.pdf' }]);
  });

  it('asks before omitting a route that awaits consent', async () => {
    await openWorkoutDetail(buildRecordedRun(), { seedOptions: CONSENT_SEED });

    await pressButton('PDF summary');

    expect(screen.getByRole('button', { name: 'Create without route' })).toBeOnTheScreen();
  });
});
