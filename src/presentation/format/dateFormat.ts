import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format as formatWithPattern } from 'date-fns/format';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange, TimeZoneId } from '@/types/time';
import {
  formatUtcOffset,
  getUtcOffsetMs,
  isKnownTimeZone,
  toWallClockDate,
} from '@/utils/timeZone';
import { formatCount } from './textFormat';

const DATE_PATTERNS = {
  short: { dayFirst: 'd MMM yyyy', monthFirst: 'MMM d, yyyy' },
  weekday: { dayFirst: 'EEE d MMM', monthFirst: 'EEE, MMM d' },
  full: { dayFirst: 'EEE d MMM yyyy', monthFirst: 'EEE, MMM d, yyyy' },
};

/** "8 Jan 2027" (`short`), "Fri 8 Jan" (`weekday`) or "Fri 8 Jan 2027" (`full`). */
export function formatCalendarDate(
  timeMs: number,
  timeZone: TimeZoneId,
  format: DisplayFormat,
  style: keyof typeof DATE_PATTERNS = 'short',
): string {
  const pattern = DATE_PATTERNS[style][format.isMonthFirst ? 'monthFirst' : 'dayFirst'];
  return formatWithPattern(toWallClockDate(timeMs, timeZone), pattern);
}

/** "7:12" or "7:12 AM". */
export function formatClockTime(
  timeMs: number,
  timeZone: TimeZoneId,
  format: DisplayFormat,
): string {
  const pattern = format.uses24HourClock ? 'H:mm' : 'h:mm a';
  return formatWithPattern(toWallClockDate(timeMs, timeZone), pattern);
}

/** "7:12–8:07", or "22:00–6:15 (+1 day)" when it ends on a later day. */
export function formatClockRange(
  { startMs, endMs }: TimeRange,
  timeZone: TimeZoneId,
  format: DisplayFormat,
): string {
  const text = [startMs, endMs]
    .map((timeMs) => formatClockTime(timeMs, timeZone, format))
    .join('–');
  const dayCount = differenceInCalendarDays(
    toWallClockDate(endMs, timeZone),
    toWallClockDate(startMs, timeZone),
  );
  return dayCount > 0 ? `${text} (+${formatCount(dayCount, 'day', format)})` : text;
}

/** "Fri 8 Jan 2027, 7:12–8:07". */
export function formatDateAndClockRange(
  range: TimeRange,
  timeZone: TimeZoneId,
  format: DisplayFormat,
): string {
  const dateText = formatCalendarDate(range.startMs, timeZone, format, 'full');
  return `${dateText}, ${formatClockRange(range, timeZone, format)}`;
}

function getRecentDayName(date: Date, today: Date): string | undefined {
  return ['Today', 'Yesterday'][differenceInCalendarDays(today, date)];
}

/** "Today", "Yesterday" or "Wed 6". */
export function formatDayInMonth(timeMs: number, timeZone: TimeZoneId, nowMs: number): string {
  const date = toWallClockDate(timeMs, timeZone);
  return getRecentDayName(date, toWallClockDate(nowMs, null)) ?? formatWithPattern(date, 'EEE d');
}

function formatRelativeDate(
  timeMs: number,
  timeZone: TimeZoneId,
  format: DisplayFormat,
  nowMs: number,
): string {
  const date = toWallClockDate(timeMs, timeZone);
  const today = toWallClockDate(nowMs, null);
  const style = date.getFullYear() === today.getFullYear() ? 'weekday' : 'short';
  return getRecentDayName(date, today) ?? formatCalendarDate(timeMs, timeZone, format, style);
}

/** "Today, 7:12", "Wed 6 Jan, 16:40" or "6 Dec 2026, 16:40". */
export function formatRelativeDateTime(
  timeMs: number,
  timeZone: TimeZoneId,
  format: DisplayFormat,
  nowMs: number,
): string {
  const dateText = formatRelativeDate(timeMs, timeZone, format, nowMs);
  return `${dateText}, ${formatClockTime(timeMs, timeZone, format)}`;
}

/** "Tokyo (UTC+09:00)", "UTC+09:00" or "This phone’s (UTC+01:00)". */
export function formatTimeZone(timeMs: number, timeZone: TimeZoneId): string {
  const offsetText = `UTC${formatUtcOffset(getUtcOffsetMs(timeMs, timeZone))}`;
  if (timeZone === null || !isKnownTimeZone(timeZone)) return `This phone’s (${offsetText})`;
  if (!timeZone.includes('/') || timeZone.startsWith('Etc/')) return offsetText;
  const cityName = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return `${cityName} (${offsetText})`;
}
