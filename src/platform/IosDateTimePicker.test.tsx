import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import UiProviders from '@/components/UiProviders';
import { ThemeProvider } from '@/context/ThemeContext';
import { flushPromises, pressButton } from '@test/renderApp';
import IosDateTimePicker from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn());

const WALL_CLOCK_MS = Date.UTC(2026, 4, 9, 7, 30, 15);
const PICKED_MS = Date.UTC(2026, 4, 9, 18, 45);

async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ThemeProvider>
      <UiProviders>
        <IosDateTimePicker
          mode="time"
          title="Start time"
          wallClockMs={WALL_CLOCK_MS}
          {...handlers}
        />
      </UiProviders>
    </ThemeProvider>,
  );
  await flushPromises();
  return handlers;
}

function getNativePicker() {
  return screen.UNSAFE_getByType(NativeDateTimePicker);
}

describe('IosDateTimePicker', () => {
  it('shows the wall clock time in UTC, whatever the zone of the device', async () => {
    await renderPicker();

    expect(getNativePicker().props).toMatchObject({
      value: new Date('2026-05-09T07:30:15Z'),
      timeZoneName: 'UTC',
    });
  });

  it('confirms the picked time', async () => {
    const { onConfirm } = await renderPicker();
    fireEvent(getNativePicker(), 'valueChange', {}, new Date(PICKED_MS));

    await pressButton('Set time');

    expect(onConfirm.mock.calls).toEqual([[PICKED_MS]]);
  });

  it('confirms the given time when the picker is untouched', async () => {
    const { onConfirm } = await renderPicker();

    await pressButton('Set time');

    expect(onConfirm.mock.calls).toEqual([[WALL_CLOCK_MS]]);
  });

  it('discards the picked time when the sheet is closed', async () => {
    const { onConfirm, onCancel } = await renderPicker();
    fireEvent(getNativePicker(), 'valueChange', {}, new Date(PICKED_MS));

    await pressButton('Close');

    await waitFor(() => expect(onCancel).toHaveBeenCalled());
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
