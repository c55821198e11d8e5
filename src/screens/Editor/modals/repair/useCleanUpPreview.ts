import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeFinding, type FindingDescription } from '@/presentation/repair/describeFinding';
import { computeRepairStats, type RepairStats } from '@/presentation/repair/repairStats';
import type { YieldControl } from '@/types/time';
import type { CleanUpKind } from '@/workout/detectors/findings';
import {
  CLEAN_UP_KINDS,
  cleanUpWorkout,
  findRecordingFaults,
} from '@/workout/edits/cleanUpWorkout';
import type { WorkoutContent } from '@/workout/model/workout';

interface Inspection {
  findings: FindingDescription[];
  figures: RepairStats;
}

interface CleanedWorkout {
  /** Differs from the hook's `kinds` until the result for those is ready. */
  kinds: readonly CleanUpKind[];
  content: WorkoutContent;
  figures: RepairStats;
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
      return { findings, figures: await computeRepairStats(content, yieldControl) };
    },
    [content, format],
  );
  const cleanWorkout = useCallback(
    async (yieldControl: YieldControl) => {
      const cleanContent = await cleanUpWorkout(content, kinds, yieldControl);
      const figures = await computeRepairStats(cleanContent, yieldControl);
      return { kinds, content: cleanContent, figures };
    },
    [content, kinds],
  );
  return { inspection: useAsyncValue(inspectWorkout), cleaned: useAsyncValue(cleanWorkout) };
}
