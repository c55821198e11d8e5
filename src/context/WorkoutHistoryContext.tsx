import React, { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import type { WorkoutSummary } from '@/types/workout';
import { getStoreErrorCode, type HealthStoreErrorCode } from '@/utils/healthStoreError';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface WorkoutHistory {
  /** Newest first. */
  summaries: readonly WorkoutSummary[];
  /** True until the oldest workout has been read. */
  isLoading: boolean;
  errorCode: HealthStoreErrorCode | null;
}

interface WorkoutHistoryState extends WorkoutHistory {
  reloadHistory: () => Promise<void>;
}

const WorkoutHistoryContext = createContext<WorkoutHistoryState | null>(null);

export const WorkoutHistoryProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { healthStore } = useServices();
  const [history, setHistory] = useState<WorkoutHistory>({
    summaries: [],
    isLoading: true,
    errorCode: null,
  });

  const reloadHistory = useCallback(
    () =>
      healthStore.listWorkouts({}).then(
        (summaries) => setHistory({ summaries, isLoading: false, errorCode: null }),
        (error) =>
          setHistory({ summaries: [], isLoading: false, errorCode: getStoreErrorCode(error) }),
      ),
    [healthStore],
  );
  useEffect(() => void reloadHistory(), [reloadHistory]);

  const state = useMemo(() => ({ ...history, reloadHistory }), [history, reloadHistory]);
  return <WorkoutHistoryContext value={state}>{children}</WorkoutHistoryContext>;
};

export function useWorkoutHistory(): WorkoutHistoryState {
  return useRequiredContext(WorkoutHistoryContext, 'WorkoutHistoryProvider');
}
