import { sumBy } from '@/utils/collections';
import { getDurationMs, getOverlapMs, mergeRanges } from '@/utils/timeRanges';
import type { WorkoutSummary } from '@/workout/model/workout';
import { DEVICE_TOLERANCE } from './isLongerRecording';

// A triathlon is one workout of activity `other` in Apple Health, and one for each leg elsewhere.

/** The rest of a triathlon can be transitions. */
const MIN_COVERED_FRACTION = 0.7;

type ActivityRange = Pick<WorkoutSummary, 'activityType' | 'startMs' | 'endMs'>;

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
