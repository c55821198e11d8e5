import React from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { buildCurvePaths } from '@/presentation/charts/curvePaths';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';
import { PLOT_INSETS } from './ChartCurve';

/** The backdrop fills only the lower part of the plot, so it does not compete with the curve. */
const HEIGHT_RATIO = 0.6;

interface ChartBackdropProps {
  chart: WorkoutChart;
  plotWidth: number;
  plotHeight: number;
}

/** The area of a second chart, in grey and without a scale. */
const ChartBackdrop: React.FC<ChartBackdropProps> = ({ chart, plotWidth, plotHeight }) => {
  const { colors } = useTheme();
  const size = { width: plotWidth, height: plotHeight * HEIGHT_RATIO };
  const top = PLOT_INSETS.top + plotHeight - size.height;
  return (
    <Svg {...size} style={[styles.backdrop, { top }]}>
      <Path
        d={buildCurvePaths(chart.points, size).areaPath}
        fill={colors.muted}
        fillOpacity={0.35}
      />
    </Svg>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0 },
});

export default React.memo(ChartBackdrop);
