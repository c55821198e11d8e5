import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import Button from '@/components/common/Button';
import Skeleton from '@/components/common/Skeleton';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import WorkoutRowSkeletons from '@/components/WorkoutRowSkeletons';
import { CORNER_RADII } from '@/constants/theme';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { StackNavigation } from '@/navigation/routeParams';

/** Says why there is no history to show: loading, no access, an error or an empty store. */
const EmptyCalendar: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const { summaries, isLoading, errorCode, resumeHistory } = useWorkoutHistory();
  const isSumming = summaries.length > 0;
  if (isLoading || isSumming) {
    return (
      <>
        <Skeleton height={44} radius={CORNER_RADII.card} />
        <Skeleton height={28} width={140} />
        <Skeleton height={270} radius={CORNER_RADII.card} />
        <Skeleton height={28} width={100} />
        <WorkoutRowSkeletons />
      </>
    );
  }
  if (errorCode) {
    return (
      <StoreErrorMessage
        title="Your history didn’t load"
        errorCode={errorCode}
        onRetry={resumeHistory}
      />
    );
  }
  return (
    <PageMessage
      icon={Plus}
      scene="calendar"
      title="No history yet"
      message="Every workout gets its day here. Bring in your past ones from Strava, Garmin or files."
    >
      <Button
        label="Import workouts"
        icon={Download}
        onPress={() => navigation.navigate('Import')}
      />
    </PageMessage>
  );
};

export default EmptyCalendar;
