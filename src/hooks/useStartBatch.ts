import { useNavigation } from '@react-navigation/native';
import type { BatchItem } from '@/batchJob/batchItem';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { BatchInProgressError } from '@/batchJob/BatchRunner';

/** `batchId` is one from `reserveBatchId`. Resolves false after telling the athlete why it failed. */
type StartBatch = (items: readonly BatchItem[], batchId?: string) => Promise<boolean>;

/** Returns a function that starts a batch and leaves the current screen. */
export function useStartBatch(): StartBatch {
  const navigation = useNavigation<StackNavigation>();
  const { batchRunner } = useServices();
  const showToast = useShowToast();
  return async (items, batchId) => {
    try {
      await batchRunner.startBatch(items, batchId);
    } catch (error) {
      showToast(
        error instanceof BatchInProgressError
          ? 'Lapwright is still working through other workouts. Let that finish, or stop it.'
          : 'Lapwright couldn’t start. Free up some space on your phone, then try again.',
      );
      return false;
    }
    navigation.popToTop();
    return true;
  };
}
