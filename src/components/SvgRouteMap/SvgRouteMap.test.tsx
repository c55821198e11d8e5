import { fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildPath, getCorner } from '@test/builders/paths';
import { buildRecordedRun } from '@test/builders/workouts';
import { flushPromises, pressButton, renderApp } from '@test/renderApp';
import { renderComponent } from '@test/renderComponent';
import SvgRouteMap from './SvgRouteMap';

/** Opens the full-screen map of a 10 km run, at about 20 m per point. */
async function openMap() {
  const healthStore = new InMemoryHealthStore();
  healthStore.seedWorkout(buildRecordedRun());
  await renderApp({ healthStore, RouteMap: SvgRouteMap });
  await pressButton(/^Running, /);
  await pressButton('Expand map');
  const layout = { width: 390, height: 600 };
  fireEvent(screen.getAllByLabelText('Route map')[1], 'layout', { nativeEvent: { layout } });
}

function getScaleBarLabel(label: string) {
  return within(screen.getAllByLabelText('Route map')[1]).getByText(label, {
    includeHiddenElements: true,
  });
}

describe('SvgRouteMap', () => {
  it('shortens the distance of the scale bar when it zooms in', async () => {
    await openMap();

    await pressButton('Zoom in');

    expect(getScaleBarLabel('500 m')).toBeOnTheScreen();
  });

  it('returns to the scale of the whole route', async () => {
    await openMap();
    await pressButton('Zoom in');

    await pressButton('Show whole route');

    expect(getScaleBarLabel('1 km')).toBeOnTheScreen();
  });
});

describe('SvgRouteMap with a drawing', () => {
  /** Shows 1 km due north at 5 m per point, with its middle at the map's center (150, 120). */
  async function renderDrawing() {
    const drawing = {
      waypoints: buildPath([0, 500]),
      selectedIndex: 0,
      onAdd: jest.fn(),
      onMove: jest.fn(),
      onSelect: jest.fn(),
    };
    await renderComponent(
      <SvgRouteMap lines={[buildPath([0, 0], [0, 1000])]} drawing={drawing} isInteractive />,
    );
    const layout = { width: 300, height: 240 };
    fireEvent(screen.getByLabelText('Route map'), 'layout', { nativeEvent: { layout } });
    await flushPromises();
    return drawing;
  }

  it('adds a waypoint where the zoomed map is tapped', async () => {
    const { onAdd } = await renderDrawing();
    await pressButton('Zoom out');

    fireGestureHandler(getByGestureTestId('Route map'), [{ x: 160, y: 100 }]);

    expect(getCorner(onAdd.mock.lastCall[0])).toEqual([100, 700]);
  });

  it('moves a waypoint to where its drag ends', async () => {
    const { onMove } = await renderDrawing();

    fireGestureHandler(getByGestureTestId('Waypoint 0'), [{ translationX: 20, translationY: 40 }]);
    await flushPromises();

    expect(getCorner(onMove.mock.lastCall[1])).toEqual([100, 300]);
  });
});
