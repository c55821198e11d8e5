import type { ViewStyle } from 'react-native';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

export interface ValueBoxState {
  /** Tints the box: its value differs from the original. */
  isChanged?: boolean;
  hasError?: boolean;
}

/** Returns the frame that `ValueInput` and `ValueButton` share. */
export function useValueBoxStyle(
  { isChanged, hasError }: ValueBoxState,
  isFocused = false,
): ViewStyle {
  const { colors } = useTheme();
  const validBorderColor = isChanged || isFocused ? colors.accent : colors.border;
  return {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
    borderWidth: 1,
    borderRadius: CORNER_RADII.input,
    borderColor: hasError ? colors.error : validBorderColor,
    backgroundColor: isChanged && !hasError ? colors.primaryTint : colors.page,
  };
}
