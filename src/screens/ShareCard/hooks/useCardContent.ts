import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { buildCardContent, type CardContent } from '@/presentation/card/cardContent';
import type { WorkoutRecord } from '@/workout/model/workout';

/** Returns null until the card of `record` is computed. */
export function useCardContent(record: WorkoutRecord | null): CardContent | null {
  const format = useDisplayFormat();
  const computeContent = useCallback(
    () => record && buildCardContent(record, format),
    [record, format],
  );
  return useTaskResult(computeContent);
}
