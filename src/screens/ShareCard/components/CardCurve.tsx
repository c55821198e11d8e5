import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { WorkoutChart } from '@/analysis/workoutCharts';
import { useTheme } from '@/context/ThemeContext';
import { buildCurvePaths } from '@/exporters/curvePaths';
import type { MapSize } from '@/types/routeMap';
import { PICTURE_SIZE } from '../cardLayout';

export const CURVE_SIZE: MapSize = { width: PICTURE_SIZE.width, height: 80 };

interface CardCurveProps {
  chart: WorkoutChart;
}

/** A chart's curve along the bottom edge of its parent. */
const CardCurve: React.FC<CardCurveProps> = ({ chart }) => {
  const color = useTheme().colors[chart.color];
  const { linePath, areaPath } = buildCurvePaths(chart, CURVE_SIZE);
  return (
    <View aria-label={`${chart.label} curve`} style={styles.curve}>
      <Svg {...CURVE_SIZE}>
        <Defs>
          <LinearGradient id="cardCurveFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.3} />
            <Stop offset="1" stopColor={color} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill="url(#cardCurveFill)" />
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  curve: { position: 'absolute', bottom: 0 },
});

export default CardCurve;
