import { filterInBatches } from '@/utils/batches';
import { getQuantiles } from '@/utils/math';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HistorySuggestion } from './suggestion';

/** Fewer workouts do not show what is usual. */
const MIN_WORKOUT_COUNT = 6;
const MIN_SPEED_RATIO = 1.5;
/** Tukey's far-out fence, in interquartile ranges. It widens the limits for a varied history. */
const FENCE_WIDTH = 3;
const MIN_TIME_DIFFERENCE_SEC = 600;

function getSpeed({ distanceM, durationSec }: WorkoutSummary): number {
  return (distanceM ?? 0) / durationSec;
}

function hasPace({ activityType, distanceM, durationSec }: WorkoutSummary): boolean {
  const { paceStyle } = ACTIVITY_DEFINITIONS[activityType];
  return paceStyle !== 'none' && Boolean(distanceM) && durationSec > 0;
}

/**
 * Finds workouts far slower than usual (a watch left running) or far faster (the drive home).
 * `summaries` must be of one activity type.
 */
export function* findUnusualPaces(summaries: readonly WorkoutSummary[]): Task<HistorySuggestion[]> {
  const workouts = yield* filterInBatches(summaries, hasPace);
  if (workouts.length < MIN_WORKOUT_COUNT) return [];

  const speeds = workouts.map(getSpeed);
  const [lowerQuartile, usualSpeed, upperQuartile] = getQuantiles(speeds, [0.25, 0.5, 0.75]);
  const fenceRatio = (upperQuartile / lowerQuartile) ** FENCE_WIDTH;
  const minSpeed = Math.min(usualSpeed / MIN_SPEED_RATIO, lowerQuartile / fenceRatio);
  const maxSpeed = Math.max(usualSpeed * MIN_SPEED_RATIO, upperQuartile * fenceRatio);

  const isUnusual = (workout: WorkoutSummary): boolean => {
    const speed = getSpeed(workout);
    const timeDifferenceSec = workout.durationSec * Math.abs(1 - speed / usualSpeed);
    return (speed < minSpeed || speed > maxSpeed) && timeDifferenceSec >= MIN_TIME_DIFFERENCE_SEC;
  };
  const outliers = yield* filterInBatches(workouts, isUnusual);
  return outliers.map((workout) => ({ kind: 'unusualPace', workouts: [workout], usualSpeed }));
}
