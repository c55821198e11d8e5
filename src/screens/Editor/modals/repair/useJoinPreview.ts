import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { RepairResult } from '@/editor/draft/repair';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { computeRepairStats, type RepairStats } from '@/presentation/repair/repairStats';
import type { YieldControl } from '@/types/time';
import { getJoinError } from '@/workout/edits/joinCandidates';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';

interface JoinPreview {
  result: Extract<RepairResult, { tool: 'join' }>;
  before: RepairStats;
  after: RepairStats;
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
        before: await computeRepairStats(base, yieldControl),
        after: await computeRepairStats(content, yieldControl),
      };
    },
    [base, record, activityType, capabilities],
  );
  const preview = useAsyncValue(computePreview);
  const isCurrent =
    preview?.result.joinedRecord === record && preview.result.content.activityType === activityType;
  return isCurrent ? preview : null;
}
