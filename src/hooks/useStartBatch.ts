import { useNavigation } from '@react-navigation/native';
import type { BatchItem } from '@/batchJob/batchItem';
import { BatchInProgressError } from '@/batchJob/BatchRunner';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { BATCH_IN_PROGRESS_TEXT, BATCH_STORAGE_TEXT } from '@/presentation/batch/batchTexts';

/** `batchId` is one from `reserveBatchId`. Resolves false after telling the athlete why it failed. */
type StartBatch = (items: readonly BatchItem[], batchId?: string) => Promise<boolean>;

/** Returns a function that starts a batch and opens its progress above the list. */
export function useStartBatch(showFailure?: (message: string) => void): StartBatch {
  const navigation = useNavigation<StackNavigation>();
  const { batchRunner } = useServices();
  const showToast = useShowToast();
  return async (items, batchId) => {
    try {
      await batchRunner.startBatch(items, batchId);
    } catch (error) {
      const showMessage = showFailure ?? showToast;
      showMessage(
        error instanceof BatchInProgressError ? BATCH_IN_PROGRESS_TEXT : BATCH_STORAGE_TEXT,
      );
      return false;
    }
    const [{ key, name }] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [{ key, name }, { name: 'Batch' }] });
    return true;
  };
}
