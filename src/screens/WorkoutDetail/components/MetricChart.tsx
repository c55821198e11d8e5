import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatAxisPosition } from '@/presentation/charts/chartAxis';
import type { ChartReading, WorkoutChart } from '@/presentation/charts/workoutCharts';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { useCursorState } from '../hooks/ChartCursorContext';
import { useDetailLayout } from '../hooks/useDetailLayout';
import CursorChart, { GAP_MEASUREMENT } from './CursorChart';

interface MetricChartProps {
  analysis: WorkoutAnalysis;
  chart: WorkoutChart;
}

/** One metric over the elevation profile, below its readings or its value at the cursor. */
const MetricChart: React.FC<MetricChartProps> = ({
  analysis: { record, axis, elevationChart },
  chart,
}) => {
  const format = useDisplayFormat();
  const { contentWidth } = useDetailLayout();
  const { index } = useCursorState();
  const getCursorReading = (cursorIndex: number): ChartReading => ({
    label: formatAxisPosition(axis.positions[cursorIndex], axis.kind, record.content, format),
    measurement: chart.getMeasurement(cursorIndex),
  });
  const readings = index === null ? chart.readings : [getCursorReading(index)];

  return (
    <View style={styles.chart}>
      <CursorChart
        chart={chart}
        backdrop={elevationChart}
        axis={axis}
        label={`${chart.label} chart`}
        readings={readings}
        width={contentWidth}
        plotHeight={104}
      >
        <View style={styles.readings}>
          {readings.map(({ label, measurement }, readingIndex) => (
            <View key={readingIndex}>
              <AppText
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              >
                {label}
              </AppText>
              <MeasurementText
                measurement={measurement ?? GAP_MEASUREMENT}
                color={index === null ? 'text' : chart.color}
              />
            </View>
          ))}
        </View>
      </CursorChart>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { paddingHorizontal: SPACE_SCALE.lg, paddingBottom: SPACE_SCALE.md },
  readings: { flexDirection: 'row', gap: SPACE_SCALE.xl },
});

export default MetricChart;
