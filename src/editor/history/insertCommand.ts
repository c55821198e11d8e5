import type { ImportedTrack } from '@/formats/track';
import { getOverlapMs } from '@/utils/timeRanges';
import {
  getCommandField,
  isFieldCommand,
  type DraftCommand,
  type FieldCommand,
} from '../commands/command';
import type { Replay } from './replay';

/** Whatever follows a tool or a pace builds on the draft as it was then. */
function isBarrier(command: DraftCommand): boolean {
  return !isFieldCommand(command) || command.type === 'pace';
}

/** Returns the index of the earlier value of the same field that `command` replaces, or -1. */
function findReplacedIndex(commands: readonly DraftCommand[], command: FieldCommand): number {
  // A pace stretches the draft as it is, so it replaces only a pace directly before it.
  if (command.type === 'pace') return commands.at(-1)?.type === 'pace' ? commands.length - 1 : -1;
  for (let index = commands.length - 1; index >= 0 && !isBarrier(commands[index]); index -= 1) {
    if (getCommandField(commands[index]) === getCommandField(command)) return index;
  }
  return -1;
}

/** Returns the index of the first total that was typed since the last barrier, or else the end. */
function findFirstTotalIndex(commands: readonly DraftCommand[]): number {
  const barrierIndex = commands.map(isBarrier).lastIndexOf(true);
  const totalIndex = commands.findIndex(
    ({ type }, index) => type === 'total' && index > barrierIndex,
  );
  return totalIndex === -1 ? commands.length : totalIndex;
}

function insertFieldCommand(
  commands: readonly DraftCommand[],
  command: FieldCommand,
): DraftCommand[] {
  const replaced: DraftCommand | undefined = commands[findReplacedIndex(commands, command)];
  // An activity or a duration changes other fields, so values that were typed later must follow it.
  const isReplacedInPlace =
    replaced && ['activity', 'duration'].includes(getCommandField(command) ?? '');
  if (isReplacedInPlace) return commands.map((other) => (other === replaced ? command : other));
  if ((command.type === 'end' || command.type === 'duration') && command.mode === 'keep') {
    // A typed total also covers the time that a later end adds, whichever of the two is typed first.
    const index = findFirstTotalIndex(commands);
    return [...commands.slice(0, index), command, ...commands.slice(index)];
  }
  const merged =
    command.type === 'stats' && replaced?.type === 'stats'
      ? { ...replaced, ...command, stats: { ...replaced.stats, ...command.stats } }
      : command;
  return [...commands.filter((other) => other !== replaced), merged];
}

/** A recording and a course complement each other, and so do two recordings of one time. */
function isSameWorkoutFile(earlier: ImportedTrack, later: ImportedTrack): boolean {
  if (later.timing === 'absent') return earlier.timing !== 'absent';
  return earlier.timing === 'real' && getOverlapMs(earlier, later) > 0;
}

/**
 * Returns the commands that an import of `track` builds on. In a new workout, a file of another
 * time replaces the earlier files and the tools that were used on them; typed values stay.
 */
export function listCommandsBeforeImport(
  { commands, draft }: Replay,
  track: ImportedTrack,
): readonly DraftCommand[] {
  const isReplacing =
    draft.originals.length === 0 &&
    commands.some(
      (command) => command.type === 'import' && !isSameWorkoutFile(command.track, track),
    );
  if (!isReplacing) return commands;
  const hasTypedDistance = commands.some((command) => getCommandField(command) === 'distance');
  return commands.filter(
    (command) => isFieldCommand(command) && (command.type !== 'pace' || hasTypedDistance),
  );
}

/** Returns the list of commands with `command` in it. */
export function insertCommand(replay: Replay, command: DraftCommand): readonly DraftCommand[] {
  if (isFieldCommand(command)) return insertFieldCommand(replay.commands, command);
  return [
    ...(command.type === 'import'
      ? listCommandsBeforeImport(replay, command.track)
      : replay.commands),
    command,
  ];
}
