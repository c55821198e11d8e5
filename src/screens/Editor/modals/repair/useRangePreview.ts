import { useCallback } from 'react';
import { useTaskResult } from '@/hooks/useTaskResult';
import { createRangePreview, type RangePreview } from '@/presentation/repair/rangePreview';
import type { WorkoutContent } from '@/workout/model/workout';

export function useRangePreview(content: WorkoutContent): RangePreview | null {
  return useTaskResult(useCallback(() => createRangePreview(content), [content]));
}
