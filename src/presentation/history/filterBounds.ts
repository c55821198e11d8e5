import type { DisplayFormat } from '@/types/settings';
import { parseDecimal } from '@/utils/inputParsing';
import { formatInputDecimal } from '@/utils/numberFormat';
import type { DisplayUnit } from '@/workout/model/units';
import { getInputErrorTexts } from '../format/inputErrors';

export const DURATION_UNIT: DisplayUnit = { label: 'min', factor: 60, fractionDigits: 0 };

/** Enough to show a typed half marathon, 21.0975 km, again as it was typed. */
const MAX_FRACTION_DIGITS = 4;

/** The text of a pair of minimum and maximum fields. */
export interface BoundTexts {
  minText: string;
  maxText: string;
}

export interface ParsedBounds {
  /** In the stored unit. Both are null while there is an error. */
  min: number | null;
  max: number | null;
  error: { fieldName: keyof BoundTexts; message: string } | null;
}

export function formatBoundTexts(
  min: number | null,
  max: number | null,
  unit: DisplayUnit,
  format: DisplayFormat,
  fractionDigits: number = MAX_FRACTION_DIGITS,
): BoundTexts {
  const formatBound = (value: number | null): string =>
    value === null ? '' : formatInputDecimal(value / unit.factor, fractionDigits, format);
  return { minText: formatBound(min), maxText: formatBound(max) };
}

function createError(fieldName: keyof BoundTexts, message: string): ParsedBounds {
  return { min: null, max: null, error: { fieldName, message } };
}

export function parseBoundTexts(
  { minText, maxText }: BoundTexts,
  unit: DisplayUnit,
  format: DisplayFormat,
): ParsedBounds {
  const { value: min, error: minError } = parseDecimal(minText, format);
  const { value: max, error: maxError } = parseDecimal(maxText, format);
  if (minError) return createError('minText', getInputErrorTexts(format)[minError]);
  if (maxError) return createError('maxText', getInputErrorTexts(format)[maxError]);
  if (min !== null && max !== null && max < min) {
    return createError('maxText', `Enter ${minText.trim()} ${unit.label} or more.`);
  }
  return { min: min && min * unit.factor, max: max && max * unit.factor, error: null };
}
