import type { UnitSystem } from '@/types/settings';
import { rankKeys } from '@/utils/collections';
import { isInDateRange } from './calendarDate';
import type { FilterSet } from './filter';
import { matchBounds } from './matchBounds';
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

export function filterWorkouts(
  workouts: readonly IndexedWorkout[],
  filter: FilterSet,
  units: UnitSystem,
): IndexedWorkout[] {
  const { activityTypes, sources, minDurSec, maxDurSec, minDistM, maxDistM } = filter;
  const isDurationMatch = matchBounds('durationSec', { min: minDurSec, max: maxDurSec }, units);
  const isDistanceMatch = matchBounds('distanceM', { min: minDistM, max: maxDistM }, units);
  return workouts.filter(
    (workout) =>
      (activityTypes.length === 0 || activityTypes.includes(workout.summary.activityType)) &&
      (sources.length === 0 || sources.includes(workout.summary.sourceName)) &&
      isInDateRange(workout.date, filter) &&
      ((minDurSec === null && maxDurSec === null) || isDurationMatch(workout)) &&
      ((minDistM === null && maxDistM === null) || isDistanceMatch(workout)),
  );
}

/** Returns the distinct values of `fieldName`, the most frequent first. */
export function listByFrequency<FieldName extends 'activityType' | 'sourceName'>(
  workouts: readonly IndexedWorkout[],
  fieldName: FieldName,
): IndexedWorkout['summary'][FieldName][] {
  return rankKeys(workouts, ({ summary }) => summary[fieldName]).map(([value]) => value);
}
