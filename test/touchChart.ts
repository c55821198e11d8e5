import { act, screen } from '@testing-library/react-native';
import { PLOT_INSETS } from '@/screens/WorkoutDetail/components/ChartCurve';

/** Presses the chart labelled `label` at `fraction` of its horizontal axis. */
export async function startChartTouch(label: string, fraction: number) {
  const chart = await screen.findByLabelText(label);
  const [
    {
      props: { plotWidth },
    },
  ] = chart.findAll((node) => 'plotWidth' in node.props);
  // LineChart sets state in the first frame after it mounts.
  await act(() => new Promise((resolve) => requestAnimationFrame(resolve)));

  // fireEvent calls `onStartShouldSetResponder` without an event, for which LineChart throws.
  const callHandler = (handlerName: string, touchFraction: number) => {
    const [view] = chart.findAll((node) => handlerName in node.props);
    const locationX = PLOT_INSETS.left + touchFraction * plotWidth;
    const nativeEvent = { locationX, locationY: PLOT_INSETS.top, pageX: locationX, pageY: 0 };
    act(() => view.props[handlerName]({ nativeEvent, preventDefault: jest.fn() }));
  };
  callHandler('onResponderGrant', fraction);
  return {
    moveTouch: (nextFraction: number) => {
      callHandler('onMoveShouldSetResponderCapture', nextFraction);
      callHandler('onResponderMove', nextFraction);
    },
    endTouch: () => callHandler('onResponderRelease', fraction),
  };
}

/** Taps the chart labelled `label` at `fraction` (0 to 1) of its horizontal axis. */
export async function touchChart(label: string, fraction: number) {
  const { endTouch } = await startChartTouch(label, fraction);
  endTouch();
}
