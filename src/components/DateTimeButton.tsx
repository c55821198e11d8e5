import React, { useState } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatCalendarDate, formatClockTime } from '@/presentation/format/dateFormat';
import type { TimeZoneId } from '@/types/time';
import { mergePickedTime } from '@/utils/pickedTime';
import { toWallClockMs } from '@/utils/timeZone';
import type { ValueBoxState } from './common/useValueBoxStyle';
import ValueButton from './common/ValueButton';

interface DateTimeButtonProps extends ValueBoxState {
  label: string;
  mode: 'date' | 'time';
  timeMs: number;
  timeZone: TimeZoneId;
  /** Shown in place of `timeMs`, at which the picker still opens. */
  placeholder?: string;
  onChange: (timeMs: number) => void;
}

/** Shows the date or the clock time of `timeMs`, and opens the device's picker for it. */
const DateTimeButton: React.FC<DateTimeButtonProps> = ({
  label,
  mode,
  timeMs,
  timeZone,
  placeholder,
  onChange,
  ...boxState
}) => {
  const { DateTimePicker } = useServices();
  const format = useDisplayFormat();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === 'date' ? formatCalendarDate : formatClockTime;

  const handlePress = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleConfirm = (pickedWallClockMs: number): void => {
    setIsOpen(false);
    onChange(mergePickedTime(timeMs, timeZone, mode, pickedWallClockMs));
  };

  return (
    <>
      <ValueButton
        label={label}
        text={placeholder ?? formatValue(timeMs, timeZone, format)}
        onPress={handlePress}
        {...boxState}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          wallClockMs={toWallClockMs(timeMs, timeZone)}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeButton;
