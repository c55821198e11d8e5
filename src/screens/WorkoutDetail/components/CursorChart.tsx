import X from 'lucide-react-native/icons/x';
import React from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Touchable from '@/components/common/Touchable';
import Deferred from '@/components/Deferred';
import { CORNER_RADII, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { ChartAxis } from '@/presentation/charts/chartAxis';
import type { ChartReading, WorkoutChart } from '@/presentation/charts/workoutCharts';
import { joinMeasurement, type Measurement } from '@/presentation/format/metricFormat';
import { useCursorDispatch, useCursorState } from '../hooks/ChartCursorContext';
import ChartBackdrop from './ChartBackdrop';
import ChartCurve, { PLOT_INSETS } from './ChartCurve';
import ChartGrid, { AXIS_LABEL_HEIGHT, VALUE_LABEL_WIDTH } from './ChartGrid';
import CursorLine from './CursorLine';

/** What a header shows for a reading without a measurement. */
export const GAP_MEASUREMENT: Measurement = { value: '–', unit: '' };

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const CLEAR_ICON_SIZE = 24;
const CLEAR_BUTTON_OFFSET = (CLEAR_ICON_SIZE - MIN_TOUCH_SIZE) / 2;

interface CursorChartProps {
  chart: WorkoutChart;
  /** Drawn faintly behind `chart`. */
  backdrop?: WorkoutChart | null;
  axis: ChartAxis;
  label: string;
  /** What `children` show, for a screen reader. */
  readings: readonly ChartReading[];
  width: number;
  plotHeight: number;
  /** The header. Its height must not depend on the cursor, or the plot would move during a touch. */
  children: React.ReactNode;
}

function describeReading({ label, measurement }: ChartReading): string {
  return `${label}: ${measurement ? joinMeasurement(measurement) : 'not recorded'}`;
}

/** A chart that shows the shared cursor, and lets the athlete move and clear it. */
const CursorChart: React.FC<CursorChartProps> = ({
  chart,
  backdrop,
  axis,
  label,
  readings,
  width,
  plotHeight,
  children,
}) => {
  const { colors } = useTheme();
  const { index, touchPhase } = useCursorState();
  const dispatch = useCursorDispatch();
  const plotSize = { plotWidth: width - VALUE_LABEL_WIDTH, plotHeight };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void =>
    dispatch({ type: 'step', direction: nativeEvent.actionName === 'increment' ? 1 : -1 });

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={readings.map(describeReading).join(', ')}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <View style={index !== null && styles.besideClearButton}>{children}</View>
        <View aria-hidden style={{ height: PLOT_INSETS.top + plotHeight + AXIS_LABEL_HEIGHT }}>
          <Deferred>
            {backdrop && <ChartBackdrop chart={backdrop} {...plotSize} />}
            <ChartGrid axisTicks={axis.ticks} valueTicks={chart.valueTicks} {...plotSize} />
            <ChartCurve chart={chart} isScrubbing={touchPhase === 'scrubbing'} {...plotSize} />
            {index !== null && <CursorLine chart={chart} index={index} {...plotSize} />}
          </Deferred>
        </View>
      </View>
      {index !== null && (
        <Touchable
          aria-label={`Clear the mark on the ${label.toLowerCase()}`}
          style={styles.clearButton}
          onPress={() => dispatch({ type: 'clear' })}
        >
          <View style={[styles.clearIcon, { backgroundColor: colors.track }]}>
            <X size={14} color={colors.body} />
          </View>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  besideClearButton: { marginRight: CLEAR_ICON_SIZE + 10 },
  clearButton: {
    position: 'absolute',
    top: CLEAR_BUTTON_OFFSET - 1,
    right: CLEAR_BUTTON_OFFSET,
    padding: -CLEAR_BUTTON_OFFSET,
  },
  clearIcon: {
    width: CLEAR_ICON_SIZE,
    height: CLEAR_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});

export default CursorChart;
