import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import MetricTile from '@/components/MetricTile';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeDroppedKinds } from '@/editing/form/editorTexts';
import { listDroppedKinds } from '@/editing/changeActivity';
import { listPartFigures } from '@/editing/repair/describeSplit';
import type { RangePreview } from '@/editing/repair/rangePreview';
import type { ActivityType } from '@/types/activity';
import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { formatClockRange } from '@/utils/dateFormat';
import { joinWithDots } from '@/utils/textFormat';

interface SplitPartCardProps {
  title: string;
  /** The whole workout. */
  content: WorkoutContent;
  preview: RangePreview | null;
  range: TimeRange;
  activityType: ActivityType;
  onChangeActivity: (activityType: ActivityType) => void;
}

const SplitPartCard: React.FC<SplitPartCardProps> = ({
  title,
  content,
  preview,
  range,
  activityType,
  onChangeActivity,
}) => {
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { label } = ACTIVITY_DEFINITIONS[activityType];
  const droppedKinds = listDroppedKinds(content, activityType, capabilities);
  const figures =
    preview &&
    listPartFigures({ ...preview.getFigures(range), activityType }, droppedKinds, format);

  const handleSelect = (selectedType: ActivityType): void => {
    setIsPickerOpen(false);
    onChangeActivity(selectedType);
  };

  return (
    <>
      <RowGroup>
        <ListRow
          label={label}
          description={joinWithDots([title, formatClockRange(range, content.timeZone, format)])}
          leading={<ActivityIcon activityType={activityType} size={36} />}
          accessibilityLabel={`${title} activity, ${label}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <View style={styles.figures}>
          {figures?.map((figure) => (
            <MetricTile key={figure.kind} {...figure} style={styles.figure} />
          )) ?? <Skeleton height={44} />}
        </View>
      </RowGroup>
      {droppedKinds.length > 0 && <Notice message={describeDroppedKinds(droppedKinds)} />}
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={activityType}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE_SCALE.sm,
    paddingVertical: SPACE_SCALE.md,
  },
  figure: { minWidth: '28%', flexGrow: 1 },
});

export default SplitPartCard;
