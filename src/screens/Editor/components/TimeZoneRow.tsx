import React, { useState } from 'react';
import { Keyboard } from 'react-native';
import ValueButton from '@/components/common/ValueButton';
import type { WorkoutContent } from '@/types/workout';
import { formatTimeZone } from '@/utils/dateFormat';
import { useEditorControls } from '../hooks/useEditorControls';
import TimeZoneSheet from '../modals/TimeZoneSheet';
import FieldRow from './FieldRow';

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

  const handleOpen = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleSelect = (selectedZone: string): void => {
    setIsOpen(false);
    if (selectedZone === timeZone) return;
    void controller.applyEdit({ type: 'timeZone', timeZone: selectedZone });
  };

  return (
    <>
      <FieldRow label="Time zone" previousText={previousText} resetTarget="timeZone">
        <ValueButton
          label="Time zone"
          text={formatTimeZone(startMs, timeZone)}
          isChanged={previousText !== undefined}
          onPress={handleOpen}
        />
      </FieldRow>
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
