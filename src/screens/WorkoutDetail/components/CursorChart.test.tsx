import { fireEvent, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { buildPoint, buildRecordedRun, buildSample, buildSeries } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, pressControl } from '@test/renderApp';
import { startChartTouch, touchChart } from '@test/touchChart';

const PROFILE = 'Elevation profile';

function getChartValue(label: string) {
  return screen.getByLabelText(label).props['aria-valuetext'];
}

function isScrollEnabled() {
  return screen.UNSAFE_queryAllByProps({ scrollEnabled: false }).length === 0;
}

describe('CursorChart', () => {
  it('shows the distance and clock time of the touched point', async () => {
    await openWorkoutDetail();

    await touchChart(PROFILE, 0.2);

    expect(screen.getByText('at 2.00 km · 7:40')).toBeOnTheScreen();
  });

  it('shows the clock time in the zone of the workout', async () => {
    await openWorkoutDetail(buildRecordedRun({ timeZone: 'Asia/Tokyo' }));

    await touchChart(PROFILE, 0.2);

    expect(screen.getByText('at 2.00 km · 14:40')).toBeOnTheScreen();
  });

  it('highlights the touched point on the map', async () => {
    await openWorkoutDetail();

    await touchChart(PROFILE, 0.2);

    const { highlightedPoint } = screen.getByLabelText('Route map').props;
    expect(highlightedPoint).toEqual({ lat: buildPoint(600, 2000).lat, lon: 8 });
  });

  it('shares the cursor of the chart with the profile', async () => {
    await openWorkoutDetail();

    await touchChart('Heart rate chart', 0.8);

    expect([PROFILE, 'Heart rate chart'].map(getChartValue)).toEqual([
      'at 8.00 km · 8:20: 480 m',
      'at 8.00 km: 160 bpm',
    ]);
  });

  it('keeps the cursor when another chart is chosen', async () => {
    await openWorkoutDetail();
    await touchChart(PROFILE, 0.8);

    await pressControl('tab', 'Pace');

    expect(getChartValue('Pace chart')).toBe('at 8.00 km: 5:00 /km');
  });

  it('shows no value where the sensor recorded none', async () => {
    const { series } = buildRecordedRun();
    const samples = [0, 30, 60].map((offsetSec) => buildSample(offsetSec, offsetSec, 140));
    const heartRate = buildSeries('heartRate', samples);
    await openWorkoutDetail(buildRecordedRun({ series: { ...series, heartRate } }));

    await touchChart(PROFILE, 0.8);

    expect(getChartValue('Heart rate chart')).toBe('at 8.00 km: not recorded');
  });

  it('clears the cursor of a workout that has only a profile', async () => {
    await openWorkoutDetail(buildRecordedRun({ activityType: 'golf', series: {} }));
    expect(screen.queryByRole('tab')).toBeNull();
    await touchChart(PROFILE, 0.2);

    await pressButton('Clear the mark on the elevation profile');

    expect(getChartValue(PROFILE)).toBe('Max: 500 m');
  });

  it('lets a screen reader move the cursor', async () => {
    await openWorkoutDetail();
    await touchChart(PROFILE, 0.2);

    fireEvent(screen.getByLabelText(PROFILE), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getChartValue(PROFILE)).toBe('at 2.50 km · 7:42: 425 m');
  });

  it('follows a horizontal drag', async () => {
    await openWorkoutDetail();
    const { moveTouch } = await startChartTouch(PROFILE, 0.2);

    moveTouch(0.3);

    expect(getChartValue(PROFILE)).toBe('at 3.00 km · 7:45: 430 m');
  });

  it('passes no new props to the curve when the cursor moves', async () => {
    await openWorkoutDetail();
    const { moveTouch } = await startChartTouch(PROFILE, 0.2);
    moveTouch(0.3);
    const initialProps = screen.UNSAFE_getAllByType(LineChart)[0].props;

    moveTouch(0.6);

    expect(screen.UNSAFE_getAllByType(LineChart)[0].props).toBe(initialProps);
  });

  it('keeps scrolling enabled when a chart is pressed', async () => {
    await openWorkoutDetail();

    await startChartTouch(PROFILE, 0.2);

    expect(isScrollEnabled()).toBe(true);
  });

  it('disables scrolling during a horizontal drag', async () => {
    await openWorkoutDetail();
    const { moveTouch } = await startChartTouch(PROFILE, 0.2);

    moveTouch(0.3);

    expect(isScrollEnabled()).toBe(false);
  });
});
