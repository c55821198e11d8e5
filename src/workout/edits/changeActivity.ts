import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import type { MetricKind } from '../model/metric';
import { METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { hasWorkoutPart, isSeriesKind } from '../model/workoutParts';
import type { StoreCapabilities } from '../store/healthStore';
import { isKindTransferable } from '../store/metricAvailability';
import { scaleTotal } from './scaleTotal';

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
export function* changeActivity(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  let changed = { ...content, activityType };
  for (const kind of listDroppedKinds(content, activityType, capabilities)) {
    if (kind === 'effortScore') {
      changed = { ...changed, effortScore: null };
    } else if (isSeriesKind(kind)) {
      changed = { ...changed, series: setEntry(changed.series, kind, null) };
    } else {
      changed = yield* scaleTotal(changed, kind, null);
    }
  }
  return changed;
}
