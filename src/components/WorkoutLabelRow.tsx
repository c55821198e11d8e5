import React from 'react';
import { View } from 'react-native';
import type { WorkoutLabel } from '@/batchJob/workoutLabel';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatCalendarDate } from '@/presentation/format/dateFormat';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import { getWorkoutName } from '@/presentation/workoutName';
import ActivityIcon from './ActivityIcon';
import Touchable from './common/Touchable';
import RowTexts, { ROW_ICON_SIZE, ROW_STYLE } from './RowTexts';

interface WorkoutLabelRowProps {
  workout: WorkoutLabel;
  onPress?: () => void;
}

/** A `WorkoutRow` for an item of a batch, which need not be in the store. */
const WorkoutLabelRow: React.FC<WorkoutLabelRowProps> = ({ workout, onPress }) => {
  const format = useDisplayFormat();
  const [headline, ...otherStats] = getHeadlineStats({ ...workout, energyKcal: null }, format);
  const content = (
    <>
      <ActivityIcon activityType={workout.activityType} size={ROW_ICON_SIZE} />
      <RowTexts
        title={getWorkoutName(workout)}
        subtitle={formatCalendarDate(workout.startMs, workout.timeZone, format, 'full')}
        headline={headline.measurement}
        detail={otherStats.at(0)?.measurement.value ?? ''}
      />
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={ROW_STYLE}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={ROW_STYLE}>
      {content}
    </View>
  );
};

export default WorkoutLabelRow;
