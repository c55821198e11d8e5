import { useWindowDimensions } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';

/** Returns true for a system text size at which a sentence needs the full width of its row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_DENSE_FONT_SCALE;
}
