import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { toWallClockDate } from '@/utils/timeZone';
import { getRecentDays, isInDateRange, toCalendarDate } from './calendarDate';
import type { DateRange } from './filter';
import { listPrefixes } from './keywords';
import { matchQuantity } from './matchBounds';
import type { WorkoutPredicate } from './searchIndex';
import { defineRule, type SearchContext } from './searchRule';

/** A GPS watch measures a race a little short at times, and often a few percent long. */
const HALF_MARATHON_RANGE_M = { min: 20_700, max: 22_200 };
const MARATHON_RANGE_M = { min: 41_400, max: 44_300 };
const ULTRA_RANGE_M = { min: MARATHON_RANGE_M.max, max: Infinity };

const DAY_COUNTS_BY_PERIOD = { days: 1, weeks: 7, months: 30.5, years: 365 };
const PERIOD_SOURCE = Object.keys(DAY_COUNTS_BY_PERIOD).flatMap(listPrefixes).join('|');

function matchDateRange(range: DateRange): WorkoutPredicate {
  return ({ date }) => isInDateRange(date, range);
}

function matchDays(firstDay: Date, lastDay: Date): WorkoutPredicate {
  return matchDateRange({ from: toCalendarDate(firstDay), to: toCalendarDate(lastDay) });
}

/** A ride of 42 km is not a marathon. */
function matchRace(rangeM: { min: number; max: number }): WorkoutPredicate {
  const hasDistance = matchQuantity({ field: 'distanceM', ...rangeM });
  return (workout) => hasDistance(workout) && workout.keywords.includes(' runs');
}

/** Returns the predicate of each fixed phrase. */
export function createNamedTerms({ format, nowMs }: SearchContext): Map<string, WorkoutPredicate> {
  const terms = new Map([
    ['half marathons', matchRace(HALF_MARATHON_RANGE_M)],
    ['halfmarathons', matchRace(HALF_MARATHON_RANGE_M)],
    ['marathons', matchRace(MARATHON_RANGE_M)],
    ['full marathons', matchRace(MARATHON_RANGE_M)],
    ['ultra marathons', matchRace(ULTRA_RANGE_M)],
    ['ultramarathons', matchRace(ULTRA_RANGE_M)],
  ]);
  const today = toWallClockDate(nowMs, null);
  const addPeriod = (name: string, previousName: string, getStart: (day: Date) => Date): void => {
    const previousEnd = subDays(getStart(today), 1);
    terms.set(name, matchDays(getStart(today), today));
    terms.set(previousName, matchDays(getStart(previousEnd), previousEnd));
  };
  const weekOptions = { weekStartsOn: format.firstWeekday };
  addPeriod('today', 'yesterday', (day) => day);
  addPeriod('this week', 'last week', (day) => startOfWeek(day, weekOptions));
  addPeriod('this month', 'last month', startOfMonth);
  addPeriod('this year', 'last year', startOfYear);
  return terms;
}

/** "last 30 days", "last 2 weeks" and "past month". */
export const RECENT_PERIOD_RULE = defineRule(
  String.raw`(?:past|(?:last|past) (\d{1,3}))(?: ?(${PERIOD_SOURCE}))?`,
  ([countText, periodText], { nowMs }) => {
    const [, periodDayCount = 1] =
      Object.entries(DAY_COUNTS_BY_PERIOD).find(([name]) => name.startsWith(periodText)) ?? [];
    return matchDateRange(getRecentDays(Math.ceil(Number(countText || 1) * periodDayCount), nowMs));
  },
);

/** Matches only the "last" of "last sunday", and leaves the weekday to the word rule. */
export const LAST_WEEKDAY_RULE = defineRule(
  'last(?= (?:mon\\b|mond|tue|wed|thu|fri|sat|sun|weeke))',
  (_groups, { nowMs }) => {
    const today = toWallClockDate(nowMs, null);
    return matchDays(subDays(today, 7), subDays(today, 1));
  },
);
