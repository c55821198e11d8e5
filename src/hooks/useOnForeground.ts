import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useOnForeground(onForeground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, [onForeground]);
}
