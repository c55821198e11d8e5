import { useDeferredValue, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { WorkoutHistory } from '@/history/HistoryLoader';
import { checkLinks } from '@/history/links/checkLinks';
import {
  findReplacements,
  isSameReplacements,
  type Replacements,
} from '@/history/links/replacedOriginals';
import { useStableValue } from '@/hooks/useStableValue';
import { useTableRows } from '@/hooks/useTableRows';
import { useServices } from './ServicesContext';

/** Pairs the originals in `history` with their copies, and updates the links that it contradicts. */
export function useReplacements(history: WorkoutHistory): Replacements {
  const { runner, batchRunner, saveServices, replacementLinks } = useServices();
  const links = useDeferredValue(useTableRows(replacementLinks));
  const pendingJobs = useDeferredValue(useTableRows(saveServices.journal.pendingJobs));

  // The history lags behind a running batch, so each new link would cost a query.
  const isBatchRunning = useSyncExternalStore(
    batchRunner.subscribe,
    () => batchRunner.getState()?.isRunning === true,
  );

  useEffect(() => {
    if (isBatchRunning || history.isLoading || history.errorCode || links.size === 0) return;
    // A check that fails runs again when the history is next read.
    runner
      .runExclusively(() => checkLinks(saveServices, replacementLinks, history.summaries))
      .catch(() => undefined);
  }, [isBatchRunning, history, links.size, runner, saveServices, replacementLinks]);

  const replacements = useMemo(
    () => findReplacements(history.summaries, links.values(), pendingJobs.values()),
    [history.summaries, links, pendingJobs],
  );
  // Each step of each job changes `pendingJobs`, and a batch has thousands.
  return useStableValue(replacements, isSameReplacements);
}
