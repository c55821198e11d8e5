import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { getDurationMs, getOverlapMs } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HistorySuggestion } from './suggestion';

/** Keeps the search linear when many workouts overlap. */
const MAX_CANDIDATE_COUNT = 6;
const MIN_OVERLAP_RATIO = 0.7;

type ActivityRange = Pick<WorkoutSummary, 'activityType' | 'startMs' | 'endMs'>;

/** Apps disagree on variants of a sport, such as a run and a treadmill run. */
function isSameSport(first: ActivityRange, second: ActivityRange): boolean {
  if (first.activityType === second.activityType) return true;
  const { family } = ACTIVITY_DEFINITIONS[first.activityType];
  return family !== null && family === ACTIVITY_DEFINITIONS[second.activityType].family;
}

/** One sport needs to cover most of the shorter workout, and two sports most of the longer one. */
export function isDuplicate(earlier: ActivityRange, later: ActivityRange): boolean {
  if (earlier.endMs <= later.startMs) return false;
  const selectSpan = isSameSport(earlier, later) ? Math.min : Math.max;
  const spanMs = selectSpan(getDurationMs(earlier), getDurationMs(later));
  return getOverlapMs(earlier, later) >= MIN_OVERLAP_RATIO * spanMs;
}

/** `summaries` must be newest first. Three copies give two pairs. */
export function* findDuplicates(summaries: readonly WorkoutSummary[]): Task<HistorySuggestion[]> {
  const suggestions: HistorySuggestion[] = [];
  const visitWorkout = (later: WorkoutSummary, index: number): void => {
    const candidates = summaries.slice(index + 1, index + 1 + MAX_CANDIDATE_COUNT);
    const earlier = candidates.find((candidate) => isDuplicate(candidate, later));
    if (earlier) suggestions.push({ kind: 'duplicates', workouts: [earlier, later] });
  };
  yield* forEachInBatches(summaries, visitWorkout);
  return suggestions;
}
