import type { EditContext } from '@/editor/draft/draft';
import type { TimeRange } from '@/types/time';
import type { ActivityType } from '../model/activity';
import type { WorkoutContent } from '../model/workout';
import { changeActivity } from './changeActivity';
import { trimWorkout } from './trimWorkout';

/** Returns the workouts before and after `splitMs`. Their totals add up to those of `content`. */
export async function splitWorkout(
  content: WorkoutContent,
  splitMs: number,
  activityTypes: readonly ActivityType[],
  context: EditContext,
): Promise<[WorkoutContent, WorkoutContent]> {
  const ranges = getSplitRanges(content, splitMs);
  const createPart = async (index: number): Promise<WorkoutContent> => {
    const part = await trimWorkout(content, ranges[index], context.yieldControl);
    return changeActivity(part, activityTypes[index], context);
  };
  return [await createPart(0), await createPart(1)];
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
