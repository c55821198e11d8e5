import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { isSeriesKind } from '@/workout/model/workoutParts';
import {
  getCommandField,
  isFieldCommand,
  type DraftCommand,
  type EditorField,
} from '../commands/command';
import type { DraftValues } from '../draft/draftValues';
import type { ImportKey } from '../trackImport/trackContent';
import type { Replay } from './replay';

const IMPORT_KEYS_BY_FIELD: Partial<Record<EditorField, ImportKey>> = {
  activity: 'activityType',
  start: 'times',
  duration: 'times',
};

/** Returns `command` without what it sets of `field`, or null if that is all of it. */
function omitField(command: DraftCommand, field: EditorField): DraftCommand | null {
  if (command.type === 'altitudes' && field === 'elevation') return null;
  if (command.type !== 'import') return getCommandField(command) === field ? null : command;
  const acceptedKeys = command.acceptedKeys.filter(
    (key) => key !== (IMPORT_KEYS_BY_FIELD[field] ?? field),
  );
  return acceptedKeys.length < command.acceptedKeys.length ? { ...command, acceptedKeys } : command;
}

export function listCommandsWithout(
  commands: readonly DraftCommand[],
  field: EditorField,
): DraftCommand[] {
  return commands.flatMap((command) => omitField(command, field) ?? []);
}

/** True when `command` was made for the value that `field` had, and means nothing with another. */
function dependsOnField(command: DraftCommand, field: EditorField): boolean {
  if (isFieldCommand(command)) return false;
  if (command.type === 'combine') return ['activity', 'start', 'duration'].includes(field);
  if (field === 'duration') return 'elapsedMs' in command || 'record' in command;
  if (field === 'activity') return command.type === 'split' || command.type === 'join';
  return field === 'start' && 'record' in command;
}

function cutsOrAddsSamples(command: DraftCommand): boolean {
  if (command.type === 'import') return !command.isRecordingKept;
  if (isFieldCommand(command)) return 'mode' in command && command.mode === 'cut';
  return command.type !== 'removeRoute';
}

function listValueKeys(field: EditorField): (keyof DraftValues)[] {
  if (field === 'activity') return ['activityType'];
  if (field === 'start') return ['startMs'];
  if (field === 'duration') return ['duration', 'elapsedMs'];
  return isSeriesKind(field) ? [`${field}.avg`, `${field}.max`] : [field];
}

export interface FieldReset {
  /** False when a later command cannot be replayed without the field's. Undo then is the way back. */
  isAvailable: boolean;
  /** Holds the values that a reset gives the field. Null when a later command changes them too. */
  previousValues: DraftValues | null;
}

/** Tells what a reset of `field` would do, without replaying. Null if no command has changed it. */
export function getFieldReset({ commands, values }: Replay, field: EditorField): FieldReset | null {
  const isChanged = (index: number, changedField: EditorField): boolean =>
    listValueKeys(changedField).some((key) => values[index][key] !== values[index + 1][key]);
  const indexes = commands.map((_, index) => index);
  const ownIndexes = indexes.filter(
    (index) => omitField(commands[index], field) !== commands[index],
  );
  if (!ownIndexes.some((index) => isChanged(index, field))) return null;

  const laterIndexes = indexes.filter(
    (index) => index > ownIndexes[0] && !ownIndexes.includes(index),
  );
  const laterCommands = laterIndexes.map((index) => commands[index]);
  const isPaceAffected = field === 'distance' && laterCommands.some(({ type }) => type === 'pace');
  const isDurationAffected =
    isPaceAffected || ownIndexes.some((index) => isChanged(index, 'duration'));
  const previousValues = values[ownIndexes[0]];
  const isBlocked =
    (isPaceAffected && !previousValues.distance) ||
    laterCommands.some(
      (command) =>
        dependsOnField(command, field) ||
        (isDurationAffected && dependsOnField(command, 'duration')),
    );
  const isResultUnknown =
    laterIndexes.some((index) => isChanged(index, field)) ||
    (field in METRIC_DEFINITIONS && commands.slice(ownIndexes[0]).some(cutsOrAddsSamples));
  return { isAvailable: !isBlocked, previousValues: isResultUnknown ? null : previousValues };
}
