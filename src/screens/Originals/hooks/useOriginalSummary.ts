import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { ReplacedOriginal } from '@/history/links/replacedOriginals';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getSnapshotName, readSnapshotSummary } from '@/saveJob/snapshots';
import { listKeys } from '@/saveJob/workoutRef';
import type { WorkoutSummary } from '@/workout/model/workout';

/** An original that the store no longer lists is described by its snapshot, unless that is cleared. */
export function useOriginalSummary({ link, summary }: ReplacedOriginal): WorkoutSummary | null {
  const { saveServices } = useServices();
  const { jobId } = link;
  const { key } = link.original;

  const readSummary = useCallback(async () => {
    const { finishedJobs } = saveServices.journal;
    try {
      await finishedJobs.loadRows();
      const index = listKeys(finishedJobs.getValue(jobId)?.originals ?? []).indexOf(key);
      return await readSnapshotSummary(saveServices, getSnapshotName(jobId, index));
    } catch {
      return null;
    }
  }, [saveServices, jobId, key]);
  const snapshotSummary = useAsyncValue(readSummary);
  return summary ?? snapshotSummary;
}
