import { fireEvent, screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildSteadyWorkout } from '@test/builders/analysis';
import { buildContent, buildPoint, buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, pressControl, returnToForeground, typeText } from '@test/renderApp';

const RUN = buildRecordedRun();
const CONSENT_SEED = { source: GARMIN_SOURCE, needsRouteConsent: true };

describe('WorkoutDetailScreen', () => {
  it('shows the stats, metrics and splits of a recorded run', async () => {
    await openWorkoutDetail();

    for (const label of [
      'Distance: 10.00 km',
      'Pace: 5:00 /km',
      'Heart rate, average 150 bpm, maximum 160 bpm',
      'Elapsed time, 1:00:00',
      'Split to 7 km: 5:00 /km, elevation +10 m, 160 bpm',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows the laps instead of the splits on request', async () => {
    await openWorkoutDetail();

    await pressControl('radio', 'Laps');

    expect(screen.getByLabelText('Lap 1: 5.00 km, 25:00, 5:00 /km, 140 bpm')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Split to/)).not.toBeOnTheScreen();
  });

  it('colors an even run with the middle of its pace scale', async () => {
    await openWorkoutDetail();

    expect(screen.getByLabelText('Route colors: from 5:19 to 4:43 /km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route map').props.paceLines[0].fraction).toBe(0.5);
  });

  it('shows the heart rate zones once the athlete gives a maximum', async () => {
    await openWorkoutDetail();

    await pressButton('Set up heart rate zones');
    await typeText('Maximum heart rate', '189');
    await pressButton('Save');

    expect(screen.getByLabelText('Zone 3, 132–150: 25:00')).toBeOnTheScreen();
  });

  it('shows no zones after the maximum is removed', async () => {
    await openWorkoutDetail(RUN, { settings: { maxHeartRateBpm: 189 } });

    await pressButton('Change maximum heart rate');
    await pressButton('Remove');

    expect(screen.queryByLabelText(/^Zone 3/)).not.toBeOnTheScreen();
  });

  it('shows stats in imperial units', async () => {
    await openWorkoutDetail(RUN, { settings: { units: 'imperial' } });

    expect(screen.getByLabelText('Pace: 8:03 /mi')).toBeOnTheScreen();
  });

  it('shows a Tokyo morning run in Tokyo time', async () => {
    const startMs = Date.parse('2026-05-08T06:15:00+09:00');

    await openWorkoutDetail(
      buildContent({ startMs, endMs: startMs + 1_800_000, timeZone: 'Asia/Tokyo' }),
    );

    expect(screen.getByText('Fri 8 May 2026 · 6:15–6:45')).toBeOnTheScreen();
  });

  it('shows the source app, device and time zone', async () => {
    const device = { name: 'Anna’s watch', model: 'Forerunner 265', manufacturer: 'Garmin' };

    await openWorkoutDetail(buildContent({ device }), { seedOptions: { source: GARMIN_SOURCE } });

    for (const text of ['Garmin Connect', 'Anna’s watch', 'Forerunner 265', 'Berlin (UTC+02:00)']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows a solid header once the name has scrolled away', async () => {
    await openWorkoutDetail();

    fireEvent.scroll(screen.getByText('Splits'), { nativeEvent: { contentOffset: { y: 600 } } });

    expect(screen.getByText('10.00 km · 50:00')).toBeOnTheScreen();
  });

  it('shows the remaining splits of a long run on request', async () => {
    await openWorkoutDetail(buildSteadyWorkout(15_000));
    expect(screen.queryByLabelText(/to 15 km/)).not.toBeOnTheScreen();

    await pressButton('Show all splits');

    expect(screen.getByLabelText(/to 15 km/)).toBeOnTheScreen();
  });

  it('opens an interactive map with a marker for each kilometer', async () => {
    await openWorkoutDetail();

    await pressButton('Expand map');

    const map = screen.getAllByLabelText('Route map').find(({ props }) => props.isInteractive);
    expect(map?.props.markers).toHaveLength(9);
  });

  it('asks for confirmation when Delete is chosen in the More menu', async () => {
    await openWorkoutDetail();

    await pressButton('More');
    await pressButton('Delete workout');

    expect(screen.getByRole('heading', { name: /^Delete .*\?$/ })).toBeOnTheScreen();
  });

  it('says that a workout has only totals, instead of a map', async () => {
    await openWorkoutDetail(buildContent({ activityType: 'strengthTraining' }));

    expect(screen.getByText(/^This workout has only totals/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Route map')).not.toBeOnTheScreen();
  });

  it('says that a route has no altitudes', async () => {
    await openWorkoutDetail(buildContent({ route: [buildPoint(0, 0), buildPoint(3000, 5000)] }));

    expect(screen.getByText('This route has no elevation data.')).toBeOnTheScreen();
  });
});

describe('WorkoutDetailScreen, when the workout cannot be read', () => {
  const revokeAccess = (store: InMemoryHealthStore) => store.setAccessStatus({ state: 'denied' });

  it('shows a skeleton until the store answers', async () => {
    await openWorkoutDetail(RUN, {
      beforeOpen: (store) => jest.spyOn(store, 'getWorkout').mockReturnValue(new Promise(() => {})),
    });

    expect(screen.getByLabelText('Loading workout')).toBeOnTheScreen();
  });

  it('shows the denied state if access was revoked after the list loaded', async () => {
    await openWorkoutDetail(RUN, { beforeOpen: revokeAccess });

    expect(screen.getByText('Access to Apple Health is off')).toBeOnTheScreen();
  });

  it('recovers on return to the foreground with access granted', async () => {
    const { healthStore: store } = await openWorkoutDetail(RUN, { beforeOpen: revokeAccess });

    store.setAccessStatus({ state: 'granted' });
    await returnToForeground();

    expect(screen.getByLabelText('Distance: 10.00 km')).toBeOnTheScreen();
  });

  it('reads the workout again on Retry', async () => {
    await openWorkoutDetail(RUN, { beforeOpen: (store) => store.injectFailure('getWorkout') });

    await pressButton('Retry');

    expect(screen.getByLabelText('Distance: 10.00 km')).toBeOnTheScreen();
  });

  it('returns to a list without a workout that no longer exists', async () => {
    await openWorkoutDetail(RUN, { beforeOpen: (store, id) => store.deleteWorkout(id) });

    await pressButton('Back to workouts');

    expect(screen.getByText('No workouts found')).toBeOnTheScreen();
  });
});

describe('WorkoutDetailScreen, when a part cannot be read', () => {
  it('shows the route once consent is given', async () => {
    await openWorkoutDetail(RUN, { seedOptions: CONSENT_SEED });

    await pressButton('Show route');

    expect(screen.getByLabelText('Route map')).toBeOnTheScreen();
  });

  it('keeps offering the route if consent is refused', async () => {
    const healthStore = new InMemoryHealthStore({ answerPrompt: async () => false });
    await openWorkoutDetail(RUN, { healthStore, seedOptions: CONSENT_SEED });

    await pressButton('Show route');

    expect(screen.getByRole('button', { name: 'Show route' })).toBeEnabled();
  });

  it('reports a consent request that fails', async () => {
    const { healthStore: store } = await openWorkoutDetail(RUN, { seedOptions: CONSENT_SEED });
    store.injectFailure('requestRouteConsent');

    await pressButton('Show route');

    expect(screen.getByText('Apple Health reported a problem.')).toBeOnTheScreen();
  });

  it('names a part whose read failed', async () => {
    await openWorkoutDetail(RUN, { beforeOpen: (store) => store.injectFailure('getRoute') });

    expect(screen.getByText('This workout’s route couldn’t be read.')).toBeOnTheScreen();
  });

  it('reads a denied part again on return to the foreground', async () => {
    const { healthStore: store } = await openWorkoutDetail(RUN, {
      beforeOpen: (store) => store.setAccessStatus({ deniedReads: ['heartRate'] }),
    });
    expect(screen.getByText('Access to heart rate is off in Apple Health.')).toBeOnTheScreen();

    store.setAccessStatus({ deniedReads: [] });
    await returnToForeground();

    expect(screen.getByLabelText('Heart rate chart')).toBeOnTheScreen();
  });
});
