import React from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { ChartAxis, ChartPosition } from '@/presentation/charts/chartAxis';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';
import { joinMeasurement, type Measurement } from '@/presentation/format/metricFormat';
import { useCursorDispatch, useCursorState } from '../hooks/ChartCursorContext';
import ChartCurve, { PLOT_INSETS } from './ChartCurve';
import ChartGrid, { AXIS_LABEL_HEIGHT, VALUE_LABEL_WIDTH } from './ChartGrid';
import CursorLine from './CursorLine';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const GAP_MEASUREMENT: Measurement = { value: '–', unit: '' };

interface CursorChartProps {
  chart: WorkoutChart;
  axis: ChartAxis;
  title: React.ReactNode;
  accessibilityLabel: string;
  plotHeight: number;
  formatPosition: (position: ChartPosition) => string;
}

/** A chart whose header shows the value at the shared cursor, or the summary without a cursor. */
const CursorChart: React.FC<CursorChartProps> = ({
  chart,
  axis,
  title,
  accessibilityLabel,
  plotHeight,
  formatPosition,
}) => {
  const { index, touchPhase } = useCursorState();
  const dispatch = useCursorDispatch();
  const isNarrow = useIsNarrow();
  const [size, handleLayout] = useLayoutSize();
  const plotSize = size && { plotWidth: size.width - VALUE_LABEL_WIDTH, plotHeight };
  const { label, measurement } =
    index === null
      ? chart.summary
      : { label: formatPosition(axis.positions[index]), measurement: chart.getMeasurement(index) };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    dispatch({ type: 'step', direction: nativeEvent.actionName === 'increment' ? 1 : -1 });

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={`${label}: ${measurement ? joinMeasurement(measurement) : 'not recorded'}`}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={handleLayout}
    >
      <View style={styles.header}>
        <View style={styles.title}>{title}</View>
        <View style={isNarrow ? styles.stackedReadout : styles.readout}>
          <AppText variant="small" color="secondary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
            {label}
          </AppText>
          <MeasurementText
            measurement={measurement ?? GAP_MEASUREMENT}
            color={chart.color}
            style={styles.value}
          />
        </View>
      </View>
      <View aria-hidden style={{ height: PLOT_INSETS.top + plotHeight + AXIS_LABEL_HEIGHT }}>
        {plotSize && (
          <>
            <ChartGrid axisTicks={axis.ticks} valueTicks={chart.valueTicks} {...plotSize} />
            <ChartCurve chart={chart} isScrubbing={touchPhase === 'scrubbing'} {...plotSize} />
            {index !== null && <CursorLine chart={chart} index={index} {...plotSize} />}
          </>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The header never wraps, because a change of its height would move the plot during a touch.
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  title: { flex: 1 },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE_SCALE.sm },
  stackedReadout: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  value: { fontSize: 18, fontVariant: ['tabular-nums'] },
});

export default CursorChart;
