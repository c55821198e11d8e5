import type { ActivityType } from '../model/activity';
import type { MetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';

/** Something in a workout that the health store cannot hold. */
export type StoreLoss =
  | { type: 'metric'; kind: MetricKind }
  | { type: 'distanceSamples' }
  | { type: 'activityType'; requestedType: ActivityType; storedType: ActivityType }
  | { type: 'routePoints'; requestedCount: number; storedCount: number }
  | { type: 'restingEnergy' }
  | { type: 'lapEnergy' }
  | { type: 'poolLength' }
  | { type: 'effortEstimate' }
  | { type: 'legs' }
  | { type: 'markers' }
  | { type: 'setExercises' };

export interface NormalizedWorkout {
  content: WorkoutContent;
  losses: readonly StoreLoss[];
}
