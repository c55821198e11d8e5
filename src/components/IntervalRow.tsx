import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import AppText from './common/AppText';

interface IntervalRowProps {
  title: string;
  details: string;
  time: string;
  pace: string;
  isSelected?: boolean;
}

/** A lap or a swim set: what it was at the left, and its time and pace at the right. */
const IntervalRow: React.FC<IntervalRowProps> = ({
  title,
  details,
  time,
  pace,
  isSelected = false,
}) => {
  const renderNote = (text: string): React.ReactNode =>
    text !== '' && (
      <AppText variant="small" color={isSelected ? 'body' : 'secondary'} isTabular>
        {text}
      </AppText>
    );
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isSelected ? 'accent' : 'text'}>
          {title}
        </AppText>
        {renderNote(details)}
      </View>
      <View style={styles.values}>
        <AppText variant="rowTitle" isTabular>
          {time}
        </AppText>
        {renderNote(pace)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE_SCALE.md,
  },
  texts: { maxWidth: '100%', gap: 1 },
  values: { flexGrow: 1, alignItems: 'flex-end', gap: 1 },
});

export default IntervalRow;
