import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { buildCardContent, type CardContent } from '@/presentation/card/cardContent';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/workout/model/workout';

/** Returns null until the card of `record` is computed. */
export function useCardContent(record: WorkoutRecord | null): CardContent | null {
  const format = useDisplayFormat();
  const computeContent = useCallback(
    async (yieldControl: YieldControl) => record && buildCardContent(record, format, yieldControl),
    [record, format],
  );
  return useAsyncValue(computeContent);
}
