import { millisecondsInMinute } from 'date-fns/constants';
import type { YieldControl } from '@/types/time';
import { setEntry } from '@/utils/setEntry';
import { deriveSteps, setSteps } from '@/workout/edits/deriveSteps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isRecordedSeries } from '@/workout/model/workoutParts';
import { convertStepsToCadence } from '@/workout/series/stepCadence';
import type { DraftWorkout } from './draft';

async function deriveCadence(
  content: WorkoutContent,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  const { steps } = content.series;
  const cadence = isRecordedSeries(steps) ? await convertStepsToCadence(steps, yieldControl) : null;
  return { ...content, series: setEntry(content.series, 'cadence', cadence) };
}

/**
 * For a store that holds cadence as step samples: returns the content of `draft` with whichever of
 * the two did not change since `previous` derived from the other.
 */
export async function linkStepsAndCadence(
  previous: DraftWorkout,
  { content, manualStats }: DraftWorkout,
  yieldControl: YieldControl,
): Promise<WorkoutContent> {
  const typedCadence = manualStats.cadence?.avg ?? null;
  if (typedCadence !== null && !content.series.cadence) {
    return setSteps(content, null, (typedCadence * getActiveMs(content)) / millisecondsInMinute);
  }
  const { series, activityType } = previous.content;
  if (content.series.steps !== series.steps) return deriveCadence(content, yieldControl);
  const isActivityChanged = content.activityType !== activityType;
  // An activity without a cadence field drops the cadence but keeps the steps.
  if (isActivityChanged && !content.series.cadence) return deriveCadence(content, yieldControl);
  if (content.series.cadence === series.cadence) return content;
  return deriveCadence(await deriveSteps(content, yieldControl), yieldControl);
}
