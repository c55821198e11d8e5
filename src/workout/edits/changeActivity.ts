import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import type { MetricKind } from '../model/metric';
import { METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { hasWorkoutPart, isSeriesKind } from '../model/workoutParts';
import { setSamples } from '../series/contentSeries';
import type { StoreCapabilities } from '../store/healthStore';
import { isKindTransferable } from '../store/metricAvailability';
import { setTotal } from './setTotal';

/** True for a value in any form: samples, a total, even of zero, or summary statistics. */
export function hasMetric(content: WorkoutContent, kind: MetricKind): boolean {
  return hasWorkoutPart(content, kind) || kind in content.totals || kind in content.summaryStats;
}

/** Returns the metrics that `content` has and would lose as an `activityType`. */
export function listDroppedKinds(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  return METRIC_KINDS.filter(
    (kind) =>
      hasMetric(content, kind) &&
      !isKindTransferable(kind, content.activityType, activityType, capabilities),
  );
}

export function* removeMetric(content: WorkoutContent, kind: MetricKind): Task<WorkoutContent> {
  if (kind === 'effortScore') return { ...content, effortScore: null };
  if (!isSeriesKind(kind)) return yield* setTotal(content, kind, null);
  return {
    ...setSamples(content, kind, []),
    summaryStats: setEntry(content.summaryStats, kind, null),
  };
}

/** Sets `activityType`, and removes the metrics that `listDroppedKinds` names. */
export function* changeActivity(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  let changed = content;
  for (const kind of listDroppedKinds(content, activityType, capabilities))
    changed = yield* removeMetric(changed, kind);
  return { ...changed, activityType };
}
