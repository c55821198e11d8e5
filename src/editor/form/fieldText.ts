import type { DisplayFormat } from '@/types/settings';
import { normalizeDigits, parseDecimal, parseElapsedTime } from '@/utils/inputParsing';
import { formatElapsedTime, formatInputDecimal } from '@/utils/numberFormat';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { getDisplayUnit, type DisplayUnit, type PaceUnit } from '@/workout/model/units';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { DraftForm, FieldId, FormErrorCode } from './draftForm';
import { getFieldKind, getFieldPaceUnit } from './fields';

/** Covers the floating-point error of a unit conversion. */
export const COMPARISON_TOLERANCE = 1e-9;
/** Enough for a half marathon, 21.0975 km. */
const MAX_TYPED_FRACTION_DIGITS = 4;
/** Covers a store's own unit conversions and sums. */
const TYPED_VALUE_TOLERANCE = 1e-8;
interface ParsedField {
  value: number | null;
  error: FormErrorCode | null;
}

export function exceedsLimit(value: number | null, limit: number): boolean {
  return value !== null && value > limit + COMPARISON_TOLERANCE;
}

/** Returns the text of a field that has `value`, without its unit. */
export function formatFieldValue(
  fieldId: FieldId,
  value: number | null,
  activityType: ActivityType,
  format: DisplayFormat,
): string {
  if (value === null) return '';
  if (fieldId === 'duration') return formatElapsedTime(value, true);
  const paceUnit = getFieldPaceUnit(fieldId, activityType, format.units);
  if (paceUnit) return formatElapsedTime(paceUnit.distanceM / value);
  const kind = getFieldKind(fieldId);
  const { factor, fractionDigits } = getDisplayUnit(kind, activityType, format.units);
  const displayed = value / factor;
  // A value that a few more decimals give exactly was typed, or may as well have been.
  const maxDigits = isSeriesKind(kind) ? fractionDigits + 1 : MAX_TYPED_FRACTION_DIGITS;
  const isExact =
    Math.abs(displayed - Number(displayed.toFixed(maxDigits))) < TYPED_VALUE_TOLERANCE;
  const isCount = METRIC_DEFINITIONS[kind].unit === 'count';
  return formatInputDecimal(displayed, isExact && !isCount ? maxDigits : fractionDigits, format);
}

function parseMetric(
  kind: SampledMetricKind,
  text: string,
  unit: DisplayUnit,
  format: DisplayFormat,
): ParsedField {
  const definition = METRIC_DEFINITIONS[kind];
  if (definition.unit === 'count' && /\D/.test(normalizeDigits(text).trim())) {
    return { value: null, error: 'notWholeNumber' };
  }
  const parsed = parseDecimal(text, format);
  if (parsed.value === null) return parsed;
  const value = parsed.value * unit.factor;
  if (exceedsLimit(value, definition.max) || exceedsLimit(definition.min, value)) {
    return { value: null, error: 'outOfRange' };
  }
  return { value, error: null };
}

function parsePace(text: string, paceUnit: PaceUnit): ParsedField {
  const { value: paceSec, error } = parseElapsedTime(text);
  // "530" is 5:30 without its colon, not 530 minutes.
  if (!paceSec || /^\d{3}$/.test(normalizeDigits(text).trim()))
    return {
      value: null,
      error: error && error !== 'notTime' ? error : 'notPace',
    };
  return { value: paceUnit.distanceM / paceSec, error: null };
}

/** Converts typed text to the field's stored unit, and checks the metric's range. */
export function parseFieldText(
  fieldId: FieldId,
  text: string,
  activityType: ActivityType,
  format: DisplayFormat,
): ParsedField {
  if (fieldId === 'duration') return parseElapsedTime(text);
  const paceUnit = getFieldPaceUnit(fieldId, activityType, format.units);
  if (paceUnit) return parsePace(text, paceUnit);
  const kind = getFieldKind(fieldId);
  return parseMetric(kind, text, getDisplayUnit(kind, activityType, format.units), format);
}

export function isTimeField(
  fieldId: FieldId,
  { history }: DraftForm,
  format: DisplayFormat,
): boolean {
  const { activityType } = history.draft.content;
  return fieldId === 'duration' || getFieldPaceUnit(fieldId, activityType, format.units) !== null;
}

/** A number stays as it was typed. A time is reformatted, which shows how it was understood. */
export function getAppliedText(
  fieldId: FieldId,
  value: number | null,
  form: DraftForm,
  format: DisplayFormat,
): string {
  const applied = form.appliedTexts[fieldId];
  if (applied?.value === value && !isTimeField(fieldId, form, format)) return applied.text;
  return formatFieldValue(fieldId, value, form.history.draft.content.activityType, format);
}
