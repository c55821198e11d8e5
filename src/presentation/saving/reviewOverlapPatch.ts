import type { DisplayFormat } from '@/types/settings';
import type { YieldControl } from '@/types/time';
import { formatElapsedTime } from '@/utils/numberFormat';
import { runTask } from '@/utils/task';
import { getDurationMs, getOverlapMs } from '@/utils/timeRanges';
import { mergeIntoWorkout } from '@/workout/edits/mergeIntoWorkout';
import type { WorkoutContent, WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { readWorkoutRecord } from '@/workout/store/interpretRecord';
import { reviewSave, type SaveReview } from './reviewSave';

/** Another activity that only overlaps at an edge is another workout. */
export function canUpdateWorkout(stored: WorkoutSummary, draft: WorkoutContent): boolean {
  const shorterMs = Math.min(getDurationMs(stored), getDurationMs(draft));
  return stored.activityType === draft.activityType || getOverlapMs(stored, draft) >= shorterMs / 2;
}

/** Reviews a patch of workout `workoutId` that carries the values of the new workout `draft`. */
export async function reviewOverlapPatch(
  store: HealthStore,
  workoutId: string,
  draft: WorkoutContent,
  format: DisplayFormat,
  yieldControl: YieldControl,
): Promise<SaveReview> {
  const original = await readWorkoutRecord(store, workoutId, yieldControl);
  const { content } = original;
  const { capabilities } = store;
  const output = await runTask(mergeIntoWorkout(content, draft, capabilities), yieldControl);
  const changes = { outputs: [output], originals: [original] };
  const review = {
    ...(await reviewSave(store, changes, format, yieldControl)),
    overlappingSummary: null,
  };

  const cutSec = (content.endMs - content.startMs - getOverlapMs(content, output)) / 1000;
  if (cutSec < 1) return review;
  const warning = `${formatElapsedTime(cutSec)} of the original lies outside your new start and end, and is cut off.`;
  return { ...review, warnings: [warning, ...review.warnings] };
}
