import { describeInputError } from '@/presentation/format/inputErrors';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import type { DisplayFormat } from '@/types/settings';
import {
  normalizeDigits,
  parseDecimal,
  parseElapsedTime,
  type ParsedInput,
} from '@/utils/inputParsing';
import { formatElapsedTime, formatInputDecimal } from '@/utils/numberFormat';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { getDisplayUnit, type DisplayUnit, type PaceUnit } from '@/workout/model/units';
import type { FieldId } from './draftForm';
import { getFieldKind, getFieldPaceUnit } from './fields';

/** Covers the floating-point error of a unit conversion. */
const COMPARISON_TOLERANCE = 1e-9;
interface ParsedField {
  value: number | null;
  error: string | null;
}

function describeParsedInput({ value, error }: ParsedInput, format: DisplayFormat): ParsedField {
  return { value, error: error && describeInputError(error, format) };
}

const PACE_ERROR = 'Enter a pace like 5:30.';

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
  const unit = getDisplayUnit(getFieldKind(fieldId), activityType, format.units);
  return formatInputDecimal(value / unit.factor, unit.fractionDigits, format);
}

/** The limits are rounded inward, so that each of them is accepted when it is typed. */
function describeRange(kind: SampledMetricKind, unit: DisplayUnit, format: DisplayFormat): string {
  const { min, max } = METRIC_DEFINITIONS[kind];
  const scale = 10 ** unit.fractionDigits;
  const formatLimit = (limit: number, round: (value: number) => number): string =>
    formatInputDecimal(round((limit / unit.factor) * scale) / scale, unit.fractionDigits, format);
  const minText = formatLimit(min - COMPARISON_TOLERANCE, Math.ceil);
  const maxText = formatLimit(max + COMPARISON_TOLERANCE, Math.floor);
  return `Enter ${minText} to ${joinMeasurement({ value: maxText, unit: unit.label })}.`;
}

function parseMetric(
  kind: SampledMetricKind,
  text: string,
  unit: DisplayUnit,
  format: DisplayFormat,
): ParsedField {
  const definition = METRIC_DEFINITIONS[kind];
  if (definition.unit === 'count' && /\D/.test(normalizeDigits(text).trim())) {
    return { value: null, error: 'Enter a whole number, with digits only.' };
  }
  const parsed = parseDecimal(text, format);
  if (parsed.value === null) return describeParsedInput(parsed, format);
  const value = parsed.value * unit.factor;
  if (exceedsLimit(value, definition.max) || exceedsLimit(definition.min, value)) {
    return { value: null, error: describeRange(kind, unit, format) };
  }
  return { value, error: null };
}

function parsePace(text: string, paceUnit: PaceUnit, format: DisplayFormat): ParsedField {
  const { value: paceSec, error } = parseElapsedTime(text);
  if (!paceSec)
    return {
      value: null,
      error: error && error !== 'notTime' ? describeInputError(error, format) : PACE_ERROR,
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
  if (fieldId === 'duration') return describeParsedInput(parseElapsedTime(text), format);
  const paceUnit = getFieldPaceUnit(fieldId, activityType, format.units);
  if (paceUnit) return parsePace(text, paceUnit, format);
  const kind = getFieldKind(fieldId);
  return parseMetric(kind, text, getDisplayUnit(kind, activityType, format.units), format);
}
