import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOutcomes, type Batch } from '@/batchJob/batch';
import AppText from '@/components/common/AppText';
import ProgressBar from '@/components/common/ProgressBar';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { buildMonthBars, type MonthBar } from '@/presentation/batch/monthBars';

/** Fewer bars make no picture of a history. */
const MIN_BAR_COUNT = 10;
const CHART_HEIGHT = 80;
/** A later label would not fit before the chart's right edge. */
const MAX_LABEL_FRACTION = 0.86;

interface ProgressChartProps {
  batch: Batch;
}

/** The workouts of `batch` by month, filled in as far as it has come. */
const ProgressChart: React.FC<ProgressChartProps> = ({ batch }) => {
  const { colors } = useTheme();
  const { items, outcomes, itemCount } = batch;
  const bars = useMemo(() => buildMonthBars(items.map(({ workout }) => workout.startMs)), [items]);
  const fraction = countOutcomes(batch) / itemCount;
  if (Math.min(bars.length, itemCount) < MIN_BAR_COUNT)
    return <ProgressBar label="Progress" fraction={fraction} />;

  const heightPerWorkout =
    CHART_HEIGHT / Math.max(...bars.map((bar) => bar.endIndex - bar.startIndex));
  const renderBar = ({ startIndex, endIndex }: MonthBar, index: number): React.ReactNode => {
    const endedCount = outcomes.slice(startIndex, endIndex).filter(Boolean).length;
    const fillStyle = [styles.fill, { backgroundColor: colors.accent }];
    return (
      <View key={index} style={styles.bar}>
        <View
          style={[
            fillStyle,
            styles.remaining,
            { height: (endIndex - startIndex) * heightPerWorkout },
          ]}
        />
        <View style={[fillStyle, { height: endedCount * heightPerWorkout }]} />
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
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={styles.chart}
    >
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

export default ProgressChart;
