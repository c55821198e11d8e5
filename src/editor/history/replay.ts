import type { Task } from '@/utils/task';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { applyCommand } from '../commands/applyCommand';
import type { DraftCommand } from '../commands/command';
import type { DraftWorkout } from '../draft/draft';
import { getDraftValues, type DraftValues } from '../draft/draftValues';

/** The result of applying `commands` to the draft that the editor opened. */
export interface Replay {
  commands: readonly DraftCommand[];
  draft: DraftWorkout;
  /** The values before each command, and after the last. */
  values: readonly DraftValues[];
  /** The number of commands that could not be applied, and so had no effect. */
  failedCount: number;
}

export function createReplay(draft: DraftWorkout, capabilities: StoreCapabilities): Replay {
  return { commands: [], draft, values: [getDraftValues(draft, capabilities)], failedCount: 0 };
}

export function getCurrentValues({ values }: Replay): DraftValues {
  return values[values.length - 1];
}

/** Continues from the checkpoint with the longest prefix of `commands`. One must have no commands. */
export function* replayCommands(
  checkpoints: readonly Replay[],
  commands: readonly DraftCommand[],
  capabilities: StoreCapabilities,
): Task<Replay> {
  const start = checkpoints
    .filter((checkpoint) =>
      checkpoint.commands.every((command, index) => command === commands[index]),
    )
    .reduce((first, second) => (second.commands.length > first.commands.length ? second : first));
  let { draft, failedCount } = start;
  const values = [...start.values];
  for (const command of commands.slice(start.commands.length)) {
    const edited = yield* applyCommand(draft, command, capabilities);
    if (edited) draft = edited;
    else failedCount += 1;
    values.push(getDraftValues(draft, capabilities));
  }
  return { commands, draft, values, failedCount };
}
