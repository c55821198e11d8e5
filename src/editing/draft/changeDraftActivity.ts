import { METRIC_KINDS } from '@/constants/metrics';
import type { ActivityType } from '@/types/activity';
import type { DraftWorkout, EditContext } from '@/types/draft';
import type { StoreCapabilities } from '@/types/healthStore';
import type { MetricKind } from '@/types/metric';
import { isSeriesKind } from '@/utils/workoutParts';
import { changeActivity, listDroppedKinds } from '../changeActivity';
import { isKindTransferable } from '../metricAvailability';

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

export async function changeDraftActivity(
  draft: DraftWorkout,
  activityType: ActivityType,
  context: EditContext,
): Promise<DraftWorkout> {
  if (activityType === draft.content.activityType) return draft;
  const manualStats = { ...draft.manualStats };
  for (const kind of listDroppedDraftKinds(draft, activityType, context.capabilities)) {
    if (isSeriesKind(kind)) delete manualStats[kind];
  }
  const content = await changeActivity(draft.content, activityType, context);
  return { ...draft, content, manualStats };
}
