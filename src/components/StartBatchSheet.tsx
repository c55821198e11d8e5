import React, { useState } from 'react';
import { hasEnded } from '@/batchJob/batch';
import type { BatchItem } from '@/batchJob/batchItem';
import { useBatch } from '@/context/BatchContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useStartBatch } from '@/hooks/useStartBatch';
import { describePreviousBatch } from '@/presentation/batch/describeProgress';
import { formatCount } from '@/presentation/format/textFormat';
import Button from './common/Button';
import { FOOTER_BUTTON_STYLE } from './common/FooterBar';
import Notice from './common/Notice';
import Sheet from './common/Sheet';

interface StartBatchSheetProps {
  title: string;
  /** Starts the label of the button. */
  verb: string;
  itemCount: number;
  isLoading?: boolean;
  isDestructive?: boolean;
  createItems: () => Promise<readonly BatchItem[]>;
  onStart: () => void;
  onClose: () => void;
  children: React.ReactNode;
}

/** A sheet whose button starts a batch. It shows a failure itself, since a toast would lie under it. */
const StartBatchSheet: React.FC<StartBatchSheetProps> = ({
  title,
  verb,
  itemCount,
  isLoading = false,
  isDestructive = false,
  createItems,
  onStart,
  onClose,
  children,
}) => {
  const format = useDisplayFormat();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const startBatch = useStartBatch(setFailureMessage);
  const [isStarting, setIsStarting] = useState(false);
  const previousBatch = useBatch();
  const isBlocked = previousBatch !== null && !hasEnded(previousBatch);
  const warning = previousBatch && !isStarting ? describePreviousBatch(previousBatch) : null;

  const handleStart = async (): Promise<void> => {
    setIsStarting(true);
    if (await startBatch(await createItems())) onStart();
    else setIsStarting(false);
  };

  const startButton = (
    <Button
      label={itemCount > 0 ? `${verb} ${formatCount(itemCount, 'workout', format)}` : verb}
      variant={isDestructive ? 'destructive' : 'primary'}
      isDisabled={isBlocked || itemCount === 0}
      isBusy={isStarting || isLoading}
      onPress={handleStart}
      style={FOOTER_BUTTON_STYLE}
    />
  );
  return (
    <Sheet title={title} footer={startButton} onClose={onClose}>
      {failureMessage !== null && <Notice tone="error" message={failureMessage} />}
      {warning !== null && <Notice message={warning} />}
      {children}
    </Sheet>
  );
};

export default StartBatchSheet;
