import React, { useState } from 'react';
import ActivityIcon from '@/components/ActivityIcon';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import Dialog from '@/components/common/Dialog';
import { useServices } from '@/context/ServicesContext';
import type { DraftWorkout } from '@/editor/draft/draft';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { describeDroppedKinds } from '@/presentation/editor/editorTexts';
import type { ResetText } from '@/presentation/editor/resetTexts';
import { getActivityLabel, getWorkoutKind } from '@/presentation/workoutName';
import { listDroppedKinds } from '@/workout/edits/changeActivity';
import type { ActivityType } from '@/workout/model/activity';
import { useEditorControls } from '../hooks/useEditorControls';
import PickerRow from './PickerRow';

interface ActivityRowProps {
  draft: DraftWorkout;
  resetText?: ResetText;
}

const ActivityRow: React.FC<ActivityRowProps> = ({ draft, resetText }) => {
  const { capabilities } = useServices().healthStore;
  const { controller } = useEditorControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unconfirmedType, setUnconfirmedType] = useState<ActivityType | null>(null);
  const { activityType } = draft.content;
  const label = getActivityLabel(getWorkoutKind(draft.content));

  const handleConfirm = (type: ActivityType): void => {
    setUnconfirmedType(null);
    void controller.applyCommand({ type: 'activity', activityType: type });
  };

  const handleSelect = (type: ActivityType): void => {
    setIsPickerOpen(false);
    if (listDroppedKinds(draft.content, type, capabilities).length > 0) setUnconfirmedType(type);
    else handleConfirm(type);
  };

  return (
    <>
      <PickerRow
        label="Activity"
        text={label}
        icon={<ActivityIcon activityType={activityType} size={36} />}
        resetText={resetText}
        resetField="activity"
        onOpen={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={activityType}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {unconfirmedType && (
        <Dialog
          title={`Change to ${ACTIVITY_APPEARANCE[unconfirmedType].label}?`}
          message={describeDroppedKinds(
            listDroppedKinds(draft.content, unconfirmedType, capabilities),
          )}
          actions={[
            {
              label: 'Change and remove',
              variant: 'destructive',
              onPress: () => handleConfirm(unconfirmedType),
            },
          ]}
          onDismiss={() => setUnconfirmedType(null)}
        />
      )}
    </>
  );
};

export default React.memo(ActivityRow);
