import { millisecondsInHour } from 'date-fns/constants';
import { ACTIVITY_DEFINITIONS } from '../model/activities';
import type { ActivityFamily } from '../model/activity';
import type { TotalMetricKind } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import { getActiveMs } from '../model/timeline';
import type { WorkoutAttributes } from '../model/workout';

/** A total above `ratePerHour` for the active time, plus `allowance` for a sprint, beats the records. */
interface TotalLimit {
  ratePerHour: number;
  allowance: number;
}

const DISTANCE_LIMITS: Partial<Record<ActivityFamily, TotalLimit>> = {
  run: { ratePerHour: 23_000, allowance: 400 },
  walk: { ratePerHour: 15_000, allowance: 200 },
  hike: { ratePerHour: 15_000, allowance: 200 },
  ride: { ratePerHour: 58_000, allowance: 1000 },
  swim: { ratePerHour: 6300, allowance: 50 },
  row: { ratePerHour: 21_000, allowance: 200 },
  paddle: { ratePerHour: 21_000, allowance: 200 },
};

const TOTAL_LIMITS: Partial<Record<TotalMetricKind, TotalLimit>> = {
  energy: { ratePerHour: 2000, allowance: 100 },
  elevation: { ratePerHour: 3000, allowance: 200 },
  steps: { ratePerHour: 15_000, allowance: 100 },
  flightsClimbed: { ratePerHour: 1000, allowance: 20 },
  swimStrokes: { ratePerHour: 7200, allowance: 50 },
};

/** Returns the totals that are possible to store, but far likelier to be typing errors. */
export function findImplausibleTotals(workout: WorkoutAttributes): TotalMetricKind[] {
  const { family } = ACTIVITY_DEFINITIONS[workout.activityType];
  const limits = { ...TOTAL_LIMITS, distance: family ? DISTANCE_LIMITS[family] : undefined };
  const activeHours = getActiveMs(workout) / millisecondsInHour;
  return TOTAL_METRIC_KINDS.filter((kind) => {
    const limit = limits[kind];
    return limit && (workout.totals[kind] ?? 0) > limit.ratePerHour * activeHours + limit.allowance;
  });
}
