import { millisecondsInHour } from 'date-fns/constants';
import { MAX_DURATION_MS } from '@/constants/metrics';
import type { TimeRange } from '@/types/time';
import type { WorkoutSummary } from '@/types/workout';
import { getOverlapMs } from '@/utils/timeline';

export const MAX_JOIN_GAP_HOURS = 6;
/** Of the shorter workout. A join would discard most of a recording that overlaps more. */
const MAX_OVERLAP_FRACTION = 0.8;

/** Returns the time between two workouts. It is negative when they overlap. */
export function getGapMs(first: TimeRange, second: TimeRange): number {
  return Math.max(first.startMs, second.startMs) - Math.min(first.endMs, second.endMs);
}

/** Returns why the two cannot be joined, in the athlete's words, or null if they can. */
export function getJoinError(base: TimeRange, other: TimeRange): string | null {
  const shorterMs = Math.min(base.endMs - base.startMs, other.endMs - other.startMs);
  if (getOverlapMs(base, other) >= shorterMs * MAX_OVERLAP_FRACTION) {
    return 'That workout was recorded at the same time as this one, so there is nothing to join. It may be a duplicate.';
  }
  const durationMs = Math.max(base.endMs, other.endMs) - Math.min(base.startMs, other.startMs);
  return durationMs > MAX_DURATION_MS ? 'Together they would last more than 48 hours.' : null;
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
