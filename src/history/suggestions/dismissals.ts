import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import type { KeyValueStorage } from '@/types/services';
import type { TimeRange } from '@/types/time';
import { findFirstIndex } from '@/utils/binarySearch';
import { parseStoredJson } from '@/utils/storedJson';
import { getOverlapMs } from '@/utils/timeRanges';
import type { Dismissible } from './suggestion';

const DISMISSALS_KEY = 'lapwright.dismissedSuggestions';
const MIN_OVERLAP_FRACTION = 0.5;
/** Half of the longest workout. */
const MAX_START_SHIFT_MS = millisecondsInDay;
/** How much of its start a workout can lose and still be known by its former start alone. */
const MAX_TRIMMED_START_MS = 10 * millisecondsInMinute;

/** Names workouts by their times, because every edit gives a workout a new id. */
const DISMISSAL_SCHEMA = z.object({
  topic: z.string(),
  workouts: z.array(z.object({ startMs: z.number(), endMs: z.number().nullable() })),
});

export type Dismissal = z.infer<typeof DISMISSAL_SCHEMA>;

/** Version 1 stored "topic:startMs", with one start for each workout and no end. */
function parseVersion1Key(key: string): Dismissal {
  const [topic, ...startTexts] = key.split(':');
  return { topic, workouts: startTexts.map((text) => ({ startMs: Number(text), endMs: null })) };
}

const STORED_DISMISSALS_SCHEMA = z.union([
  z.object({ version: z.literal(2), dismissals: z.array(DISMISSAL_SCHEMA) }),
  z
    .object({ version: z.literal(1), keys: z.array(z.string()) })
    .transform(({ keys }) => ({ dismissals: keys.map(parseVersion1Key) })),
]);

/** `unusualPace` and `idleEdges` both suggest a trim, so they share one topic. */
function getTopic({ kind }: Dismissible): string {
  return kind === 'unusualPace' || kind === 'idleEdges' ? 'trim' : kind;
}

/** Equal for suggestions with the same topic and the same workouts. */
export function getSuggestionKey(suggestion: Dismissible): string {
  return [getTopic(suggestion), ...suggestion.workouts.map(({ id }) => id)].join(':');
}

export function createDismissal(suggestion: Dismissible): Dismissal {
  const workouts = suggestion.workouts.map(({ startMs, endMs }) => ({ startMs, endMs }));
  return { topic: getTopic(suggestion), workouts };
}

function isSameWorkout(
  { startMs, endMs }: Dismissal['workouts'][number],
  workout: TimeRange,
): boolean {
  const trimmedMs = workout.startMs - startMs;
  if (endMs === null) return trimmedMs >= 0 && trimmedMs <= MAX_TRIMMED_START_MS;
  const longerMs = Math.max(endMs - startMs, workout.endMs - workout.startMs);
  return (
    trimmedMs === 0 || getOverlapMs({ startMs, endMs }, workout) > longerMs * MIN_OVERLAP_FRACTION
  );
}

export function coversSuggestion({ topic, workouts }: Dismissal, suggestion: Dismissible): boolean {
  return (
    topic === getTopic(suggestion) &&
    suggestion.workouts.every((workout) => workouts.some((known) => isSameWorkout(known, workout)))
  );
}

/** Returns a test that compares a suggestion only with the dismissals of the days around it. */
export function createDismissalPredicate(
  dismissals: readonly Dismissal[],
): (suggestion: Dismissible) => boolean {
  const getStartMs = ({ workouts }: Dismissal | Dismissible): number => workouts[0]?.startMs ?? 0;
  const sorted = [...dismissals].sort((first, second) => getStartMs(first) - getStartMs(second));
  return (suggestion) => {
    const [startIndex, endIndex] = [-MAX_START_SHIFT_MS, MAX_START_SHIFT_MS].map((offsetMs) =>
      findFirstIndex(
        sorted,
        (dismissal) => getStartMs(dismissal) > getStartMs(suggestion) + offsetMs,
      ),
    );
    return sorted
      .slice(startIndex, endIndex)
      .some((dismissal) => coversSuggestion(dismissal, suggestion));
  };
}

/** Resolves none when the stored value is absent or damaged. */
export async function readDismissals(storage: KeyValueStorage): Promise<Dismissal[]> {
  const text = await storage.getItem(DISMISSALS_KEY);
  return parseStoredJson(text, STORED_DISMISSALS_SCHEMA)?.dismissals ?? [];
}

/** Applies `update` to what is stored, so a read that failed at launch cannot erase it. */
export async function updateDismissals(
  storage: KeyValueStorage,
  update: (dismissals: readonly Dismissal[]) => Dismissal[],
): Promise<void> {
  const dismissals = update(await readDismissals(storage));
  await storage.setItem(DISMISSALS_KEY, JSON.stringify({ version: 2, dismissals }));
}
