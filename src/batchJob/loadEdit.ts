import type { DraftCommand } from '@/editor/commands/command';
import { createDraft } from '@/editor/draft/createDraft';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import { runTask } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { normalizeTimeZone } from '@/workout/store/normalizeForStore';
import { applyCommands, createFormContext } from './applyCommands';
import type { WorkoutEdit } from './batchItem';
import type { BatchServices } from './batchServices';
import { BatchItemError } from './itemOutcome';
import { assertFullyReadable } from './readItemRecord';
import { getEditedStartMs } from './workoutEdit';
import type { WorkoutLabel } from './workoutLabel';

/** Returns the editor's commands for those fields of `edit` that would change `workout`. */
export function listEditCommands(
  workout: Pick<WorkoutLabel, 'activityType' | 'startMs' | 'timeZone'>,
  edit: WorkoutEdit,
  capabilities: StoreCapabilities,
): DraftCommand[] {
  const { activityType, timeZone } = edit;
  const commands: DraftCommand[] = [];
  if (activityType && activityType !== workout.activityType) {
    commands.push({ type: 'activity', activityType });
  }
  const startMs = getEditedStartMs(workout, edit, capabilities);
  const isMoved = startMs !== workout.startMs;
  if (isMoved) commands.push({ type: 'start', startMs });
  if (
    timeZone &&
    (isMoved || normalizeTimeZone({ startMs, timeZone }, capabilities) !== workout.timeZone)
  ) {
    commands.push({ type: 'timeZone', timeZone });
  }
  return commands;
}

/** Applies and validates `edit` as the editor does. Resolves null when it changes nothing. */
export async function loadEdit(
  services: BatchServices,
  original: WorkoutRecord,
  edit: WorkoutEdit,
): Promise<WorkoutChanges | null> {
  const context = createFormContext(services);
  const commands = listEditCommands(original.content, edit, context.capabilities);
  if (commands.length === 0) return null;
  assertFullyReadable(original);

  const draft = await runTask(createDraft(original, context.capabilities), services.yieldControl);
  const result = await runTask(applyCommands(draft, commands, context), services.yieldControl);
  if (result.invalidValue) throw new BatchItemError(result.invalidValue);
  return { outputs: [result.content], originals: [original] };
}
