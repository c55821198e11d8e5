import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import type { WorkoutContent } from '../model/workout';
import type { StoreCapabilities } from '../store/healthStore';
import { changeActivity } from './changeActivity';
import { trimWorkout } from './trimWorkout';

/** Returns the workouts before and after `splitMs`. Their totals add up to those of `content`. */
export function* splitWorkout(
  content: WorkoutContent,
  splitMs: number,
  activityTypes: readonly ActivityType[],
  capabilities: StoreCapabilities,
): Task<[WorkoutContent, WorkoutContent]> {
  const ranges = getSplitRanges(content, splitMs);
  function* createPart(index: number): Task<WorkoutContent> {
    const part = yield* trimWorkout(content, ranges[index]);
    return yield* changeActivity(part, activityTypes[index], capabilities);
  }
  return [yield* createPart(0), yield* createPart(1)];
}

export function getSplitRanges(
  { startMs, endMs }: TimeRange,
  splitMs: number,
): [TimeRange, TimeRange] {
  return [
    { startMs, endMs: splitMs },
    { startMs: splitMs, endMs },
  ];
}
