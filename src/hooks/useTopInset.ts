import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE_SCALE } from '@/constants/theme';

/** Returns the status bar's height, or a small margin in a window without one (split screen). */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, SPACE_SCALE.sm);
}
