import type { CalendarDate, DateRange } from '@/types/filter';

/** `wallClockDate` holds the wall clock time in its UTC fields; see `toWallClockDate`. */
export function toCalendarDate(wallClockDate: Date): CalendarDate {
  return wallClockDate.toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export function isInDateRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return (from === null || date >= from) && (to === null || date <= to);
}
