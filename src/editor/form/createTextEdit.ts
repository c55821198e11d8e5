import type { SeriesMetricKind } from '@/workout/model/metric';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { DraftEdit, OptionalStats, ResetTarget } from '../draft/draft';
import type { DraftForm, FieldId, FieldTexts, FormContext } from './draftForm';
import { getDurationFieldIds, getFieldKind, STAT_NAMES } from './fields';
import { findResetTarget } from './findResetTarget';
import { previewForm, type FormPreview } from './previewForm';
import { validateStats } from './validateStats';

export interface TextEdit {
  edit: DraftEdit;
  /** The pending text that `edit` applies. */
  texts: FieldTexts;
  /** If set, this is reset and `edit` is not applied. */
  resetTarget: ResetTarget | null;
}

/** An average and a maximum constrain each other, so they are applied together or not at all. */
function createStatsEdit(
  kind: SeriesMetricKind,
  form: DraftForm,
  preview: FormPreview,
): Omit<TextEdit, 'resetTarget'> | null {
  const { values, typedFieldIds, textErrors } = preview;
  const errors = { ...textErrors, ...validateStats(kind, form, preview) };
  const stats: Partial<OptionalStats> = {};
  const texts: FieldTexts = {};
  for (const statName of STAT_NAMES) {
    const fieldId = `${kind}.${statName}` as const;
    if (errors[fieldId]) return null;
    if (!typedFieldIds.includes(fieldId) || getDurationFieldIds(values).includes(fieldId)) continue;
    stats[statName] = values[fieldId];
    texts[fieldId] = form.pendingTexts[fieldId];
  }
  return { edit: { type: 'stats', kind, stats }, texts };
}

/** Returns the edit for the pending text of a field, or null if it has none that is valid. */
export function createTextEdit(
  fieldId: FieldId,
  form: DraftForm,
  context: FormContext,
): TextEdit | null {
  const preview = previewForm(form, context);
  const { values, typedFieldIds, resizeEdit } = preview;
  if (!typedFieldIds.includes(fieldId)) return null;

  const texts = { [fieldId]: form.pendingTexts[fieldId] };
  const resetTarget = findResetTarget(fieldId, values, form, context);
  if (fieldId === 'duration' || getDurationFieldIds(values).includes(fieldId)) {
    return resizeEdit && { edit: resizeEdit, texts, resetTarget };
  }
  const kind = getFieldKind(fieldId);
  if (!isSeriesKind(kind)) {
    return { edit: { type: 'total', kind, total: values[kind] }, texts, resetTarget };
  }
  const statsEdit = createStatsEdit(kind, form, preview);
  return statsEdit && { ...statsEdit, resetTarget };
}
