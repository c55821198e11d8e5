import type { Task } from '@/utils/task';
import { SAMPLED_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { hasRecording } from '../series/contentSeries';
import type { StoreCapabilities } from '../store/healthStore';
import { changeActivity } from './changeActivity';
import { combineWorkouts } from './combine/combineWorkouts';
import { completeRecording, isMuchShorter } from './combine/completeRecording';
import { hasOnlyTotals, overlayTotals } from './combine/overlayTotals';
import { selectEffort } from './joinDetails';
import { mergeParts } from './mergeParts';
import { trimWorkout } from './trimWorkout';

/** The pace depends on the pauses, so they come from the workout whose distance is recorded. */
function selectPauses(existing: WorkoutContent, draft: WorkoutContent): WorkoutContent['pauses'] {
  if (hasRecording(draft, 'distance')) return draft.pauses;
  const isExistingKept = hasRecording(existing, 'distance') || draft.pauses.length === 0;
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
  if (hasOnlyTotals(retyped) && !hasOnlyTotals(draft) && isMuchShorter(draft, retyped)) {
    return yield* combineWorkouts(yield* overlayTotals({ base: retyped, other: draft }), {});
  }
  const source = yield* completeRecording(draft, retyped);
  const trimmed = yield* trimWorkout(retyped, source);
  const target = { ...trimmed, pauses: selectPauses(trimmed, source) };
  const merged = yield* mergeParts(
    target,
    source,
    [...SAMPLED_METRIC_KINDS, 'route', 'laps'],
    draft,
  );
  return {
    ...merged,
    ...selectEffort(draft, merged),
    title: merged.title ?? draft.title,
    notes: merged.notes ?? draft.notes,
    device: merged.device ?? draft.device,
    timeZone: merged.timeZone ?? draft.timeZone,
  };
}
