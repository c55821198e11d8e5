import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { getJoinError } from '@/editing/repair/joinCandidates';
import { joinWorkouts } from '@/editing/repair/joinWorkouts';
import { computeRepairFigures, type RepairFigures } from '@/editing/repair/repairFigures';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { ActivityType } from '@/types/activity';
import type { RepairResult } from '@/types/repair';
import type { YieldControl } from '@/types/time';
import type { WorkoutContent, WorkoutRecord } from '@/types/workout';

interface JoinPreview {
  result: Extract<RepairResult, { tool: 'join' }>;
  before: RepairFigures;
  after: RepairFigures;
}

/** Returns null until the join with `record` is computed, and when the two cannot be joined. */
export function useJoinPreview(
  base: WorkoutContent,
  record: WorkoutRecord | null,
  activityType: ActivityType,
): JoinPreview | null {
  const { capabilities } = useServices().healthStore;
  const computePreview = useCallback(
    async (yieldControl: YieldControl): Promise<JoinPreview | null> => {
      if (!record || getJoinError(base, record.content)) return null;
      const context = { capabilities, yieldControl };
      const content = await joinWorkouts(base, record.content, activityType, context);
      return {
        result: { tool: 'join', content, joinedRecord: record },
        before: await computeRepairFigures(base, yieldControl),
        after: await computeRepairFigures(content, yieldControl),
      };
    },
    [base, record, activityType, capabilities],
  );
  const preview = useAsyncValue(computePreview);
  const isCurrent =
    preview?.result.joinedRecord === record && preview.result.content.activityType === activityType;
  return isCurrent ? preview : null;
}
