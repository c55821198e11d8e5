import type { TimeRange } from '@/types/time';
import type { WorkoutPlan } from './workoutPlan';

export const SAMPLE_INTERVAL_SEC = 3;

function getPauseOffsetSec({ activeSec }: WorkoutPlan): number {
  return Math.round(activeSec / 2 / SAMPLE_INTERVAL_SEC) * SAMPLE_INTERVAL_SEC;
}

export function getPlanPauses(plan: WorkoutPlan): TimeRange[] {
  if (!plan.pauseSec) return [];
  const startMs = plan.startMs + getPauseOffsetSec(plan) * 1000;
  return [{ startMs, endMs: startMs + plan.pauseSec * 1000 }];
}

/** Converts a range of active seconds to instants. */
export function getPlanRange(plan: WorkoutPlan, fromSec: number, toSec: number): TimeRange {
  const { startMs, pauseSec = 0 } = plan;
  const pauseOffsetSec = getPauseOffsetSec(plan);
  return {
    startMs: startMs + Math.round(fromSec + (fromSec >= pauseOffsetSec ? pauseSec : 0)) * 1000,
    endMs: startMs + Math.round(toSec + (toSec > pauseOffsetSec ? pauseSec : 0)) * 1000,
  };
}
