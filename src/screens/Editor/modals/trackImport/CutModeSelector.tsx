import React from 'react';
import AppText from '@/components/common/AppText';
import RadioCard from '@/components/common/RadioCard';
import { formatPartNames } from '@/presentation/format/textFormat';
import type { WorkoutPart } from '@/workout/model/workout';

interface CutModeSelectorProps {
  cutParts: readonly WorkoutPart[];
  isRecordingKept: boolean;
  onChange: (isRecordingKept: boolean) => void;
}

/** Asks what happens to the recording outside the file's times. */
const CutModeSelector: React.FC<CutModeSelectorProps> = ({
  cutParts,
  isRecordingKept,
  onChange,
}) => (
  <>
    <AppText variant="paragraph" color="body">
      {`Some of your recorded ${formatPartNames(cutParts)} lies outside the file’s start and end.`}
    </AppText>
    <RadioCard
      label="Keep all of it"
      description="The workout covers both the recording and the file."
      isSelected={isRecordingKept}
      onSelect={() => onChange(true)}
    />
    <RadioCard
      label="Cut off the rest"
      description="The workout starts and ends with the file."
      isSelected={!isRecordingKept}
      onSelect={() => onChange(false)}
    />
  </>
);

export default CutModeSelector;
