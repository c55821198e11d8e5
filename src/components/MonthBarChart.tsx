import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import AppText from '@/components/common/AppText';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { MonthBar } from '@/presentation/batch/monthBars';

/** Fewer bars make no picture of a history. */
const MIN_BAR_COUNT = 10;
const CHART_HEIGHT = 80;
/** A later label would not fit before the chart's right edge. */
const MAX_LABEL_FRACTION = 0.86;

interface MonthBarChartProps extends ViewProps {
  bars: readonly MonthBar[];
  /** For each workout. A truthy value fills its part of its bar. */
  filledFlags: readonly unknown[];
  /** Makes the unfilled parts grey, where they would be a lighter blue. */
  isRestMuted?: boolean;
}

export function hasEnoughBars(bars: readonly MonthBar[]): boolean {
  return Math.min(bars.length, bars.at(-1)?.endIndex ?? 0) >= MIN_BAR_COUNT;
}

/** The number of workouts by month. */
const MonthBarChart: React.FC<MonthBarChartProps> = ({
  bars,
  filledFlags,
  isRestMuted = false,
  ...viewProps
}) => {
  const { colors } = useTheme();

  const heightPerWorkout =
    CHART_HEIGHT / Math.max(...bars.map((bar) => bar.endIndex - bar.startIndex));
  const renderBar = ({ startIndex, endIndex }: MonthBar, index: number): React.ReactNode => {
    const filledCount = filledFlags.slice(startIndex, endIndex).filter(Boolean).length;
    const fillStyle = [styles.fill, { backgroundColor: colors.accent }];
    return (
      <View key={index} style={styles.bar}>
        <View
          style={[
            fillStyle,
            isRestMuted ? { backgroundColor: colors.muted } : styles.remaining,
            { height: (endIndex - startIndex) * heightPerWorkout },
          ]}
        />
        <View style={[fillStyle, { height: filledCount * heightPerWorkout }]} />
      </View>
    );
  };
  const renderLabel = ({ label }: MonthBar, index: number): React.ReactNode =>
    label !== null &&
    index / bars.length < MAX_LABEL_FRACTION && (
      <AppText
        key={label}
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={[styles.label, { left: `${(100 * index) / bars.length}%` }]}
      >
        {label}
      </AppText>
    );

  return (
    <View {...viewProps} style={styles.chart}>
      <View style={styles.bars}>{bars.map(renderBar)}</View>
      {bars.map(renderLabel)}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { paddingBottom: 20 },
  bars: { height: CHART_HEIGHT, flexDirection: 'row' },
  bar: { flex: 1 },
  fill: { position: 'absolute', bottom: 0, width: '65%', borderRadius: 3 },
  remaining: { opacity: 0.25 },
  label: { position: 'absolute', top: CHART_HEIGHT + SPACE_SCALE.xs },
});

export default MonthBarChart;
