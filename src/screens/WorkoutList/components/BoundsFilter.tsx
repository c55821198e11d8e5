import React from 'react';
import { StyleSheet, View } from 'react-native';
import FieldError from '@/components/common/FieldError';
import ValueInput from '@/components/common/ValueInput';
import { SPACE_SCALE } from '@/constants/theme';
import type { BoundTexts } from '@/presentation/history/filterBounds';
import type { BoundsField } from '../hooks/useFilterForm';
import RangeRow from '@/components/RangeRow';

interface BoundsFilterProps {
  label: string;
  field: BoundsField;
}

const BoundsFilter: React.FC<BoundsFilterProps> = ({ label, field }) => {
  const { texts, setTexts, unit, error } = field;

  const renderInput = (fieldName: keyof BoundTexts, boundLabel: string): React.ReactNode => (
    <ValueInput
      label={`${boundLabel} ${label.toLowerCase()}`}
      text={texts[fieldName]}
      unit={unit.label}
      placeholder="Any"
      hasDoneBar
      hasError={error?.fieldName === fieldName}
      onChangeText={(text) => setTexts({ ...texts, [fieldName]: text })}
    />
  );

  return (
    <View style={styles.field}>
      <RangeRow
        label={label}
        lowerControl={renderInput('minText', 'Minimum')}
        upperControl={renderInput('maxText', 'Maximum')}
      />
      {error && <FieldError message={error.message} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACE_SCALE.xs },
});

export default BoundsFilter;
