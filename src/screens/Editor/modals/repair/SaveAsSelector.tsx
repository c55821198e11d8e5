import React from 'react';
import SectionHeading from '@/components/common/SectionHeading';
import SegmentedControl from '@/components/common/SegmentedControl';
import { getActivityLabel, type WorkoutKind } from '@/presentation/workoutName';
import type { ActivityType } from '@/workout/model/activity';

interface SaveAsSelectorProps {
  /** The two workouts that become one. Nothing is shown if they have one activity. */
  kinds: readonly [WorkoutKind, WorkoutKind];
  selectedType: ActivityType;
  onSelect: (activityType: ActivityType) => void;
}

const SaveAsSelector: React.FC<SaveAsSelectorProps> = ({ kinds, selectedType, onSelect }) =>
  kinds[0].activityType !== kinds[1].activityType && (
    <>
      <SectionHeading title="Save as" variant="caption" />
      <SegmentedControl
        label="Save as"
        options={kinds.map((kind) => ({ value: kind.activityType, label: getActivityLabel(kind) }))}
        selectedValue={selectedType}
        onSelect={onSelect}
      />
    </>
  );

export default SaveAsSelector;
