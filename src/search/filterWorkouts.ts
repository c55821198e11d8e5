import type { FilterSet } from '@/types/filter';
import { isInDateRange } from './calendarDate';
import type { IndexedWorkout } from './searchIndex';

export const EMPTY_FILTER: FilterSet = {
  activityTypes: [],
  from: null,
  to: null,
  minDurSec: null,
  maxDurSec: null,
  minDistM: null,
  maxDistM: null,
  sources: [],
};

/** A workout that lacks the value is outside every bound. */
function isWithinBounds(value: number | null, min: number | null, max: number | null): boolean {
  if (min === null && max === null) return true;
  return value !== null && value >= (min ?? 0) && value <= (max ?? Infinity);
}

export function filterWorkouts(
  workouts: readonly IndexedWorkout[],
  filter: FilterSet,
): IndexedWorkout[] {
  const { activityTypes, sources, minDurSec, maxDurSec, minDistM, maxDistM } = filter;
  return workouts.filter(
    ({ summary, date }) =>
      (activityTypes.length === 0 || activityTypes.includes(summary.activityType)) &&
      (sources.length === 0 || sources.includes(summary.sourceName)) &&
      isInDateRange(date, filter) &&
      isWithinBounds(summary.durationSec, minDurSec, maxDurSec) &&
      isWithinBounds(summary.distanceM, minDistM, maxDistM),
  );
}

/** Returns the distinct values of `fieldName`, the most frequent first. */
export function listByFrequency<FieldName extends 'activityType' | 'sourceName'>(
  workouts: readonly IndexedWorkout[],
  fieldName: FieldName,
): IndexedWorkout['summary'][FieldName][] {
  const countsByValue = new Map<IndexedWorkout['summary'][FieldName], number>();
  for (const { summary } of workouts) {
    countsByValue.set(summary[fieldName], (countsByValue.get(summary[fieldName]) ?? 0) + 1);
  }
  return [...countsByValue]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([value]) => value);
}
