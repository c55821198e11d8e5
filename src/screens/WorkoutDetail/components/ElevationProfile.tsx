import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import MetricIcon from '@/components/MetricIcon';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatRoutePosition } from '@/presentation/charts/chartAxis';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import { useCursorState } from '../hooks/ChartCursorContext';
import CursorChart, { GAP_MEASUREMENT } from './CursorChart';

interface ElevationProfileProps {
  analysis: WorkoutAnalysis;
  width: number;
  plotHeight: number;
}

/** The panel below a map. */
const ElevationProfile: React.FC<ElevationProfileProps> = ({
  analysis: { record, axis, elevationChart: chart },
  ...size
}) => {
  const format = useDisplayFormat();
  const { index } = useCursorState();

  if (!chart) {
    return (
      <View style={[styles.panel, styles.note]}>
        <MetricIcon kind="elevation" size={18} color="secondary" />
        <AppText variant="secondary" color="secondary" style={styles.flexible}>
          This route has no elevation data.
        </AppText>
      </View>
    );
  }

  const reading =
    index === null
      ? chart.readings[0]
      : {
          label: formatRoutePosition(axis.positions[index], record.content, format),
          measurement: chart.getMeasurement(index),
        };
  const hasTitle = index === null;
  return (
    <View style={styles.panel}>
      <CursorChart
        {...size}
        chart={chart}
        axis={axis}
        label="Elevation profile"
        readings={[reading]}
      >
        <View style={styles.header}>
          {hasTitle && (
            <AppText
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {chart.label}
            </AppText>
          )}
          <AppText
            variant="small"
            color="secondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={[styles.flexible, hasTitle && styles.rightAligned]}
          >
            {reading.label}
          </AppText>
          <MeasurementText
            measurement={reading.measurement ?? GAP_MEASUREMENT}
            color={chart.color}
            style={styles.value}
          />
        </View>
      </CursorChart>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE_SCALE.lg, paddingVertical: SPACE_SCALE.md },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  flexible: { flex: 1 },
  rightAligned: { textAlign: 'right' },
  value: { fontSize: 17, fontVariant: ['tabular-nums'] },
});

export default ElevationProfile;
