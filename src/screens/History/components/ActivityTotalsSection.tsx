import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import AppText from '@/components/common/AppText';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import Touchable from '@/components/common/Touchable';
import RowTexts, { ROW_ICON_SIZE, ROW_STYLE } from '@/components/RowTexts';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { Period } from '@/history/totals/period';
import type { ActivityTotals, WorkoutTotals } from '@/history/totals/workoutTotals';
import type { StackNavigation } from '@/navigation/routeParams';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { formatCount } from '@/presentation/format/textFormat';
import {
  describeTotals,
  formatPeriod,
  formatTotalDistance,
} from '@/presentation/history/periodTexts';
import { formatTotalTime, listTotalTimeParts } from '@/presentation/format/durationFormat';

interface ActivityTotalsSectionProps {
  period: Period;
  totals: WorkoutTotals;
  /** False below a chart, which has the count and the time already. */
  hasSummary: boolean;
}

/** One row for each activity, the one with the most time first. A row opens its workouts. */
const ActivityTotalsSection: React.FC<ActivityTotalsSectionProps> = ({
  period,
  totals,
  hasSummary,
}) => {
  const navigation = useNavigation<StackNavigation>();
  const format = useDisplayFormat();
  if (totals.workoutCount === 0) {
    return (
      <AppText variant="secondary" color="secondary" style={styles.emptyText}>
        {`No workouts in ${formatPeriod(period, format)}`}
      </AppText>
    );
  }

  const renderRow = (activity: ActivityTotals, index: number): React.ReactNode => {
    const { activityType, workoutCount, durationSec } = activity;
    const { label } = ACTIVITY_APPEARANCE[activityType];
    const countText = formatCount(workoutCount, 'workout', format);
    const timeText = formatTotalTime(durationSec, format);
    const distance = formatTotalDistance(activity, format);
    return (
      <Touchable
        key={index}
        aria-label={[label, countText, distance && joinMeasurement(distance), timeText]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('PeriodWorkouts', { period, activityType })}
        style={ROW_STYLE}
      >
        <ActivityIcon activityType={activityType} size={ROW_ICON_SIZE} />
        <RowTexts
          title={label}
          subtitle={countText}
          headline={distance ?? listTotalTimeParts(durationSec, format)}
          detail={distance ? timeText : ''}
        />
      </Touchable>
    );
  };
  const summary = (
    <AppText variant="small" color="secondary">
      {describeTotals(totals, format)}
    </AppText>
  );

  return (
    <>
      <SectionHeading title="By activity" trailing={hasSummary && summary} />
      <RowGroup>
        {[...totals.activities]
          .sort((first, second) => second.durationSec - first.durationSec)
          .map(renderRow)}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  emptyText: { marginTop: SPACE_SCALE.md, textAlign: 'center' },
});

export default ActivityTotalsSection;
