import { isSeriesKind } from '@/workout/model/workoutParts';
import type { EditorField } from '../commands/command';
import { getFieldReset } from '../history/resetField';
import type { DraftForm, FieldId, FieldValues, FormContext } from './draftForm';
import { getDurationFieldIds, getEditorField, getStatFieldIds } from './fields';
import { formatFieldValue, getAppliedText, parseFieldText } from './fieldText';

/**
 * Returns the field to reset if the text of `fieldId` is the rounded value that it had before.
 * A reset restores the exact value and its samples, which a command for the rounded one would not.
 */
export function findResetField(
  fieldId: FieldId,
  values: FieldValues,
  form: DraftForm,
  { format }: FormContext,
): EditorField | null {
  const isDurationField = getDurationFieldIds(values).includes(fieldId);
  const field = isDurationField ? 'duration' : getEditorField(fieldId);
  const { isAvailable, previousValues } = getFieldReset(form.history, field) ?? {};
  if (!isAvailable || !previousValues || form.history.draft.originals.length === 0) return null;
  // A reset of a file's times would move the start too.
  if (isDurationField && form.history.commands.some(({ type }) => type === 'import')) return null;
  if (isDurationField && fieldId !== 'duration' && values.distance !== previousValues.distance)
    return null;

  const { activityType } = form.history.draft.content;
  const hasPreviousText = (id: FieldId): boolean => {
    const text = form.pendingTexts[id] ?? getAppliedText(id, values[id], form, format);
    const previousText = formatFieldValue(id, previousValues[id], activityType, format);
    const { value, error } = parseFieldText(id, previousText, activityType, format);
    return error === null && value === parseFieldText(id, text, activityType, format).value;
  };
  return (isSeriesKind(field) ? getStatFieldIds(field) : [fieldId]).every(hasPreviousText)
    ? field
    : null;
}
