import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import RowGroup from '@/components/common/RowGroup';
import SegmentedControl from '@/components/common/SegmentedControl';
import ValueInput from '@/components/common/ValueInput';
import { useDisplayFormat } from '@/context/SettingsContext';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { formatPoolLength, getPoolFormat, getSwimUnit } from '@/presentation/format/poolFormat';
import { parsePoolLength } from '@/presentation/repair/describeLengths';
import { isSamePoolLength, STANDARD_POOL_LENGTHS_M } from '@/workout/pool/poolUnits';
import FieldRow from '../../components/FieldRow';
import { useInputWidth } from '../../hooks/useInputWidth';

const OTHER_OPTION = { value: 'other', label: 'Other' };
const UNIT_OPTIONS = (['metric', 'imperial'] as const).map((value) => ({
  value,
  label: getSwimUnit(value).label,
}));

interface PoolSelectorProps {
  recordedM: number | null;
  /** Called with null while the typed length is invalid. */
  onChange: (poolLengthM: number | null) => void;
}

/** The standard pools, and a field for any other. */
const PoolSelector: React.FC<PoolSelectorProps> = ({ recordedM, onChange }) => {
  const format = useDisplayFormat();
  const width = useInputWidth('paired');
  const [input, setInput] = useState({
    choice: String(
      STANDARD_POOL_LENGTHS_M.find((lengthM) => isSamePoolLength(lengthM, recordedM ?? 0)) ??
        OTHER_OPTION.value,
    ),
    text: recordedM ? formatPoolLength(recordedM, format).value : '',
    units: getPoolFormat(recordedM, format).units,
  });
  const { error } = parsePoolLength(input.text, input.units, format);
  const options = STANDARD_POOL_LENGTHS_M.map((lengthM) => ({
    value: String(lengthM),
    label: joinMeasurement(formatPoolLength(lengthM, format)),
  }));

  const changeInput = (changes: Partial<typeof input>): void => {
    const { choice, text, units } = { ...input, ...changes };
    setInput({ choice, text, units });
    onChange(
      choice === OTHER_OPTION.value ? parsePoolLength(text, units, format).value : Number(choice),
    );
  };

  return (
    <>
      <SegmentedControl
        label="Pool"
        options={[...options, OTHER_OPTION]}
        selectedValue={input.choice}
        onSelect={(choice) => changeInput({ choice })}
      />
      {input.choice === OTHER_OPTION.value && (
        <RowGroup>
          <FieldRow label="Pool length" error={error ?? undefined}>
            <ValueInput
              label="Pool length"
              text={input.text}
              hasError={error !== null}
              hasDoneBar
              onChangeText={(text) => changeInput({ text })}
              style={{ width }}
            />
            <View style={styles.units}>
              <SegmentedControl
                label="Unit of the pool"
                options={UNIT_OPTIONS}
                selectedValue={input.units}
                onSelect={(units) => changeInput({ units })}
              />
            </View>
          </FieldRow>
        </RowGroup>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  units: { width: 112 },
});

export default PoolSelector;
