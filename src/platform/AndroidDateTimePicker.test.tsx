import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { ServicesContext } from '@/context/ServicesContext';
import type { DateTimePickerProps } from '@/types/services';
import { buildServices } from '@test/builders/services';
import AndroidDateTimePicker from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <ServicesContext value={buildServices()}>
      <AndroidDateTimePicker
        mode="time"
        title="Start time"
        wallClockMs={Date.UTC(2026, 4, 9, 7, 30)}
        onConfirm={jest.fn()}
        onCancel={jest.fn()}
        {...props}
      />
    </ServicesContext>
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

describe('AndroidDateTimePicker', () => {
  beforeEach(() => jest.clearAllMocks());

  it('shows the wall clock time in UTC, whatever the zone of the device', () => {
    render(buildPicker());

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      value: new Date('2026-05-09T07:30Z'),
      timeZoneName: 'UTC',
    });
  });

  it('uses the clock format of the device', () => {
    render(buildPicker());

    expect(getDialogOptions().is24Hour).toBe(true);
  });

  it('opens no second dialog when it renders again', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the picked time', () => {
    const onConfirm = jest.fn();
    render(buildPicker({ onConfirm }));

    getDialogOptions().onValueChange({}, new Date('2026-05-09T18:45Z'));

    expect(onConfirm).toHaveBeenCalledWith(Date.UTC(2026, 4, 9, 18, 45));
  });

  it.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', (callbackName) => {
    const onCancel = jest.fn();
    render(buildPicker({ onCancel }));

    getDialogOptions()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    render(buildPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});
