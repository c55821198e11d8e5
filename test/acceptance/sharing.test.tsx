import { buildRecordedRun } from '@test/builders/workouts';
import { FAKE_SNAPSHOT_URI } from '@test/FakeRouteMap';
import { listSharedFiles } from '@test/builders/services';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton } from '@test/renderApp';
import { screen, within } from '@testing-library/react-native';

describe('sharing', () => {
  it('check 11: Export GPX opens the share sheet with every point of the route', async () => {
    const services = await openWorkoutDetail();

    await pressButton('Export');
    await pressButton('Export GPX');

    const [file] = listSharedFiles(services);
    expect(file.name).toBe('running-2026-05-09-0730.gpx');
    expect(file.uri.match(/<trkpt /g)).toHaveLength(102);
  });

  it.each([
    ['metric', '10.00 km', '5:00 /km'],
    ['imperial', '6.21 mi', '8:03 /mi'],
  ] as const)(
    'check 12: the shared card has the map, distance and pace in %s units',
    async (units, distance, pace) => {
      const services = await openWorkoutDetail(buildRecordedRun(), { settings: { units } });

      await pressButton('Share card');
      await pressButton('Share');

      const card = within(screen.getByRole('img', { name: /^Card: / }));
      expect(card.getByLabelText('Map snapshot')).toHaveProp('source', { uri: FAKE_SNAPSHOT_URI });
      expect(card.getByText(distance)).toBeOnTheScreen();
      expect(card.getByText(pace)).toBeOnTheScreen();
      expect(listSharedFiles(services)).toMatchObject([{ name: 'running-2026-05-09-0730.png' }]);
    },
  );
});
