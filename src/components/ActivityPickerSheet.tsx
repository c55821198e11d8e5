import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { findActivities } from '@/history/search/findActivities';
import { ACTIVITY_APPEARANCE, ACTIVITY_GROUPS } from '@/presentation/activityAppearance';
import { ACTIVITY_DEFINITIONS, ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import ActivityIcon from './ActivityIcon';
import ListRow from './common/ListRow';
import RowGroup from './common/RowGroup';
import SearchField from './common/SearchField';
import SectionHeading from './common/SectionHeading';
import Sheet from './common/Sheet';
import StateMessage from './common/StateMessage';

const RECENT_TYPE_COUNT = 4;

interface ActivityPickerSheetProps {
  selectedType: ActivityType | null;
  onSelect: (activityType: ActivityType) => void;
  onClose: () => void;
}

interface ActivitySection {
  title: string;
  types: readonly ActivityType[];
}

/** Returns `recentTypes` first, then the other `types` by group. */
function groupActivities(
  types: readonly ActivityType[],
  recentTypes: readonly ActivityType[],
): ActivitySection[] {
  const otherTypes = types.filter((type) => !recentTypes.includes(type));
  const groupSections = Object.entries(ACTIVITY_GROUPS).map(([group, { label }]) => ({
    title: label,
    types: otherTypes.filter((type) => ACTIVITY_DEFINITIONS[type].group === group),
  }));
  const recentSection = {
    title: 'Recent',
    types: recentTypes.filter((type) => types.includes(type)),
  };
  return [recentSection, ...groupSections].filter((section) => section.types.length > 0);
}

/** Lists the activity types that the health store can hold. */
const ActivityPickerSheet: React.FC<ActivityPickerSheetProps> = ({
  selectedType,
  onSelect,
  onClose,
}) => {
  const { colors } = useTheme();
  const { activityFallbacks } = useServices().healthStore.capabilities;
  const { summaries } = useWorkoutHistory();
  const [searchText, setSearchText] = useState('');

  // A search for an activity that the store lacks finds the one that it is saved as.
  const foundTypes = findActivities(searchText).map((type) => activityFallbacks[type] ?? type);
  const matchingTypes = ACTIVITY_TYPES.filter((type) => foundTypes.includes(type));
  const usedTypes = new Set(summaries.map((summary) => summary.activityType));
  const sections = groupActivities(matchingTypes, [...usedTypes].slice(0, RECENT_TYPE_COUNT));

  return (
    <Sheet
      title="Activity"
      onClose={onClose}
      header={
        <SearchField label="Search activities" text={searchText} onChangeText={setSearchText} />
      }
    >
      {sections.map(({ title, types }) => (
        <React.Fragment key={title}>
          <SectionHeading title={title} variant="caption" />
          <RowGroup>
            {types.map((type) => (
              <ListRow
                key={type}
                label={ACTIVITY_APPEARANCE[type].label}
                leading={<ActivityIcon activityType={type} size={32} />}
                trailing={type === selectedType ? <Check size={20} color={colors.accent} /> : null}
                onPress={() => onSelect(type)}
              />
            ))}
          </RowGroup>
        </React.Fragment>
      ))}
      {sections.length === 0 && (
        <StateMessage
          icon={SearchX}
          title="No activity found"
          message="Try another word, or search for “Other”."
        />
      )}
    </Sheet>
  );
};

export default ActivityPickerSheet;
