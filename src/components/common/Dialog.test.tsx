import { renderComponent } from '@test/renderComponent';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { useShowToast } from '@/context/ToastContext';
import Dialog from './Dialog';
import Screen from './Screen';

function PageText() {
  const showToast = useShowToast();
  return <Text onPress={() => showToast('Workout saved')}>Page</Text>;
}

function buildScreen(isDialogOpen: boolean) {
  return (
    <Screen>
      <PageText />
      {isDialogOpen && <Dialog title="Delete this run?" onDismiss={jest.fn()} />}
    </Screen>
  );
}

describe('Dialog', () => {
  it('hides its screen from screen readers', () => {
    renderComponent(buildScreen(true));

    expect(screen.getByText('Delete this run?')).toBeOnTheScreen();
    expect(screen.queryByText('Page')).toBeNull();
  });

  it('exposes its screen again when it closes', () => {
    renderComponent(buildScreen(true));

    screen.rerender(buildScreen(false));

    expect(screen.getByText('Page')).toBeOnTheScreen();
  });

  it('dismisses the keyboard, which would cover its buttons', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    renderComponent(buildScreen(true));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides a toast, which would cover its buttons', () => {
    renderComponent(buildScreen(false));
    fireEvent.press(screen.getByText('Page'));
    expect(screen.getByText('Workout saved')).toBeOnTheScreen();

    screen.rerender(buildScreen(true));

    expect(screen.queryByText('Workout saved')).toBeNull();
  });
});
