import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { SPACE_SCALE } from '@/constants/theme';
import { buildCurvePaths } from '@/presentation/charts/curvePaths';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';
import { interpolateValue } from '@/utils/math';
import { CARD_GUTTER } from '../cardLayout';
import CardText from './CardText';

const CURVE_HEIGHT = 92;
/** The curve stays above its label, and its stroke below the top edge. */
const MIN_HEIGHT_RATIO = 0.25;
const MAX_HEIGHT_RATIO = 0.95;

interface CardCurveProps {
  chart: WorkoutChart;
  color: string;
  width: number;
}

/** A chart's curve along the bottom edge of its parent. */
const CardCurve: React.FC<CardCurveProps> = ({ chart, color, width }) => {
  const size = { width, height: CURVE_HEIGHT };
  const points = chart.points.map(({ x, y }) => ({
    x,
    y: y === null ? null : interpolateValue(MIN_HEIGHT_RATIO, MAX_HEIGHT_RATIO, y),
  }));
  const { linePath, areaPath } = buildCurvePaths(points, size);
  return (
    <View style={styles.curve}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id="cardCurveFill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.3} />
            <Stop offset="1" stopColor={color} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Path d={areaPath} fill="url(#cardCurveFill)" />
        <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <CardText variant="caption" color="body" style={styles.label}>
        {chart.label}
      </CardText>
    </View>
  );
};

const styles = StyleSheet.create({
  curve: { position: 'absolute', bottom: 0 },
  label: { position: 'absolute', right: CARD_GUTTER, bottom: SPACE_SCALE.sm, fontSize: 10 },
});

export default CardCurve;
