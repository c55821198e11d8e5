import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { act, screen } from '@testing-library/react-native';
import { buildServices } from '../builders/services';
import { buildRunFile } from '../importFile';
import { enterText, flushPromises, pressButton, renderApp } from '../renderApp';

const REVIEW_TITLE = 'Use from this file';

/** Returns a file source, and a function that sends it a file as another app would. */
function buildFileSender() {
  const { trackFiles } = buildServices();
  trackFiles.openFile = async () => buildRunFile();
  const sendFile = async () => {
    const [onOpen] = jest.mocked(trackFiles.subscribeToOpenedFiles).mock.lastCall;
    act(() => onOpen('file:///run.gpx'));
    await flushPromises();
  };
  return { trackFiles, sendFile };
}

async function sendFileToChangedDraft() {
  const { trackFiles, sendFile } = buildFileSender();
  await renderApp({ trackFiles });
  await pressButton('New workout');
  await enterText('Distance', '5');
  await sendFile();
}

describe('opening a file from another app', () => {
  it('shows the review sheet on a cold start', async () => {
    const { trackFiles } = buildFileSender();
    trackFiles.subscribeToOpenedFiles = (onOpen) => {
      onOpen('file:///run.gpx');
      return jest.fn();
    };

    await renderApp({ trackFiles });

    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });

  it('keeps the file until access has been granted', async () => {
    const { trackFiles, sendFile } = buildFileSender();
    const healthStore = new InMemoryHealthStore();
    healthStore.setAccessStatus({ state: 'notDetermined' });
    await renderApp({ trackFiles, healthStore, settings: null });
    await sendFile();

    await pressButton('Grant access');

    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });

  it('keeps an open draft when the athlete declines to discard it', async () => {
    await sendFileToChangedDraft();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Distance')).toHaveDisplayValue('5');
  });

  it('shows the review sheet once the open draft is discarded', async () => {
    await sendFileToChangedDraft();

    await pressButton(/^Discard/);

    expect(await screen.findByText(REVIEW_TITLE)).toBeOnTheScreen();
  });
});
