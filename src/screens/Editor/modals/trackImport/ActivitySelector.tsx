import type React from 'react';
import ActivityIcon from '@/components/ActivityIcon';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import type { ActivityType } from '@/workout/model/activity';

interface ActivitySelectorProps {
  selectedType: ActivityType | null;
  onOpen: () => void;
}

/** Asks for the activity of a file that names none. */
const ActivitySelector: React.FC<ActivitySelectorProps> = ({ selectedType, onOpen }) => (
  <RowGroup>
    <ListRow
      label={selectedType ? ACTIVITY_APPEARANCE[selectedType].label : 'Which activity was this?'}
      description="The file doesn’t say."
      leading={<ActivityIcon activityType={selectedType ?? 'other'} size={36} />}
      onPress={onOpen}
    />
  </RowGroup>
);

export default ActivitySelector;
