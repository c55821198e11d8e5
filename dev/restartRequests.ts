const RESTART_MESSAGE = 'restartApp';

const listeners = new Set<() => void>();

export function requestRestart(): void {
  listeners.forEach((listener) => listener());
}

export function subscribeToRestarts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// Only a browser has these events. The button in public/phone.html posts the message.
globalThis.addEventListener?.(
  'message',
  ({ data }) => data === RESTART_MESSAGE && requestRestart(),
);
globalThis.addEventListener?.('keydown', ({ altKey, code }) => {
  if (altKey && code === 'KeyR') requestRestart();
});
