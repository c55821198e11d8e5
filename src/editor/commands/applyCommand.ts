import type { Task } from '@/utils/task';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from '../draft/draft';
import { computeRecordedStats } from '../draft/recordedStats';
import { applyFieldCommand } from './applyFieldCommand';
import { applyToolCommand } from './applyToolCommand';
import { isFieldCommand, type DraftCommand } from './command';

/** Returns `draft` after `command`, or null if `command` cannot be applied to it. */
export function* applyCommand(
  draft: DraftWorkout,
  command: DraftCommand,
  capabilities: StoreCapabilities,
): Task<DraftWorkout | null> {
  const edited = yield* isFieldCommand(command)
    ? applyFieldCommand(draft, command, capabilities)
    : applyToolCommand(draft, command, capabilities);
  return edited && { ...edited, recordedStats: yield* computeRecordedStats(edited.content, draft) };
}
