import type { DisplayFormat } from '@/types/settings';

/** `value` is null for empty or invalid text. `error` is shown to the athlete. */
export interface ParsedInput {
  value: number | null;
  error: string | null;
}

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,'’\s]\d{3})+([.,]\d+)?$/;
const ELAPSED_TIME_PATTERN = /^\d+(:[0-5]\d){1,2}$/;

function createError(error: string): ParsedInput {
  return { value: null, error };
}

/**
 * Accepts a decimal comma or point. "5,000" could be 5 or 5000, so it is an error unless the
 * separator is the device's decimal separator.
 */
export function parseDecimal(rawText: string, format: DisplayFormat): ParsedInput {
  const text = rawText.trim();
  if (text === '') return { value: null, error: null };
  if (/^[-−]/.test(text)) return createError('Enter a number that is not negative.');

  const isDecimal = DECIMAL_PATTERN.test(text);
  const isLocalDecimal = isDecimal && text.includes(format.decimalSeparator);
  if (GROUPED_PATTERN.test(text) && !isLocalDecimal) {
    return createError(
      `Leave out thousands separators, and use “${format.decimalSeparator}” for decimals.`,
    );
  }
  if (!isDecimal) return createError(`Enter a number, like 12${format.decimalSeparator}5.`);
  return { value: Number(text.replace(',', '.')), error: null };
}

/** Parses "h:mm:ss", "m:ss" or whole minutes to seconds. `example` appears in the error. */
export function parseElapsedTime(rawText: string, example = '52:18 or 1:05:30'): ParsedInput {
  const text = rawText.trim();
  if (text === '') return { value: null, error: null };
  if (/^\d+$/.test(text)) return { value: Number(text) * 60, error: null };
  if (!ELAPSED_TIME_PATTERN.test(text)) return createError(`Enter a time like ${example}.`);
  const durationSec = text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
  return { value: durationSec, error: null };
}
