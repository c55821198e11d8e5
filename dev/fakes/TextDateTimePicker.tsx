import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import React, { useState } from 'react';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Sheet from '@/components/common/Sheet';
import ValueInput from '@/components/common/ValueInput';
import type { DateTimePickerProps } from '@/types/services';

const PATTERNS_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native date and time picker with one text field. */
const TextDateTimePicker: React.FC<DateTimePickerProps> = ({
  mode,
  title,
  wallClockMs,
  onConfirm,
  onCancel,
}) => {
  const pattern = PATTERNS_BY_MODE[mode];
  const initialDate = new UTCDate(wallClockMs);
  const [text, setText] = useState(format(initialDate, pattern));
  const pickedMs = parse(text, pattern, initialDate).getTime();
  const isInvalid = Number.isNaN(pickedMs);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={`Set ${mode}`}
          isDisabled={isInvalid}
          onPress={() => onConfirm(pickedMs)}
          style={FOOTER_BUTTON_STYLE}
        />
      }
    >
      <ValueInput
        label={`New ${mode}`}
        keyboard="time"
        text={text}
        hasError={isInvalid}
        onChangeText={setText}
      />
    </Sheet>
  );
};

export default TextDateTimePicker;
