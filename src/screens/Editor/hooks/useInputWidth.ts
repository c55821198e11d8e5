import { useWindowDimensions } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { clampValue } from '@/utils/math';

/** A paired input shares its row with another, and leaves its unit to the row's label. */
export type InputLayout = 'single' | 'paired';

/** Of the window's width, at the default text size. */
const PAIRED_WIDTH_FRACTION = 0.195;
/** Two paired inputs still fit in one row at this scale. */
const MAX_WIDTH_SCALE = 1.7;

export function useInputWidth(layout: InputLayout): number {
  const { width, fontScale } = useWindowDimensions();
  const pairedWidth = width * PAIRED_WIDTH_FRACTION * clampValue(fontScale, 1, MAX_WIDTH_SCALE);
  // A single input is as wide as a pair, so that all boxes line up.
  return layout === 'paired' ? pairedWidth : 2 * pairedWidth + SPACE_SCALE.sm;
}
