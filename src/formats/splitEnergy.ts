import type { TotalsByKind } from '@/workout/model/metric';

/** Garmin's calories include the resting ones, and both health stores count those apart. */
export function splitEnergy(totalKcal = NaN, restingKcal = NaN): TotalsByKind {
  return restingKcal > 0 && restingKcal < totalKcal
    ? { energy: totalKcal - restingKcal, restingEnergy: restingKcal }
    : { energy: totalKcal };
}
