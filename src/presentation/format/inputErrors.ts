import type { DisplayFormat } from '@/types/settings';
import type { InputErrorCode, ParsedInput } from '@/utils/inputParsing';

export function getInputErrorTexts({
  decimalSeparator,
}: DisplayFormat): Record<InputErrorCode, string> {
  return {
    tooLarge: 'That number is too large.',
    negative: 'Enter a number that is not negative.',
    grouped: `Leave out thousands separators, and use “${decimalSeparator}” for decimals.`,
    notDecimal: `Enter a number, like 12${decimalSeparator}5.`,
    notTime: 'Enter a time like 52:18 or 1:05:30.',
    timeDigitCount: 'Use two digits after each colon, like 5:05.',
    timePartRange: 'Minutes and seconds go up to 59.',
    decimalTime: 'Use a colon, like 5:30.',
    fractionalSeconds: 'Leave out fractions of a second.',
  };
}

/** The value of a field's text, or why it has none in the athlete's words. */
export interface ParsedText {
  value: number | null;
  error: string | null;
}

/** `rangeError` is the text for an empty input, and for a value outside `min` to `max`. */
export function checkInputRange(
  { value, error }: ParsedInput,
  { min, max }: { min: number; max: number },
  rangeError: string,
  format: DisplayFormat,
): ParsedText {
  if (error) return { value: null, error: getInputErrorTexts(format)[error] };
  const isInRange = value !== null && value >= min && value <= max;
  return isInRange ? { value, error: null } : { value: null, error: rangeError };
}
