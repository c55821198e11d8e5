import { XMLParser } from 'fast-xml-parser';
import type { TimeZoneId } from '@/types/time';
import { cleanText, cleanTitle, CUT_MARKER } from '@/workout/model/workoutTexts';

/** Holds a note of `MAX_TEXT_LENGTH` with its entities. The rest of a longer value is skipped. */
export const MAX_VALUE_LENGTH = 32 * 1024;
/** A value is cut before an entity, not inside it. */
const MAX_ENTITY_LENGTH = 10;

// `Date.parse` differs by engine for anything but the canonical form; Hermes accepts month 13.
const DATE_PATTERN = /(\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01]))/;
const CLOCK_PATTERN = /(\d\d:\d\d(?::\d\d(?:\.\d{1,3})?)?)\d*/;
const ZONE_PATTERN = /(?:Z|UTC|([+-]\d\d):?(\d\d)?)?/;
const TIME_PATTERN = new RegExp(
  `^${DATE_PATTERN.source}[T ]${CLOCK_PATTERN.source} ?${ZONE_PATTERN.source}$`,
  'i',
);

const entityParser = new XMLParser({ htmlEntities: true, parseTagValue: false });

/** Returns NaN unless `text` is a finite number. One comma between digits is a decimal point. */
export function parseXmlNumber(text: string): number {
  const value = +text;
  // Faster on Hermes than a call of `Number.isFinite`.
  if (value > -Infinity && value < Infinity) return value;
  return /^[+-]?\d{1,15},\d+$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Tests for "2026-05-09T05:30:00Z", with or without milliseconds, far faster than a pattern can. */
function isCanonicalTime(text: string): boolean {
  const { length } = text;
  const hasLength = length === 20 || (length === 24 && text[19] === '.');
  return (
    hasLength &&
    text[length - 1] === 'Z' &&
    text[10] === 'T' &&
    text[4] === '-' &&
    text.slice(5, 7) <= '12'
  );
}

function getUtcOffset(timeMatch: RegExpExecArray): string {
  return timeMatch[3] ? `${timeMatch[3]}:${timeMatch[4] ?? '00'}` : 'Z';
}

/** Returns the epoch milliseconds of an ISO 8601 time, or NaN. No zone means UTC. */
export function parseXmlTime(text: string): number {
  if (isCanonicalTime(text)) return Date.parse(text);
  const match = TIME_PATTERN.exec(text.replace(',', '.'));
  return match ? Date.parse(`${match[1]}T${match[2]}${getUtcOffset(match)}`) : NaN;
}

/** Returns the offset that a time states. UTC gives null: devices write it in every zone. */
export function parseXmlTimeZone(text: string): TimeZoneId {
  const match = TIME_PATTERN.exec(text);
  if (!match || Number.isNaN(parseXmlTime(text))) return null;
  const offset = getUtcOffset(match);
  return /[1-9]/.test(offset) ? offset : null;
}

/** Returns `text` with its entities decoded, or null if that is blank. */
export function parseXmlText(text: string): string | null {
  const shortText = text.slice(0, MAX_VALUE_LENGTH).replaceAll('\r\n', '\n');
  if (!shortText.includes('&')) return shortText;
  return entityParser.parse(`<text>${shortText.replaceAll('<', '&lt;')}</text>`).text || null;
}

/** Returns the name of a device or a workout, on one line. */
export function parseXmlName(text: string): string | null {
  return cleanTitle(parseXmlText(text));
}

export function parseXmlNotes(text: string): string | null {
  const notes = parseXmlText(text);
  const isCut = notes !== null && text.length > MAX_VALUE_LENGTH - MAX_ENTITY_LENGTH;
  return cleanText(isCut ? notes + CUT_MARKER : notes);
}
