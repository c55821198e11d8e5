import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MapSize } from '@/types/routeMap';
import IntroRoute from './IntroRoute';
import IntroTerrain from './IntroTerrain';

/** The part of the drawing that holds the route. The terrain extends far beyond it. */
const ROUTE_AREA = { top: -16, width: 390, height: 224 };
const MIN_HEIGHT = 170;

/** Centers `ROUTE_AREA` in the part of `size` below `topInset`. */
function getViewBox({ width, height }: MapSize, topInset: number): string {
  const scale = Math.min(width / ROUTE_AREA.width, (height - topInset) / ROUTE_AREA.height);
  const left = (ROUTE_AREA.width - width / scale) / 2;
  const top = ROUTE_AREA.top + (ROUTE_AREA.height - (height + topInset) / scale) / 2;
  return [left, top, width / scale, height / scale].join(' ');
}

/** A run around a lake, with its missing part put back. Fills the height that the text leaves. */
const IntroMap: React.FC = () => {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.map, { minHeight: top + MIN_HEIGHT, backgroundColor: colors.mapGround }]}
    >
      {size && (
        <Svg {...size} viewBox={getViewBox(size, top)} style={StyleSheet.absoluteFill}>
          <IntroTerrain />
          <IntroRoute />
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
});

export default IntroMap;
