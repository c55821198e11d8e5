import React, { useState } from 'react';
import { hasEnded, type BatchState } from '@/batchJob/batch';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import { useBatch } from '@/context/BatchContext';
import { useServices } from '@/context/ServicesContext';
import type { ScreenProps } from '@/navigation/routeParams';
import { BATCH_TEXTS } from '@/presentation/batch/batchTexts';
import ProgressView from './components/ProgressView';
import ResultView from './components/ResultView';

const BatchScreen: React.FC<ScreenProps<'Batch'>> = ({ navigation }) => {
  const { batchRunner } = useServices();
  // The result stays on screen while the screen closes.
  const [dismissedBatch, setDismissedBatch] = useState<BatchState | null>(null);
  const batch = useBatch() ?? dismissedBatch;

  const handleDone = (): void => {
    setDismissedBatch(batch);
    navigation.goBack();
    void batchRunner.dismissBatch();
  };

  if (!batch) return null;
  const { name, gerund } = BATCH_TEXTS[batch.kind];
  return (
    <Screen>
      <ScreenHeader
        title={hasEnded(batch) ? name : gerund}
        leaveKind="hide"
        onLeave={navigation.goBack}
      />
      {hasEnded(batch) ? (
        <ResultView batch={batch} onDone={handleDone} />
      ) : (
        <ProgressView batch={batch} />
      )}
    </Screen>
  );
};

export default BatchScreen;
