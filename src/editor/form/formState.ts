import { getAppliedText } from '@/presentation/editor/describeForm';
import { setEntry } from '@/utils/setEntry';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftHistory, DraftWorkout, ResetTarget } from '../draft/draft';
import { createHistory } from '../draft/draftHistory';
import type { DraftForm, FieldId, FormContext } from './draftForm';
import {
  FIELD_IDS,
  getDurationFieldIds,
  getFieldUnitLabel,
  getStatFieldIds,
  isFieldVisible,
} from './fields';
import { getFieldValues } from './fieldValues';

export function createForm(draft: DraftWorkout): DraftForm {
  return {
    history: createHistory(draft),
    pendingTexts: {},
    pendingEndMs: null,
    appliedTexts: {},
    unscalableKinds: [],
  };
}

export function hasUnsavedChanges({ history, pendingTexts }: DraftForm): boolean {
  const hasPendingText = Object.keys(pendingTexts).length > 0;
  return hasPendingText || history.draft !== history.baseline || history.lastAction !== null;
}

export function clearPendingTexts(form: DraftForm, fieldIds: readonly FieldId[]): DraftForm {
  const pendingTexts = { ...form.pendingTexts };
  for (const fieldId of fieldIds) delete pendingTexts[fieldId];
  return {
    ...form,
    pendingTexts,
    pendingEndMs: fieldIds.includes('duration') ? null : form.pendingEndMs,
    unscalableKinds: form.unscalableKinds.filter(
      (kind) => !getStatFieldIds(kind).some((fieldId) => fieldIds.includes(fieldId)),
    ),
  };
}

function clearTexts(form: DraftForm, fieldIds: readonly FieldId[]): DraftForm {
  const appliedTexts = { ...form.appliedTexts };
  for (const fieldId of fieldIds) delete appliedTexts[fieldId];
  return { ...clearPendingTexts(form, fieldIds), appliedTexts };
}

/** Removes all text that was typed in the fields of `target`. */
export function clearTargetTexts(form: DraftForm, target: ResetTarget): DraftForm {
  const fieldIds = isSeriesKind(target)
    ? getStatFieldIds(target)
    : FIELD_IDS.filter((fieldId) => fieldId === target);
  return clearTexts(form, fieldIds);
}

/** Stores a keystroke. Text that the field already shows is no change, so its value stays exact. */
export function setPendingText(
  form: DraftForm,
  fieldId: FieldId,
  text: string,
  { capabilities, format }: FormContext,
): DraftForm {
  const values = getFieldValues(form.history.draft, capabilities);
  const durationFieldIds = getDurationFieldIds(values);
  const replacedIds = durationFieldIds.includes(fieldId) ? durationFieldIds : [fieldId];
  const cleared = clearPendingTexts(form, replacedIds);
  if (text === getAppliedText(fieldId, values[fieldId], form, format)) return cleared;
  return { ...cleared, pendingTexts: setEntry(cleared.pendingTexts, fieldId, text) };
}

/** Sets the `history` that `texts` produced. Text that was typed in the meantime stays pending. */
export function markTextsApplied(
  form: DraftForm,
  history: DraftHistory,
  texts: DraftForm['pendingTexts'],
  capabilities: StoreCapabilities,
): DraftForm {
  const values = getFieldValues(history.draft, capabilities);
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
  const previousValues = getFieldValues(form.history.draft, capabilities);
  const values = getFieldValues(history.draft, capabilities);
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
