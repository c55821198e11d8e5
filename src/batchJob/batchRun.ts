import type { SaveErrorCode } from '@/saveJob/saveJob';
import type { BatchItem } from './batchItem';
import type { BatchServices, ItemLoader } from './batchServices';
import type { ImportItem } from './import/importItem';
import { BatchItemError, type ItemOutcome, type ItemProblem } from './itemOutcome';

export interface QueuedItem {
  index: number;
  item: BatchItem;
}

/** A batch from a start or a resume until it next pauses or ends. */
export interface BatchRun {
  services: BatchServices;
  batchId: string;
  importLoader: ItemLoader<ImportItem>;
  /** True once the athlete has chosen to go on without the access that some items need. */
  skipsDeniedItems: boolean;
  isCanceled(): boolean;
  recordOutcome(itemIndex: number, outcome: ItemOutcome): Promise<void>;
}

const OBSTACLE_CODES: readonly SaveErrorCode[] = [
  'quotaExceeded',
  'locked',
  'unavailable',
  'storageFailed',
];

export function isAccessProblem(problem: ItemProblem): boolean {
  return problem.type === 'save' && problem.errorCode === 'accessDenied';
}

/** True for a problem that later items would have too, so that the batch waits instead. */
function isObstacle({ skipsDeniedItems }: BatchRun, problem: ItemProblem): boolean {
  if (isAccessProblem(problem)) return !skipsDeniedItems;
  return problem.type === 'save' && OBSTACLE_CODES.includes(problem.errorCode);
}

/** Throws if `outcome` is a failure with an obstacle, which leaves its item without an outcome. */
export function assertNoObstacle(run: BatchRun, outcome: ItemOutcome): void {
  if (outcome.state === 'failed' && isObstacle(run, outcome.problem)) {
    throw new BatchItemError(outcome.problem);
  }
}

export function finishItem(run: BatchRun, itemIndex: number, outcome: ItemOutcome): Promise<void> {
  assertNoObstacle(run, outcome);
  return run.recordOutcome(itemIndex, outcome);
}
