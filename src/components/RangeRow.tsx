import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './common/AppText';
import { SPACE_SCALE } from '@/constants/theme';

interface RangeRowProps {
  label: string;
  lowerControl: React.ReactNode;
  upperControl: React.ReactNode;
}

/** A label and two controls. On a narrow screen the controls wrap below the label. */
const RangeRow: React.FC<RangeRowProps> = ({ label, lowerControl, upperControl }) => (
  <View style={styles.row}>
    <AppText style={styles.label}>{label}</AppText>
    <View style={styles.controls}>
      <View style={styles.control}>{lowerControl}</View>
      <AppText variant="secondary" color="secondary">
        to
      </AppText>
      <View style={styles.control}>{upperControl}</View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE_SCALE.xs },
  label: { minWidth: 74 },
  controls: {
    flexGrow: 1,
    flexBasis: 270,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  control: { flex: 1 },
});

export default RangeRow;
