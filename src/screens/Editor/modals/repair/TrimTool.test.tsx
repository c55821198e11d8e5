import { buildRoute, buildRunAlong } from '@test/builders/repair';
import { buildContent } from '@test/builders/workouts';
import { getApplyButton, getToolMapProps, openRepairTool } from '@test/openRepairTool';
import { enterText, flushPromises, pressButton, typeText } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const END_HANDLE_NAME = 'End of the kept part';

function getEndHandle() {
  return screen.getByRole('adjustable', { name: END_HANDLE_NAME });
}

async function adjustEndHandle(actionName: 'increment' | 'decrement') {
  fireEvent(getEndHandle(), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushPromises();
}

describe('TrimTool', () => {
  it('disables Apply until something is cut', async () => {
    await openRepairTool('Trim');

    expect(getApplyButton()).toBeDisabled();
  });

  it('shows the stats before and after a typed cut', async () => {
    await openRepairTool('Trim');

    await typeText('To', '20:00');

    expect(screen.getByLabelText('Time: from 50:00 to 20:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance: from 10.00 to 4.00 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Avg heart rate: from 150 to 140 bpm')).toBeOnTheScreen();
  });

  it('accepts a typed start once the end has moved past it', async () => {
    await openRepairTool('Trim');
    await enterText('To', '10:00');
    await enterText('From', '15:00');

    await enterText('To', '20:00');

    expect(screen.getByLabelText('Time: from 50:00 to 5:00')).toBeOnTheScreen();
    expect(getApplyButton()).toBeEnabled();
  });

  it('draws the removed part dotted', async () => {
    await openRepairTool('Trim');

    await typeText('To', '30:00');

    const { lines, removedLines } = getToolMapProps();
    expect([lines.length, removedLines.length]).toEqual([1, 1]);
  });

  it('moves the cut with a drag of its handle', async () => {
    await openRepairTool('Trim');
    // The handles' area has 22 points of room on each side of a 300-point chart.
    fireEvent(getEndHandle(), 'layout', { nativeEvent: { layout: { width: 344, height: 96 } } });
    await flushPromises();

    fireGestureHandler(getByGestureTestId(END_HANDLE_NAME), [
      { translationX: 0 },
      { translationX: -200 },
    ]);
    await flushPromises();

    expect(screen.getByLabelText('To')).toHaveDisplayValue('0:20:00');
  });

  it('lets a screen reader move a handle in steps', async () => {
    await openRepairTool('Trim');

    await adjustEndHandle('decrement');

    expect(getEndHandle()).toHaveAccessibilityValue({ text: '59:00' });
  });

  it('keeps a handle inside the workout', async () => {
    await openRepairTool('Trim');

    await adjustEndHandle('increment');

    expect(getEndHandle()).toHaveAccessibilityValue({ text: '1:00:00' });
  });

  it('blocks a time after the end, and names the range', async () => {
    await openRepairTool('Trim');
    await enterText('From', '5:00');

    await typeText('To', '2:00:00');

    expect(screen.getByText('Enter 5:10 to 1:00:00.')).toBeOnTheScreen();
    expect(getApplyButton()).toBeDisabled();
  });

  it('shows no error for a time that is half typed', async () => {
    await openRepairTool('Trim');

    await typeText('To', '20:');

    expect(screen.queryByText(/^Use two digits/)).not.toBeOnTheScreen();
  });

  it('blocks a range that lies inside a pause', async () => {
    await openRepairTool('Trim');

    await enterText('From', '26:00');
    await enterText('To', '34:00');

    expect(screen.getByText('Keep at least 10 seconds outside a pause.')).toBeOnTheScreen();
    expect(getApplyButton()).toBeDisabled();
  });

  it('undoes a suggested cut', async () => {
    await openRepairTool('Trim', buildRunAlong(buildRoute([240, 0], [300, 3])));
    await screen.findByText('Before 4:00 you barely moved.');
    await pressButton('Cut there');

    await pressButton('Undo cut');

    expect(screen.getByLabelText('From')).toHaveDisplayValue('0:00:00');
  });

  it('takes a typed distance for a workout that has only totals', async () => {
    await openRepairTool('Trim', buildContent({ totals: { distance: 10_000 } }));
    await enterText('From', '10:00');
    await enterText('Kept part, distance', '8');
    await pressButton('Apply');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue(/^8(\.00)?$/);
  });

  it('leaves the draft unchanged when it is closed', async () => {
    await openRepairTool('Trim');
    await enterText('To', '20:00');

    await pressButton('Close');

    expect(screen.getByLabelText('Duration')).toHaveDisplayValue(/50:00$/);
  });
});
