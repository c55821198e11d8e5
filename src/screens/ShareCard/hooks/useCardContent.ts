import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { buildCardContent, type CardContent } from '@/exporters/cardContent';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { YieldControl } from '@/types/time';
import type { WorkoutRecord } from '@/types/workout';

/** Returns null until the card of `record` is computed. */
export function useCardContent(record: WorkoutRecord | null): CardContent | null {
  const format = useDisplayFormat();
  const computeContent = useCallback(
    async (yieldControl: YieldControl) => record && buildCardContent(record, format, yieldControl),
    [record, format],
  );
  return useAsyncValue(computeContent);
}
