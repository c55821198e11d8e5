import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { joinMeasurement, type Measurement } from '@/presentation/format/metricFormat';
import AppText from './common/AppText';
import MeasurementText from './common/MeasurementText';
import MetricIcon, { type MetricIconKind } from './MetricIcon';

interface MetricTileProps {
  kind: MetricIconKind;
  label: string;
  measurement: Measurement;
  style?: StyleProp<ViewStyle>;
}

const MetricTile: React.FC<MetricTileProps> = ({ kind, label, measurement, style }) => (
  <View
    accessible
    aria-label={`${label}: ${joinMeasurement(measurement)}`}
    style={[styles.tile, style]}
  >
    <View style={styles.heading}>
      <MetricIcon kind={kind} size={14} />
      <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
        {label}
      </AppText>
    </View>
    <MeasurementText measurement={measurement} />
  </View>
);

const styles = StyleSheet.create({
  tile: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.xs },
});

export default MetricTile;
