import { secondsInMinute } from 'date-fns/constants';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import type { TimeRange } from '@/types/time';
import { getOverlapMs, hasDuration } from '@/utils/timeRanges';
import { MAX_DURATION_MS, METRIC_DEFINITIONS, SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import { isCadenceStoredAsSteps, isKindEditable } from '@/workout/store/metricAvailability';
import type { DraftHistory } from '../draft/draft';
import type { DraftForm, FieldId, FormContext, FormErrors } from './draftForm';
import { getFieldUnitLabel, isFieldVisible } from './fields';
import { exceedsLimit, formatFieldValue } from './fieldText';
import { getFieldValues } from './fieldValues';
import { MAX_DURATION_ERROR, type FormPreview } from './previewForm';
import { validateStats } from './validateStats';

/** Returns the error of a new start and end, or null if they are valid. */
export function validateRange({ startMs, endMs }: TimeRange): string | null {
  if (endMs <= startMs) return 'The end must be after the start.';
  return endMs - startMs > MAX_DURATION_MS ? MAX_DURATION_ERROR : null;
}

function validateEnd(
  range: TimeRange,
  { baseline, draft }: DraftHistory,
  nowMs: number,
): FormErrors {
  const stored = draft.originals.at(0)?.content ?? baseline.content;
  const isElapsedTimeChanged = range.endMs - range.startMs !== stored.endMs - stored.startMs;
  // Another app can store a workout of zero length, but its copy cannot be written.
  const rangeError = isElapsedTimeChanged || !hasDuration(range) ? validateRange(range) : null;
  if (rangeError) return { end: rangeError };
  if (range.endMs !== stored.endMs && range.endMs > nowMs) {
    return { end: 'A workout can’t end in the future.' };
  }
  if (draft.secondPart && getOverlapMs(range, draft.secondPart) > 0) {
    return { end: 'This part can’t overlap the second part.' };
  }
  return {};
}

/** Checks the rates that follow from the distance, the steps and the duration. */
function validateDerivedRates(
  { values }: FormPreview,
  { baseline, draft }: DraftHistory,
  { capabilities, format }: FormContext,
): FormErrors {
  const { activityType } = draft.content;
  const baselineValues = getFieldValues(baseline, capabilities);
  const isChanged = (fieldId: FieldId): boolean => values[fieldId] !== baselineValues[fieldId];
  const isVisible = (fieldId: FieldId): boolean =>
    isFieldVisible(fieldId, values, activityType, capabilities);
  const errors: FormErrors = {};

  const maxSpeed = METRIC_DEFINITIONS.speed.max;
  const maxSpeedText = joinMeasurement({
    value: formatFieldValue('speed.max', maxSpeed, activityType, format),
    unit: getFieldUnitLabel('speed.max', activityType, format.units),
  });
  if (isChanged('pace') && exceedsLimit(values.pace, maxSpeed)) {
    const fieldId = isVisible('pace') ? 'pace' : 'duration';
    errors[fieldId] = `That’s faster than ${maxSpeedText}. Check the distance and duration.`;
  } else if (
    isVisible('speed.max') &&
    exceedsLimit(values['speed.max'], maxSpeed) &&
    !exceedsLimit(baselineValues['speed.max'], maxSpeed)
  ) {
    errors['speed.max'] = `Your changes raised this above ${maxSpeedText}. Enter a lower maximum.`;
  }

  const maxCadence = METRIC_DEFINITIONS.cadence.max;
  if (
    isVisible('steps') &&
    isCadenceStoredAsSteps(activityType, capabilities) &&
    (isChanged('steps') || isChanged('duration')) &&
    exceedsLimit(values.steps, (maxCadence * (values.duration ?? 0)) / secondsInMinute)
  ) {
    errors.steps = `That’s over ${maxCadence} steps a minute. Check the steps and duration.`;
  }
  return errors;
}

/** Returns the errors that block Save. A value that is unchanged from the store has none. */
export function validateDraft(
  form: DraftForm,
  preview: FormPreview,
  context: FormContext,
): FormErrors {
  const { activityType } = form.history.draft.content;
  const errors = {
    ...validateEnd(preview.range, form.history, context.getNowMs()),
    ...validateDerivedRates(preview, form.history, context),
  };
  for (const kind of SERIES_METRIC_KINDS) {
    if (!isKindEditable(kind, activityType, context.capabilities)) continue;
    Object.assign(errors, validateStats(kind, form, preview));
  }
  return { ...errors, ...preview.textErrors };
}
