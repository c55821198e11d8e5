import { AppState, type AppStateStatus } from 'react-native';
import { waitUntilForeground } from './waitUntilForeground';

/** Starts to wait in `initialState`, and resolves whether the wait is over after `laterStates`. */
async function isWaitOver(initialState: AppStateStatus, laterStates: AppStateStatus[]) {
  AppState.currentState = initialState;
  const onResolve = jest.fn();
  void waitUntilForeground().then(onResolve);
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  for (const state of laterStates) listener?.(state);
  await new Promise((resolve) => setTimeout(resolve));
  return onResolve.mock.calls.length > 0;
}

describe('waitUntilForeground', () => {
  it('resolves at once while the app is active', async () => {
    expect(await isWaitOver('active', [])).toBe(true);
  });

  it('stays pending while the app is in the background', async () => {
    expect(await isWaitOver('background', ['background'])).toBe(false);
  });

  it('resolves when the app becomes active', async () => {
    expect(await isWaitOver('background', ['active'])).toBe(true);
  });
});
