import type { DisplayFormat } from '@/types/settings';

export type InputErrorCode =
  | 'tooLarge'
  | 'negative'
  | 'grouped'
  | 'notDecimal'
  | 'notTime'
  | 'timeDigitCount'
  | 'timePartRange'
  | 'decimalTime'
  | 'fractionalSeconds';

/** `value` is null for empty or invalid text. */
export interface ParsedInput {
  value: number | null;
  error: InputErrorCode | null;
}

/** The zero of each script that a phone's number pad types. Its other digits follow it. */
const ZERO_CHAR_CODES = Object.values({
  arabic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  burmese: 0x1040,
  fullWidth: 0xff10,
});
const ASCII_SEPARATORS: Record<string, string | undefined> = {
  '\u066b': '.', // Arabic decimal separator
  '\u066c': "'", // Arabic thousands separator
  '．': '.',
  '，': ',',
  '：': ':',
};

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,'’\s]\d{3})+([.,]\d+)?$/;
/** "1h 30m 15s", in which each part is optional. The last can omit its unit, as in "1h30". */
const UNIT_TIME_PATTERN = /^(?:(\d+)h)?(?:(\d+)m|([0-5]?\d)$)?(?:(\d+)s|([0-5]?\d)$)?$/;

/** Replaces the digits and separators of a localized keyboard with their ASCII forms. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^ -~]/g, (character) => {
    const charCode = character.charCodeAt(0);
    const zeroCode = ZERO_CHAR_CODES.find((code) => charCode >= code && charCode <= code + 9);
    return zeroCode ? String(charCode - zeroCode) : (ASCII_SEPARATORS[character] ?? character);
  });
}

function createError(error: InputErrorCode): ParsedInput {
  return { value: null, error };
}

function createResult(value: number): ParsedInput {
  if (!Number.isFinite(value)) return createError('tooLarge');
  return { value, error: null };
}

/**
 * Accepts a decimal comma or point. "5,000" could be 5 or 5000, so it is an error unless the
 * separator is the device's decimal separator.
 */
export function parseDecimal(rawText: string, format: DisplayFormat): ParsedInput {
  const text = normalizeDigits(rawText).trim();
  if (text === '') return { value: null, error: null };
  if (/^[-−]/.test(text)) return createError('negative');

  const isDecimal = DECIMAL_PATTERN.test(text);
  const isLocalDecimal = isDecimal && text.includes(normalizeDigits(format.decimalSeparator));
  if (GROUPED_PATTERN.test(text) && !isLocalDecimal) {
    return createError('grouped');
  }
  if (!isDecimal) return createError('notDecimal');
  return createResult(Number(text.replace(',', '.')));
}

function parseColonTime(text: string): ParsedInput {
  const parts = text.split(':');
  const laterParts = parts.slice(1);
  if (laterParts.some((part) => part.length !== 2)) {
    return createError('timeDigitCount');
  }
  if (laterParts.some((part) => Number(part) > 59)) {
    return createError('timePartRange');
  }
  return createResult(parts.reduce((sum, part) => sum * 60 + Number(part), 0));
}

/** Returns null if `text` is not a time with units. */
function parseUnitTime(text: string): ParsedInput | null {
  const compactText = text
    .toLowerCase()
    .replace(/\s*(hours?|hrs?|h)\s*/, 'h')
    .replace(/\s*(minutes?|mins?|m|['’′])\s*/, 'm')
    .replace(/\s*(seconds?|secs?|s|["”″]|['’]{2})$/, 's');
  const match = UNIT_TIME_PATTERN.exec(compactText);
  if (!match) return null;
  const [, hours, minutes, bareMinutes, seconds, bareSeconds] = Array.from(match, (group) =>
    Number(group ?? 0),
  );
  return createResult(hours * 3600 + (minutes + bareMinutes) * 60 + seconds + bareSeconds);
}

/**
 * Parses "h:mm:ss", "m:ss", whole minutes, or a time with units ("1h30", "45 min", "5'30") to
 * seconds.
 */
export function parseElapsedTime(rawText: string): ParsedInput {
  const text = normalizeDigits(rawText).trim();
  if (text === '') return { value: null, error: null };
  // "2530" is likelier 25:30 without its colon than 42 hours.
  if (/^\d{1,3}$/.test(text)) return createResult(Number(text) * 60);
  if (/^\d+(:\d*){1,2}$/.test(text)) return parseColonTime(text);
  // "5.30" could be 5:30, or 5.3 minutes.
  if (/^\d+([.,]\d+)+$/.test(text)) return createError('decimalTime');
  if (/:\d\d[.,]\d+$/.test(text)) return createError('fractionalSeconds');
  return parseUnitTime(text) ?? createError('notTime');
}
