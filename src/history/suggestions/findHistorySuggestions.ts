import { forEachInBatches } from '@/utils/batches';
import { appendToGroup } from '@/utils/collections';
import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutSummary } from '@/workout/model/workout';
import { findDuplicates } from './findDuplicates';
import { findTwoParts } from './findTwoParts';
import { findUnusualPaces } from './findUnusualPaces';
import type { HistorySuggestion } from './suggestion';

/** `summaries` must be newest first, and so is the result. */
export function* findHistorySuggestions(
  summaries: readonly WorkoutSummary[],
): Task<HistorySuggestion[]> {
  const duplicates = yield* findDuplicates(summaries);

  // Another app's workout stays beside its repaired copy, and must not get that suggestion again.
  const duplicatedWorkouts = new Set(duplicates.flatMap(({ workouts }) => workouts));
  const summariesByType = new Map<ActivityType, WorkoutSummary[]>();
  const addToGroup = (summary: WorkoutSummary): void => {
    if (duplicatedWorkouts.has(summary)) return;
    appendToGroup(summariesByType, summary.activityType, summary);
  };
  yield* forEachInBatches(summaries, addToGroup);

  const suggestionLists = [duplicates];
  for (const group of summariesByType.values()) {
    suggestionLists.push(yield* findTwoParts(group));
    suggestionLists.push(yield* findUnusualPaces(group));
  }
  return suggestionLists
    .flat()
    .sort((first, second) => second.workouts[0].startMs - first.workouts[0].startMs);
}
