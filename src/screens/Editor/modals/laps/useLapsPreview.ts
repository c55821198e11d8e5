import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { previewLaps, type LapsPreview } from '@/presentation/repair/lapsPreview';
import type { LapRule } from '@/workout/edits/relapWorkout';
import type { WorkoutContent } from '@/workout/model/workout';

/** Returns the result of `previewLaps`; null until it is ready. */
export function useLapsPreview(content: WorkoutContent, rule: LapRule | null): LapsPreview | null {
  const format = useDisplayFormat();
  return useTaskResult(
    useCallback(() => previewLaps(content, rule, format), [content, rule, format]),
  );
}
