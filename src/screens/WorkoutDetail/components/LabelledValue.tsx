import React from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { joinMeasurement, type Measurement } from '@/presentation/format/metricFormat';

interface LabelledValueProps {
  label: string;
  measurement: Measurement;
  style?: StyleProp<ViewStyle>;
}

const LabelledValue: React.FC<LabelledValueProps> = ({ label, measurement, style }) => (
  <View accessible aria-label={`${label}: ${joinMeasurement(measurement)}`} style={style}>
    <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
      {label}
    </AppText>
    <MeasurementText measurement={measurement} />
  </View>
);

export default LabelledValue;
