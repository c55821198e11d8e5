import { millisecondsInSecond } from 'date-fns/constants';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FieldError from '@/components/common/FieldError';
import IconButton from '@/components/common/IconButton';
import SegmentedControl from '@/components/common/SegmentedControl';
import ValueInput from '@/components/common/ValueInput';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { parseClockOffset } from '@/presentation/repair/describeClocks';

const DIRECTION_OPTIONS = [
  { value: 'ahead', label: 'Was ahead' },
  { value: 'behind', label: 'Was behind' },
];

interface ClockFieldsProps {
  otherName: string;
  initialOffsetMs: number;
  /** Called with null while the text is invalid. */
  onChange: (offsetMs: number | null) => void;
}

/** The other clock's offset as a direction and seconds, because a number pad has no minus sign. */
const ClockFields: React.FC<ClockFieldsProps> = ({ otherName, initialOffsetMs, onChange }) => {
  const format = useDisplayFormat();
  const [input, setInput] = useState({
    direction: initialOffsetMs > 0 ? 'behind' : 'ahead',
    text: String(Math.abs(initialOffsetMs) / millisecondsInSecond),
  });
  const { value: offsetSec, error } = parseClockOffset(input.text, format);

  const changeInput = (changes: Partial<typeof input>): void => {
    const { direction, text } = { ...input, ...changes };
    const { value } = parseClockOffset(text, format);
    setInput({ direction, text });
    onChange(value && value * millisecondsInSecond * (direction === 'ahead' ? -1 : 1));
  };
  const addSeconds = (stepSec: number): void =>
    changeInput({ text: String((offsetSec ?? 0) + stepSec) });

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label={`The clock of ${otherName}`}
        options={DIRECTION_OPTIONS}
        selectedValue={input.direction}
        onSelect={(direction) => changeInput({ direction })}
      />
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label="One second less"
          variant="outlined"
          isDisabled={!offsetSec}
          onPress={() => addSeconds(-1)}
        />
        <ValueInput
          label="Seconds between the clocks"
          text={input.text}
          unit="s"
          hasError={error !== null}
          hasDoneBar
          onChangeText={(text) => changeInput({ text })}
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          label="One second more"
          variant="outlined"
          onPress={() => addSeconds(1)}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { paddingVertical: SPACE_SCALE.md, gap: SPACE_SCALE.md },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE_SCALE.md,
  },
  input: { width: 120 },
});

export default ClockFields;
