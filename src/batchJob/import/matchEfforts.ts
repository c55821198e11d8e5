import { isDuplicate } from '@/history/suggestions/findDuplicates';
import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import { getDurationMs, getOverlapMs, mergeRanges } from '@/utils/timeRanges';
import { MAX_DEVICE_OFFSET_MS } from '@/workout/model/timeline';
import type { WorkoutSummary } from '@/workout/model/workout';
import { DEVICE_TOLERANCE } from './isLongerRecording';

/** The rest can be a late start, or the transitions of a triathlon. */
const MIN_COVERED_FRACTION = 0.7;

interface ActivityRange extends TimeRange, Pick<WorkoutSummary, 'activityType'> {
  /** Unknown for a stored workout. */
  finalPauseMs?: number;
}

function omitFinalPause({ startMs, endMs, finalPauseMs = 0 }: ActivityRange): TimeRange {
  return { startMs, endMs: endMs - finalPauseMs };
}

/**
 * A much shorter workout is no part of the other's effort if it is a false start of some seconds,
 * or a next leg during which a watch has left the other one paused.
 */
export function areOneEffort(first: ActivityRange, second: ActivityRange): boolean {
  if (!isDuplicate(first, second)) return false;
  const longerMs = Math.max(getDurationMs(first), getDurationMs(second));
  return (
    getOverlapMs(first, second) >= MIN_COVERED_FRACTION * longerMs ||
    getOverlapMs(omitFinalPause(first), omitFinalPause(second)) >= MAX_DEVICE_OFFSET_MS
  );
}

/** A triathlon is one workout of activity `other` in Apple Health, and one for each leg elsewhere. */
export function isLegOf(leg: ActivityRange, workout: ActivityRange): boolean {
  const minOverlapMs = (1 - DEVICE_TOLERANCE) * getDurationMs(leg);
  return workout.activityType === 'other' && getOverlapMs(workout, leg) >= minOverlapMs;
}

/** Returns a leg of `workout` among `others`, if together their legs cover most of it. */
export function findCoveringLeg<Leg extends ActivityRange>(
  workout: ActivityRange,
  others: readonly Leg[],
): Leg | undefined {
  const legs = others.filter((other) => isLegOf(other, workout));
  const coveredMs = sumBy(mergeRanges(legs), (range) => getOverlapMs(range, workout));
  return coveredMs >= MIN_COVERED_FRACTION * getDurationMs(workout) ? legs.at(0) : undefined;
}
