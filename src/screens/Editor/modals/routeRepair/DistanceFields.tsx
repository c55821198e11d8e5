import React from 'react';
import { useWindowDimensions } from 'react-native';
import TimelineFields from '../repair/TimelineFields';
import type { SectionRange } from './useSectionRange';

/** Each with the width of its field at the default text size. */
const FIELD_LAYOUTS = [
  { label: 'From', width: 124 },
  { label: 'To', width: 106 },
];

interface DistanceFieldsProps {
  selection: SectionRange;
  unit: string;
}

/** The ends of a section as distances from the start, below the same two as times. */
const DistanceFields: React.FC<DistanceFieldsProps> = ({ selection, unit }) => {
  const { distanceFields: fields, fromSec, toSec, durationSec } = selection;
  const areChanged = [fromSec > 0, toSec < durationSec];
  const { fontScale } = useWindowDimensions();
  return (
    <TimelineFields
      fields={FIELD_LAYOUTS.map(({ label, width }, index) => ({
        label,
        flexBasis: width * fontScale,
        inputProps: {
          ...fields[index].inputProps,
          label: `${label} distance`,
          unit,
          isChanged: areChanged[index],
          hasDoneBar: true,
        },
      }))}
      error={fields.find(({ error }) => error)?.error}
    />
  );
};

export default DistanceFields;
