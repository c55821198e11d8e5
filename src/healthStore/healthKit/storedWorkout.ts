import { sumBy } from '@/utils/collections';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { UnreadableParts, WorkoutAttributes, WorkoutSummary } from '@/workout/model/workout';
import type { StoredWorkout } from '@/workout/store/healthStore';
import { getUnreadableReason } from '@/workout/store/readStoredRecord';
import { findReadableType, promptForNewTypes } from './authorization';
import { translateErrors } from './errors';
import type { NativeHealthKit, NativeWorkout } from './nativeTypes';
import { ESTIMATED_EFFORT_TYPE, listMetricTypes, type MetricType } from './quantityTypes';
import { listUncopyableParts } from './uncopyableParts';
import { parseAttributes } from './workoutMapping';

/**
 * Resolves the score that Apple's Fitness app shows: the athlete's, or else the estimate. This
 * app's workouts ignore estimates, so that they read back as written.
 */
async function readEffort(
  native: NativeHealthKit,
  { id, activityType }: WorkoutSummary,
  isOwnWorkout: boolean,
): Promise<Pick<WorkoutAttributes, 'effortScore' | 'estimatedEffortScore'>> {
  const readScore = async (type: MetricType): Promise<number | null> => {
    const { values } = await native.extras.getSamples({ ...type, workoutId: id });
    // HealthKit also accepts 0 and fractions.
    const score = Math.round(values.at(-1) ?? 0);
    return score >= METRIC_DEFINITIONS.effortScore.min ? score : null;
  };
  const ratedType = findReadableType(native, activityType, 'effortScore', isOwnWorkout);
  if (!ratedType) return { effortScore: null };
  const effortScore = await readScore(ratedType);
  if (effortScore !== null || isOwnWorkout) return { effortScore };
  const estimate = await readScore(ESTIMATED_EFFORT_TYPE);
  return estimate === null
    ? { effortScore }
    : { effortScore: estimate, estimatedEffortScore: estimate };
}

export async function readStoredWorkout(
  native: NativeHealthKit,
  workout: NativeWorkout,
  summary: WorkoutSummary,
  isOwnWorkout: boolean,
): Promise<StoredWorkout> {
  if (!isOwnWorkout) await promptForNewTypes(native);
  const attributes = parseAttributes(workout);
  const unreadableParts: UnreadableParts = {};
  try {
    Object.assign(
      attributes,
      await translateErrors(() => readEffort(native, summary, isOwnWorkout)),
    );
  } catch (error) {
    unreadableParts.effortScore = getUnreadableReason(error);
  }
  if (isOwnWorkout) return { summary, attributes, unreadableParts, uncopyableParts: [] };

  const { recordedIdentifiers, activityClimbsM } = await native.extras.getWorkoutDetails(
    summary.id,
  );
  // Apple Watch can state the climb for each interval or leg alone.
  if (activityClimbsM.length > 0)
    attributes.totals.elevation ??= sumBy(activityClimbsM, (climbM) => climbM);
  const copiedTypes = listMetricTypes(native.iosMajorVersion, summary.activityType);
  const uncopyableParts = listUncopyableParts(workout, recordedIdentifiers, copiedTypes);
  return { summary, attributes, unreadableParts, uncopyableParts };
}
