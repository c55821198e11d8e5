import { METRIC_KINDS } from '@/constants/metrics';
import type { ActivityType } from '@/types/activity';
import type { EditContext } from '@/types/draft';
import type { StoreCapabilities } from '@/types/healthStore';
import type { MetricKind } from '@/types/metric';
import type { WorkoutContent } from '@/types/workout';
import { hasWorkoutPart, isSeriesKind } from '@/utils/workoutParts';
import { isKindTransferable } from './metricAvailability';
import { scaleTotal } from './scaleTotal';
import { setEntry } from './setEntry';

/** Returns the metrics that `content` has and would lose as an `activityType`. */
export function listDroppedKinds(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  return METRIC_KINDS.filter(
    (kind) =>
      hasWorkoutPart(content, kind) &&
      !isKindTransferable(kind, content.activityType, activityType, capabilities),
  );
}

/** Sets `activityType`, and removes the metrics that `listDroppedKinds` names. */
export async function changeActivity(
  content: WorkoutContent,
  activityType: ActivityType,
  { capabilities, yieldControl }: EditContext,
): Promise<WorkoutContent> {
  let changed = { ...content, activityType };
  for (const kind of listDroppedKinds(content, activityType, capabilities)) {
    if (kind === 'effortScore') {
      changed = { ...changed, effortScore: null };
    } else if (isSeriesKind(kind)) {
      changed = { ...changed, series: setEntry(changed.series, kind, null) };
    } else {
      changed = await scaleTotal(changed, kind, null, yieldControl);
    }
  }
  return changed;
}
