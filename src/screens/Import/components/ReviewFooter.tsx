import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import React, { useState } from 'react';
import type { ReviewEntry } from '@/batchJob/import/reviewCandidates';
import { createImportItem } from '@/batchJob/import/reviewSelection';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsBatchInProgress } from '@/hooks/useIsBatchInProgress';
import { useStartBatch } from '@/hooks/useStartBatch';
import { describeImportAction } from '@/presentation/import/reviewTexts';
import { mapInBatches } from '@/utils/batches';
import { runTask } from '@/utils/task';

interface ReviewFooterProps {
  selectedEntries: readonly ReviewEntry[];
  batchId: string;
  isUpdating: boolean;
  isAllPresent: boolean;
}

/** Starts the batch, and asks before a selection is left without one. */
const ReviewFooter: React.FC<ReviewFooterProps> = ({
  selectedEntries,
  batchId,
  isUpdating,
  isAllPresent,
}) => {
  const navigation = useNavigation();
  const { yieldControl } = useServices();
  const format = useDisplayFormat();
  const startBatch = useStartBatch();
  const isBatchInProgress = useIsBatchInProgress();
  const [isStarting, setIsStarting] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const hasSelection = selectedEntries.length > 0;
  usePreventRemove(hasSelection && !isStarting, ({ data }) => setBlockedAction(data.action));

  const handleStart = async (): Promise<void> => {
    setIsStarting(true);
    const items = await runTask(mapInBatches(selectedEntries, createImportItem), yieldControl);
    if (!(await startBatch(items, batchId))) setIsStarting(false);
  };

  const handleLeave = (action: NavigationAction): void => {
    setBlockedAction(null);
    navigation.dispatch(action);
  };

  return (
    <FooterBar>
      {isAllPresent && !hasSelection ? (
        <Button label="Done" onPress={navigation.goBack} style={FOOTER_BUTTON_STYLE} />
      ) : (
        <Button
          label={describeImportAction(selectedEntries, format)}
          isDisabled={!hasSelection || (isBatchInProgress && !isStarting)}
          isBusy={isStarting || isUpdating}
          onPress={handleStart}
          style={FOOTER_BUTTON_STYLE}
        />
      )}
      {blockedAction && (
        <Dialog
          title="Leave without importing?"
          message="Nothing has been saved. You’d have to choose the files again."
          actions={[
            { label: 'Leave', variant: 'destructive', onPress: () => handleLeave(blockedAction) },
          ]}
          dismissLabel="Keep reviewing"
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </FooterBar>
  );
};

export default ReviewFooter;
