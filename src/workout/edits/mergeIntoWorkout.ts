import type { Task } from '@/utils/task';
import { SAMPLED_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { isRecordedSeries } from '../model/workoutParts';
import type { StoreCapabilities } from '../store/healthStore';
import { changeActivity } from './changeActivity';
import { mergeMetrics } from './mergeMetrics';
import { trimWorkout } from './trimWorkout';

/** The pace depends on the pauses, so they come from the workout whose distance is recorded. */
function selectPauses(existing: WorkoutContent, draft: WorkoutContent): WorkoutContent['pauses'] {
  if (isRecordedSeries(draft.series.distance)) return draft.pauses;
  const isExistingKept = isRecordedSeries(existing.series.distance) || draft.pauses.length === 0;
  return isExistingKept ? existing.pauses : draft.pauses;
}

/**
 * Returns a patch of `existing` with the times and values of the overlapping new workout `draft`.
 * What `draft` lacks stays as recorded.
 */
export function* mergeIntoWorkout(
  existing: WorkoutContent,
  draft: WorkoutContent,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const retyped = yield* changeActivity(existing, draft.activityType, capabilities);
  const trimmed = yield* trimWorkout(retyped, draft);
  const target = { ...trimmed, pauses: selectPauses(trimmed, draft) };
  const merged = yield* mergeMetrics(target, draft, SAMPLED_METRIC_KINDS, capabilities);
  return {
    ...merged,
    effortScore: draft.effortScore ?? merged.effortScore,
    laps: draft.laps.length > 0 ? draft.laps : merged.laps,
    route: draft.route.length > 0 ? draft.route : merged.route,
    device: merged.device ?? draft.device,
    timeZone: merged.timeZone ?? draft.timeZone,
  };
}
