import type { DraftCommand } from '@/editor/commands/command';
import { createDraft } from '@/editor/draft/createDraft';
import { createForm } from '@/editor/form/formState';
import { previewForm } from '@/editor/form/previewForm';
import { findFirstInvalidField, validateDraft } from '@/editor/form/validateDraft';
import { addVersion } from '@/editor/history/draftHistory';
import { assertReadable } from '@/saveJob/readOriginals';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import { SaveJobError } from '@/saveJob/SaveJobError';
import { runTask } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { normalizeTimeZone } from '@/workout/store/normalizeForStore';
import type { WorkoutEdit } from './batchItem';
import type { BatchServices } from './batchServices';
import { BatchItemError } from './itemOutcome';
import type { WorkoutLabel } from './workoutLabel';

/** Returns the editor's commands for those fields of `edit` that would change `workout`. */
export function listEditCommands(
  workout: Pick<WorkoutLabel, 'activityType' | 'startMs' | 'timeZone'>,
  { activityType, offsetMs = 0, timeZone }: WorkoutEdit,
  capabilities: StoreCapabilities,
): DraftCommand[] {
  const commands: DraftCommand[] = [];
  if (activityType && activityType !== workout.activityType) {
    commands.push({ type: 'activity', activityType });
  }
  const startMs = workout.startMs + offsetMs;
  if (offsetMs !== 0) commands.push({ type: 'start', startMs });
  if (
    timeZone &&
    (offsetMs !== 0 || normalizeTimeZone({ startMs, timeZone }, capabilities) !== workout.timeZone)
  ) {
    commands.push({ type: 'timeZone', timeZone });
  }
  return commands;
}

/**
 * Applies and validates `edit` as the editor does. Resolves null when it changes nothing. Nobody
 * reviews this copy, so an original with an unreadable part is refused, whichever app owns it.
 */
export async function loadEdit(
  { healthStore: { capabilities }, locale, getNowMs, yieldControl }: BatchServices,
  original: WorkoutRecord,
  edit: WorkoutEdit,
): Promise<WorkoutChanges | null> {
  const commands = listEditCommands(original.content, edit, capabilities);
  if (commands.length === 0) return null;
  if (original.unreadableParts.route === 'consentRequired') {
    throw new SaveJobError('consentRequired', 'The route of the original needs consent');
  }
  assertReadable(original, WORKOUT_PARTS);

  const draft = await runTask(createDraft(original, capabilities), yieldControl);
  const initialForm = createForm(draft, capabilities);
  const history = await runTask(
    addVersion(initialForm.history, commands, capabilities),
    yieldControl,
  );
  if (!history) throw new Error(`commands (${commands.map(({ type }) => type)}) cannot be applied`);

  const form = { ...initialForm, history };
  const context = { capabilities, getNowMs, format: locale };
  const errors = validateDraft(form, previewForm(form, context), context);
  const fieldId = findFirstInvalidField(errors);
  const code = fieldId && (errors.end ?? errors[fieldId]);
  if (code) throw new BatchItemError({ type: 'invalidValue', fieldId, code });
  return { outputs: [history.draft.content], originals: [original] };
}
