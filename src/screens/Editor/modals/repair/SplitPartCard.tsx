import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import MetricTile from '@/components/MetricTile';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatClockRange } from '@/presentation/format/dateFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { describePartLoss, listPartStats } from '@/presentation/repair/describeSplit';
import type { RangePreview } from '@/presentation/repair/rangePreview';
import { getActivityLabel, getWorkoutKind } from '@/presentation/workoutName';
import type { TimeRange } from '@/types/time';
import { getOverlapMs } from '@/utils/timeRanges';
import { listDroppedKinds } from '@/workout/edits/changeActivity';
import { excludeEdgePauses } from '@/workout/edits/edgePauses';
import type { ActivityType } from '@/workout/model/activity';
import type { TotalsByKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';

interface SplitPartCardProps {
  title: string;
  /** The whole workout. */
  content: WorkoutContent;
  preview: RangePreview | null;
  range: TimeRange;
  typedTotals: TotalsByKind;
  activityType: ActivityType;
  onChangeActivity: (activityType: ActivityType) => void;
}

const SplitPartCard: React.FC<SplitPartCardProps> = ({
  title,
  content,
  preview,
  range,
  typedTotals,
  activityType,
  onChangeActivity,
}) => {
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const laps = content.laps.filter((lap) => getOverlapMs(lap, range) > 0);
  const label = getActivityLabel(getWorkoutKind({ activityType, laps }));
  const droppedKinds = listDroppedKinds(content, activityType, capabilities);
  const partStats = preview?.getStats(range, typedTotals);
  const lossMessage = partStats && describePartLoss(content, range, partStats.totals, droppedKinds);
  const savedRange = excludeEdgePauses(range, content.pauses);
  const stats = partStats && listPartStats({ ...partStats, activityType }, droppedKinds, format);

  const handleSelect = (selectedType: ActivityType): void => {
    setIsPickerOpen(false);
    onChangeActivity(selectedType);
  };

  return (
    <>
      <RowGroup>
        <ListRow
          label={label}
          description={joinWithDots([
            title,
            formatClockRange(savedRange, content.timeZone, format),
          ])}
          leading={<ActivityIcon activityType={activityType} size={36} />}
          accessibilityLabel={`${title} activity, ${label}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <View style={styles.stats}>
          {stats?.map((stat) => <MetricTile key={stat.kind} {...stat} style={styles.stat} />) ?? (
            <Skeleton height={44} />
          )}
        </View>
      </RowGroup>
      {lossMessage && <Notice message={lossMessage} />}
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
  stats: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE_SCALE.sm,
    paddingVertical: SPACE_SCALE.md,
  },
  stat: { minWidth: '28%', flexGrow: 1 },
});

export default SplitPartCard;
