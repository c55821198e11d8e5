import React, { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import Dialog from '@/components/common/Dialog';
import ListRow from '@/components/common/ListRow';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { listDroppedDraftKinds } from '@/editing/draft/changeDraftActivity';
import { describeDroppedKinds } from '@/editing/form/editorTexts';
import type { ActivityType } from '@/types/activity';
import type { DraftHistory } from '@/types/draft';
import { useEditorControls } from '../hooks/useEditorControls';
import ResetLink from './ResetLink';

const ICON_SIZE = 36;

interface ActivityRowProps {
  history: DraftHistory;
  previousText?: string;
}

const ActivityRow: React.FC<ActivityRowProps> = ({
  history: { baseline, draft },
  previousText,
}) => {
  const { healthStore } = useServices();
  const { controller } = useEditorControls();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unconfirmedType, setUnconfirmedType] = useState<ActivityType | null>(null);
  const { capabilities } = healthStore;
  const { activityType } = draft.content;
  const { label } = ACTIVITY_DEFINITIONS[activityType];

  const handleOpen = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const handleConfirm = (type: ActivityType): void => {
    setUnconfirmedType(null);
    // Returning to the original type is a reset, which brings the dropped values back.
    if (type === baseline.content.activityType) void controller.resetTarget('activity');
    else void controller.applyEdit({ type: 'activity', activityType: type });
  };

  const handleSelect = (type: ActivityType): void => {
    setIsPickerOpen(false);
    if (listDroppedDraftKinds(draft, type, capabilities).length > 0) setUnconfirmedType(type);
    else handleConfirm(type);
  };

  return (
    <>
      <ListRow
        label={label}
        accessibilityLabel={`Activity, ${label}`}
        leading={<ActivityIcon activityType={activityType} size={ICON_SIZE} />}
        onPress={handleOpen}
      />
      {previousText !== undefined && (
        <View style={styles.reset}>
          <ResetLink label="Activity" previousText={previousText} target="activity" />
        </View>
      )}
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={activityType}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {unconfirmedType && (
        <Dialog
          title={`Change to ${ACTIVITY_DEFINITIONS[unconfirmedType].label}?`}
          message={describeDroppedKinds(
            listDroppedDraftKinds(draft, unconfirmedType, capabilities),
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

const styles = StyleSheet.create({
  reset: {
    alignSelf: 'flex-start',
    marginLeft: ICON_SIZE + SPACE_SCALE.md,
    marginTop: -SPACE_SCALE.lg,
    marginBottom: SPACE_SCALE.sm,
  },
});

export default React.memo(ActivityRow);
