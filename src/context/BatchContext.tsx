import React, { createContext, useCallback, useEffect, useSyncExternalStore } from 'react';
import type { BatchState } from '@/batchJob/batch';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const BatchContext = createContext<{ batch: BatchState | null } | null>(null);

/** Continues the stored batch on launch and on return to the foreground. */
export const BatchProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { batchRunner } = useServices();
  const batch = useSyncExternalStore(batchRunner.subscribe, batchRunner.getState);

  const continueBatch = useCallback(() => void batchRunner.continueBatch(), [batchRunner]);
  useEffect(continueBatch, [continueBatch]);
  useOnForeground(continueBatch);

  return <BatchContext value={{ batch }}>{children}</BatchContext>;
};

/** Returns the batch that is running or has ended, or null. `batchRunner` changes it. */
export function useBatch(): BatchState | null {
  return useRequiredContext(BatchContext, 'BatchProvider').batch;
}
