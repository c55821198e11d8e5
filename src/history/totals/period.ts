import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { toCalendarDate } from '../search/calendarDate';
import type { CalendarDate } from '../search/filter';

/** The prefix that the dates in a period share: "2026-10-12", "2026-10", "2026", or "" for all time. */
export type Period = string;

export const PERIOD_LENGTHS = { allTime: 0, year: 4, month: 7, day: 10 };

export type PeriodScope = keyof typeof PERIOD_LENGTHS;

/** Returns the period of `scope` that contains `innerPeriod`. */
export function getPeriod(innerPeriod: Period, scope: PeriodScope): Period {
  return innerPeriod.slice(0, PERIOD_LENGTHS[scope]);
}

export function shiftMonth(month: Period, monthCount: number): Period {
  return getPeriod(toCalendarDate(addMonths(new UTCDate(month), monthCount)), 'month');
}

function listInnerPeriods(period: Period, length: number): Period[] {
  return Array.from({ length }, (_, index) => `${period}-${String(index + 1).padStart(2, '0')}`);
}

export function listMonths(year: Period): Period[] {
  return listInnerPeriods(year, monthsInYear);
}

/** Returns the rows of a calendar of `month`. A cell of another month is null. */
export function listCalendarWeeks(month: Period, firstWeekday: number): (CalendarDate | null)[][] {
  const firstDay = new UTCDate(month);
  const dates = listInnerPeriods(month, getDaysInMonth(firstDay));
  const offset = (firstDay.getDay() - firstWeekday + daysInWeek) % daysInWeek;
  return Array.from({ length: Math.ceil((offset + dates.length) / daysInWeek) }, (_, row) =>
    Array.from(
      { length: daysInWeek },
      (_cell, column) => dates[row * daysInWeek + column - offset] ?? null,
    ),
  );
}

export function clampPeriod(period: Period, first: Period, last: Period): Period {
  if (period < first) return first;
  return period > last ? last : period;
}
