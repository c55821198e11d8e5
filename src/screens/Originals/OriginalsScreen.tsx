import CircleCheck from 'lucide-react-native/icons/circle-check';
import React from 'react';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useNowMs } from '@/hooks/useNowMs';
import type { ScreenProps } from '@/navigation/routeParams';
import {
  countOriginalsToRemove,
  listChecklistRows,
} from '@/presentation/history/describeOriginals';
import Checklist from './components/Checklist';
import ChecklistSkeleton from './components/ChecklistSkeleton';

const OriginalsScreen: React.FC<ScreenProps<'Originals'>> = ({ navigation, route }) => {
  const { replacedOriginals, isLoading, errorCode, resumeHistory } = useWorkoutHistory();
  const rows = listChecklistRows(replacedOriginals, useNowMs());
  const hasChecklist = rows.length > 0 && !isLoading && !errorCode;
  const remainingCount = countOriginalsToRemove(rows);
  const countText = remainingCount > 0 ? `${remainingCount} of ${rows.length} left` : 'None left';

  const renderStatus = (): React.ReactNode => {
    if (isLoading) return <ChecklistSkeleton />;
    if (errorCode) {
      return (
        <StoreErrorMessage
          title="Your originals weren’t checked"
          errorCode={errorCode}
          onRetry={resumeHistory}
        />
      );
    }
    return (
      <PageMessage
        icon={CircleCheck}
        color="success"
        title="No originals to remove"
        message="When you fix another app’s workout, its original is listed here until it’s gone."
      >
        <Button label="Back to workouts" variant="tinted" onPress={navigation.popToTop} />
      </PageMessage>
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title="Originals to remove"
        subtitle={hasChecklist ? countText : undefined}
        onLeave={navigation.goBack}
      />
      {hasChecklist ? (
        <Checklist
          rows={rows}
          initialKey={route.params?.originalKey}
          onDone={navigation.popToTop}
        />
      ) : (
        <ScrollBody>{renderStatus()}</ScrollBody>
      )}
    </Screen>
  );
};

export default OriginalsScreen;
