import { useWindowDimensions } from 'react-native';

/** At the default text size. */
const MIN_REGULAR_WIDTH = 360;

/** Returns true on a small phone, and with large text on any. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
