import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { ResizeEdit } from '../draft/draft';
import { getResizedRange } from '../draft/resizeDraft';
import type { DraftForm, FieldId, FieldValues, FormContext, FormErrors } from './draftForm';
import { FIELD_IDS, getDurationFieldIds, isFieldVisible } from './fields';
import { parseFieldText } from './fieldText';
import { getFieldValues } from './fieldValues';

/** The figures that the draft will have when its valid pending text is applied. */
export interface FormPreview {
  values: FieldValues;
  range: TimeRange;
  /** The visible fields whose pending text is valid. */
  typedFieldIds: readonly FieldId[];
  textErrors: FormErrors;
  /** The edit for a pending duration, pace or average speed. */
  resizeEdit: ResizeEdit | null;
}

export const MAX_DURATION_ERROR = 'A workout can last up to 48 hours.';

function getTypedActiveMs(
  fieldId: FieldId,
  value: number | null,
  distanceM: number | null,
): number {
  if (!value) return 0;
  const durationSec = fieldId === 'duration' ? value : (distanceM ?? 0) / value;
  return Math.round(durationSec * millisecondsInSecond);
}

function validateTypedDuration(fieldId: FieldId, activeMs: number): string | null {
  if (activeMs > MAX_DURATION_MS) return MAX_DURATION_ERROR;
  if (activeMs >= millisecondsInSecond) return null;
  if (fieldId === 'duration') return 'Enter a duration, like 52:18 or 1:05:30.';
  return activeMs === 0
    ? 'Enter a speed above 0.'
    : 'That makes the workout shorter than a second.';
}

/** Runs on every keystroke, so it walks no samples. */
export function previewForm(
  { history: { draft }, pendingTexts, pendingEndMs }: DraftForm,
  { capabilities, format }: FormContext,
): FormPreview {
  const { activityType, startMs, endMs } = draft.content;
  const values = getFieldValues(draft, capabilities);
  const typedFieldIds: FieldId[] = [];
  const textErrors: FormErrors = {};
  let resizeEdit: ResizeEdit | null = null;

  for (const fieldId of FIELD_IDS) {
    const text = pendingTexts[fieldId];
    if (text === undefined || !isFieldVisible(fieldId, values, activityType, capabilities)) {
      continue;
    }
    const { value, error: parseError } = parseFieldText(fieldId, text, activityType, format);
    const setsDuration = getDurationFieldIds(values).includes(fieldId);
    const activeMs = getTypedActiveMs(fieldId, value, values.distance);
    const error = parseError ?? (setsDuration ? validateTypedDuration(fieldId, activeMs) : null);
    if (error) {
      textErrors[fieldId] = error;
      continue;
    }
    typedFieldIds.push(fieldId);
    values[fieldId] = value;
    if (setsDuration) {
      values.duration = activeMs / millisecondsInSecond;
      resizeEdit =
        fieldId === 'duration'
          ? { type: 'duration', activeMs, mode: 'keep' }
          : { type: 'pace', activeMs, mode: 'fit' };
    }
  }

  const pace = values.distance && values.duration ? values.distance / values.duration : null;
  return {
    values: { ...values, pace, 'speed.avg': pace ?? values['speed.avg'] },
    range: resizeEdit
      ? getResizedRange(draft, resizeEdit)
      : { startMs, endMs: pendingEndMs ?? endMs },
    typedFieldIds,
    textErrors,
    resizeEdit,
  };
}
