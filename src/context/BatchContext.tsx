import React, { createContext, useEffect, useSyncExternalStore } from 'react';
import type { BatchState } from '@/batchJob/batch';
import { watchChanges } from '@/batchJob/watchChanges';
import { useServices } from './ServicesContext';
import { useBatchLifecycle } from './useBatchLifecycle';
import { useRequiredContext } from './useRequiredContext';
import { useWorkoutHistory } from './WorkoutHistoryContext';

const BatchContext = createContext<{ batch: BatchState | null } | null>(null);

/** Runs the stored batch, and rereads the workouts that it changes. */
export const BatchProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const services = useServices();
  const { batchRunner } = services;
  const { reloadHistory } = useWorkoutHistory();
  const batch = useSyncExternalStore(batchRunner.subscribe, batchRunner.getState);

  useEffect(() => watchChanges(services, reloadHistory), [services, reloadHistory]);
  useBatchLifecycle(batch);

  return <BatchContext value={{ batch }}>{children}</BatchContext>;
};

/** Returns the batch that is running or has ended, or null. `batchRunner` changes it. */
export function useBatch(): BatchState | null {
  return useRequiredContext(BatchContext, 'BatchProvider').batch;
}
