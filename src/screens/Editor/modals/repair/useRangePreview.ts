import { useCallback } from 'react';
import { useTaskResult } from '@/hooks/useTaskResult';
import { createRangePreview, type RangePreview } from '@/presentation/repair/rangePreview';
import type { WorkoutContent } from '@/workout/model/workout';
import type { UndividedTotalRule } from '@/workout/series/rangeTotals';

export function useRangePreview(
  content: WorkoutContent,
  rule: UndividedTotalRule,
): RangePreview | null {
  return useTaskResult(useCallback(() => createRangePreview(content, rule), [content, rule]));
}
