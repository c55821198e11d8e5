import { useNavigation } from '@react-navigation/native';
import CopyMinus from 'lucide-react-native/icons/copy-minus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import React from 'react';
import type { BatchState } from '@/batchJob/batch';
import { isSavedByBatch } from '@/batchJob/loadRequest';
import ActionRow from '@/components/common/ActionRow';
import RowGroup from '@/components/common/RowGroup';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { StackNavigation } from '@/navigation/routeParams';
import { formatCount } from '@/presentation/format/textFormat';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';

interface NextStepsProps {
  batch: BatchState;
}

/** Leads from a batch that changed the store to the originals that it left, and to its undo. */
const NextSteps: React.FC<NextStepsProps> = ({ batch }) => {
  const navigation = useNavigation<StackNavigation>();
  const format = useDisplayFormat();
  const { storeName } = useStoreTexts();
  const originalCount = [...useWorkoutHistory().copiesByOriginalId.values()].filter((copies) =>
    copies.some((copy) => isSavedByBatch(copy, batch.batchId)),
  ).length;
  return (
    <RowGroup>
      {originalCount > 0 && (
        <ActionRow
          icon={CopyMinus}
          label={`Remove ${formatCount(originalCount, 'original', format)}`}
          description={`Until you do, ${storeName} has both versions`}
          onPress={() => navigation.navigate('Originals')}
        />
      )}
      <ActionRow
        icon={Undo2}
        label="Changed your mind?"
        description={`Undo it in Restore for ${RESTORE_DAY_COUNT} days`}
        onPress={() => navigation.navigate('Restore')}
      />
    </RowGroup>
  );
};

export default NextSteps;
