import React from 'react';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { formatRelativeDateTime } from '@/presentation/format/dateFormat';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import { joinWithDots } from '@/presentation/format/textFormat';
import type { WorkoutSummary } from '@/workout/model/workout';
import ActivityIcon from './ActivityIcon';
import ListRow from './common/ListRow';

interface WorkoutRowProps {
  summary: WorkoutSummary;
  onPress?: () => void;
}

/** The compact form of `WorkoutCard`, for a `RowGroup`. */
const WorkoutRow: React.FC<WorkoutRowProps> = ({ summary, onPress }) => {
  const { activityType, startMs, timeZone, sourceName } = summary;
  const format = useDisplayFormat();
  const startText = formatRelativeDateTime(startMs, timeZone, format, useServices().getNowMs());
  const statTexts = getHeadlineStats(summary, format)
    .slice(0, 2)
    .map((stat) => joinMeasurement(stat.measurement));
  return (
    <ListRow
      leading={<ActivityIcon activityType={activityType} size={36} />}
      label={joinWithDots([ACTIVITY_APPEARANCE[activityType].label, ...statTexts])}
      description={joinWithDots([startText, sourceName])}
      onPress={onPress}
    />
  );
};

export default WorkoutRow;
