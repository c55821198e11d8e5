import type { UnitSystem } from '@/types/settings';
import { LONG_DISTANCE_UNITS } from '@/workout/model/units';
import type { WorkoutPredicate } from './searchIndex';

interface AmountRange {
  field: 'distanceM' | 'durationSec';
  min: number;
  /** Exclusive. */
  max: number;
}

/** A workout without a distance matches no distance, not even "under 5 km". */
export function matchQuantity({ field, min, max }: AmountRange): WorkoutPredicate {
  return ({ summary }) => {
    const value = summary[field];
    return value !== null && value > 0 && value >= min && value < max;
  };
}

/** `min` and `max` are inclusive; `above` and `below` are exclusive. */
export type Bounds = Partial<Record<'min' | 'max' | 'above' | 'below', number | null>>;

/** Compares values as a list row shows them: 4,998 m is listed as 5.00 km, so it is "5 km or more". */
export function matchBounds(
  field: AmountRange['field'],
  { min, max, above, below }: Bounds,
  units: UnitSystem,
): WorkoutPredicate {
  const { factor, fractionDigits } = LONG_DISTANCE_UNITS[units];
  const halfStep = field === 'durationSec' ? 0.5 : factor / 10 ** fractionDigits / 2;
  return matchQuantity({
    field,
    min: Math.max((min ?? -Infinity) - halfStep, (above ?? -Infinity) + halfStep),
    max: Math.min((max ?? Infinity) + halfStep, (below ?? Infinity) - halfStep),
  });
}
