import { useWindowDimensions } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';

/** Returns the factor by which the width of a column follows the size of its text. */
export function useTableFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_DENSE_FONT_SCALE);
}
