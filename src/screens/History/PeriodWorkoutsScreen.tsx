import SearchX from 'lucide-react-native/icons/search-x';
import React, { useMemo } from 'react';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import IncompleteHistoryNotice from '@/components/IncompleteHistoryNotice';
import MonthList from '@/components/MonthList/MonthList';
import PageMessage from '@/components/PageMessage';
import WorkoutRowSkeletons from '@/components/WorkoutRowSkeletons';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import type { ScreenProps } from '@/navigation/routeParams';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { formatCount, joinWithDots } from '@/presentation/format/textFormat';
import { formatPeriod } from '@/presentation/history/periodTexts';

/** The workouts that one day, bar or activity row of History counts. */
const PeriodWorkoutsScreen: React.FC<ScreenProps<'PeriodWorkouts'>> = ({ navigation, route }) => {
  const { period, activityType } = route.params;
  const format = useDisplayFormat();
  const { summaries, isLoading } = useWorkoutHistory();
  const allWorkouts = useSearchIndex(summaries);
  const workouts = useMemo(
    () =>
      allWorkouts.filter(
        ({ date, summary }) =>
          date.startsWith(period) && (!activityType || summary.activityType === activityType),
      ),
    [allWorkouts, period, activityType],
  );
  const isPending = isLoading || allWorkouts.length < summaries.length;
  const title = activityType ? ACTIVITY_APPEARANCE[activityType].label : 'All activities';
  const subtitle = joinWithDots([
    formatPeriod(period, format),
    !isPending && formatCount(workouts.length, 'workout', format),
  ]);
  const emptyMessage = (
    <PageMessage
      icon={SearchX}
      scene="calendar"
      title="No workouts found"
      message="The workouts that were here have been moved or deleted, or can’t be read."
    >
      <Button label="Back to history" variant="tinted" onPress={navigation.goBack} />
    </PageMessage>
  );

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} onLeave={navigation.goBack} />
      <MonthList
        workouts={workouts}
        header={<IncompleteHistoryNotice />}
        emptyState={isPending ? <WorkoutRowSkeletons /> : emptyMessage}
      />
    </Screen>
  );
};

export default PeriodWorkoutsScreen;
