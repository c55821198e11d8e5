import { useWindowDimensions } from 'react-native';
import { clampValue } from '@/utils/math';

/** A paired input shares its row with another, and leaves its unit to the row's label. */
export type InputLayout = 'single' | 'paired';

/** As fractions of the window's width, at the default text size. */
const WIDTH_RATIOS: Record<InputLayout, number> = { single: 0.38, paired: 0.21 };
/** Two paired inputs still fit in one row at this scale. */
const MAX_WIDTH_SCALE = 1.7;

export function useInputWidth(layout: InputLayout): number {
  const { width, fontScale } = useWindowDimensions();
  return width * WIDTH_RATIOS[layout] * clampValue(fontScale, 1, MAX_WIDTH_SCALE);
}
