import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { listTotalTimeParts } from '@/presentation/history/totalTime';
import MeasurementText from './common/MeasurementText';

interface TotalTimeProps {
  durationSec: number;
}

/** Hours and minutes in large numerals. */
const TotalTime: React.FC<TotalTimeProps> = ({ durationSec }) => {
  const parts = listTotalTimeParts(durationSec, useDisplayFormat());
  return (
    <View style={styles.row}>
      {parts.map((part) => (
        <MeasurementText key={part.unit} measurement={part} variant="total" />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE_SCALE.xs },
});

export default TotalTime;
