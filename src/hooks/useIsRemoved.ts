import { useCallback } from 'react';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useOnForeground } from '@/hooks/useOnForeground';

/** Returns true once a workout has left the history, also by a removal in the health app. */
export function useIsRemoved(workoutId: string): boolean {
  const { listedSummaries, isLoading, errorCode, reloadHistory } = useWorkoutHistory();
  const startMs = listedSummaries.find(({ id }) => id === workoutId)?.startMs;

  // The history's own foreground check covers only the newest workouts.
  const handleForeground = useCallback(() => {
    if (startMs !== undefined) void reloadHistory({ fromMs: startMs, toMs: startMs });
  }, [startMs, reloadHistory]);
  useOnForeground(handleForeground);

  return startMs === undefined && !isLoading && errorCode === null;
}
