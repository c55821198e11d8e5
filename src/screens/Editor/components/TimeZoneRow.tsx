import React, { useState } from 'react';
import { formatTimeZone } from '@/presentation/format/dateFormat';
import type { WorkoutContent } from '@/workout/model/workout';
import { useEditorControls } from '../hooks/useEditorControls';
import TimeZoneSheet from '../modals/TimeZoneSheet';
import PickerRow from './PickerRow';

interface TimeZoneRowProps {
  content: WorkoutContent;
  previousText?: string;
}

const TimeZoneRow: React.FC<TimeZoneRowProps> = ({
  content: { startMs, timeZone },
  previousText,
}) => {
  const { controller } = useEditorControls();
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = (selectedZone: string): void => {
    setIsOpen(false);
    if (selectedZone === timeZone) return;
    void controller.applyEdit({ type: 'timeZone', timeZone: selectedZone });
  };

  return (
    <>
      <PickerRow
        label="Time zone"
        text={formatTimeZone(startMs, timeZone)}
        previousText={previousText}
        resetTarget="timeZone"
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
