import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { pressButton, renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

describe('browsing', () => {
  it('check 1: a fresh install shows the intro, and denying access shows the steps', async () => {
    const healthStore = new InMemoryHealthStore({ answerPrompt: async () => false });
    healthStore.setAccessStatus({ state: 'notDetermined' });
    await renderApp({ healthStore, settings: null });
    expect(await screen.findByText('What it reads')).toBeOnTheScreen();

    await pressButton('Grant access');

    expect(await screen.findByText('Access to Apple Health is off')).toBeOnTheScreen();
    expect(screen.getByText('2. Under Privacy, tap Apps, then Lapwright.')).toBeOnTheScreen();
  });

  it('check 2: an empty store shows the empty state with a create button', async () => {
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'No workouts found' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create workout' })).toBeOnTheScreen();
  });
});
