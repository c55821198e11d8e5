import type { ActivityType } from '@/workout/model/activity';
import type { WorkoutSummary } from '@/workout/model/workout';

export interface ActivityTotals {
  activityType: ActivityType;
  workoutCount: number;
  durationSec: number;
  distanceM: number;
}

/** Has no distance, because the distances of different activities do not add up. */
export interface WorkoutTotals {
  workoutCount: number;
  durationSec: number;
  activities: ActivityTotals[];
}

export function createEmptyTotals(): WorkoutTotals {
  return { workoutCount: 0, durationSec: 0, activities: [] };
}

/** Mutates `totals`. */
export function addToTotals(totals: WorkoutTotals, summary: WorkoutSummary): void {
  const { activityType, durationSec, distanceM } = summary;
  let activity = totals.activities.find((candidate) => candidate.activityType === activityType);
  if (!activity) {
    activity = { activityType, workoutCount: 0, durationSec: 0, distanceM: 0 };
    totals.activities.push(activity);
  }
  activity.workoutCount += 1;
  activity.durationSec += durationSec;
  activity.distanceM += distanceM ?? 0;
  totals.workoutCount += 1;
  totals.durationSec += durationSec;
}
