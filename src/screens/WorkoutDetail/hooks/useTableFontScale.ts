import { useWindowDimensions } from 'react-native';

/** Columns of numbers cannot wrap, so their text grows only this much with the system text size. */
export const MAX_TABLE_FONT_SCALE = 1.3;

/** Returns the factor by which the width of a column follows the size of its text. */
export function useTableFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TABLE_FONT_SCALE);
}
