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
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeCopyGaps } from '@/presentation/saving/copyGaps';
import { describeKeptOriginals } from '@/presentation/saving/saveTexts';
import { hasFailedDelete } from '@/saveJob/retrySaveJob';
import type { SaveRequest, SaveSuccess } from '@/saveJob/saveJob';
import ResultLayout from './ResultLayout';

interface OriginalKeptViewProps {
  request: SaveRequest;
  result: SaveSuccess;
  onRetry: () => void;
  onLeave: () => void;
}

const OriginalKeptView: React.FC<OriginalKeptViewProps> = ({
  request,
  result,
  onRetry,
  onLeave,
}) => {
  const { healthStore } = useServices();
  const { openStoreLabel } = useStoreTexts();
  const openLink = useOpenLink();
  const { keptOriginals, savedSummaries } = result;
  const hasSavedWorkout = savedSummaries.length > 0;
  const originals = keptOriginals.map(({ record }) => record);
  const outputs = request.action === 'save' ? request.outputs : null;
  const warnings = outputs ? describeCopyGaps(healthStore, { outputs, originals }) : [];

  const footer = (
    <>
      <Button
        label={hasSavedWorkout ? 'View workout' : 'Close'}
        variant="tinted"
        onPress={onLeave}
        style={FOOTER_BUTTON_STYLE}
      />
      {hasFailedDelete(result) ? (
        <Button label="Retry" onPress={onRetry} style={FOOTER_BUTTON_STYLE} />
      ) : (
        <Button
          label={openStoreLabel}
          onPress={() => openLink('openHealthData')}
          style={FOOTER_BUTTON_STYLE}
        />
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
        <WorkoutCard key={summary.id} summary={summary} isMuted />
      ))}
      {hasSavedWorkout && (
        <SectionHeading
          variant="caption"
          title={savedSummaries.length > 1 ? 'Keep these' : 'Keep this one'}
        />
      )}
      {savedSummaries.map((summary) => (
        <WorkoutCard key={summary.id} summary={summary} />
      ))}
      {hasSavedWorkout && (
        <AppText variant="small" color="secondary">
          Until the original is removed, your totals may count this workout twice.
        </AppText>
      )}
    </ResultLayout>
  );
};

export default OriginalKeptView;
