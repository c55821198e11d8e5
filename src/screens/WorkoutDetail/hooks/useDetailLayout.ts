import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';
import type { MapPadding } from '@/types/routeMap';

/** The part of the map below the header, as a fraction of the window's height. */
const MAP_HEIGHT_RATIO = 0.27;
const ROUTE_MARGIN = 32;

interface DetailLayout {
  /** Includes the status bar, as `mapHeight` does. */
  headerHeight: number;
  mapHeight: number;
  /** Keeps the route clear of the floating buttons and the scale bar. */
  mapPadding: MapPadding;
}

export function useDetailLayout(): DetailLayout {
  const top = useTopInset();
  const { height } = useWindowDimensions();
  return useMemo(() => {
    const headerHeight = top + MIN_TOUCH_SIZE + SPACE_SCALE.md;
    return {
      headerHeight,
      mapHeight: headerHeight + Math.round(height * MAP_HEIGHT_RATIO),
      mapPadding: {
        top: headerHeight + SPACE_SCALE.xs,
        right: ROUTE_MARGIN,
        bottom: ROUTE_MARGIN,
        left: ROUTE_MARGIN,
      },
    };
  }, [top, height]);
}
