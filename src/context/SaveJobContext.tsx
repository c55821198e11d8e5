import React, { createContext, useCallback, useEffect, useSyncExternalStore } from 'react';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { RunnerState } from '@/saveJob/SaveJobRunner';
import { mergeRanges } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { useWorkoutHistory } from './WorkoutHistoryContext';

const SaveJobContext = createContext<RunnerState | null>(null);

/** Recovers pending jobs on launch and on return to the foreground, and rereads what jobs change. */
export const SaveJobProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { runner } = useServices();
  const { reloadHistory, hideWorkouts } = useWorkoutHistory();
  const state = useSyncExternalStore(runner.subscribe, runner.getState);
  const { activeJob, changedStartTimesMs } = state;

  const recoverJobs = useCallback(() => void runner.recoverJobs(), [runner]);
  useEffect(recoverJobs, [recoverJobs]);
  useOnForeground(recoverJobs);

  useEffect(() => {
    const ranges = changedStartTimesMs.map((timeMs) => ({
      startMs: timeMs - MAX_DURATION_MS,
      endMs: timeMs + MAX_DURATION_MS,
    }));
    for (const { startMs, endMs } of mergeRanges(ranges)) {
      void reloadHistory({ fromMs: startMs, toMs: endMs });
    }
  }, [changedStartTimesMs, reloadHistory]);

  useEffect(() => {
    if (activeJob?.job.state !== 'done') return;
    hideWorkouts(activeJob.job.originals.map(({ summary }) => summary.id));
  }, [activeJob, hideWorkouts]);

  return <SaveJobContext value={state}>{children}</SaveJobContext>;
};

export function useSaveJob(): RunnerState {
  return useRequiredContext(SaveJobContext, 'SaveJobProvider');
}
