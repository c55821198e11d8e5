import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { pressButton, renderApp } from '@test/renderApp';

function findPolicy() {
  return screen.findByRole('heading', { name: 'What Lapwright reads' });
}

describe('PrivacyScreen', () => {
  it('opens from Settings', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton(/^Privacy policy/);

    expect(await findPolicy()).toBeOnTheScreen();
  });

  it('opens when Health Connect launches the app for it', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('lapwright://privacy');

    await renderApp({ settings: null });

    expect(await findPolicy()).toBeOnTheScreen();
  });

  it('stays open over the intro when the access request ends behind it', async () => {
    let resolvePrompt;
    const answerPrompt = () => new Promise((resolve) => (resolvePrompt = resolve));
    const healthStore = new InMemoryHealthStore({ answerPrompt });
    healthStore.setAccessStatus({ state: 'notDetermined' });
    await renderApp({ healthStore, settings: null });
    await pressButton('Grant access');
    await pressButton('Privacy policy');

    await act(async () => resolvePrompt(false));

    expect(await findPolicy()).toBeOnTheScreen();
  });
});
