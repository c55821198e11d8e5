import React, {
  createContext,
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {
  HistoryLoader,
  INITIAL_HISTORY,
  type StartTimeRange,
  type WorkoutHistory,
} from '@/history/HistoryLoader';
import { listWatchedRanges, type Replacements } from '@/history/links/replacedOriginals';
import { isSameSummary } from '@/history/LoadedSummaries';
import { applyTexts } from '@/history/WorkoutTextTable';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useStableValue } from '@/hooks/useStableValue';
import { useTableRows } from '@/hooks/useTableRows';
import { getWorkoutKey } from '@/saveJob/workoutRef';
import { areListsEqual } from '@/utils/collections';
import type { WorkoutSummary } from '@/workout/model/workout';
import { useAccess } from './AccessContext';
import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useReplacements } from './useReplacements';
import { useRequiredContext } from './useRequiredContext';

interface WorkoutHistoryState extends WorkoutHistory, Replacements {
  /** One version of each workout, newest first. Totals and suggestions count these. */
  summaries: readonly WorkoutSummary[];
  /** `summaries` and the originals that a copy has replaced. */
  listedSummaries: readonly WorkoutSummary[];
  /** Rereads the workouts that start in `range`, or all of them. Resolves after the first page. */
  reloadHistory: (range?: StartTimeRange) => Promise<void>;
  /** Continues at the page that failed. */
  resumeHistory: () => Promise<void>;
  /** Omits workouts that were just deleted, until the next page from the store confirms it. */
  hideWorkouts: (workoutIds: readonly string[]) => void;
}

const WorkoutHistoryContext = createContext<WorkoutHistoryState | null>(null);

export const WorkoutHistoryProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { saveServices, replacementLinks, workoutTexts } = useServices();
  const { permissionAsked } = useSettings().settings;
  const { accessStatus, isAccessChecked, refreshAccess } = useAccess();
  const [loadedHistory, setHistory] = useState(INITIAL_HISTORY);
  const [loader] = useState(() => {
    const { healthStore, journal, yieldControl } = saveServices;
    const isListed = (summary: WorkoutSummary): boolean =>
      !journal.isUnverified(getWorkoutKey(summary));
    return new HistoryLoader(healthStore, setHistory, yieldControl, isListed);
  });
  // Deferred, as in `useReplacements`, to keep the passes over all workouts out of a job's task.
  const textsByKey = useDeferredValue(useTableRows(workoutTexts));
  const latestSummaries = useMemo(
    () =>
      loadedHistory.summaries.map((summary) =>
        applyTexts(summary, textsByKey.get(getWorkoutKey(summary))),
      ),
    [loadedHistory.summaries, textsByKey],
  );
  // An import stores a name for each workout, long before the list has it.
  const namedSummaries = useStableValue(latestSummaries, (first, second) =>
    areListsEqual(first, second, isSameSummary),
  );
  const history = useMemo(
    () => ({ ...loadedHistory, summaries: namedSummaries }),
    [loadedHistory, namedSummaries],
  );
  const replacements = useReplacements(history);
  const summaries = useMemo(() => {
    const { copiesByOriginalId } = replacements;
    if (copiesByOriginalId.size === 0) return history.summaries;
    return history.summaries.filter(({ id }) => !copiesByOriginalId.has(id));
  }, [history.summaries, replacements]);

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
    if (canRead) void loader.loadRecentChanges(listWatchedRanges(replacementLinks.listValues()));
  }, [canRead, loader, replacementLinks]);
  useOnForeground(handleForeground);

  useEffect(() => {
    if (history.errorCode) void refreshAccess();
  }, [history.errorCode, refreshAccess]);

  const hideWorkouts = useCallback((workoutIds: readonly string[]) => {
    // A deletion comes with a change of screen, which renders first.
    startTransition(() =>
      setHistory((current) => ({
        ...current,
        summaries: current.summaries.filter(({ id }) => !workoutIds.includes(id)),
      })),
    );
  }, []);

  const value = useMemo(
    () => ({
      ...history,
      ...replacements,
      summaries,
      listedSummaries: history.summaries,
      reloadHistory,
      hideWorkouts,
      resumeHistory: () => loader.resumeLoading(),
    }),
    [history, replacements, summaries, reloadHistory, hideWorkouts, loader],
  );
  // Most mounted screens read the history, so its changes render in short slices.
  const deferredValue = useDeferredValue(value);
  return <WorkoutHistoryContext value={deferredValue}>{children}</WorkoutHistoryContext>;
};

export function useWorkoutHistory(): WorkoutHistoryState {
  return useRequiredContext(WorkoutHistoryContext, 'WorkoutHistoryProvider');
}
