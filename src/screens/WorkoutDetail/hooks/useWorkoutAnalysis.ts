import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { analyzeWorkout, type WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/workout/model/workout';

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
