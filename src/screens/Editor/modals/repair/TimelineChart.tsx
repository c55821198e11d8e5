import React from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import { METRIC_APPEARANCE } from '@/presentation/metricAppearance';
import type { TimelineChartData } from '@/presentation/repair/rangePreview';
import { buildChartPaths } from '@/presentation/repair/timelineChart';

interface TimelineChartProps {
  /** Null draws a plain bar. */
  chart: TimelineChartData | null;
  width: number;
  height: number;
}

const TimelineChart: React.FC<TimelineChartProps> = ({ chart, width, height }) => {
  const { colors } = useTheme();
  if (!chart) {
    return (
      <Svg width={width} height={height}>
        <Line x2={width} y1={height / 2} y2={height / 2} stroke={colors.muted} strokeWidth={6} />
      </Svg>
    );
  }

  const color = colors[METRIC_APPEARANCE[chart.kind].color];
  const { linePath, areaPath } = buildChartPaths(chart, { width, height });
  return (
    <Svg width={width} height={height}>
      <Path d={areaPath} fill={color} fillOpacity={0.12} />
      <Path d={linePath} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </Svg>
  );
};

export default React.memo(TimelineChart);
