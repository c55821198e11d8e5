import type { DraftCommand } from '@/editor/commands/command';
import type { DraftWorkout } from '@/editor/draft/draft';
import type { FormContext } from '@/editor/form/draftForm';
import { createForm } from '@/editor/form/formState';
import { previewForm } from '@/editor/form/previewForm';
import { findFirstInvalidField, validateDraft } from '@/editor/form/validateDraft';
import { addVersion } from '@/editor/history/draftHistory';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import type { BatchServices } from './batchServices';
import type { ItemProblem } from './itemOutcome';

export interface EditResult {
  content: WorkoutContent;
  /** The first error that would block Save in the editor. */
  invalidValue: Extract<ItemProblem, { type: 'invalidValue' }> | null;
}

export function createFormContext({ healthStore, getNowMs, locale }: BatchServices): FormContext {
  return { capabilities: healthStore.capabilities, getNowMs, format: locale };
}

/** Applies and validates `commands` as the editor does. */
export function* applyCommands(
  draft: DraftWorkout,
  commands: readonly DraftCommand[],
  context: FormContext,
): Task<EditResult> {
  const initialForm = createForm(draft, context.capabilities);
  const history = yield* addVersion(initialForm.history, commands, context.capabilities);
  if (!history) throw new Error(`commands (${commands.map(({ type }) => type)}) cannot be applied`);

  const form = { ...initialForm, history };
  const errors = validateDraft(form, previewForm(form, context), context);
  const fieldId = findFirstInvalidField(errors);
  const code = fieldId && (errors.end ?? errors[fieldId]);
  return {
    content: history.draft.content,
    invalidValue: code ? { type: 'invalidValue', fieldId, code } : null,
  };
}
