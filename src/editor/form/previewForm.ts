import { millisecondsInSecond } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { ResizeCommand } from '../commands/command';
import { getResizedRange } from '../draft/resizeDraft';
import { getCurrentValues } from '../history/replay';
import type {
  DraftForm,
  FieldId,
  FieldValues,
  FormContext,
  FormErrorCode,
  FormErrors,
} from './draftForm';
import { FIELD_IDS, getDurationFieldIds, isFieldVisible } from './fields';
import { parseFieldText } from './fieldText';

/** The values that the draft will have when its valid pending text is applied. */
export interface FormPreview {
  values: FieldValues;
  range: TimeRange;
  /** The visible fields whose pending text is valid. */
  typedFieldIds: readonly FieldId[];
  textErrors: FormErrors;
  /** The command for a pending duration, pace or average speed. */
  resizeCommand: ResizeCommand | null;
}

function getTypedActiveMs(
  fieldId: FieldId,
  value: number | null,
  distanceM: number | null,
): number {
  if (!value) return 0;
  const durationSec = fieldId === 'duration' ? value : (distanceM ?? 0) / value;
  return Math.round(durationSec * millisecondsInSecond);
}

function validateTypedDuration(fieldId: FieldId, activeMs: number): FormErrorCode | null {
  if (activeMs > MAX_DURATION_MS) return 'tooLong';
  if (activeMs >= millisecondsInSecond) return null;
  if (fieldId === 'duration') return 'noDuration';
  return activeMs === 0 ? 'zeroSpeed' : 'tooShort';
}

/** Runs on every keystroke, so it walks no samples. */
export function previewForm(
  { history, pendingTexts, pendingEndMs }: DraftForm,
  { capabilities, format }: FormContext,
): FormPreview {
  const { draft } = history;
  const { activityType, startMs, endMs } = draft.content;
  const values: FieldValues = { ...getCurrentValues(history) };
  const typedFieldIds: FieldId[] = [];
  const textErrors: FormErrors = {};
  let resizeCommand: ResizeCommand | null = null;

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
      resizeCommand =
        fieldId === 'duration'
          ? { type: 'duration', activeMs, mode: 'keep' }
          : { type: 'pace', speed: value ?? 0, mode: 'fit' };
    }
  }

  const pace = values.distance && values.duration ? values.distance / values.duration : null;
  return {
    values: { ...values, pace, 'speed.avg': pace ?? values['speed.avg'] },
    range: resizeCommand
      ? getResizedRange(draft, resizeCommand)
      : { startMs, endMs: pendingEndMs ?? endMs },
    typedFieldIds,
    textErrors,
    resizeCommand,
  };
}
