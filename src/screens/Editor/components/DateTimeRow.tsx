import React from 'react';
import DateTimeButton from '@/components/DateTimeButton';
import type { ResetText } from '@/presentation/editor/resetTexts';
import type { TimeZoneId } from '@/types/time';
import { useEditorControls } from '../hooks/useEditorControls';
import FieldRow from './FieldRow';

const PICKER_MODES = ['date', 'time'] as const;

interface DateTimeRowProps {
  edge: 'start' | 'end';
  timeMs: number;
  timeZone: TimeZoneId;
  resetText?: ResetText;
  error?: string;
}

const DateTimeRow: React.FC<DateTimeRowProps> = ({ edge, timeMs, timeZone, resetText, error }) => {
  const { controller } = useEditorControls();
  const isStart = edge === 'start';
  const label = isStart ? 'Start' : 'End';

  const handleChange = (pickedMs: number): Promise<void> =>
    isStart ? controller.pickStart(pickedMs) : controller.pickEnd(pickedMs);

  return (
    <FieldRow
      label={label}
      resetText={resetText}
      resetField={isStart ? 'start' : 'duration'}
      error={error}
    >
      {PICKER_MODES.map((mode) => (
        <DateTimeButton
          key={mode}
          label={`${label} ${mode}`}
          mode={mode}
          timeMs={timeMs}
          timeZone={timeZone}
          isChanged={resetText !== undefined}
          hasError={error !== undefined}
          onChange={handleChange}
        />
      ))}
    </FieldRow>
  );
};

// Formatting a time in a zone calls `Intl`, which is too slow to repeat on every keystroke.
export default React.memo(DateTimeRow);
