import type { UnitSystem } from '@/types/settings';
import { METERS_PER_YARD } from '../model/units';

/** Files round a pool length to centimeters, and a typed distance to whole meters. */
const POOL_LENGTH_TOLERANCE_M = 0.012;

/** The pools in which almost all swims are recorded. */
export const STANDARD_POOL_LENGTHS_M = [25, 50, 25 * METERS_PER_YARD];

export const POOL_LENGTH_RANGE_M = { min: 5, max: 200 };

export function isSamePoolLength(firstM: number, secondM: number): boolean {
  return Math.abs(firstM - secondM) <= POOL_LENGTH_TOLERANCE_M;
}

/** Stores hold only meters. A pool is in yards if it has a whole number of them, or 33⅓. */
export function getPoolUnits(poolLengthM: number): UnitSystem {
  if (isSamePoolLength(poolLengthM, Math.round(poolLengthM))) return 'metric';
  const isInYards = [Math.round(poolLengthM / METERS_PER_YARD), 100 / 3].some((lengthYd) =>
    isSamePoolLength(poolLengthM, lengthYd * METERS_PER_YARD),
  );
  return isInYards ? 'imperial' : 'metric';
}
