import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { describeSwim, type SwimSummary } from '@/presentation/detail/swimSets';
import { listLengthBars, type LengthBar } from '@/presentation/repair/describeLengths';
import type { Task } from '@/utils/task';
import {
  findMiscountedLengths,
  type LengthSuggestion,
} from '@/workout/detectors/findMiscountedLengths';
import { editLengths, type LengthChanges } from '@/workout/edits/lengths/editLengths';
import type { WorkoutContent } from '@/workout/model/workout';
import { measurePoolLength } from '@/workout/pool/poolLengths';

interface LengthsPreview {
  /** Those that this preview shows. Newer ones may still be computing. */
  changes: LengthChanges;
  poolLengthM: number | null;
  swim: SwimSummary;
  bars: readonly LengthBar[];
  suggestions: readonly LengthSuggestion[];
}

/** Returns the swim after `changes`; null until the first result is ready. */
export function useLengthsPreview(
  content: WorkoutContent,
  changes: LengthChanges,
): LengthsPreview | null {
  const format = useDisplayFormat();
  const computePreview = useCallback(
    function* (): Task<LengthsPreview> {
      const edited = (yield* editLengths(content, changes)) ?? content;
      return {
        changes,
        poolLengthM: yield* measurePoolLength(edited),
        swim: yield* describeSwim(edited, format),
        bars: yield* listLengthBars(edited),
        suggestions: yield* findMiscountedLengths(edited),
      };
    },
    [content, changes, format],
  );
  return useTaskResult(computePreview);
}
