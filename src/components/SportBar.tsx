import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import type { BarSegment } from '@/presentation/history/sportChart';
import { sumBy } from '@/utils/collections';

const MIN_BAR_HEIGHT = 3;

interface SportBarProps {
  segments: readonly BarSegment[];
  chartHeight: number;
}

/** The time of one period, stacked by sport. A period without workouts is a short grey bar. */
const SportBar: React.FC<SportBarProps> = ({ segments, chartHeight }) => {
  const { colors } = useTheme();
  const barFraction = sumBy(segments, ({ fraction }) => fraction);
  const height = Math.max(MIN_BAR_HEIGHT, barFraction * chartHeight);
  const barStyle = {
    height,
    gap: height > MIN_BAR_HEIGHT * segments.length ? 1 : 0,
    backgroundColor: segments.length > 0 ? undefined : colors.border,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      {segments.map(({ color, fraction }) => (
        <View
          key={color}
          style={{ flex: fraction / barFraction, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    maxWidth: 56,
    flexDirection: 'column-reverse',
    borderRadius: 3,
    overflow: 'hidden',
  },
});

export default SportBar;
