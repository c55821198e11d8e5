import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import DateTimeButton from '@/components/DateTimeButton';
import { SPACE_SCALE } from '@/constants/theme';
import type { TimeZoneId } from '@/types/time';

interface StartSelectorProps {
  timeMs: number;
  timeZone: TimeZoneId;
  onChange: (timeMs: number) => void;
}

/** Asks for the start of a recording whose device did not know the date. */
const StartSelector: React.FC<StartSelectorProps> = (pickerProps) => (
  <Card style={styles.card}>
    <AppText>Your device didn’t know the date. When did you start?</AppText>
    <View style={styles.pickers}>
      <DateTimeButton label="Workout date" mode="date" {...pickerProps} />
      <DateTimeButton label="Workout time" mode="time" {...pickerProps} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.md },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
});

export default StartSelector;
