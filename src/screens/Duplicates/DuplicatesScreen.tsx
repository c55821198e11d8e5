import CircleCheck from 'lucide-react-native/icons/circle-check';
import React from 'react';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import PageMessage from '@/components/PageMessage';
import StoreErrorMessage from '@/components/StoreErrorMessage';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useIsRemoved } from '@/hooks/useIsRemoved';
import { useWorkoutRecord } from '@/hooks/useWorkoutRecord';
import type { ScreenProps } from '@/navigation/routeParams';
import { formatCalendarDate } from '@/presentation/format/dateFormat';
import Comparison from './components/Comparison';
import ComparisonSkeleton from './components/ComparisonSkeleton';

const DuplicatesScreen: React.FC<ScreenProps<'Duplicates'>> = ({ navigation, route }) => {
  const [firstId, secondId] = route.params.workoutIds;
  const format = useDisplayFormat();
  const { dismissSuggestion } = useSuggestions();
  const first = useWorkoutRecord(firstId);
  const second = useWorkoutRecord(secondId);
  const isFirstRemoved = useIsRemoved(firstId);
  const isSecondRemoved = useIsRemoved(secondId);
  const isResolved = isFirstRemoved || isSecondRemoved;
  const errorCode = first.errorCode ?? second.errorCode;
  const summary = first.record?.summary;
  const pair =
    first.record && second.record && !isResolved
      ? { first: first.record, second: second.record }
      : null;

  const handleKeepBoth = (): void => {
    if (!pair) return;
    dismissSuggestion({ kind: 'duplicates', workouts: [pair.first.summary, pair.second.summary] });
    navigation.goBack();
  };

  const handleRetry = (): void => {
    first.reloadRecord();
    second.reloadRecord();
  };

  const renderStatus = (): React.ReactNode => {
    if (isResolved) {
      return (
        <PageMessage
          icon={CircleCheck}
          color="success"
          title="Duplicate removed"
          message="This workout no longer counts twice."
        >
          <Button label="Back to workouts" variant="tinted" onPress={navigation.popToTop} />
        </PageMessage>
      );
    }
    if (!errorCode) return <ComparisonSkeleton />;
    return (
      <StoreErrorMessage
        title="These workouts didn’t load"
        errorCode={errorCode}
        onRetry={handleRetry}
      />
    );
  };

  return (
    <Screen>
      <ScreenHeader
        title="Duplicates"
        subtitle={summary && formatCalendarDate(summary.startMs, summary.timeZone, format, 'full')}
        onLeave={navigation.goBack}
        trailing={
          pair && <Button label="Keep both" variant="link" isCompact onPress={handleKeepBoth} />
        }
      />
      {pair ? <Comparison {...pair} /> : <ScrollBody>{renderStatus()}</ScrollBody>}
    </Screen>
  );
};

export default DuplicatesScreen;
