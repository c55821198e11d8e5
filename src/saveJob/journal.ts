import { z } from 'zod';
import type { KeyValueStorage } from '@/types/services';
import { parseStoredJson } from '@/utils/storedJson';
import { createErrorHandler } from './SaveJobError';
import { WORKOUT_REF_SCHEMA } from './workoutRef';

const JOURNAL_KEY = 'lapwright.journal';

const ENTRY_SCHEMA = z.object({
  jobId: z.string().min(1),
  action: z.enum(['save', 'delete', 'restore']),
  /** Recovery undoes `writing` and completes `removing`. A `finished` entry is a restore point. */
  step: z.enum(['writing', 'removing', 'finished']),
  updatedAtMs: z.number(),
  outputs: z.array(WORKOUT_REF_SCHEMA),
  /** In the order of the job's snapshots. */
  originals: z.array(WORKOUT_REF_SCHEMA),
  /** The store ids of the originals that the job deletes. */
  removalIds: z.array(z.string().min(1)),
  /** For a restore: the job that it undoes, and the key that each output had before. */
  restoration: z.object({ jobId: z.string(), previousKeys: z.array(z.string()) }).optional(),
});

const JOURNAL_SCHEMA = z.object({
  version: z.literal(1),
  entries: z.array(ENTRY_SCHEMA.nullable().catch(null)),
});

export type JournalEntry = z.infer<typeof ENTRY_SCHEMA>;

/** Resolves the undamaged entries, oldest first. Rejects when `storage` cannot be read. */
export async function readJournal(storage: KeyValueStorage): Promise<JournalEntry[]> {
  const text = await storage
    .getItem(JOURNAL_KEY)
    .catch(createErrorHandler('storageFailed', `Reading ${JOURNAL_KEY} failed`));
  const entries = parseStoredJson(text, JOURNAL_SCHEMA)?.entries ?? [];
  return entries.filter((entry) => entry !== null);
}

/** Applies `updateEntries` in one atomic write. The caller must hold the job lock. */
export async function updateJournal(
  storage: KeyValueStorage,
  updateEntries: (entries: JournalEntry[]) => JournalEntry[],
): Promise<void> {
  const entries = updateEntries(await readJournal(storage));
  await storage
    .setItem(JOURNAL_KEY, JSON.stringify({ version: 1, entries }))
    .catch(createErrorHandler('storageFailed', `Writing ${JOURNAL_KEY} failed`));
}

export function omitJob(entries: readonly JournalEntry[], jobId: string): JournalEntry[] {
  return entries.filter((entry) => entry.jobId !== jobId);
}

/** Adds `entry`, or replaces the entry that has its `jobId`. */
export function writeJournalEntry(storage: KeyValueStorage, entry: JournalEntry): Promise<void> {
  return updateJournal(storage, (entries) => [...omitJob(entries, entry.jobId), entry]);
}
