import { z } from 'zod';
import type { KeyValueStorage } from '@/types/services';
import { parseStoredJson } from '@/utils/storedJson';
import type { Suggestion } from './suggestion';

const DISMISSALS_KEY = 'lapwright.dismissedSuggestions';

const STORED_DISMISSALS_SCHEMA = z.object({ version: z.literal(1), keys: z.array(z.string()) });

/** Names workouts by start time, because every edit gives a workout a new id. */
export function getDismissalKey({ kind, workouts }: Suggestion): string {
  // Both kinds ask for a trim, so one dismissal answers both.
  const topic = kind === 'unusualPace' || kind === 'idleEdges' ? 'trim' : kind;
  return [topic, ...workouts.map(({ startMs }) => startMs)].join(':');
}

/** Resolves no keys when the stored value is absent or damaged. */
export async function readDismissalKeys(storage: KeyValueStorage): Promise<string[]> {
  const text = await storage.getItem(DISMISSALS_KEY);
  return parseStoredJson(text, STORED_DISMISSALS_SCHEMA)?.keys ?? [];
}

/** Adds to the stored keys, so a read that failed at launch cannot erase them. */
export async function addDismissalKeys(
  storage: KeyValueStorage,
  addedKeys: Iterable<string>,
): Promise<void> {
  const keys = new Set([...(await readDismissalKeys(storage)), ...addedKeys]);
  await storage.setItem(DISMISSALS_KEY, JSON.stringify({ version: 1, keys: [...keys] }));
}
