import { useWindowDimensions } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { clampValue } from '@/utils/math';

/** As a fraction of the window's height. On most phones the profile is then in view as well. */
const MAP_HEIGHT_RATIO = 0.27;
const MAP_HEIGHT_RANGE = { min: 200, max: 320 };
/** The screen's gutter, and a card's border and padding. */
const CARD_INSET = SPACE_SCALE.lg + 1 + SPACE_SCALE.lg;

interface DetailLayout {
  mapHeight: number;
  /** The width inside a card. It is known before layout, so a chart or table renders only once. */
  contentWidth: number;
}

export function useDetailLayout(): DetailLayout {
  const { width, height } = useWindowDimensions();
  const { min, max } = MAP_HEIGHT_RANGE;
  return {
    mapHeight: clampValue(Math.round(height * MAP_HEIGHT_RATIO), min, max),
    contentWidth: width - 2 * CARD_INSET,
  };
}
