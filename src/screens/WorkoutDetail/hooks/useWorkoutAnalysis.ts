import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { analyzeWorkout, type WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import type { WorkoutRecord } from '@/workout/model/workout';

/** Returns null until `record` is analyzed. A reload of the same workout keeps the last result. */
export function useWorkoutAnalysis(record: WorkoutRecord | null): WorkoutAnalysis | null {
  const format = useDisplayFormat();
  const computeAnalysis = useCallback(
    () => record && analyzeWorkout(record, format),
    [record, format],
  );
  const analysis = useTaskResult(computeAnalysis);
  return analysis?.record.summary.id === record?.summary.id ? analysis : null;
}
