import React, { useState } from 'react';
import type { ResetText } from '@/presentation/editor/resetTexts';
import { formatTimeZone } from '@/presentation/format/dateFormat';
import type { WorkoutContent } from '@/workout/model/workout';
import { useEditorControls } from '../hooks/useEditorControls';
import TimeZoneSheet from '@/components/TimeZoneSheet';
import PickerRow from './PickerRow';

interface TimeZoneRowProps {
  content: WorkoutContent;
  resetText?: ResetText;
}

const TimeZoneRow: React.FC<TimeZoneRowProps> = ({ content: { startMs, timeZone }, resetText }) => {
  const { controller } = useEditorControls();
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = (selectedZone: string): void => {
    setIsOpen(false);
    if (selectedZone === timeZone) return;
    void controller.applyCommand({ type: 'timeZone', timeZone: selectedZone });
  };

  return (
    <>
      <PickerRow
        label="Time zone"
        text={formatTimeZone(startMs, timeZone)}
        resetText={resetText}
        resetField="timeZone"
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          startMs={startMs}
          selectedZone={timeZone}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default React.memo(TimeZoneRow);
