import type { FieldId, FormErrorCode } from '@/editor/form/draftForm';
import { getFieldKind } from '@/editor/form/fields';
import { COMPARISON_TOLERANCE } from '@/editor/form/fieldText';
import type { DisplayFormat } from '@/types/settings';
import { formatInputDecimal } from '@/utils/numberFormat';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { getDisplayUnit, type DisplayUnit } from '@/workout/model/units';
import { getInputErrorTexts } from '../format/inputErrors';
import { joinMeasurement } from '../format/metricFormat';

/** The limits are rounded inward, so that each of them is accepted when it is typed. */
function formatLimits(
  kind: SampledMetricKind,
  unit: DisplayUnit,
  format: DisplayFormat,
): { minText: string; maxText: string } {
  const { min, max } = METRIC_DEFINITIONS[kind];
  const scale = 10 ** unit.fractionDigits;
  const formatLimit = (limit: number, round: (value: number) => number): string =>
    formatInputDecimal(round((limit / unit.factor) * scale) / scale, unit.fractionDigits, format);
  return {
    minText: formatLimit(min - COMPARISON_TOLERANCE, Math.ceil),
    maxText: formatLimit(max + COMPARISON_TOLERANCE, Math.floor),
  };
}

export function describeFormError(
  code: FormErrorCode,
  fieldId: FieldId,
  activityType: ActivityType,
  format: DisplayFormat,
): string {
  const kind = fieldId === 'duration' ? 'speed' : getFieldKind(fieldId);
  const unit = getDisplayUnit(kind, activityType, format.units);
  const { minText, maxText } = formatLimits(kind, unit, format);
  const addUnit = (value: string): string => joinMeasurement({ value, unit: unit.label });
  const messagesByCode: Record<FormErrorCode, string> = {
    ...getInputErrorTexts(format),
    notWholeNumber: 'Enter a whole number, with digits only.',
    notPace: 'Enter a pace like 5:30.',
    outOfRange: `Enter ${minText} to ${addUnit(maxText)}.`,
    pushedAboveRange: `This is now above ${addUnit(maxText)}. Enter a lower maximum.`,
    pushedBelowRange: `This is now below ${addUnit(minText)}. Check the distance and steps.`,
    noDuration: 'Enter a duration, like 52:18 or 1:05:30.',
    zeroSpeed: 'Enter a speed above 0.',
    tooShort: 'That makes the workout shorter than a second.',
    tooLong: 'A workout can last up to 48 hours.',
    endBeforeStart: 'The end must be after the start.',
    endInFuture: 'A workout can’t end in the future.',
    overlapsSecondPart: 'This part can’t overlap the second part.',
    tooFast: `That’s faster than ${addUnit(maxText)}. Check the distance and duration.`,
    tooManySteps: `That’s over ${METRIC_DEFINITIONS.cadence.max} steps a minute. Check the steps and duration.`,
    emptyRecording: 'This was recorded, so it needs a value.',
    unscalableRecording: 'The recording can’t be adjusted to these values.',
    maxWithoutAvg: 'A maximum needs an average too.',
    avgAboveMax: 'The average can’t be above the maximum.',
    maxTooHigh: 'The maximum is too far above the average.',
  };
  return messagesByCode[code];
}
