import { z } from 'zod';
import { JOB_ID_SCHEMA } from '@/saveJob/journal/journalEntry';
import type { BatchItem } from './batchItem';
import type { ItemOutcome, ItemProblem } from './itemOutcome';

export const BATCH_RECORD_SCHEMA = z.object({
  version: z.literal(1),
  /** Names the directory of the batch in `BatchFiles`. */
  batchId: JOB_ID_SCHEMA,
  itemCount: z.int(),
  status: z.enum(['active', 'paused', 'finished', 'stopped']),
});

export type BatchRecord = z.infer<typeof BATCH_RECORD_SCHEMA>;

export interface Batch extends BatchRecord {
  /** Of one kind, and oldest first. */
  items: readonly BatchItem[];
  /** For each item, or null until it has had its turn. */
  outcomes: readonly (ItemOutcome | null)[];
}

export interface BatchState extends Batch {
  /** Stays true after Pause or Stop until the items in progress have ended. */
  isRunning: boolean;
  /** What keeps an active batch from running. */
  obstacle: ItemProblem | null;
  /** Null until it can be estimated. */
  remainingMs: number | null;
}

export function hasEnded({ status }: BatchRecord): boolean {
  return status === 'finished' || status === 'stopped';
}

export function countOutcomes({ outcomes }: Batch, state?: ItemOutcome['state']): number {
  return outcomes.filter((outcome) => outcome && outcome.state === (state ?? outcome.state)).length;
}
