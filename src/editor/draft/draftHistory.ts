import type { WorkoutRecord } from '@/workout/model/workout';
import { isKindTransferable } from '@/workout/store/metricAvailability';
import { createDraft } from './createDraft';
import type {
  DraftEdit,
  DraftHistory,
  DraftWorkout,
  EditContext,
  LoggedEdit,
  ResizeEdit,
} from './draft';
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

async function appendEdit(
  history: DraftHistory,
  edit: DraftEdit,
  context: EditContext,
): Promise<DraftHistory | null> {
  const draft = await reduceDraft(history.draft, edit, context);
  if (draft === history.draft) return history;
  const { activityType } = history.draft.content;
  return draft && { ...history, draft, log: [...history.log, { edit, activityType }] };
}

/** Rebuilds the draft from the checkpoint and `log`. An edit that no longer applies is omitted. */
async function replayEdits(
  history: DraftHistory,
  log: readonly LoggedEdit[],
  context: EditContext,
): Promise<DraftHistory> {
  let replayed: DraftHistory = { ...history, log: [], draft: history.checkpoint };
  for (const { edit, activityType } of log) {
    const currentType = replayed.draft.content.activityType;
    const isApplicable =
      !('kind' in edit) ||
      isKindTransferable(edit.kind, activityType, currentType, context.capabilities);
    if (isApplicable) replayed = (await appendEdit(replayed, edit, context)) ?? replayed;
  }
  return replayed;
}

/** Returns `history` as if the edits that match `isRemoved` had never been made. */
export async function removeEdits(
  history: DraftHistory,
  isRemoved: (edit: DraftEdit) => boolean,
  context: EditContext,
): Promise<DraftHistory> {
  const log = history.log.filter(({ edit }) => !isRemoved(edit));
  return log.length === history.log.length ? history : replayEdits(history, log, context);
}

/**
 * Removes the last edit if `edit` corrects it. The mistyped value may have cut or compressed the
 * recording, which a second resize would not undo.
 */
export function removeCorrectedResize(
  history: DraftHistory,
  edit: ResizeEdit,
  context: EditContext,
): Promise<DraftHistory> {
  const lastEdit = history.log.at(-1)?.edit;
  const isCorrected = (earlier: DraftEdit): boolean =>
    earlier === lastEdit && earlier.type === edit.type;
  return removeEdits(history, isCorrected, context);
}

/** Applies `edit`. Returns null if a recording cannot be rescaled as it requires. */
export async function recordEdit(
  history: DraftHistory,
  edit: DraftEdit,
  context: EditContext,
): Promise<DraftHistory | null> {
  // A second activity edit replaces the first, so that only the final type drops values.
  if (edit.type === 'activity' && history.log.some(isActivityEntry)) {
    const log = history.log.map((entry) => (isActivityEntry(entry) ? { ...entry, edit } : entry));
    return replayEdits(history, log, context);
  }
  // Clearing a total removes its samples. A total typed after that gets them back.
  const isSuperseded = (earlier: DraftEdit): boolean =>
    edit.type === 'total' &&
    earlier.type === 'total' &&
    earlier.kind === edit.kind &&
    !earlier.total;
  return appendEdit(await removeEdits(history, isSuperseded, context), edit, context);
}

export async function recordRouteChange(
  history: DraftHistory,
  change: RouteChange,
  context: EditContext,
): Promise<DraftHistory> {
  const draft = await applyRouteChange(history.draft, change, context);
  const type = change.routeOrigin === 'none' ? 'removeRoute' : 'import';
  return {
    ...createHistory(draft),
    baseline: history.baseline,
    lastAction: { type, previousHistory: history },
  };
}

export async function recordRepair(
  history: DraftHistory,
  result: RepairResult,
  context: EditContext,
): Promise<DraftHistory> {
  const draft = await applyRepairResult(history.draft, result, context);
  return { ...createHistory(draft), lastAction: { type: result.tool, previousHistory: history } };
}

/** False after a repair or a route change, which cannot be repeated on other content. */
export function isHistoryReplayable({ lastAction }: DraftHistory): boolean {
  return lastAction === null;
}

/** Repeats the edits on `record`, a newer read of the original, if `history` is replayable. */
export async function rebaseHistory(
  history: DraftHistory,
  record: WorkoutRecord,
  context: EditContext,
): Promise<DraftHistory> {
  if (!isHistoryReplayable(history)) return history;
  return replayEdits(createHistory(await createDraft(record, context)), history.log, context);
}
