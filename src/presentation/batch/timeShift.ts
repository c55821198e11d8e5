import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { WorkoutEdit } from '@/batchJob/batchItem';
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

export type ShiftDirection = 'earlier' | 'later';

export interface ParsedShift {
  /** Null when `texts` are empty or invalid. */
  shift: Pick<WorkoutEdit, 'offsetDays' | 'offsetMs'> | null;
  error: string | null;
}

/** Returns the whole days of `texts` and the rest of their sum, or why they are not a duration. */
export function parseShift(
  texts: ShiftTexts,
  direction: ShiftDirection,
  format: DisplayFormat,
): ParsedShift {
  let shiftMs = 0;
  let dayCount = 0;
  for (const { unit, unitMs } of SHIFT_FIELDS) {
    const { value, error } = parseDecimal(texts[unit] ?? '', format);
    if (error) return { shift: null, error: getInputErrorTexts(format)[error] };
    shiftMs += Math.round((value ?? 0) * unitMs);
    if (unit === 'days') dayCount = Math.floor(value ?? 0);
  }
  if (shiftMs > MAX_SHIFT_DAYS * millisecondsInDay)
    return {
      shift: null,
      error: `Move them by up to ${formatCount(MAX_SHIFT_DAYS, 'day', format)}.`,
    };
  const sign = direction === 'later' ? 1 : -1;
  const restMs = shiftMs - dayCount * millisecondsInDay;
  const shift = { offsetDays: sign * dayCount, offsetMs: sign * restMs };
  return { shift: shiftMs > 0 ? shift : null, error: null };
}
