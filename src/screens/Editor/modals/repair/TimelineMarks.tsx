import { millisecondsInSecond } from 'date-fns/constants';
import React from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import type { TimelineScale } from '@/presentation/repair/timelineScale';

interface TimelineMarksProps {
  offsetsMs: readonly number[];
  scale: TimelineScale;
  width: number;
  height: number;
}

/** A line across the timeline at each lap mark. */
const TimelineMarks: React.FC<TimelineMarksProps> = ({ offsetsMs, scale, width, height }) => {
  const { colors } = useTheme();
  const path = offsetsMs
    .map(
      (offsetMs) =>
        `M${(width * scale.getFraction(offsetMs / millisecondsInSecond)).toFixed(1)} 0V${height}`,
    )
    .join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={path} stroke={colors.secondary} strokeWidth={1} />
    </Svg>
  );
};

export default TimelineMarks;
