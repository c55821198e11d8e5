import { act, fireEvent, screen, within } from '@testing-library/react-native';
import React from 'react';
import { Text, View } from 'react-native';
import type { RouteMapProps } from '@/types/routeMap';
import type { ExportFile } from '@/types/services';
import { getDistanceM } from '@/utils/geo';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildTrackLap } from '@test/builders/exports';
import { listSharedFiles } from '@test/builders/services';
import { buildContent, buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, pressControl } from '@test/renderApp';

const CONSENT_SEED = { source: GARMIN_SOURCE, needsRouteConsent: true };

/** A map whose tiles load only when a test calls `loadTiles`. */
const ManualMap: React.FC<RouteMapProps> = (mapProps) => (
  <View aria-label="Live map" {...mapProps} />
);

function queryLiveMap(parent: Pick<typeof screen, 'queryAllByLabelText'> = screen) {
  const maps = parent.queryAllByLabelText('Live map', { includeHiddenElements: true });
  // The detail screen, which is still mounted, has a map without `snapshotRef`.
  return maps.find(({ props }) => props.snapshotRef) ?? null;
}

function loadTiles(takeSnapshot: () => Promise<string>) {
  return act(async () => queryLiveMap()!.props.snapshotRef({ takeSnapshot }));
}

async function openCard(content = buildRecordedRun(), seedOptions = {}) {
  const services = await openWorkoutDetail(content, { RouteMap: ManualMap, seedOptions });
  await pressButton('Share card');
  return services;
}

function getCard() {
  return screen.getByRole('img', { name: /^Card: / });
}

function toggleHiding() {
  return pressControl('switch', /^Hide start and end/);
}

describe('the card', () => {
  it('has the activity, date, distance, time, pace and climb of a run', async () => {
    await openCard();

    expect(getCard()).toHaveAccessibleName(
      'Card: Running · 9 May 2026, Distance 10.00 km, Time 50:00, Pace 5:00 /km, Climb 100 m',
    );
  });

  it('shows the heart rate curve of a workout without a route', async () => {
    await openCard(buildRecordedRun({ activityType: 'treadmillRunning', route: [] }));

    expect(within(getCard()).getByText('Heart rate')).toBeOnTheScreen();
  });

  it('turns dark when Dark is chosen', async () => {
    await openCard();

    await pressControl('radio', 'Dark');

    expect(getCard()).toHaveStyle({ backgroundColor: '#0f172a' });
  });

  it('shows a chosen stat instead of the last one', async () => {
    await openCard();

    await pressControl('checkbox', 'Avg HR');

    expect(getCard()).toHaveAccessibleName(/Pace 5:00 \/km, Avg HR 150 bpm$/);
  });

  it('ignores the system text size', async () => {
    await openCard(buildRecordedRun({ route: [] }));

    const scalingFlags = getCard()
      .findAllByType(Text)
      .map(({ props }) => props.allowFontScaling);
    expect(new Set(scalingFlags)).toEqual(new Set([false]));
  });

  it('asks for a route that needs consent', async () => {
    await openCard(buildRecordedRun(), CONSENT_SEED);

    expect(await screen.findByRole('switch', { name: /^Hide/ })).toBeOnTheScreen();
  });

  it('says why the route is missing after consent is refused', async () => {
    const healthStore = new InMemoryHealthStore({ answerPrompt: async () => false });
    await openWorkoutDetail(buildRecordedRun(), { healthStore, seedOptions: CONSENT_SEED });

    await pressButton('Share card');

    expect(screen.getByText(/needs your permission for this route/)).toBeOnTheScreen();
  });

  it('appears after Retry when the first read fails', async () => {
    const { healthStore } = await openWorkoutDetail();
    healthStore.injectFailure('getWorkout');
    await pressButton('Share card');

    await pressButton('Retry');

    expect(getCard()).toBeOnTheScreen();
  });
});

describe('the map of the card', () => {
  it('keeps the live map outside the captured view', async () => {
    await openCard();

    expect(queryLiveMap()).not.toBeNull();
    expect(queryLiveMap(within(getCard()))).toBeNull();
  });

  it('shows the route on the grid when the snapshot fails', async () => {
    await openCard();

    await loadTiles(() => Promise.reject(new Error('offline')));

    expect(within(getCard()).getByLabelText('Route map')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Map snapshot')).toBeNull();
  });

  it('starts over 200 m from the start by default', async () => {
    await openCard();

    const [[firstPoint]] = queryLiveMap()!.props.lines;
    expect(getDistanceM(firstPoint, { lat: 47, lon: 8 })).toBeCloseTo(205);
  });

  it('removes the snapshot of the whole route when hiding is turned on', async () => {
    await openCard();
    await toggleHiding();
    await loadTiles(async () => 'whole-route.jpg');
    expect(screen.getByLabelText('Map snapshot')).toBeOnTheScreen();

    await toggleHiding();

    expect(screen.queryByLabelText('Map snapshot')).toBeNull();
  });

  it('ignores a snapshot of the whole route that arrives after hiding is turned on', async () => {
    await openCard();
    await toggleHiding();
    let resolveSnapshot: (uri: string) => void;
    await loadTiles(() => new Promise((resolve) => (resolveSnapshot = resolve)));

    await toggleHiding();
    await act(async () => resolveSnapshot('whole-route.jpg'));

    expect(screen.queryByLabelText('Map snapshot')).toBeNull();
  });

  it('loads no tiles for a route that stays near its start', async () => {
    await openCard(buildContent({ route: buildTrackLap() }));

    expect(screen.getByText(/so it’s drawn without a map$/)).toBeOnTheScreen();
    expect(queryLiveMap()).toBeNull();
  });
});

describe('the photo of the card', () => {
  async function choosePhoto() {
    const services = await openCard();
    const photo = { uri: 'lake.jpg', dispose: jest.fn().mockResolvedValue(undefined) };
    jest.mocked(services.pickPhoto).mockResolvedValue(photo);
    await pressControl('radio', 'Photo');
    return photo;
  }

  it('can be shared only once it is drawn', async () => {
    await choosePhoto();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

    fireEvent(screen.getByLabelText('Your photo'), 'load');

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('leaves the theme as it was when the picker is closed', async () => {
    await openCard();

    await pressControl('radio', 'Photo');

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('is replaced by the previous theme when it cannot be drawn', async () => {
    await choosePhoto();

    fireEvent(screen.getByLabelText('Your photo'), 'error');

    expect(screen.getByText(/^That photo couldn’t be opened/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  });

  it('is deleted when the screen closes', async () => {
    const photo = await choosePhoto();

    await pressButton('Back');

    expect(photo.dispose).toHaveBeenCalledTimes(1);
  });
});

describe('Share', () => {
  it('captures the card at 1080 by 1350 pixels', async () => {
    const { exportFiles } = await openCard();

    await pressButton('Share');

    const [[, viewRef, sizePx]] = jest.mocked(exportFiles.capturePngFile).mock.calls;
    expect(viewRef.current!.props['aria-label']).toMatch(/^Card: /);
    expect(sizePx).toEqual({ width: 1080, height: 1350 });
  });

  it('discards a capture of the whole route when hiding is turned on before it ends', async () => {
    const services = await openCard();
    const file: ExportFile = { name: 'card.png', kind: 'png', uri: 'whole-route.png' };
    let resolveCapture: (capturedFile: ExportFile) => void;
    jest
      .mocked(services.exportFiles.capturePngFile)
      .mockReturnValue(new Promise((resolve) => (resolveCapture = resolve)));
    await toggleHiding();
    await pressButton('Share');

    await toggleHiding();
    await act(async () => resolveCapture(file));

    expect(listSharedFiles(services)).toEqual([]);
    expect(services.exportFiles.releaseFile).toHaveBeenCalledWith(file);
  });
});

describe('Save image', () => {
  it('confirms that the card was saved', async () => {
    await openCard();

    await pressButton('Save image');

    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
  });

  it('links to the app settings when photo access is denied', async () => {
    const { exportFiles, links } = await openCard();
    jest.mocked(exportFiles.saveToPhotos).mockResolvedValue('denied');

    await pressButton('Save image');
    await pressButton('Open settings');

    expect(links.openAppSettings).toHaveBeenCalledTimes(1);
  });
});
