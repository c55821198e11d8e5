import { z } from 'zod';
import { JOB_ID_SCHEMA } from '@/saveJob/journal/journalEntry';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import { isExportKind, type BatchItem } from './batchItem';
import type { ItemOutcome, ItemProblem } from './itemOutcome';

export const BATCH_RECORD_SCHEMA = z.object({
  version: z.literal(1),
  /** Names the directory of the batch in `BatchFiles`. */
  batchId: JOB_ID_SCHEMA,
  kind: z.enum(['import', 'edit', 'delete', 'export', 'backup', 'undo']),
  itemCount: z.int().nonnegative(),
  status: z.enum(['active', 'paused', 'finished', 'stopped']),
});

export type BatchRecord = z.infer<typeof BATCH_RECORD_SCHEMA>;

export interface Batch extends BatchRecord {
  /** Oldest first. Empty if they cannot be read any more. */
  items: readonly BatchItem[];
  /** For each item, or null until it has had its turn. */
  outcomes: readonly (ItemOutcome | null)[];
}

export interface BatchState extends Batch {
  /** Stays true after Pause or Stop until the items in progress have ended. */
  isRunning: boolean;
  /** What keeps an active batch from running. */
  blocker: ItemProblem | null;
  /** Null until it can be estimated. */
  remainingMs: number | null;
}

/** `items` must be of one kind, and not empty. */
export function* createBatch(batchId: string, items: readonly BatchItem[]): Task<Batch> {
  const sortedItems = [...items];
  // The list's order is newest first, and reversing it spares a sort, which cannot yield.
  if (items[0].workout.startMs > items[items.length - 1].workout.startMs) sortedItems.reverse();
  yield* ensureSorted(
    sortedItems,
    (first, second) => first.workout.startMs - second.workout.startMs,
  );
  return {
    version: 1,
    batchId,
    kind: items[0].kind,
    itemCount: items.length,
    status: 'active',
    items: sortedItems,
    outcomes: items.map(() => null),
  };
}

export function hasEnded({ status, isRunning }: BatchState): boolean {
  return !isRunning && (status === 'finished' || status === 'stopped');
}

/** Returns the items that failed, and those of an export that lack a part which could not be read. */
export function listRetryIndexes({ kind, outcomes }: Batch): number[] {
  return outcomes.flatMap((outcome, index) => {
    const isRetried =
      outcome?.state === 'failed' || (isExportKind(kind) && outcome?.missingParts?.length);
    return isRetried ? index : [];
  });
}

export function countOutcomes({ outcomes }: Batch, state?: ItemOutcome['state']): number {
  return outcomes.filter((outcome) => outcome && outcome.state === (state ?? outcome.state)).length;
}
