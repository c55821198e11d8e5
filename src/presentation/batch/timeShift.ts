import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import { parseDecimal } from '@/utils/inputParsing';
import { getInputErrorTexts } from '../format/inputErrors';
import { formatCount } from '../format/textFormat';

/** Above the 1,024 weeks by which an old GPS receiver can be wrong. */
const MAX_SHIFT_DAYS = 7500;

export const SHIFT_FIELDS = [
  { label: 'Days', unit: 'days', unitMs: millisecondsInDay },
  { label: 'Hours', unit: 'h', unitMs: millisecondsInHour },
  { label: 'Minutes', unit: 'min', unitMs: millisecondsInMinute },
] as const;

export type ShiftTexts = Partial<Record<(typeof SHIFT_FIELDS)[number]['unit'], string>>;

/** Returns the sum of `texts`, or why they are not a duration. */
export function parseShift(
  texts: ShiftTexts,
  format: DisplayFormat,
): { shiftMs: number; error: string | null } {
  let shiftMs = 0;
  for (const { unit, unitMs } of SHIFT_FIELDS) {
    const { value, error } = parseDecimal(texts[unit] ?? '', format);
    if (error) return { shiftMs: 0, error: getInputErrorTexts(format)[error] };
    shiftMs += Math.round((value ?? 0) * unitMs);
  }
  return shiftMs > MAX_SHIFT_DAYS * millisecondsInDay
    ? { shiftMs: 0, error: `Move them by up to ${formatCount(MAX_SHIFT_DAYS, 'day', format)}.` }
    : { shiftMs, error: null };
}
