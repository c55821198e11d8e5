import { useCallback } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { computeRepairStats, type RepairStats } from '@/presentation/repair/repairStats';
import type { Task } from '@/utils/task';
import { getJoinError } from '@/workout/edits/joinCandidates';
import { joinWorkouts } from '@/workout/edits/joinWorkouts';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';

interface JoinPreview {
  record: WorkoutRecord;
  content: WorkoutContent;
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
    function* (): Task<JoinPreview | null> {
      if (!record || getJoinError(base, record.content)) return null;
      const content = yield* joinWorkouts(base, record.content, activityType, capabilities);
      return {
        record,
        content,
        before: yield* computeRepairStats(base),
        after: yield* computeRepairStats(content),
      };
    },
    [base, record, activityType, capabilities],
  );
  const preview = useTaskResult(computePreview);
  const isCurrent = preview?.record === record && preview.content.activityType === activityType;
  return isCurrent ? preview : null;
}
