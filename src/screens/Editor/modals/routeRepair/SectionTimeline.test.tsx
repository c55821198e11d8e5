import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getApplyButton, openRepairTool } from '@test/openRepairTool';
import { enterText, flushPromises, pressControl } from '@test/renderApp';

const END_HANDLE_NAME = 'End of the section';

function getEndHandle() {
  return screen.getByRole('adjustable', { name: END_HANDLE_NAME });
}

// The run has 10 km, with a pause from 25:00 to 35:00 at 5 km. The section opens from 4 to 6 km.
describe('SectionTimeline', () => {
  it('drags an end by distance, across a pause', async () => {
    await openRepairTool('Fix a section');
    // The handles' area has 22 points of room on each side of a 300-point chart.
    fireEvent(getEndHandle(), 'layout', { nativeEvent: { layout: { width: 344, height: 96 } } });
    await flushPromises();

    fireGestureHandler(getByGestureTestId(END_HANDLE_NAME), [
      { translationX: 0 },
      { translationX: -45 },
    ]);
    await flushPromises();

    expect(getEndHandle()).toHaveAccessibilityValue({ text: '4.50 km, after 22:30' });
  });

  it('lets no hidden field block Apply', async () => {
    await openRepairTool('Fix a section');
    await enterText('To distance', '99');

    await pressControl('radio', 'Time');

    expect(getApplyButton()).toBeEnabled();
  });
});
