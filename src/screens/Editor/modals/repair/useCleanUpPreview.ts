import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import {
  CLEAN_UP_KINDS,
  cleanUpWorkout,
  findRecordingFaults,
} from '@/editing/repair/cleanUpWorkout';
import { describeFinding, type FindingDescription } from '@/editing/repair/describeFinding';
import { computeRepairFigures, type RepairFigures } from '@/editing/repair/repairFigures';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { CleanUpKind } from '@/types/repair';
import type { YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';

interface Inspection {
  findings: FindingDescription[];
  figures: RepairFigures;
}

interface CleanedWorkout {
  /** Differs from the hook's `kinds` until the result for those is ready. */
  kinds: readonly CleanUpKind[];
  content: WorkoutContent;
  figures: RepairFigures;
}

/** Returns every kind of fault in `content`, and `content` without the faults of `kinds`. */
export function useCleanUpPreview(
  content: WorkoutContent,
  kinds: readonly CleanUpKind[],
): { inspection: Inspection | null; cleaned: CleanedWorkout | null } {
  const format = useDisplayFormat();
  const inspectWorkout = useCallback(
    async (yieldControl: YieldControl) => {
      const findings: FindingDescription[] = [];
      for (const finding of await findRecordingFaults(content, CLEAN_UP_KINDS, yieldControl)) {
        findings.push(await describeFinding(finding, format, yieldControl));
      }
      return { findings, figures: await computeRepairFigures(content, yieldControl) };
    },
    [content, format],
  );
  const cleanWorkout = useCallback(
    async (yieldControl: YieldControl) => {
      const cleanContent = await cleanUpWorkout(content, kinds, yieldControl);
      const figures = await computeRepairFigures(cleanContent, yieldControl);
      return { kinds, content: cleanContent, figures };
    },
    [content, kinds],
  );
  return { inspection: useAsyncValue(inspectWorkout), cleaned: useAsyncValue(cleanWorkout) };
}
