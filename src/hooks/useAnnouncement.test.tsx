import { renderComponent } from '@test/renderComponent';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import FieldError from '@/components/common/FieldError';
import Notice from '@/components/common/Notice';
import Toast from '@/components/common/Toast';

const announceMock = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);

jest.useFakeTimers();
beforeEach(() => announceMock.mockClear());

async function listAnnouncements() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return announceMock.mock.calls.map(([text]) => text);
}

describe('useAnnouncement', () => {
  it.each([
    { name: 'a field error', element: <FieldError message="Try again." /> },
    { name: 'an error notice', element: <Notice tone="error" message="Try again." /> },
    { name: 'a toast', element: <Toast message="Try again." onDismiss={jest.fn()} /> },
  ])('announces $name', async ({ element }) => {
    renderComponent(element);

    expect(await listAnnouncements()).toEqual(['Try again.']);
  });

  it('does not announce an informational notice', async () => {
    renderComponent(<Notice tone="info" message="Older workouts are hidden." />);

    expect(await listAnnouncements()).toEqual([]);
  });

  it('skips a text that is replaced at once', async () => {
    renderComponent(<FieldError message="Enter a number." />);

    screen.rerender(<FieldError message="Enter 25 to 250 bpm." />);

    expect(await listAnnouncements()).toEqual(['Enter 25 to 250 bpm.']);
  });
});
