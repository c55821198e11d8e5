import type { ThemeColors } from '@/constants/theme';

export interface SceneProps {
  colors: ThemeColors;
  /** The color of the state. */
  tint: string;
  isComplete: boolean;
}
