import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import FieldError from '@/components/common/FieldError';
import ValueInput from '@/components/common/ValueInput';
import { SPACE_SCALE } from '@/constants/theme';

interface TimelineFieldsProps {
  fields: readonly {
    label: string;
    /** With the label. Without a basis, Yoga gives each field a row of its own. */
    flexBasis: number;
    inputProps: React.ComponentProps<typeof ValueInput>;
  }[];
  error: string | null | undefined;
}

/** The text fields below a timeline. Those that do not fit side by side wrap. */
const TimelineFields: React.FC<TimelineFieldsProps> = ({ fields, error }) => (
  <>
    <View style={styles.row}>
      {fields.map(({ label, flexBasis, inputProps }) => (
        <View key={label} style={[styles.field, { flexBasis }]}>
          <AppText aria-hidden variant="secondary" color="secondary">
            {label}
          </AppText>
          <ValueInput {...inputProps} style={styles.input} />
        </View>
      ))}
    </View>
    {error && <FieldError message={error} />}
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.sm,
  },
  input: { flex: 1 },
});

export default TimelineFields;
