import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AccessBanner from '@/components/AccessBanner';
import Button from '@/components/common/Button';
import LimitedHistoryNotice from '@/components/LimitedHistoryNotice';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { StackNavigation } from '@/navigation/routeParams';
import ListSkeleton from './ListSkeleton';
import PendingJobNotice from './PendingJobNotice';

/** Says why there is no workout to list: loading, no access, an error or an empty store. */
const EmptyHistory: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const { platform } = useServices().healthStore.capabilities;
  const { storeName } = useStoreTexts();
  const { accessStatus, refreshAccess } = useAccess();
  const { summaries, isLoading, errorCode, resumeHistory } = useWorkoutHistory();

  const handleRetry = (): void => {
    void refreshAccess();
    void resumeHistory();
  };

  const isIndexing = summaries.length > 0;
  if (isLoading || isIndexing) return <ListSkeleton />;
  if (errorCode || accessStatus?.state === 'denied') {
    return (
      <StoreErrorMessage
        title="Your workouts didn’t load"
        errorCode={errorCode ?? 'accessDenied'}
        onRetry={handleRetry}
      />
    );
  }

  return (
    <>
      <PendingJobNotice />
      <PageMessage
        icon={Route}
        scene="map"
        title="No workouts found"
        message={`Workouts in ${storeName} appear here. Add one by hand, or import files or a whole Strava or Garmin history.`}
      >
        <View style={styles.actions}>
          <Button
            label="Create workout"
            icon={Plus}
            onPress={() => navigation.navigate('Editor', {})}
          />
          <Button
            label="Import workouts"
            icon={Download}
            variant="tinted"
            onPress={() => navigation.navigate('Import')}
          />
        </View>
      </PageMessage>
      {/* HealthKit answers a denied read with an empty result. */}
      {platform === 'healthKit' && (
        <AccessBanner tone="hint" title="Missing workouts? Check read access" />
      )}
      <LimitedHistoryNotice />
    </>
  );
};

const styles = StyleSheet.create({
  actions: { maxWidth: '100%', gap: SPACE_SCALE.sm },
});

export default EmptyHistory;
