import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pickDateTime, pressButton, renderApp, typeText } from '@test/renderApp';
import { touchChart } from '@test/touchChart';
import { screen } from '@testing-library/react-native';

describe('editing', () => {
  it('check 4: an average heart rate of 900 disables Save and shows the range', async () => {
    await renderApp();
    await pressButton('New workout');

    await typeText('Average heart rate', '900');

    expect(screen.getByRole('alert', { name: 'Enter 25 to 250 bpm.' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('check 5: 0.05 mi stays as typed and is saved as 80.47 m', async () => {
    const { healthStore } = await renderApp({ settings: { units: 'imperial' } });
    await pressButton('New workout');

    for (const text of ['0', '0.', '0.0', '0.05']) {
      await typeText('Distance', text);
      expect(screen.getByLabelText('Distance')).toHaveDisplayValue(text);
    }
    await pressButton('Save');

    expect(await screen.findByText('Workout saved')).toBeOnTheScreen();
    expect(await healthStore.listWorkouts({})).toMatchObject([
      { distanceM: expect.closeTo(80.47, 2) },
    ]);
  });

  it('check 6: moving the start 2 hours later moves the times of the route points', async () => {
    await openWorkoutDetail();
    await touchChart('Elevation profile', 0.2);
    expect(screen.getByText('at 2.00 km · 7:40')).toBeOnTheScreen();
    const { highlightedPoint } = screen.getByLabelText('Route map').props;

    await pressButton('Edit');
    await pickDateTime(/^Start time/, 'time', '09:30');
    await pressButton('Save');
    await pressButton('Confirm');
    await screen.findByText('Workout saved');
    await touchChart('Elevation profile', 0.2);

    expect(screen.getByText('at 2.00 km · 9:40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Route map')).toHaveProp('highlightedPoint', highlightedPoint);
  });
});
