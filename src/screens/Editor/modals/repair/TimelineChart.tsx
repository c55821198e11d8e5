import React, { useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { buildCurvePaths } from '@/presentation/charts/curvePaths';
import type { TimelineChartData } from '@/presentation/repair/timelineChart';

interface TimelineChartProps {
  /** Null draws a plain bar. */
  chart: TimelineChartData | null;
  width: number;
  height: number;
}

const TimelineChart: React.FC<TimelineChartProps> = ({ chart, width, height }) => {
  const { colors } = useTheme();
  const gradientId = useId();
  if (!chart) {
    return (
      <Svg width={width} height={height}>
        <Line x2={width} y1={height / 2} y2={height / 2} stroke={colors.muted} strokeWidth={6} />
      </Svg>
    );
  }

  const color = colors[chart.color];
  const { linePath, areaPath } = buildCurvePaths(chart.points, { width, height });
  const gridPath = chart.valueTicks
    .map(({ fraction }) => `M0 ${((1 - fraction) * height).toFixed(1)}H${width}`)
    .join('');
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.35} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path d={gridPath} stroke={colors.border} strokeWidth={1} />
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
};

export default React.memo(TimelineChart);
