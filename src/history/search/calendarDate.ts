import { subDays } from 'date-fns/subDays';
import { toWallClockDate } from '@/utils/timeZone';
import type { CalendarDate, DateRange } from './filter';

/** The zone in which `Date.parse` reads a `CalendarDate`. */
export const CALENDAR_DATE_ZONE = '+00:00';

/** `wallClockDate` holds the wall clock time in its UTC fields; see `toWallClockDate`. */
export function toCalendarDate(wallClockDate: Date): CalendarDate {
  return wallClockDate.toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export function isInDateRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}

/** Returns the `dayCount` days that end today. */
export function getRecentDays(
  dayCount: number,
  nowMs: number,
): { from: CalendarDate; to: CalendarDate } {
  const today = toWallClockDate(nowMs, null);
  return { from: toCalendarDate(subDays(today, dayCount - 1)), to: toCalendarDate(today) };
}

/** Sets one bound of `range`. A date beyond the other bound takes that bound along. */
export function moveRangeBound(
  range: DateRange,
  boundName: keyof DateRange,
  date: CalendarDate,
): DateRange {
  const movedRange = { ...range, [boundName]: date };
  return isInDateRange(date, movedRange) ? movedRange : { from: date, to: date };
}
