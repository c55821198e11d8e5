import type { Task } from '@/utils/task';
import { changeActivity, listDroppedKinds } from '@/workout/edits/changeActivity';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind } from '@/workout/model/metric';
import { METRIC_KINDS } from '@/workout/model/metrics';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindTransferable } from '@/workout/store/metricAvailability';
import type { DraftWorkout } from './draft';

/** Like `listDroppedKinds`, and includes typed figures. */
export function listDroppedDraftKinds(
  { content, manualStats }: DraftWorkout,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  const contentKinds = listDroppedKinds(content, activityType, capabilities);
  return METRIC_KINDS.filter((kind) =>
    kind in manualStats
      ? !isKindTransferable(kind, content.activityType, activityType, capabilities)
      : contentKinds.includes(kind),
  );
}

export function* changeDraftActivity(
  draft: DraftWorkout,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<DraftWorkout> {
  if (activityType === draft.content.activityType) return draft;
  const manualStats = { ...draft.manualStats };
  for (const kind of listDroppedDraftKinds(draft, activityType, capabilities)) {
    if (isSeriesKind(kind)) delete manualStats[kind];
  }
  const content = yield* changeActivity(draft.content, activityType, capabilities);
  return { ...draft, content, manualStats };
}
