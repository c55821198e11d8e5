import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import { SPACE_SCALE } from '@/constants/theme';
import type { Coordinate } from '@/types/coordinate';

const POINT_COUNT = 160;
const START_ANGLE = 3.75;
/** Short of a full turn, so the start and end markers are apart. */
const SWEEP_ANGLE = 6.05;
const RADIUS_DEGREES = 0.01;
const MIN_HEIGHT = 130;

/** Returns a point of an illustration: an oval loop with a few bends. */
function createLoopPoint(index: number): Coordinate {
  const angle = START_ANGLE - (SWEEP_ANGLE * index) / (POINT_COUNT - 1);
  const bend =
    0.2 * Math.sin(4 * angle - 1.6) + 0.1 * Math.sin(3 * angle - 1) + 0.04 * Math.sin(9 * angle);
  const radius = RADIUS_DEGREES * (1 + bend);
  return { lat: radius * Math.sin(angle), lon: 1.4 * radius * Math.cos(angle) };
}

const LOOP_LINES = [Array.from({ length: POINT_COUNT }, (_, index) => createLoopPoint(index))];

/** Fills the height that the text below it leaves. */
const IntroMap: React.FC = () => {
  const { top } = useSafeAreaInsets();
  const padding = useMemo(() => {
    const margin = SPACE_SCALE.xl;
    return { top: top + margin, right: 2 * margin, bottom: margin, left: 2 * margin };
  }, [top]);
  return (
    <SvgRouteMap
      lines={LOOP_LINES}
      padding={padding}
      style={[styles.map, { minHeight: top + MIN_HEIGHT }]}
    />
  );
};

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
});

export default IntroMap;
