import { millisecondsInMinute } from 'date-fns/constants';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HistorySuggestion } from './suggestion';

const MAX_GAP_MS = 10 * millisecondsInMinute;

function isContinuation(earlier: WorkoutSummary, later: WorkoutSummary): boolean {
  const gapMs = later.startMs - earlier.endMs;
  const isOwnSplit = gapMs === 0 && earlier.saveId !== null && later.saveId !== null;
  return gapMs >= 0 && gapMs <= MAX_GAP_MS && !isOwnSplit;
}

/** `summaries` must be newest first, and of one activity type. */
export function* findTwoParts(summaries: readonly WorkoutSummary[]): Task<HistorySuggestion[]> {
  const suggestions: HistorySuggestion[] = [];
  const visitWorkout = (later: WorkoutSummary, index: number): void => {
    const earlier = summaries.at(index + 1);
    if (earlier && isContinuation(earlier, later)) {
      suggestions.push({ kind: 'twoParts', workouts: [earlier, later] });
    }
  };
  yield* forEachInBatches(summaries, visitWorkout);
  return suggestions;
}
