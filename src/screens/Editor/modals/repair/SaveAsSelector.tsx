import React from 'react';
import SectionHeading from '@/components/common/SectionHeading';
import SegmentedControl from '@/components/common/SegmentedControl';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import type { ActivityType } from '@/workout/model/activity';

interface SaveAsSelectorProps {
  /** Those of two workouts that become one. Nothing is shown if there is no choice. */
  activityTypes: readonly ActivityType[];
  selectedType: ActivityType;
  onSelect: (activityType: ActivityType) => void;
}

const SaveAsSelector: React.FC<SaveAsSelectorProps> = ({ activityTypes, selectedType, onSelect }) =>
  activityTypes.length > 1 && (
    <>
      <SectionHeading title="Save as" variant="caption" />
      <SegmentedControl
        label="Save as"
        options={activityTypes.map((value) => ({ value, label: ACTIVITY_APPEARANCE[value].label }))}
        selectedValue={selectedType}
        onSelect={onSelect}
      />
    </>
  );

export default SaveAsSelector;
