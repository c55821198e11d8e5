import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type LineChartInteractionConfig } from 'react-native-chart-kit/v2';
import { useTheme } from '@/context/ThemeContext';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';
import { useCursorDispatch } from '../hooks/ChartCursorContext';
import { useChartTouchHandlers } from '../hooks/useChartTouchHandlers';
import { CURVE_RENDERER } from './curveRenderer';

/** The fixed space that LineChart leaves around its plot when it draws no labels. */
export const PLOT_INSETS = { top: 16, right: 18, bottom: 12, left: 10 };

// LineChart recomputes its paths when the identity of any of these props changes.
const SERIES = [{ yKey: 'y' as const, strokeWidth: 2 }];
const Y_DOMAIN: [number, number] = [0, 1];
const AREA_FILL = { fromOpacity: 0.3, toOpacity: 0.02 };
const getEmptyLabel = (): string => '';

interface ChartCurveProps {
  chart: WorkoutChart;
  plotWidth: number;
  plotHeight: number;
  isScrubbing: boolean;
}

/** Draws the curve and reports touches. It is not given the cursor, which would recompute it. */
const ChartCurve: React.FC<ChartCurveProps> = ({ chart, plotWidth, plotHeight, isScrubbing }) => {
  const color = useTheme().colors[chart.color];
  const dispatch = useCursorDispatch();
  const touchHandlers = useChartTouchHandlers();
  const theme = useMemo(
    () => ({ background: 'transparent', plotBackground: 'transparent', series: [color] }),
    [color],
  );
  const interaction = useMemo(
    (): LineChartInteractionConfig => ({
      // Only in `tap` mode does LineChart release a touch to the scroll view.
      mode: isScrubbing ? 'scrub' : 'tap',
      selectionPersistence: 'none',
      deselectOnOutsidePress: false,
      onGestureStart: () => dispatch({ type: 'touchStart' }),
      onSelect: ({ index }) => dispatch({ type: 'select', index }),
      onGestureEnd: () => dispatch({ type: 'touchEnd' }),
    }),
    [dispatch, isScrubbing],
  );

  return (
    <View style={styles.curve} {...touchHandlers}>
      <LineChart
        data={chart.points}
        xKey="x"
        series={SERIES}
        width={PLOT_INSETS.left + plotWidth + PLOT_INSETS.right}
        height={PLOT_INSETS.top + plotHeight + PLOT_INSETS.bottom}
        theme={theme}
        renderer={CURVE_RENDERER}
        yDomain={Y_DOMAIN}
        area
        areaFill={AREA_FILL}
        showDots={false}
        decimation={false}
        labelStrategy="hide"
        formatXLabel={getEmptyLabel}
        formatYLabel={getEmptyLabel}
        interaction={interaction}
        accessibilityLabel={chart.label}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  curve: { position: 'absolute', top: 0, left: -PLOT_INSETS.left },
});

export default React.memo(ChartCurve);
