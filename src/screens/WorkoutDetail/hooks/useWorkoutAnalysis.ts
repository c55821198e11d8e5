import { useCallback } from 'react';
import { analyzeWorkout, type WorkoutAnalysis } from '@/analysis/analyzeWorkout';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/types/workout';

/** Returns null until `record` is analyzed. A reload of the same workout keeps the last result. */
export function useWorkoutAnalysis(record: WorkoutRecord | null): WorkoutAnalysis | null {
  const format = useDisplayFormat();
  const computeAnalysis = useCallback(
    async (yieldControl: YieldControl) => record && analyzeWorkout(record, format, yieldControl),
    [record, format],
  );
  const analysis = useAsyncValue(computeAnalysis);
  return analysis?.record.summary.id === record?.summary.id ? analysis : null;
}
