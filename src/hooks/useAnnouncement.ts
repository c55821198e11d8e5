import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A text that changes with each keystroke is announced only once the typing pauses. */
const DEBOUNCE_MS = 400;

/**
 * Has the screen reader say `text` when it appears or changes. `aria-live` cannot do this: iOS
 * ignores it, and so does `Text` on Android.
 */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text === null) return;
    const timeoutId = setTimeout(() => announceText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
}

function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}
