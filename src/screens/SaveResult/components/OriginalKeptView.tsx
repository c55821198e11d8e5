import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import React from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import SectionHeading from '@/components/common/SectionHeading';
import StateMessage from '@/components/common/StateMessage';
import WorkoutCard from '@/components/WorkoutCard';
import { useServices } from '@/context/ServicesContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { StackNavigation } from '@/navigation/routeParams';
import { describeCopyGaps } from '@/presentation/saving/copyGaps';
import { describeKeptOriginals } from '@/presentation/saving/describeKeptOriginals';
import { findDeleteError } from '@/saveJob/jobResults';
import type { SaveRequest, SaveSuccess } from '@/saveJob/saveJob';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import ErrorDetails from '@/components/ErrorDetails';
import ResultLayout from './ResultLayout';

interface OriginalKeptViewProps {
  request: SaveRequest;
  result: SaveSuccess;
  onRetry: () => void;
}

const OriginalKeptView: React.FC<OriginalKeptViewProps> = ({ request, result, onRetry }) => {
  const navigation = useNavigation<StackNavigation>();
  const { healthStore } = useServices();
  const { storeName } = useStoreTexts();
  const { isVerified, keptOriginals, savedSummaries } = result;
  const hasSavedWorkout = savedSummaries.length > 0;
  const originals = keptOriginals.map(({ record }) => record);
  const deleteError = findDeleteError(keptOriginals);
  const isFix = request.action === 'save' && isVerified;
  const outputs = request.action === 'save' ? request.outputs : null;
  const warnings = outputs ? describeCopyGaps(healthStore, { outputs, originals }) : [];

  const handleShowSteps = (): void =>
    navigation.replace('Originals', { originalKey: getWorkoutKey(originals[0].summary) });

  const footer = (
    <>
      <Button
        label={hasSavedWorkout ? 'View workout' : 'Close'}
        variant={isVerified ? 'tinted' : 'primary'}
        onPress={navigation.goBack}
        style={FOOTER_BUTTON_STYLE}
      />
      {deleteError && <Button label="Retry" onPress={onRetry} style={FOOTER_BUTTON_STYLE} />}
      {!deleteError && isVerified && (
        <Button label="Show steps" onPress={handleShowSteps} style={FOOTER_BUTTON_STYLE} />
      )}
    </>
  );

  return (
    <ResultLayout footer={footer}>
      <StateMessage
        icon={hasSavedWorkout ? CopyCheck : CircleAlert}
        color={hasSavedWorkout ? 'time' : 'error'}
        {...describeKeptOriginals(request.action, result, healthStore.capabilities.platform)}
      />
      {warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      {hasSavedWorkout && (
        <SectionHeading
          variant="caption"
          title={originals.length > 1 ? 'Remove these' : 'Remove this one'}
        />
      )}
      {originals.map(({ summary }) => (
        <WorkoutCard key={summary.id} summary={summary} mark={isFix ? 'original' : undefined} />
      ))}
      {hasSavedWorkout && (
        <SectionHeading
          variant="caption"
          title={savedSummaries.length > 1 ? 'Keep these' : 'Keep this one'}
        />
      )}
      {savedSummaries.map((summary) => (
        <WorkoutCard key={summary.id} summary={summary} mark={isFix ? 'fixed' : undefined} />
      ))}
      {hasSavedWorkout && (
        <AppText variant="small" color="secondary">
          {isVerified && 'Lapwright already counts it once. '}
          {`While both versions exist, totals in ${storeName} and other apps may use either, or both.`}
        </AppText>
      )}
      {deleteError && <ErrorDetails error={deleteError} />}
    </ResultLayout>
  );
};

// The reset of the navigation stack renders its screen again.
export default React.memo(OriginalKeptView);
