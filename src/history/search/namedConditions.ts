import { minutesInHour } from 'date-fns/constants';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import { matchQuantity } from './matchBounds';
import type { WorkoutPredicate } from './searchIndex';

/** A condition that one fixed phrase stands for. */
export interface NamedCondition {
  kind: 'weekday' | 'dayPeriod' | 'race';
  name: string;
  isMatch: WorkoutPredicate;
}

/** Indexed by `Date.getDay`. */
export const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

function defineWeekday(name: string, weekdays: number[]): NamedCondition {
  return { kind: 'weekday', name, isMatch: ({ weekday }) => weekdays.includes(weekday) };
}

function defineDayPeriod(name: string, startHour: number, hourCount: number): NamedCondition {
  const isMatch: WorkoutPredicate = ({ minuteOfDay }) =>
    (minuteOfDay / minutesInHour - startHour + 24) % 24 < hourCount;
  return { kind: 'dayPeriod', name, isMatch };
}

/** A GPS watch measures a race a little short at times, and often a few percent long. */
function defineRace(name: string, min: number, max: number): NamedCondition {
  const hasDistance = matchQuantity({ field: 'distanceM', min, max });
  const isMatch: WorkoutPredicate = (workout) =>
    hasDistance(workout) && ACTIVITY_DEFINITIONS[workout.summary.activityType].family === 'run';
  return { kind: 'race', name, isMatch };
}

const NAMED_CONDITIONS = [
  ...WEEKDAY_NAMES.map((name, weekday) => defineWeekday(name, [weekday])),
  defineWeekday('weekend', [6, 0]),
  defineDayPeriod('morning', 4, 8),
  defineDayPeriod('afternoon', 12, 5),
  defineDayPeriod('evening', 17, 7),
  defineDayPeriod('night', 17, 11),
  defineRace('half marathon', 20_700, 22_200),
  defineRace('marathon', 41_400, 44_300),
  defineRace('full marathon', 41_400, 44_300),
  defineRace('ultra marathon', 44_300, Infinity),
];

/** Returns the conditions whose plural starts with `text`, with or without its spaces. */
export function findNamedConditions(text: string): NamedCondition[] {
  const prefix = text.replaceAll(' ', '');
  return NAMED_CONDITIONS.filter(({ name }) => `${name.replace(' ', '')}s`.startsWith(prefix));
}
