import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/common/AppText';
import FieldError from '@/components/common/FieldError';
import ValueInput from '@/components/common/ValueInput';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { CutPoint } from './useCutPoint';

/** With the field's padding. Two fields that do not fit side by side wrap. */
const INPUT_WIDTH_PER_CHARACTER = 12;
const LABEL_WIDTH_PER_CHARACTER = 9;

interface TimeFieldsProps {
  cutPoints: readonly CutPoint[];
  durationSec: number;
  /** Why the cut as a whole is invalid. A field's own error comes first. */
  error?: string | null;
}

/** A text field for each of `cutPoints`. */
const TimeFields: React.FC<TimeFieldsProps> = ({ cutPoints, durationSec, error }) => {
  const { fontScale } = useWindowDimensions();
  const inputWidth =
    formatElapsedTime(durationSec, true).length *
    INPUT_WIDTH_PER_CHARACTER *
    Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  // Without a basis, Yoga gives each field the full width, and two fields never share a row.
  const getFieldWidth = ({ label }: CutPoint): number =>
    label.length * LABEL_WIDTH_PER_CHARACTER * fontScale + SPACE_SCALE.xs + inputWidth;
  const message = cutPoints.find((cutPoint) => cutPoint.error)?.error ?? error;

  return (
    <>
      <View style={styles.fields}>
        {cutPoints.map((cutPoint) => (
          <View key={cutPoint.label} style={[styles.field, { flexBasis: getFieldWidth(cutPoint) }]}>
            <AppText aria-hidden variant="secondary" color="secondary">
              {cutPoint.label}
            </AppText>
            <ValueInput
              label={cutPoint.label}
              text={cutPoint.text}
              keyboard="time"
              isChanged={cutPoint.offsetSec > 0 && cutPoint.offsetSec < durationSec}
              hasError={cutPoint.error !== null}
              onChangeText={cutPoint.changeText}
              onBlur={cutPoint.commitText}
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
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  input: { flex: 1 },
});

export default TimeFields;
