import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { parseXmlTime } from '../../xml/xmlValues';

/** How each month starts in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTH_PATTERNS = [
  /^(j[aä]n|ene|gen)/,
  /^f[eé][bv]/,
  /^m([aä]r|aa|r[tz])/,
  /^a[pvb]r/,
  /^m(a[yig]|ei)/,
  /^(jui?n|giu)/,
  /^(jui?l|lug)/,
  /^a(ug|o[uû]|go)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d([eé]c|ez|ic)/,
];
const CLOCK_PATTERN = /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?: ?([ap])\.? ?m\b)?/;
const SERIAL_PATTERN = /^\d{5}[.,]\d+$/;
/** A spreadsheet's serial number counts days from here. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MAX_TEXT_LENGTH = 80;

/** The time that a text means in each order of day and month. NaN where it has no such reading. */
export interface DateReadings {
  dayFirstMs: number;
  monthFirstMs: number;
}

function createReadings(dayFirstMs: number, monthFirstMs = dayFirstMs): DateReadings {
  return { dayFirstMs, monthFirstMs };
}

function getDayStartMs(year: number, month: number, day: number): number {
  const timeMs = Date.UTC(year < 100 ? 2000 + year : year, month - 1, day);
  return month >= 1 && month <= 12 && new Date(timeMs).getUTCDate() === day ? timeMs : NaN;
}

function parseDay(text: string): DateReadings {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first, second, third] = numbers;
  // The last one, because "mar." is also a weekday.
  const month = (text.match(/[a-zäéû]{3,}/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter(Boolean)
    .at(-1);
  if (numbers.length !== (month ? 2 : 3)) return createReadings(NaN);
  if (month) {
    const [year, day] = first > 31 ? [first, second] : [second, first];
    return createReadings(getDayStartMs(year, month, day));
  }
  if (first > 31) return createReadings(getDayStartMs(first, second, third));
  const dayFirstMs = getDayStartMs(third, second, first);
  const hasDots = /\d\. ?\d/.test(text);
  return createReadings(dayFirstMs, hasDots ? dayFirstMs : getDayStartMs(third, first, second));
}

export function lacksSeconds(text: string): boolean {
  const clock = CLOCK_PATTERN.exec(text.slice(0, MAX_TEXT_LENGTH));
  return clock !== null && clock.at(3) === undefined;
}

/** Reads a UTC date and time as Strava writes it in any language, or as a spreadsheet saves it. */
export function parseDateReadings(rawText: string): DateReadings {
  const text = rawText.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim().toLowerCase();
  const isoMs = parseXmlTime(text);
  if (!Number.isNaN(isoMs)) return createReadings(isoMs);
  if (SERIAL_PATTERN.test(text)) {
    const timeMs = SERIAL_EPOCH_MS + Number(text.replace(',', '.')) * millisecondsInDay;
    return createReadings(Math.round(timeMs / millisecondsInSecond) * millisecondsInSecond);
  }

  const clock = CLOCK_PATTERN.exec(text);
  if (!clock) return createReadings(NaN);
  const [hour, minute, second] = clock.slice(1, 4).map((digits = '0') => Number(digits));
  if (hour > 23 || minute > 59 || second > 59) return createReadings(NaN);
  const period = clock[4] ?? /午[前後]/.exec(text)?.[0];
  const fullHour = period ? (hour % 12) + (['p', '午後'].includes(period) ? 12 : 0) : hour;
  const clockMs = ((fullHour * 60 + minute) * 60 + second) * millisecondsInSecond;
  const { dayFirstMs, monthFirstMs } = parseDay(text.replace(clock[0], ' '));
  return createReadings(dayFirstMs + clockMs, monthFirstMs + clockMs);
}

/**
 * Returns a function that gives the time of one date of `column`. A date such as 5/2/2026 follows
 * the dates that have only one reading, and is null if there are none or they disagree.
 */
export function createDateResolver(
  column: readonly DateReadings[],
): (readings: DateReadings) => number | null {
  const isDayFirst = column.some((date) => date.dayFirstMs && !date.monthFirstMs);
  const isMonthFirst = column.some((date) => date.monthFirstMs && !date.dayFirstMs);
  return ({ dayFirstMs, monthFirstMs }) => {
    const isAmbiguous = dayFirstMs && monthFirstMs && dayFirstMs !== monthFirstMs;
    if (!isAmbiguous) return dayFirstMs || monthFirstMs || null;
    if (isDayFirst === isMonthFirst) return null;
    return isDayFirst ? dayFirstMs : monthFirstMs;
  };
}
