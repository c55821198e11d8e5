import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildRecordedRun } from '@test/builders/workouts';
import { pressButton, renderApp } from '@test/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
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
