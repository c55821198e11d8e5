import React from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { TEXT_VARIANTS, type ColorToken, type TextVariant } from '@/constants/theme';
import type { Measurement } from '@/presentation/format/metricFormat';
import AppText from './AppText';

const MIN_UNIT_FONT_SIZE = 13;
const UNIT_SIZE_RATIO = 0.45;

interface MeasurementTextProps {
  /** Several make one value, as in "2 h 3 min". */
  measurement: Measurement | Measurement[];
  variant?: TextVariant;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
}

/** A large numeral followed by its smaller unit. */
const MeasurementText: React.FC<MeasurementTextProps> = ({
  measurement,
  variant = 'value',
  color,
  style,
}) => {
  const fontSize = Math.max(MIN_UNIT_FONT_SIZE, TEXT_VARIANTS[variant].fontSize * UNIT_SIZE_RATIO);
  return (
    <AppText variant={variant} color={color} style={style}>
      {[measurement].flat().map(({ value, unit }, index) => (
        <React.Fragment key={index}>
          {index > 0 ? ` ${value}` : value}
          {unit !== '' && (
            <AppText variant={variant} color="secondary" style={[styles.unit, { fontSize }]}>
              {` ${unit}`}
            </AppText>
          )}
        </React.Fragment>
      ))}
    </AppText>
  );
};

const styles = StyleSheet.create({
  unit: { fontWeight: '600', letterSpacing: 0 },
});

export default MeasurementText;
