import { FAKE_MAPS } from '@test/nativeFakes/fakeMaps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';
import type { ColorScheme } from '@/constants/theme';
import { ThemeProvider } from '@/context/ThemeContext';
import type { RouteMapHandle, RouteMapProps } from '@/types/routeMap';
import NativeRouteMap from './NativeRouteMap';

jest.mock(
  'react-native-maps',
  () => jest.requireActual('@test/nativeFakes/fakeMaps').FAKE_MAPS.moduleExports,
);

const START = { lat: 47, lon: 8 };
const MIDDLE = { lat: 47.5, lon: 8 };
const END = { lat: 48, lon: 8 };

function buildMap(props: Partial<RouteMapProps> = {}, scheme: ColorScheme = 'light') {
  return (
    <ThemeProvider scheme={scheme}>
      <NativeRouteMap lines={[[START, END]]} {...props} />
    </ThemeProvider>
  );
}

function renderMap(props?: Partial<RouteMapProps>) {
  render(buildMap(props));
  const layout = { width: 300, height: 200 };
  fireEvent(screen.getByLabelText('Route map'), 'layout', { nativeEvent: { layout } });
  jest.clearAllMocks();
}

function getMapView() {
  return screen.getByTestId('MapView');
}

function listMountedOverlays() {
  return FAKE_MAPS.recordOverlayMount.mock.calls.flat();
}

describe('NativeRouteMap', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each(['initialRegion', 'region'])('centers %s on the route', (propName) => {
    renderMap();

    expect(getMapView().props[propName]).toMatchObject({
      latitude: expect.closeTo(47.5, 1),
      longitude: expect.closeTo(8, 1),
    });
  });

  it('draws the route', () => {
    renderMap();

    expect(screen.getByTestId('Polyline').props.coordinates).toEqual([
      { latitude: 47, longitude: 8 },
      { latitude: 48, longitude: 8 },
    ]);
  });

  it('draws one line in its own color for each pace', () => {
    renderMap({
      paceLines: [
        { coordinates: [START, MIDDLE], fraction: 0 },
        { coordinates: [MIDDLE, END], fraction: 1 },
      ],
    });

    const strokeColors = screen.getAllByTestId('Polyline').map(({ props }) => props.strokeColor);
    expect(strokeColors).toEqual(['#14c4e4', '#4338ca']);
  });

  it('keeps the region when the highlighted point moves', () => {
    renderMap({ highlightedPoint: START });
    const { region } = getMapView().props;

    screen.rerender(buildMap({ highlightedPoint: MIDDLE }));

    expect(getMapView().props.region).toEqual(region);
  });

  it('mounts only one marker when a point is highlighted', () => {
    renderMap();

    screen.rerender(buildMap({ highlightedPoint: MIDDLE }));

    expect(listMountedOverlays()).toEqual(['Marker']);
  });

  it('mounts every overlay again, in order, when a line is added before the others', () => {
    renderMap();

    screen.rerender(buildMap({ removedLines: [[START, MIDDLE]], lines: [[MIDDLE, END]] }));

    expect(listMountedOverlays()).toEqual(['Polyline', 'Polyline', 'Marker', 'Marker']);
  });

  describe('with a drawing', () => {
    const nativeEvent = { coordinate: { latitude: 47.2, longitude: 8.1 } };

    function renderDrawing() {
      const drawing = {
        waypoints: [MIDDLE],
        selectedIndex: 0,
        onAdd: jest.fn(),
        onMove: jest.fn(),
        onSelect: jest.fn(),
      };
      renderMap({ drawing, isInteractive: true });
      return drawing;
    }

    it.each(['press', 'poiClick'])('adds a waypoint for the event %s', (eventName) => {
      const { onAdd } = renderDrawing();

      fireEvent(getMapView(), eventName, { nativeEvent });

      expect(onAdd).toHaveBeenCalledWith({ lat: 47.2, lon: 8.1 });
    });

    it('adds no waypoint for the press of a marker', () => {
      const { onAdd } = renderDrawing();

      fireEvent(getMapView(), 'press', { nativeEvent: { ...nativeEvent, action: 'marker-press' } });

      expect(onAdd).not.toHaveBeenCalled();
    });

    it('moves a waypoint to where its drag ends', () => {
      const { onMove } = renderDrawing();

      fireEvent(screen.getAllByTestId('Marker').at(-1)!, 'dragEnd', { nativeEvent });

      expect(onMove).toHaveBeenCalledWith(0, { lat: 47.2, lon: 8.1 });
    });

    it('mounts only one marker for a new waypoint', () => {
      const drawing = renderDrawing();

      screen.rerender(buildMap({ drawing: { ...drawing, waypoints: [START, MIDDLE] } }));

      expect(listMountedOverlays()).toEqual(['Marker']);
    });
  });

  it('creates a new map when the color scheme changes', () => {
    renderMap();
    const lightMapView = getMapView();

    screen.rerender(buildMap({}, 'dark'));

    expect(lightMapView).not.toBeOnTheScreen();
    expect(getMapView()).toHaveProp('userInterfaceStyle', 'dark');
  });

  it('falls back to the drawn map when the native one is not ready after 5 seconds', () => {
    renderMap();

    act(() => jest.advanceTimersByTime(5000));

    expect(screen.queryByTestId('MapView')).toBeNull();
    expect(screen.getByRole('img', { name: 'Route map' })).toBeOnTheScreen();
  });

  it('keeps a ready map whose tiles never load', () => {
    renderMap();
    fireEvent(getMapView(), 'mapReady');

    act(() => jest.advanceTimersByTime(60_000));

    expect(getMapView()).toBeOnTheScreen();
  });

  it('offers a snapshot before the tiles have loaded only on iOS', () => {
    const snapshotRef = React.createRef<RouteMapHandle>();
    renderMap({ snapshotRef });

    fireEvent(getMapView(), 'mapReady');

    expect(snapshotRef.current !== null).toBe(Platform.OS === 'ios');
  });

  it('resolves a snapshot of the fitted region as a data URI', async () => {
    const snapshotRef = React.createRef<RouteMapHandle>();
    renderMap({ snapshotRef });
    fireEvent(getMapView(), 'mapLoaded');

    expect(await snapshotRef.current?.takeSnapshot()).toBe('data:image/jpeg;base64,anBlZw==');
    expect(FAKE_MAPS.takeSnapshot).toHaveBeenCalledWith(
      expect.objectContaining({ region: getMapView().props.region, result: 'base64' }),
    );
  });
});
