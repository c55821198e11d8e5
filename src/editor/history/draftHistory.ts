import type { Task } from '@/utils/task';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftCommand } from '../commands/command';
import { createDraft } from '../draft/createDraft';
import type { DraftWorkout } from '../draft/draft';
import { createReplay, replayCommands, type Replay } from './replay';

/** Each checkpoint can hold a copy of the whole recording, so only the latest few are kept. */
const MAX_CHECKPOINT_COUNT = 3;
const MAX_VERSION_COUNT = 200;
/** About 100 MB of samples and points, in the files and workouts that commands refer to. */
const MAX_ATTACHED_ITEM_COUNT = 1_500_000;

/** The current draft, with every list of commands that Undo and Redo can return to. */
export interface DraftHistory extends Replay {
  base: Replay;
  /** True when `base` holds earlier commands, which can no longer be undone or replayed. */
  isBaseEdited: boolean;
  versions: readonly (readonly DraftCommand[])[];
  versionIndex: number;
  checkpoints: readonly Replay[];
}

export function createHistory(draft: DraftWorkout, capabilities: StoreCapabilities): DraftHistory {
  const base = createReplay(draft, capabilities);
  return { ...base, base, isBaseEdited: false, versions: [[]], versionIndex: 0, checkpoints: [] };
}

export function replayInHistory(
  { base, checkpoints }: DraftHistory,
  commands: readonly DraftCommand[],
  capabilities: StoreCapabilities,
): Task<Replay> {
  return replayCommands([base, ...checkpoints], commands, capabilities);
}

/** Makes the list at `versionIndex` the current one. Returns null if there is no such version. */
export function* selectVersion(
  history: DraftHistory,
  versionIndex: number,
  capabilities: StoreCapabilities,
): Task<DraftHistory | null> {
  if (!(versionIndex in history.versions)) return null;
  const replay = yield* replayInHistory(history, history.versions[versionIndex], capabilities);
  const checkpoints = [...history.checkpoints, replay].slice(-MAX_CHECKPOINT_COUNT);
  return { ...history, ...replay, versionIndex, checkpoints };
}

function countAttachedItems(command: DraftCommand): number {
  const countItems = ({ route, series }: Pick<WorkoutContent, 'route' | 'series'>): number =>
    Object.values(series).reduce((count, { samples }) => count + samples.length, route.length);
  if ('track' in command) return countItems(command.track);
  if ('record' in command) return countItems(command.record.content);
  if ('waypoints' in command) return command.waypoints.length;
  return 'route' in command ? command.route.length : 0;
}

/** Past the memory limit, the last command is the only one that can still be undone. */
function* limitMemory(
  history: DraftHistory,
  capabilities: StoreCapabilities,
): Task<DraftHistory | null> {
  const { commands, versions } = history;
  const earlierCommands = [...new Set(versions.flat())].filter(
    (command) => command !== commands.at(-1),
  );
  const itemCount = earlierCommands.reduce(
    (count, command) => count + countAttachedItems(command),
    0,
  );
  if (itemCount <= MAX_ATTACHED_ITEM_COUNT) return history;
  const { draft } = yield* replayInHistory(history, commands.slice(0, -1), capabilities);
  return yield* addVersion(
    { ...createHistory(draft, capabilities), isBaseEdited: true },
    commands.slice(-1),
    capabilities,
  );
}

/** Makes `commands` the current list, and ends Redo. Returns null if one of them newly fails. */
export function* addVersion(
  history: DraftHistory,
  commands: readonly DraftCommand[],
  capabilities: StoreCapabilities,
): Task<DraftHistory | null> {
  const versions = [...history.versions.slice(0, history.versionIndex + 1), commands].slice(
    -MAX_VERSION_COUNT,
  );
  const added = yield* selectVersion({ ...history, versions }, versions.length - 1, capabilities);
  return added && added.failedCount <= history.failedCount
    ? yield* limitMemory(added, capabilities)
    : null;
}

/** Replays the commands with `record` in place of an earlier read of the same workout. */
export function* replaceOriginal(
  history: DraftHistory,
  record: WorkoutRecord,
  capabilities: StoreCapabilities,
): Task<DraftHistory | null> {
  if (history.isBaseEdited) return null;
  const isReplaced = ({ summary }: WorkoutRecord): boolean => summary.id === record.summary.id;
  const base = history.base.draft.originals.some(isReplaced)
    ? createReplay(yield* createDraft(record, capabilities), capabilities)
    : history.base;
  const versions = history.versions.map((commands) =>
    commands.map((command) =>
      'record' in command && isReplaced(command.record) ? { ...command, record } : command,
    ),
  );
  return yield* selectVersion(
    { ...history, base, versions, checkpoints: [] },
    history.versionIndex,
    capabilities,
  );
}
