import { useCallback } from 'react';
import { createRangePreview, type RangePreview } from '@/editing/repair/rangePreview';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { WorkoutContent } from '@/types/workout';

export function useRangePreview(content: WorkoutContent): RangePreview | null {
  return useAsyncValue(
    useCallback((yieldControl) => createRangePreview(content, yieldControl), [content]),
  );
}
