import type { BatchItem } from './batchItem';
import type { BatchServices, ItemLoader } from './batchServices';
import type { ImportItem } from './import/importItem';
import { BatchItemError, hasErrorCode, type ItemOutcome, type ItemProblem } from './itemOutcome';

export interface QueuedItem {
  index: number;
  item: BatchItem;
}

/** What the athlete has answered. It lasts until the app closes. */
export interface BatchChoices {
  /** An item that lacks access fails, instead of making the batch wait. */
  skipsDeniedItems?: boolean;
  /** Consent is requested for each route that needs it. */
  requestsRoutes?: boolean;
}

/** A batch from a start or a resume until it next pauses or ends. */
export interface BatchRun {
  services: BatchServices;
  batchId: string;
  importLoader: ItemLoader<ImportItem>;
  choices: BatchChoices;
  /** The store would hide a new workout that starts earlier. */
  readableFromMs: number;
  isCanceled(): boolean;
  recordOutcome(itemIndex: number, outcome: ItemOutcome): Promise<void>;
}

/** True for a blocker that ends without the athlete's help. */
export function isTemporaryBlocker(problem: ItemProblem): boolean {
  return hasErrorCode(problem, ['quotaExceeded', 'locked', 'unavailable']);
}

export function isAccessProblem(problem: ItemProblem): boolean {
  return problem.type === 'beforeHistory' || hasErrorCode(problem, ['accessDenied']);
}

/** True for a problem that later items would have too, so that the batch waits instead. */
function isBlocker({ choices }: BatchRun, problem: ItemProblem): boolean {
  if (isAccessProblem(problem)) return !choices.skipsDeniedItems;
  return isTemporaryBlocker(problem) || hasErrorCode(problem, ['storageFailed']);
}

/** Throws if `outcome` is a failure with a blocker, which leaves its item without an outcome. */
export function assertNoBlocker(run: BatchRun, outcome: ItemOutcome): void {
  if (outcome.state === 'failed' && isBlocker(run, outcome.problem)) {
    throw new BatchItemError(outcome.problem);
  }
}

export function finishItem(run: BatchRun, itemIndex: number, outcome: ItemOutcome): Promise<void> {
  assertNoBlocker(run, outcome);
  return run.recordOutcome(itemIndex, outcome);
}
