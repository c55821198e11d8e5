import type { TimeZoneId } from '@/types/time';
import { fromWallClockMs, toWallClockMs } from './timeZone';

/**
 * Returns `timeMs` with the date, or the hour and minute, of `pickedWallClockMs`. Pickers drop
 * seconds, so all other fields are kept, and confirming an untouched picker changes nothing.
 */
export function mergePickedTime(
  timeMs: number,
  timeZone: TimeZoneId,
  mode: 'date' | 'time',
  pickedWallClockMs: number,
): number {
  const wallClockMs = toWallClockMs(timeMs, timeZone);
  const picked = new Date(pickedWallClockMs);
  const merged = new Date(wallClockMs);
  if (mode === 'date') {
    merged.setUTCFullYear(picked.getUTCFullYear(), picked.getUTCMonth(), picked.getUTCDate());
  } else {
    merged.setUTCHours(picked.getUTCHours(), picked.getUTCMinutes());
  }
  // The hour that repeats when daylight saving time ends has two instants; keep the current offset.
  const shiftedMs = timeMs + merged.getTime() - wallClockMs;
  const hasSameOffset = toWallClockMs(shiftedMs, timeZone) === merged.getTime();
  return hasSameOffset ? shiftedMs : fromWallClockMs(merged.getTime(), timeZone);
}
