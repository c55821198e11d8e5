import { renderComponent } from '@test/renderComponent';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import Sheet from './Sheet';

const CLOSE_ANIMATION_MS = 200;

jest.useFakeTimers();

function buildSheet(onClose: () => void) {
  return (
    <Sheet title="Filter" onClose={onClose}>
      <Text>Choices</Text>
    </Sheet>
  );
}

describe('Sheet', () => {
  it('calls the latest onClose when it is swiped away', async () => {
    const latestOnClose = jest.fn();
    renderComponent(buildSheet(jest.fn()));
    screen.rerender(buildSheet(latestOnClose));

    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    fireGestureHandler(gesture, [{ translationY: 300 }]);
    await act(() => jest.advanceTimersByTimeAsync(CLOSE_ANIMATION_MS));

    expect(latestOnClose).toHaveBeenCalledTimes(1);
  });
});
