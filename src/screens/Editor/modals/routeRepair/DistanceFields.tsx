import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/common/AppText';
import FieldError from '@/components/common/FieldError';
import ValueInput from '@/components/common/ValueInput';
import { SPACE_SCALE } from '@/constants/theme';
import type { SectionRange } from './useSectionRange';

/** Each with the width of its field at the default text size. Fields that do not fit wrap. */
const FIELD_LAYOUTS = [
  { label: 'From', width: 124 },
  { label: 'To', width: 106 },
];

interface DistanceFieldsProps {
  selection: SectionRange;
  unit: string;
}

/** The ends of a section as distances from the start, below the same two as times. */
const DistanceFields: React.FC<DistanceFieldsProps> = ({ selection, unit }) => {
  const { distanceFields: fields, fromSec, toSec, durationSec } = selection;
  const areChanged = [fromSec > 0, toSec < durationSec];
  const { fontScale } = useWindowDimensions();
  const message = fields.find(({ error }) => error)?.error;
  return (
    <>
      <View style={styles.row}>
        {FIELD_LAYOUTS.map(({ label, width }, index) => (
          <View key={label} style={[styles.field, { flexBasis: width * fontScale }]}>
            <AppText aria-hidden variant="secondary" color="secondary">
              {label}
            </AppText>
            <ValueInput
              {...fields[index].inputProps}
              label={`${label} distance`}
              unit={unit}
              isChanged={areChanged[index]}
              hasDoneBar
              style={styles.input}
            />
          </View>
        ))}
      </View>
      {message && <FieldError message={message} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  input: { flex: 1 },
});

export default DistanceFields;
