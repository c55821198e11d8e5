import React, { useState } from 'react';
import ActivityIcon from '@/components/ActivityIcon';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import type { ActivityType } from '@/workout/model/activity';
import EditSheet from './EditSheet';
import type { SelectionSheetProps } from './selectionSheetProps';

const ActivitySheet: React.FC<SelectionSheetProps> = (sheetProps) => {
  const [edit, setEdit] = useState<{ activityType: ActivityType } | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const handleSelect = (activityType: ActivityType): void => {
    setEdit({ activityType });
    setIsPickerOpen(false);
  };

  return (
    <EditSheet {...sheetProps} title="Change activity" edit={edit}>
      <RowGroup>
        <ListRow
          label="New activity"
          leading={edit && <ActivityIcon activityType={edit.activityType} size={32} />}
          value={edit ? ACTIVITY_APPEARANCE[edit.activityType].label : 'Choose'}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={edit?.activityType ?? null}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </EditSheet>
  );
};

export default ActivitySheet;
