import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildRecordedRun, GARMIN_SOURCE } from '@test/builders/workouts';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('WorkoutListScreen', () => {
  it('shows the activity, date, distance, duration, pace and source of a workout', async () => {
    const healthStore = new InMemoryHealthStore();
    healthStore.seedWorkout(buildRecordedRun(), { source: GARMIN_SOURCE });

    await renderApp({ healthStore });

    const name = 'Running, Today, 7:30, 10.00 km, 50:00, 5:00 /km, Garmin Connect';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
