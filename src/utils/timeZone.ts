import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { UTCDate } from '@date-fns/utc';
import type { TimeZoneId } from '@/types/time';

export const MAX_UTC_OFFSET_MS = 14 * millisecondsInHour;

const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(\d\d):?(\d\d)$/;

const formattersByZone = new Map<string, Intl.DateTimeFormat | null>();

// @date-fns/tz needs `timeZoneName: 'longOffset'`, which Hermes supports only through polyfills.
// Numeric fields work on every engine.
function createZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    // The constructor throws a RangeError for a name that the engine does not know.
    return null;
  }
}

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat | null {
  if (!formattersByZone.has(timeZone))
    formattersByZone.set(timeZone, createZoneFormatter(timeZone));
  return formattersByZone.get(timeZone) ?? null;
}

/** Times in an unknown zone are shown in the device's zone. */
export function isKnownTimeZone(timeZone: string): boolean {
  return FIXED_OFFSET_PATTERN.test(timeZone) || getZoneFormatter(timeZone) !== null;
}

/** Returns how far clocks in `timeZone` are ahead of UTC at `timeMs`. */
export function getUtcOffsetMs(timeMs: number, timeZone: TimeZoneId): number {
  const fixedOffset = timeZone?.match(FIXED_OFFSET_PATTERN);
  if (fixedOffset) {
    const [, sign, hours, minutes] = fixedOffset;
    const offsetMs = (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
    return sign === '-' ? -offsetMs : offsetMs;
  }
  const formatter = timeZone === null ? null : getZoneFormatter(timeZone);
  if (!formatter) return -new Date(timeMs).getTimezoneOffset() * millisecondsInMinute;

  const [month, day, year, hour, minute] = formatter.format(timeMs).split(/\D+/).map(Number);
  const minuteStartMs = Math.floor(timeMs / millisecondsInMinute) * millisecondsInMinute;
  // With `hour12: false`, some engines format midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - minuteStartMs;
}

/** Returns the instant whose UTC fields are what a clock in `timeZone` shows at `timeMs`. */
export function toWallClockMs(timeMs: number, timeZone: TimeZoneId): number {
  return timeMs + getUtcOffsetMs(timeMs, timeZone);
}

/** The inverse of `toWallClockMs`. A time that a clock change skips moves forward. */
export function fromWallClockMs(wallClockMs: number, timeZone: TimeZoneId): number {
  const estimateMs = wallClockMs - getUtcOffsetMs(wallClockMs, timeZone);
  const offsetMs = getUtcOffsetMs(estimateMs, timeZone);
  // The two offsets differ only for a skipped time, and the smaller is the one before the change.
  return wallClockMs - Math.min(offsetMs, getUtcOffsetMs(wallClockMs - offsetMs, timeZone));
}

/** Returns a fixed-offset `TimeZoneId`, such as "+05:30". */
export function formatUtcOffset(offsetMs: number): string {
  const totalMinutes = Math.round(Math.abs(offsetMs) / millisecondsInMinute);
  const hours = String(Math.floor(totalMinutes / 60)).padStart(2, '0');
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${offsetMs < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Returns a date whose getters and date-fns functions work in `timeZone`. */
export function toWallClockDate(timeMs: number, timeZone: TimeZoneId): Date {
  return new UTCDate(toWallClockMs(timeMs, timeZone));
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
