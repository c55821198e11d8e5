import { useSyncExternalStore } from 'react';
import { useServices } from '@/context/ServicesContext';

/** Unlike `useBatch`, this does not render its component for each item. */
export function useIsBatchInProgress(): boolean {
  const { batchRunner } = useServices();
  return useSyncExternalStore(batchRunner.subscribe, batchRunner.isInProgress);
}
