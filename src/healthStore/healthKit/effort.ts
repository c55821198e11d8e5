import { METRIC_DEFINITIONS } from '@/constants/metrics';
import type { WorkoutSummary } from '@/types/workout';
import type { NativeHealthKit } from './nativeTypes';
import { ESTIMATED_EFFORT_TYPE, findMetricType } from './quantityTypes';

/** Resolves the score that Apple's Fitness app shows: the athlete's, or else the estimate. */
export async function readEffortScore(
  { extras, iosMajorVersion }: NativeHealthKit,
  { id, activityType }: WorkoutSummary,
): Promise<number | null> {
  const ratedType = findMetricType(iosMajorVersion, activityType, 'effortScore');
  if (!ratedType) return null;
  for (const type of [ratedType, ESTIMATED_EFFORT_TYPE]) {
    const samples = await extras.getEffortSamples(id, type);
    // HealthKit also accepts 0 and fractions.
    const score = Math.round(samples.at(-1)?.score ?? 0);
    if (score >= METRIC_DEFINITIONS.effortScore.min) return score;
  }
  return null;
}
