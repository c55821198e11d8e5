import { useCallback } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { describeFinding, type FindingDescription } from '@/presentation/repair/describeFinding';
import { computeRepairStats, type RepairStats } from '@/presentation/repair/repairStats';
import type { CleanUpKind } from '@/workout/detectors/findings';
import {
  CLEAN_UP_KINDS,
  cleanUpWorkout,
  findRecordingFaults,
} from '@/workout/edits/cleanUpWorkout';
import type { WorkoutContent } from '@/workout/model/workout';

interface Inspection {
  findings: FindingDescription[];
  stats: RepairStats;
}

interface CleanedWorkout {
  /** Differs from the hook's `kinds` until the result for those is ready. */
  kinds: readonly CleanUpKind[];
  content: WorkoutContent;
  stats: RepairStats;
}

/** Returns every kind of fault in `content`, and `content` without the faults of `kinds`. */
export function useCleanUpPreview(
  content: WorkoutContent,
  kinds: readonly CleanUpKind[],
): { inspection: Inspection | null; cleaned: CleanedWorkout | null } {
  const format = useDisplayFormat();
  const inspectWorkout = useCallback(
    function* () {
      const findings: FindingDescription[] = [];
      for (const finding of yield* findRecordingFaults(content, CLEAN_UP_KINDS)) {
        findings.push(yield* describeFinding(finding, format));
      }
      return { findings, stats: yield* computeRepairStats(content) };
    },
    [content, format],
  );
  const cleanWorkout = useCallback(
    function* () {
      const cleanContent = yield* cleanUpWorkout(content, kinds);
      const stats = yield* computeRepairStats(cleanContent);
      return { kinds, content: cleanContent, stats };
    },
    [content, kinds],
  );
  return { inspection: useTaskResult(inspectWorkout), cleaned: useTaskResult(cleanWorkout) };
}
