import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { UnreadableParts, WorkoutSummary } from '@/workout/model/workout';
import type { StoredWorkout } from '@/workout/store/healthStore';
import { getUnreadableReason } from '@/workout/store/readWorkoutRecord';
import { translateErrors } from './errors';
import type { NativeHealthKit, NativeWorkout } from './nativeTypes';
import { ESTIMATED_EFFORT_TYPE, findMetricType, listMetricTypes } from './quantityTypes';
import { listUncopyableLabels } from './uncopyableLabels';
import { parseAttributes } from './workoutMapping';

/**
 * Resolves the score that Apple's Fitness app shows: the athlete's, or else the estimate. This
 * app's workouts ignore estimates, so that they read back as written.
 */
async function readEffortScore(
  { extras, iosMajorVersion }: NativeHealthKit,
  { id, activityType }: WorkoutSummary,
  isOwnWorkout: boolean,
): Promise<number | null> {
  const ratedType = findMetricType(iosMajorVersion, activityType, 'effortScore');
  if (!ratedType) return null;
  for (const type of isOwnWorkout ? [ratedType] : [ratedType, ESTIMATED_EFFORT_TYPE]) {
    const { values } = await extras.getSamples({ ...type, workoutId: id });
    // HealthKit also accepts 0 and fractions.
    const score = Math.round(values.at(-1) ?? 0);
    if (score >= METRIC_DEFINITIONS.effortScore.min) return score;
  }
  return null;
}

export async function readStoredWorkout(
  native: NativeHealthKit,
  workout: NativeWorkout,
  summary: WorkoutSummary,
  isOwnWorkout: boolean,
): Promise<StoredWorkout> {
  const attributes = parseAttributes(workout);
  const unreadableParts: UnreadableParts = {};
  try {
    attributes.effortScore = await translateErrors(() =>
      readEffortScore(native, summary, isOwnWorkout),
    );
  } catch (error) {
    unreadableParts.effortScore = getUnreadableReason(error);
  }
  const uncopyableLabels = isOwnWorkout
    ? []
    : listUncopyableLabels(
        workout,
        attributes,
        await native.extras.getRecordedIdentifiers(summary.id),
        listMetricTypes(native.iosMajorVersion, summary.activityType),
      );
  return { summary, attributes, unreadableParts, uncopyableLabels };
}
