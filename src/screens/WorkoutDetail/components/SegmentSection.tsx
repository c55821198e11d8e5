import React, { useDeferredValue, useState } from 'react';
import SectionHeading from '@/components/common/SectionHeading';
import ScrollingSegments from '@/components/ScrollingSegments';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import SegmentList from './SegmentList';
import SwimSetSection from './SwimSetSection';

interface SegmentSectionProps {
  analysis: WorkoutAnalysis;
}

/** The workout's sets, splits, laps or lengths, one kind at a time. */
const SegmentSection: React.FC<SegmentSectionProps> = ({ analysis: { segmentTables, swim } }) => {
  const titles = [
    ...(swim?.sets.length ? ['Sets'] : []),
    ...segmentTables.map(({ title }) => title),
  ];
  const [chosenTitle, setChosenTitle] = useState('');
  const selectedTitle = titles.includes(chosenTitle) ? chosenTitle : titles[0];
  const shownTitle = useDeferredValue(selectedTitle);
  const table = segmentTables.find(({ title }) => title === shownTitle);

  return (
    <>
      {titles.length === 1 && <SectionHeading title={selectedTitle} />}
      {titles.length > 1 && (
        <ScrollingSegments
          label="Divide the workout by"
          options={titles.map((title) => ({ value: title, label: title }))}
          selectedValue={selectedTitle}
          onSelect={setChosenTitle}
        />
      )}
      {swim && shownTitle === 'Sets' && <SwimSetSection swim={swim} />}
      {table && <SegmentList key={table.title} table={table} />}
    </>
  );
};

export default SegmentSection;
