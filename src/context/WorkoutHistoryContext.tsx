import React, { createContext, useCallback, useEffect, useMemo, useState } from 'react';
import {
  HistoryLoader,
  INITIAL_HISTORY,
  type StartTimeRange,
  type WorkoutHistory,
} from '@/history/HistoryLoader';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useAccess } from './AccessContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useRequiredContext } from './useRequiredContext';

interface WorkoutHistoryState extends WorkoutHistory {
  /** Rereads the workouts that start in `range`, or all of them. Resolves after the first page. */
  reloadHistory: (range?: StartTimeRange) => Promise<void>;
  /** Continues at the page that failed. */
  resumeHistory: () => Promise<void>;
  /** Omits workouts that were just deleted, until the next page from the store confirms it. */
  hideWorkouts: (workoutIds: readonly string[]) => void;
}

const WorkoutHistoryContext = createContext<WorkoutHistoryState | null>(null);

export const WorkoutHistoryProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { healthStore, yieldControl } = useServices();
  const { permissionAsked } = useSettings().settings;
  const { accessStatus, isAccessChecked, refreshAccess } = useAccess();
  const [history, setHistory] = useState(INITIAL_HISTORY);
  const [loader] = useState(() => new HistoryLoader(healthStore, setHistory, yieldControl));

  // HealthKit must not be queried for a type that was never requested.
  const canRead = permissionAsked && isAccessChecked && accessStatus?.state !== 'notDetermined';
  // Each access check returns a new object, and only a change of these values needs a reload.
  const { state, deniedReads, isHistoryLimited } = accessStatus ?? {};
  const readAccessKey = JSON.stringify([state, deniedReads, isHistoryLimited]);

  const reloadHistory = useCallback(
    async (range?: StartTimeRange) => {
      if (canRead) await loader.reloadRange(range);
    },
    [canRead, loader],
  );
  useEffect(() => void reloadHistory(), [reloadHistory, readAccessKey]);

  const handleForeground = useCallback(() => {
    if (canRead) void loader.loadRecentChanges();
  }, [canRead, loader]);
  useOnForeground(handleForeground);

  useEffect(() => {
    if (history.errorCode) void refreshAccess();
  }, [history.errorCode, refreshAccess]);

  const hideWorkouts = useCallback((workoutIds: readonly string[]) => {
    setHistory((current) => ({
      ...current,
      summaries: current.summaries.filter(({ id }) => !workoutIds.includes(id)),
    }));
  }, []);

  const value = useMemo(
    () => ({
      ...history,
      reloadHistory,
      hideWorkouts,
      resumeHistory: () => loader.resumeLoading(),
    }),
    [history, reloadHistory, hideWorkouts, loader],
  );
  return <WorkoutHistoryContext value={value}>{children}</WorkoutHistoryContext>;
};

export function useWorkoutHistory(): WorkoutHistoryState {
  return useRequiredContext(WorkoutHistoryContext, 'WorkoutHistoryProvider');
}
