import type { YieldControl } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HistorySuggestion } from './suggestion';

const MAX_GAP_MS = 10 * 60_000;

function isContinuation(earlier: WorkoutSummary, later: WorkoutSummary): boolean {
  const gapMs = later.startMs - earlier.endMs;
  const isOwnSplit = gapMs === 0 && earlier.saveId !== null && later.saveId !== null;
  return gapMs >= 0 && gapMs <= MAX_GAP_MS && !isOwnSplit;
}

/** `summaries` must be newest first, and of one activity type. */
export async function findTwoParts(
  summaries: readonly WorkoutSummary[],
  yieldControl: YieldControl,
): Promise<HistorySuggestion[]> {
  const suggestions: HistorySuggestion[] = [];
  const visitWorkout = (later: WorkoutSummary, index: number): void => {
    const earlier = summaries.at(index + 1);
    if (earlier && isContinuation(earlier, later)) {
      suggestions.push({ kind: 'twoParts', workouts: [earlier, later] });
    }
  };
  await forEachInBatches(summaries, visitWorkout, yieldControl);
  return suggestions;
}
