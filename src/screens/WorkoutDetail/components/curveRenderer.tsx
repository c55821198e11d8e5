import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineChartRenderer } from 'react-native-chart-kit/v2';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
  type LinearGradientProps,
  type SvgProps,
} from 'react-native-svg';

interface StopGradientProps extends LinearGradientProps {
  stops: readonly { offset: string; color: string; opacity: number }[];
}

// On iOS a touch's `locationX` is relative to the SVG group that was hit, but LineChart takes it as
// relative to the chart. With no touchable SVG element, the chart's own view is always the target.
const NonInteractiveView: React.FC<SvgProps> = (svgProps) => (
  <View style={styles.surface}>
    <Svg {...svgProps} />
  </View>
);

const StopGradient: React.FC<StopGradientProps> = ({ stops, ...gradientProps }) => (
  <LinearGradient {...gradientProps}>
    {stops.map(({ offset, color, opacity }) => (
      <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
    ))}
  </LinearGradient>
);

/** The primitives with which LineChart draws. */
export const CURVE_RENDERER: LineChartRenderer = {
  Surface: NonInteractiveView,
  LinearGradient: StopGradient,
  // LineChart renders for each touch event, with unchanged paths.
  Path: React.memo(Path),
  Group: G,
  Circle,
  Defs,
  Line,
  Rect,
  Text,
};

const styles = StyleSheet.create({
  surface: { pointerEvents: 'none' },
});
