import { METRIC_KINDS } from '@/constants/metrics';
import { hasWorkoutPart } from '@/saveJob/workoutParts';
import type { ActivityType } from '@/types/activity';
import type { DraftWorkout, EditContext } from '@/types/draft';
import type { StoreCapabilities } from '@/types/healthStore';
import type { MetricKind } from '@/types/metric';
import { scaleTotal } from '../scaleTotal';
import { setEntry } from '../setEntry';
import { isKindTransferable, isSeriesKind } from './metricAvailability';

/** Returns the metrics that `draft` has and would lose as an `activityType`. */
export function listDroppedKinds(
  { content, manualStats }: DraftWorkout,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  return METRIC_KINDS.filter(
    (kind) =>
      (hasWorkoutPart(content, kind) || kind in manualStats) &&
      !isKindTransferable(kind, content.activityType, activityType, capabilities),
  );
}

export async function changeActivity(
  draft: DraftWorkout,
  activityType: ActivityType,
  { capabilities, yieldControl }: EditContext,
): Promise<DraftWorkout> {
  if (activityType === draft.content.activityType) return draft;
  let content = { ...draft.content, activityType };
  const manualStats = { ...draft.manualStats };
  for (const kind of listDroppedKinds(draft, activityType, capabilities)) {
    if (kind === 'effortScore') {
      content = { ...content, effortScore: null };
    } else if (isSeriesKind(kind)) {
      content = { ...content, series: setEntry(content.series, kind, null) };
      delete manualStats[kind];
    } else {
      content = await scaleTotal(content, kind, null, yieldControl);
    }
  }
  return { ...draft, content, manualStats };
}
