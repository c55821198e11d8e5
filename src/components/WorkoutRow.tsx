import React from 'react';
import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { WorkoutSummary } from '@/types/workout';
import { formatRelativeDateTime } from '@/utils/dateFormat';
import { joinMeasurement } from '@/utils/metricFormat';
import { getSummaryFigures } from '@/utils/summaryFigures';
import { joinWithDots } from '@/utils/textFormat';
import ActivityIcon from './ActivityIcon';
import ListRow from './common/ListRow';

interface WorkoutRowProps {
  summary: WorkoutSummary;
}

/** The compact form of `WorkoutCard`, for a `RowGroup`. */
const WorkoutRow: React.FC<WorkoutRowProps> = ({ summary }) => {
  const { activityType, startMs, timeZone, sourceName } = summary;
  const format = useDisplayFormat();
  const startText = formatRelativeDateTime(startMs, timeZone, format, useServices().getNowMs());
  const figureTexts = getSummaryFigures(summary, format)
    .slice(0, 2)
    .map((figure) => joinMeasurement(figure.measurement));
  return (
    <ListRow
      leading={<ActivityIcon activityType={activityType} size={36} />}
      label={joinWithDots([ACTIVITY_DEFINITIONS[activityType].label, ...figureTexts])}
      description={joinWithDots([startText, sourceName])}
    />
  );
};

export default WorkoutRow;
