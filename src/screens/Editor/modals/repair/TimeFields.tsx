import React from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { formatElapsedTime } from '@/utils/numberFormat';
import TimelineFields from './TimelineFields';
import type { CutPoint } from './useCutPoint';

/** With the field's padding. */
const INPUT_WIDTH_PER_CHARACTER = 12;
const LABEL_WIDTH_PER_CHARACTER = 9;

interface TimeFieldsProps {
  cutPoints: readonly CutPoint[];
  durationSec: number;
  /** Why the cut as a whole is invalid. A field's own error comes first. */
  error?: string | null;
}

/** A text field for each of `cutPoints`. */
const TimeFields: React.FC<TimeFieldsProps> = ({ cutPoints, durationSec, error }) => {
  const { fontScale } = useWindowDimensions();
  const inputWidth =
    formatElapsedTime(durationSec, true).length *
    INPUT_WIDTH_PER_CHARACTER *
    Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return (
    <TimelineFields
      fields={cutPoints.map((cutPoint) => ({
        label: cutPoint.label,
        flexBasis:
          cutPoint.label.length * LABEL_WIDTH_PER_CHARACTER * fontScale +
          SPACE_SCALE.xs +
          inputWidth,
        inputProps: {
          label: cutPoint.label,
          text: cutPoint.text,
          keyboard: 'time',
          isChanged: cutPoint.offsetSec > 0 && cutPoint.offsetSec < durationSec,
          hasError: cutPoint.error !== null,
          onChangeText: cutPoint.changeText,
          onBlur: cutPoint.commitText,
        },
      }))}
      error={cutPoints.find((cutPoint) => cutPoint.error)?.error ?? error}
    />
  );
};

export default TimeFields;
