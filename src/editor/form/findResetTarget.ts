import { getAppliedText } from '@/presentation/editor/describeForm';
import { getActiveMs } from '@/workout/model/timeline';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { ResetTarget } from '../draft/draft';
import type { DraftForm, FieldId, FieldValues, FormContext } from './draftForm';
import { getDurationFieldIds, getFieldKind, getStatFieldIds } from './fields';
import { formatFieldValue, parseFieldText } from './fieldText';
import { getFieldValues } from './fieldValues';

/**
 * Returns the target to reset if the text of `fieldId` is the baseline's rounded value, or null.
 * A reset restores the exact value and its samples, which an edit to the rounded one would not.
 */
export function findResetTarget(
  fieldId: FieldId,
  values: FieldValues,
  form: DraftForm,
  { capabilities, format }: FormContext,
): ResetTarget | null {
  const { baseline, checkpoint, draft } = form.history;
  const { activityType } = draft.content;
  const baselineValues = getFieldValues(baseline, capabilities);
  const hasBaselineText = (id: FieldId): boolean => {
    const text = form.pendingTexts[id] ?? getAppliedText(id, values[id], form, format);
    const baselineText = formatFieldValue(id, baselineValues[id], activityType, format);
    const { value, error } = parseFieldText(id, baselineText, activityType, format);
    return error === null && value === parseFieldText(id, text, activityType, format).value;
  };
  if (!hasBaselineText(fieldId)) return null;

  if (fieldId === 'duration') {
    // If a file changed the duration, a reset would compress its recording without a prompt.
    return getActiveMs(checkpoint.content) === getActiveMs(baseline.content) ? 'duration' : null;
  }
  if (getDurationFieldIds(values).includes(fieldId)) {
    return values.distance === baselineValues.distance ? 'pace' : null;
  }
  const kind = getFieldKind(fieldId);
  if (!isSeriesKind(kind)) return kind;
  const isSameActivity = activityType === baseline.content.activityType;
  return isSameActivity && getStatFieldIds(kind).every(hasBaselineText) ? kind : null;
}
