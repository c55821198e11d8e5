import React from 'react';
import { useWindowDimensions, View } from 'react-native';
import SegmentedControl from '@/components/common/SegmentedControl';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { useDisplayFormat } from '@/context/SettingsContext';
import { getDisplayUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import TimelineCard from '../repair/TimelineCard';
import { useRangePreview } from '../repair/useRangePreview';
import DistanceFields from './DistanceFields';
import type { SectionRange } from './useSectionRange';

const SCALE_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'time', label: 'Time' },
] as const;
/** At the default text size. */
const SELECTOR_WIDTH = 160;

interface SectionTimelineProps {
  content: WorkoutContent;
  selection: SectionRange;
}

/** The section on a chart whose axis and fields are in distance or in time. */
const SectionTimeline: React.FC<SectionTimelineProps> = ({ content, selection }) => {
  const { scale, hasDistance, selectScale, cutPoints } = selection;
  const unit = getDisplayUnit('distance', content.activityType, useDisplayFormat().units);
  const { fontScale } = useWindowDimensions();
  return (
    <TimelineCard
      content={content}
      preview={useRangePreview(content, 'prorate')}
      cutPoints={cutPoints}
      bands={[null, 'selected']}
      scale={scale}
      scaleSelector={
        hasDistance && (
          <View style={{ width: SELECTOR_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE) }}>
            <SegmentedControl
              label="Choose the section by"
              options={SCALE_OPTIONS}
              selectedValue={scale.kind}
              onSelect={selectScale}
            />
          </View>
        )
      }
      fields={
        scale.kind === 'distance' && <DistanceFields selection={selection} unit={unit.label} />
      }
    />
  );
};

export default SectionTimeline;
