import React, { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import SaveModeChoice from '@/components/SaveModeChoice';
import { useServices } from '@/context/ServicesContext';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useStartSaveJob } from '@/hooks/useStartSaveJob';
import { canUpdateWorkout } from '@/presentation/saving/reviewOverlapPatch';
import { needsConfirmation, type SaveReview } from '@/presentation/saving/reviewSave';
import { describeStoreError } from '@/presentation/store/storeTexts';
import type { SaveMode } from '@/types/settings';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import SaveChangeList from '../components/SaveChangeList';
import SaveWorkoutRows from '../components/SaveWorkoutRows';
import { useSaveReview } from '../hooks/useSaveReview';

interface SaveFlowProps {
  /** The workouts to write, before `normalizeForStore`. Two after a split. */
  outputs: readonly WorkoutContent[];
  /** Empty for a new workout; more than one after a join. */
  originals: readonly WorkoutRecord[];
  /** Called when the athlete cancels, and when the job has started. */
  onClose: () => void;
}

function getSheetTitle({ originals, overlappingSummary }: SaveReview): string {
  if (overlappingSummary) return 'Already recorded?';
  return originals.length > 0 ? 'Save changes' : 'Save workout';
}

/** Mounted on Save: shows the confirmation sheet if one is needed, then starts the save job. */
const SaveFlow: React.FC<SaveFlowProps> = ({ outputs, originals, onClose }) => {
  const { colors } = useTheme();
  const { platform } = useServices().healthStore.capabilities;
  const { defaultSaveMode } = useSettings().settings;
  const startSaveJob = useStartSaveJob();
  const { review, patch, reviewPatch } = useSaveReview({ outputs, originals });
  const [selectedMode, setSelectedMode] = useState<SaveMode | null>(null);
  const mode = selectedMode ?? (review?.isCopyIncomplete ? 'keep' : defaultSaveMode);

  const handleConfirm = (): void => {
    if (!review) return;
    const replacedOriginals = mode === 'replace' ? review.originals : [];
    startSaveJob({
      action: 'save',
      outputs: review.outputs,
      originals: replacedOriginals,
      isFix: review.originals.length > 0,
    });
    onClose();
  };
  const isAutomatic = review !== null && !needsConfirmation(review);
  const confirmAutomatically = useEffectEvent(handleConfirm);
  useEffect(() => {
    if (isAutomatic) confirmAutomatically();
  }, [isAutomatic]);

  if (!review || isAutomatic) {
    return (
      <Dialog title="Checking your workout" onDismiss={onClose}>
        <ActivityIndicator size="large" color={colors.accent} />
      </Dialog>
    );
  }

  const { overlappingSummary, diff } = review;
  const isNewWorkout = outputs.length === 1 && originals.length === 0;
  const canPatch =
    isNewWorkout && overlappingSummary !== null && canUpdateWorkout(overlappingSummary, outputs[0]);
  const footer =
    overlappingSummary && canPatch ? (
      <>
        <Button
          label="Save as new"
          variant="tinted"
          onPress={handleConfirm}
          style={FOOTER_BUTTON_STYLE}
        />
        <Button
          label="Update existing"
          isBusy={patch.isLoading}
          onPress={() => reviewPatch(overlappingSummary.id)}
          style={FOOTER_BUTTON_STYLE}
        />
      </>
    ) : (
      <Button label="Confirm" onPress={handleConfirm} style={FOOTER_BUTTON_STYLE} />
    );

  return (
    <Sheet title={getSheetTitle(review)} footer={footer} onClose={onClose}>
      {review.warnings.map((warning) => (
        <Notice key={warning} message={warning} />
      ))}
      {overlappingSummary && (
        <>
          <AppText variant="paragraph" color="body">
            {canPatch
              ? 'This overlaps a workout in your history. Update it with what you entered, and the time won’t count twice.'
              : 'This overlaps a workout in your history, so that time may count twice.'}
          </AppText>
          <SaveWorkoutRows title="In your history" summaries={[overlappingSummary]} />
        </>
      )}
      {diff ? (
        <SaveChangeList diff={diff} />
      ) : (
        <>
          <SaveWorkoutRows
            title="Original"
            summaries={review.originals.map(({ summary }) => summary)}
          />
          <SaveWorkoutRows title="New" summaries={review.outputSummaries} />
        </>
      )}
      {patch.errorCode && (
        <Notice tone="error" message={describeStoreError(patch.errorCode, platform)} />
      )}
      {review.originals.length > 0 && (
        <SaveModeChoice
          originals={review.originals}
          selectedMode={mode}
          onSelect={setSelectedMode}
        />
      )}
    </Sheet>
  );
};

export default SaveFlow;
