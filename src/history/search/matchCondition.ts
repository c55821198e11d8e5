import type { UnitSystem } from '@/types/settings';
import { toKeywordText } from './keywords';
import { matchBounds, matchQuantity } from './matchBounds';
import { compareDates } from './partialDate';
import type { IndexedWorkout, WorkoutPredicate } from './searchIndex';
import type { Comparison, SearchCondition } from './searchTerm';

/** Chinese, Japanese and emoji have no spaces, so a word of theirs can start anywhere. */
const UNSPACED_SCRIPT_PATTERN = /^[\u2600-\uffff]/;

/**
 * `compare` is negative, zero or positive for a workout before, at or after a value. A range that
 * `isWrapped` runs past the end of a year or a day.
 */
function matchComparison<Value>(
  { equal, min = equal, max = equal, above, below }: Comparison<Value>,
  compare: (workout: IndexedWorkout, value: Value) => number,
  isWrapped: boolean,
): WorkoutPredicate {
  if (above) return (workout) => compare(workout, above) > 0;
  if (below) return (workout) => compare(workout, below) < 0;
  if (min && max && isWrapped)
    return (workout) => compare(workout, min) >= 0 || compare(workout, max) <= 0;
  return (workout) => (!min || compare(workout, min) >= 0) && (!max || compare(workout, max) <= 0);
}

export function matchCondition(condition: SearchCondition, units: UnitSystem): WorkoutPredicate {
  switch (condition.kind) {
    case 'text': {
      const { text, isPrefix } = condition;
      const keyword = UNSPACED_SCRIPT_PATTERN.test(text)
        ? text
        : toKeywordText(text) + (isPrefix ? '' : ' ');
      return ({ keywords }) => keywords.includes(keyword);
    }
    case 'activity': {
      const types = new Set(condition.types);
      return ({ summary }) => types.has(summary.activityType);
    }
    case 'date': {
      const { min = {}, max = {} } = condition.comparison;
      return matchComparison(condition.comparison, compareDates, compareDates(min, max) > 0);
    }
    case 'minuteOfDay': {
      const { equal, min, max } = condition.comparison;
      if (equal) return ({ minuteOfDay }) => minuteOfDay >= equal.min && minuteOfDay < equal.max;
      return matchComparison(
        condition.comparison,
        ({ minuteOfDay }, { value }) => minuteOfDay - value,
        Boolean(min && max && min.value > max.value),
      );
    }
    case 'distanceM':
    case 'durationSec': {
      const { equal, min, max, above, below } = condition.comparison;
      if (equal) return matchQuantity({ ...equal, field: condition.kind });
      const bounds = { min: min?.value, max: max?.value, above: above?.value, below: below?.value };
      return matchBounds(condition.kind, bounds, units);
    }
    default:
      return condition.isMatch;
  }
}
