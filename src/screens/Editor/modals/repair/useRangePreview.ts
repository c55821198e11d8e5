import { useCallback } from 'react';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { createRangePreview, type RangePreview } from '@/presentation/repair/rangePreview';
import type { WorkoutContent } from '@/workout/model/workout';

export function useRangePreview(content: WorkoutContent): RangePreview | null {
  return useAsyncValue(
    useCallback((yieldControl) => createRangePreview(content, yieldControl), [content]),
  );
}
