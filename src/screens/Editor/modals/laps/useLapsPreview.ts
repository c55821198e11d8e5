import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { computeLaps } from '@/presentation/detail/laps';
import type { WorkoutSegment } from '@/presentation/detail/segments';
import type { Task } from '@/utils/task';
import { listMarkOffsets } from '@/workout/edits/lapMarks';
import { relapWorkout, type LapRule } from '@/workout/edits/relapWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { createTotalCurve } from '@/workout/series/totalCurve';

interface LapsPreview {
  offsetsMs: readonly number[];
  laps: readonly WorkoutSegment[];
}

/** Returns the laps that `rule` gives, or without it the recorded ones; null until they are ready. */
export function useLapsPreview(content: WorkoutContent, rule: LapRule | null): LapsPreview | null {
  const format = useDisplayFormat();
  const computePreview = useCallback(
    function* (): Task<LapsPreview> {
      const relapped = (rule && (yield* relapWorkout(content, rule))) ?? content;
      const curve = yield* createTotalCurve(relapped, 'distance');
      return {
        offsetsMs: listMarkOffsets(relapped),
        laps: yield* computeLaps(relapped, curve, format),
      };
    },
    [content, rule, format],
  );
  return useTaskResult(computePreview);
}
