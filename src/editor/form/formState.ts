import { setEntry } from '@/utils/setEntry';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { EditorField } from '../commands/command';
import type { DraftWorkout } from '../draft/draft';
import { createHistory, type DraftHistory } from '../history/draftHistory';
import { getCurrentValues } from '../history/replay';
import type { DraftForm, FieldId, FormContext } from './draftForm';
import {
  FIELD_IDS,
  getDurationFieldIds,
  getEditorField,
  getFieldUnitLabel,
  isFieldVisible,
} from './fields';
import { getAppliedText } from './fieldText';
import { previewForm } from './previewForm';

export function createForm(draft: DraftWorkout, capabilities: StoreCapabilities): DraftForm {
  return {
    history: createHistory(draft, capabilities),
    pendingTexts: {},
    pendingEndMs: null,
    appliedTexts: {},
  };
}

export function hasPendingInput({ pendingTexts, pendingEndMs }: DraftForm): boolean {
  return Object.keys(pendingTexts).length > 0 || pendingEndMs !== null;
}

export function hasUnsavedChanges(form: DraftForm): boolean {
  return hasPendingInput(form) || form.history.commands.length > 0 || form.history.isBaseEdited;
}

export function clearPendingTexts(form: DraftForm, fieldIds: readonly FieldId[]): DraftForm {
  const pendingTexts = { ...form.pendingTexts };
  for (const fieldId of fieldIds) delete pendingTexts[fieldId];
  return {
    ...form,
    pendingTexts,
    pendingEndMs: fieldIds.includes('duration') ? null : form.pendingEndMs,
  };
}

function clearTexts(form: DraftForm, fieldIds: readonly FieldId[]): DraftForm {
  const appliedTexts = { ...form.appliedTexts };
  for (const fieldId of fieldIds) delete appliedTexts[fieldId];
  return { ...clearPendingTexts(form, fieldIds), appliedTexts };
}

/** Removes all text that was typed in the inputs of `field`. */
export function clearFieldTexts(form: DraftForm, field: EditorField): DraftForm {
  return clearTexts(
    form,
    FIELD_IDS.filter((fieldId) => getEditorField(fieldId) === field),
  );
}

/** Stores a keystroke. Text that the field already shows is no change, so its value stays exact. */
export function setPendingText(
  form: DraftForm,
  fieldId: FieldId,
  text: string,
  context: FormContext,
): DraftForm {
  const durationFieldIds = getDurationFieldIds(previewForm(form, context).values);
  const replacedIds = durationFieldIds.includes(fieldId) ? durationFieldIds : [fieldId];
  const cleared = clearPendingTexts(form, replacedIds);
  const { values } = previewForm(cleared, context);
  if (text === getAppliedText(fieldId, values[fieldId], form, context.format)) return cleared;
  return { ...cleared, pendingTexts: setEntry(cleared.pendingTexts, fieldId, text) };
}

/** Sets the `history` that `texts` produced. Text that was typed in the meantime stays pending. */
export function markTextsApplied(
  form: DraftForm,
  history: DraftHistory,
  texts: DraftForm['pendingTexts'],
): DraftForm {
  const values = getCurrentValues(history);
  const pendingTexts = { ...form.pendingTexts };
  const appliedTexts = { ...form.appliedTexts };
  for (const fieldId of FIELD_IDS) {
    const text = texts[fieldId];
    if (text === undefined) continue;
    appliedTexts[fieldId] = { text: text.trim(), value: values[fieldId] };
    if (pendingTexts[fieldId] === text) delete pendingTexts[fieldId];
  }
  return { ...form, history, pendingTexts, appliedTexts };
}

/** Sets a `history` that no text produced, and removes the text of the fields that it changes. */
export function replaceHistory(
  form: DraftForm,
  history: DraftHistory,
  { capabilities, format: { units } }: FormContext,
): DraftForm {
  const previousValues = getCurrentValues(form.history);
  const values = getCurrentValues(history);
  const previousType = form.history.draft.content.activityType;
  const { activityType } = history.draft.content;
  const changedIds = FIELD_IDS.filter(
    (id) =>
      values[id] !== previousValues[id] ||
      getFieldUnitLabel(id, activityType, units) !== getFieldUnitLabel(id, previousType, units) ||
      !isFieldVisible(id, values, activityType, capabilities),
  );
  const isEndMoved = history.draft.content.endMs !== form.history.draft.content.endMs;
  const pendingEndMs = isEndMoved ? null : form.pendingEndMs;
  return clearTexts({ ...form, history, pendingEndMs }, changedIds);
}
