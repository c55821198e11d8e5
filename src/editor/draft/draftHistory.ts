import type { Task } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindTransferable } from '@/workout/store/metricAvailability';
import { createDraft } from './createDraft';
import type { DraftEdit, DraftHistory, DraftWorkout, LoggedEdit, ResizeEdit } from './draft';
import { reduceDraft } from './reduceDraft';
import type { RepairResult } from './repair';
import { applyRepairResult, applyRouteChange } from './replaceContent';
import type { RouteChange } from './routeEdit';

export function createHistory(draft: DraftWorkout): DraftHistory {
  return { baseline: draft, checkpoint: draft, log: [], draft, lastAction: null };
}

function isActivityEntry({ edit }: LoggedEdit): boolean {
  return edit.type === 'activity';
}

function* appendEdit(
  history: DraftHistory,
  edit: DraftEdit,
  capabilities: StoreCapabilities,
): Task<DraftHistory | null> {
  const draft = yield* reduceDraft(history.draft, edit, capabilities);
  if (draft === history.draft) return history;
  const { activityType } = history.draft.content;
  return draft && { ...history, draft, log: [...history.log, { edit, activityType }] };
}

/** Rebuilds the draft from the checkpoint and `log`. An edit that no longer applies is omitted. */
function* replayEdits(
  history: DraftHistory,
  log: readonly LoggedEdit[],
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  let replayed: DraftHistory = { ...history, log: [], draft: history.checkpoint };
  for (const { edit, activityType } of log) {
    const currentType = replayed.draft.content.activityType;
    const isApplicable =
      !('kind' in edit) || isKindTransferable(edit.kind, activityType, currentType, capabilities);
    if (isApplicable) replayed = (yield* appendEdit(replayed, edit, capabilities)) ?? replayed;
  }
  return replayed;
}

/** Returns `history` as if the edits that match `isRemoved` had never been made. */
export function* removeEdits(
  history: DraftHistory,
  isRemoved: (edit: DraftEdit) => boolean,
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  const log = history.log.filter(({ edit }) => !isRemoved(edit));
  return log.length === history.log.length
    ? history
    : yield* replayEdits(history, log, capabilities);
}

/**
 * Removes the last edit if `edit` corrects it. The mistyped value may have cut or compressed the
 * recording, which a second resize would not undo.
 */
export function* removeCorrectedResize(
  history: DraftHistory,
  edit: ResizeEdit,
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  const lastEdit = history.log.at(-1)?.edit;
  const isCorrected = (earlier: DraftEdit): boolean =>
    earlier === lastEdit && earlier.type === edit.type;
  return yield* removeEdits(history, isCorrected, capabilities);
}

/** Applies `edit`. Returns null if a recording cannot be rescaled as it requires. */
export function* recordEdit(
  history: DraftHistory,
  edit: DraftEdit,
  capabilities: StoreCapabilities,
): Task<DraftHistory | null> {
  // A second activity edit replaces the first, so that only the final type drops values.
  if (edit.type === 'activity' && history.log.some(isActivityEntry)) {
    const log = history.log.map((entry) => (isActivityEntry(entry) ? { ...entry, edit } : entry));
    return yield* replayEdits(history, log, capabilities);
  }
  // Clearing a total removes its samples. A total typed after that gets them back.
  const isSuperseded = (earlier: DraftEdit): boolean =>
    edit.type === 'total' &&
    earlier.type === 'total' &&
    earlier.kind === edit.kind &&
    !earlier.total;
  return yield* appendEdit(
    yield* removeEdits(history, isSuperseded, capabilities),
    edit,
    capabilities,
  );
}

export function* recordRouteChange(
  history: DraftHistory,
  change: RouteChange,
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  const draft = yield* applyRouteChange(history.draft, change, capabilities);
  const type = change.routeOrigin === 'none' ? 'removeRoute' : 'import';
  return {
    ...createHistory(draft),
    baseline: history.baseline,
    lastAction: { type, previousHistory: history },
  };
}

export function* recordRepair(
  history: DraftHistory,
  result: RepairResult,
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  const draft = yield* applyRepairResult(history.draft, result, capabilities);
  return { ...createHistory(draft), lastAction: { type: result.tool, previousHistory: history } };
}

/** False after a repair or a route change, which cannot be repeated on other content. */
export function isHistoryReplayable({ lastAction }: DraftHistory): boolean {
  return lastAction === null;
}

/** Repeats the edits on `record`, a newer read of the original, if `history` is replayable. */
export function* rebaseHistory(
  history: DraftHistory,
  record: WorkoutRecord,
  capabilities: StoreCapabilities,
): Task<DraftHistory> {
  if (!isHistoryReplayable(history)) return history;
  return yield* replayEdits(
    createHistory(yield* createDraft(record, capabilities)),
    history.log,
    capabilities,
  );
}
