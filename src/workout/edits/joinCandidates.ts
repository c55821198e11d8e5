import { millisecondsInHour } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { getDurationMs, getEnclosingRange, getOverlapMs } from '@/utils/timeRanges';
import { MAX_DURATION_MS } from '../model/metrics';
import type { WorkoutSummary } from '../model/workout';

export const MAX_JOIN_GAP_HOURS = 6;
/** A fraction of the shorter workout. A join would discard most of a recording that overlaps more. */
const MAX_OVERLAP_FRACTION = 0.8;

export type JoinError = 'simultaneous' | 'tooLong';

/** Returns the time between two workouts. It is negative when they overlap. */
export function getGapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(first.startMs, second.startMs) - Math.min(first.endMs, second.endMs);
}

/** Returns why the two cannot be joined, or null if they can. */
export function getJoinError(base: TimeRange, other: TimeRange): JoinError | null {
  const shorterMs = Math.min(getDurationMs(base), getDurationMs(other));
  if (getOverlapMs(base, other) >= shorterMs * MAX_OVERLAP_FRACTION) {
    return 'simultaneous';
  }
  return getDurationMs(getEnclosingRange(base, other)) > MAX_DURATION_MS ? 'tooLong' : null;
}

/** Returns the workouts near `base`: first those that can be joined, and the nearest first. */
export function listJoinCandidates(
  summaries: readonly WorkoutSummary[],
  base: TimeRange,
  excludedIds: readonly string[],
): WorkoutSummary[] {
  const getRank = (summary: WorkoutSummary): number =>
    getJoinError(base, summary) ? Number.MAX_SAFE_INTEGER : Math.abs(getGapMs(base, summary));
  return summaries
    .filter((summary) => getGapMs(base, summary) <= MAX_JOIN_GAP_HOURS * millisecondsInHour)
    .filter((summary) => !excludedIds.includes(summary.id))
    .sort((first, second) => getRank(first) - getRank(second));
}
