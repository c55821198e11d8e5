import React from 'react';
import { StyleSheet, View } from 'react-native';
import FieldError from '@/components/common/FieldError';
import ListRow from '@/components/common/ListRow';
import ValueInput from '@/components/common/ValueInput';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { TypedText } from './useTypedText';

const LABEL = 'Finish time';

interface FinishTimeRowProps {
  field: TypedText;
  isTyped: boolean;
  /** Why the typed time does not work. The field's own error comes first. */
  planError: string | null;
}

const FinishTimeRow: React.FC<FinishTimeRowProps> = ({ field, isTyped, planError }) => {
  const isStacked = useIsLargeText();
  const error = field.error ?? (field.isTyping ? null : planError);
  const input = (
    <ValueInput
      {...field.inputProps}
      label={LABEL}
      keyboard="time"
      isChanged={isTyped}
      hasError={error !== null}
      style={isStacked ? styles.below : styles.beside}
    />
  );
  return (
    <>
      <ListRow
        label={LABEL}
        description={isTyped ? 'For the whole route' : 'Estimated from your pace'}
        trailing={!isStacked && input}
      />
      {isStacked && input}
      {error !== null && (
        <View style={styles.below}>
          <FieldError message={error} />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  beside: { width: '42%' },
  below: { marginBottom: SPACE_SCALE.md },
});

export default FinishTimeRow;
