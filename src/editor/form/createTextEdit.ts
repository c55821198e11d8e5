import type { SeriesMetricKind, SummaryStats } from '@/workout/model/metric';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { EditorField, FieldCommand } from '../commands/command';
import type { DraftForm, FieldId, FieldTexts, FormContext } from './draftForm';
import { getDurationFieldIds, getFieldKind, STAT_NAMES } from './fields';
import { findResetField } from './findResetField';
import { previewForm, type FormPreview } from './previewForm';
import { validateStats } from './validateStats';

export interface TextEdit {
  command: FieldCommand;
  /** The pending text that `command` applies. */
  texts: FieldTexts;
  /** If set, this is reset and `command` is not applied. */
  resetField: EditorField | null;
}

/** An average and a maximum constrain each other, so they are applied together or not at all. */
function createStatsEdit(
  kind: SeriesMetricKind,
  form: DraftForm,
  preview: FormPreview,
): Omit<TextEdit, 'resetField'> | null {
  const { values, typedFieldIds, textErrors } = preview;
  const errors = { ...textErrors, ...validateStats(kind, form, preview) };
  const stats: Partial<SummaryStats> = {};
  const texts: FieldTexts = {};
  for (const statName of STAT_NAMES) {
    const fieldId = `${kind}.${statName}` as const;
    if (errors[fieldId]) return null;
    if (!typedFieldIds.includes(fieldId) || getDurationFieldIds(values).includes(fieldId)) continue;
    stats[statName] = values[fieldId];
    texts[fieldId] = form.pendingTexts[fieldId];
  }
  const { activityType } = form.history.draft.content;
  return { command: { type: 'stats', kind, stats, activityType }, texts };
}

/** Returns the edit for the pending text of a field, or null if it has none that is valid. */
export function createTextEdit(
  fieldId: FieldId,
  form: DraftForm,
  context: FormContext,
): TextEdit | null {
  const preview = previewForm(form, context);
  const { values, typedFieldIds, resizeCommand } = preview;
  if (!typedFieldIds.includes(fieldId)) return null;
  const texts = { [fieldId]: form.pendingTexts[fieldId] };
  const resetField = findResetField(fieldId, values, form, context);

  if (fieldId === 'duration' || getDurationFieldIds(values).includes(fieldId)) {
    return resizeCommand && { command: resizeCommand, texts, resetField };
  }
  const kind = getFieldKind(fieldId);
  if (!isSeriesKind(kind)) {
    const { activityType } = form.history.draft.content;
    return {
      command: { type: 'total', kind, total: values[kind], activityType },
      texts,
      resetField,
    };
  }
  const statsEdit = createStatsEdit(kind, form, preview);
  return statsEdit && { ...statsEdit, resetField };
}
