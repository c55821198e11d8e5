import type React from 'react';
import ChoiceChip from '@/components/common/ChoiceChip';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import ChipGroup from '@/components/ChipGroup';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { FilterProps } from './FilterRows';

/** The activities of the workouts in the files. */
const ActivityChoices: React.FC<FilterProps> = ({ entries, filter, onChange }) => {
  const { activityTypes } = filter;
  const presentTypes = new Set(
    entries
      .filter(({ candidate }) => !candidate.missingFields.includes('activityType'))
      .map(({ candidate }) => candidate.activityType),
  );

  const handleToggle = (type: ActivityType): void => {
    const otherTypes = activityTypes.filter((other) => other !== type);
    onChange({
      ...filter,
      activityTypes: activityTypes.includes(type) ? otherTypes : [...otherTypes, type],
    });
  };

  return (
    <ChipGroup>
      <ChoiceChip
        label="All"
        isSelected={activityTypes.length === 0}
        onPress={() => onChange({ ...filter, activityTypes: [] })}
      />
      {ACTIVITY_TYPES.filter((type) => presentTypes.has(type)).map((type) => (
        <ChoiceChip
          key={type}
          label={ACTIVITY_APPEARANCE[type].label}
          isSelected={activityTypes.includes(type)}
          onPress={() => handleToggle(type)}
        />
      ))}
    </ChipGroup>
  );
};

export default ActivityChoices;
