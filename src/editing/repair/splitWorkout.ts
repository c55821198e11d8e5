import type { ActivityType } from '@/types/activity';
import type { EditContext } from '@/types/draft';
import type { WorkoutContent } from '@/types/workout';
import { changeActivity } from '../changeActivity';
import { getSplitRanges } from './cutPoints';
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
