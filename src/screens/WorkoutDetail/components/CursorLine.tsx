import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';
import { PLOT_INSETS } from './ChartCurve';

const DOT_SIZE = 13;

interface CursorLineProps {
  chart: WorkoutChart;
  index: number;
  plotWidth: number;
  plotHeight: number;
}

/** A vertical line at the position `index`, with a dot where it meets the curve. */
const CursorLine: React.FC<CursorLineProps> = ({ chart, index, plotWidth, plotHeight }) => {
  const { colors } = useTheme();
  const { x, y } = chart.points[index];
  const lineStyle = {
    height: plotHeight,
    backgroundColor: colors.secondary,
    transform: [{ translateX: x * plotWidth }],
  };
  const dotColors = { backgroundColor: colors.surface, borderColor: colors[chart.color] };
  return (
    <View style={[styles.line, lineStyle]}>
      {y !== null && (
        <View
          style={[styles.dot, dotColors, { transform: [{ translateY: (1 - y) * plotHeight }] }]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: PLOT_INSETS.top,
    left: 0,
    width: 1,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderWidth: 2.5,
    borderRadius: CORNER_RADII.pill,
  },
});

export default CursorLine;
