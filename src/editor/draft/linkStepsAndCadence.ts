import { millisecondsInMinute } from 'date-fns/constants';
import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { deriveSteps, setSteps } from '@/workout/edits/deriveSteps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isRecordedSeries } from '@/workout/model/workoutParts';
import { convertStepsToCadence } from '@/workout/series/stepCadence';
import type { DraftWorkout } from './draft';

function* deriveCadence(content: WorkoutContent): Task<WorkoutContent> {
  const { steps } = content.series;
  const cadence = isRecordedSeries(steps) ? yield* convertStepsToCadence(steps) : null;
  return { ...content, series: setEntry(content.series, 'cadence', cadence) };
}

/**
 * For a store that holds cadence as step samples: returns the content of `draft` with whichever of
 * the two did not change since `previous` derived from the other.
 */
export function* linkStepsAndCadence(
  previous: DraftWorkout,
  { content, manualStats }: DraftWorkout,
): Task<WorkoutContent> {
  const typedCadence = manualStats.cadence?.avg ?? null;
  if (typedCadence !== null && !content.series.cadence) {
    return setSteps(content, null, (typedCadence * getActiveMs(content)) / millisecondsInMinute);
  }
  const { series, activityType } = previous.content;
  if (content.series.steps !== series.steps) return yield* deriveCadence(content);
  const isActivityChanged = content.activityType !== activityType;
  // An activity without a cadence field drops the cadence but keeps the steps.
  if (isActivityChanged && !content.series.cadence) return yield* deriveCadence(content);
  if (content.series.cadence === series.cadence) return content;
  return yield* deriveCadence(yield* deriveSteps(content));
}
