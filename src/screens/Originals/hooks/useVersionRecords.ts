import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';

interface VersionRecords {
  /** In the order of the summaries. Null while loading and after a failure. */
  records: readonly WorkoutRecord[] | null;
  hasFailed: boolean;
  reloadRecords: () => void;
}

/** Reads the workouts that were given on the first render, and again on return to the foreground. */
export function useVersionRecords(initialSummaries: readonly WorkoutSummary[]): VersionRecords {
  const { healthStore } = useServices();
  const [summaries, setSummaries] = useState(initialSummaries);

  const readRecords = useCallback(
    async (yieldControl: YieldControl) => {
      const records: WorkoutRecord[] = [];
      try {
        for (const { id } of summaries) {
          records.push(await readWorkoutRecord(healthStore, id, yieldControl));
        }
        return { records, hasFailed: false };
      } catch {
        return { records: null, hasFailed: true };
      }
    },
    [healthStore, summaries],
  );
  const result = useAsyncValue(readRecords) ?? { records: null, hasFailed: false };
  const reloadRecords = useCallback(() => setSummaries((current) => [...current]), []);
  useOnForeground(reloadRecords);
  return { ...result, reloadRecords };
}
