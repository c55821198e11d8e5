import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { buildRange, buildSummary } from '@test/builders/workouts';
import version1 from '@test/fixtures/version1/healthKit.json';
import {
  createDismissal,
  createDismissalPredicate,
  readDismissals,
  updateDismissals,
} from './dismissals';
import type { Suggestion } from './suggestion';

const DISMISSALS_KEY = 'lapwright.dismissedSuggestions';

function buildTrimSuggestion(fromSec: number, toSec: number): Suggestion {
  const workout = buildSummary({ id: `${fromSec}-${toSec}`, ...buildRange(fromSec, toSec) });
  return { kind: 'idleEdges', workouts: [workout], cuts: [] };
}

async function createStorage(text: string) {
  const storage = createMemoryStorage();
  await storage.setItem(DISMISSALS_KEY, text);
  return storage;
}

const TRIM_DISMISSAL = createDismissal(buildTrimSuggestion(0, 3000));

describe('createDismissalPredicate', () => {
  const isDismissed = createDismissalPredicate([TRIM_DISMISSAL]);

  it.each([
    { name: 'with 30 s off its start', fromSec: 30, toSec: 3000, expected: true },
    { name: 'trimmed at both ends', fromSec: 900, toSec: 2700, expected: true },
    { name: 'with most of its end cut', fromSec: 0, toSec: 600, expected: true },
    { name: 'that follows it', fromSec: 2990, toSec: 6000, expected: false },
    { name: 'that is short and lies inside it', fromSec: 2000, toSec: 2600, expected: false },
  ])('is $expected for a workout $name', ({ fromSec, toSec, expected }) => {
    expect(isDismissed(buildTrimSuggestion(fromSec, toSec))).toBe(expected);
  });

  it('is false for another topic', () => {
    const suggestion: Suggestion = { kind: 'spikes', workouts: [buildSummary()], faultCounts: [] };

    expect(isDismissed(suggestion)).toBe(false);
  });
});

describe('the stored dismissals', () => {
  it.each([0, 30])('of version 1 hold for a workout with %d s off its start', async (fromSec) => {
    const storage = await createStorage(version1.storage[DISMISSALS_KEY]);

    const dismissals = await readDismissals(storage);

    expect(createDismissalPredicate(dismissals)(buildTrimSuggestion(fromSec, 3000))).toBe(true);
  });

  it('of version 1 stay when one is added', async () => {
    const storage = await createStorage(version1.storage[DISMISSALS_KEY]);

    await updateDismissals(storage, (dismissals) => [...dismissals, TRIM_DISMISSAL]);

    expect(await readDismissals(storage)).toEqual([
      { topic: 'trim', workouts: [{ startMs: 1_778_304_600_000, endMs: null }] },
      TRIM_DISMISSAL,
    ]);
  });

  it.each(['{', '{"version":3,"keys":["trim:1"]}', '{"version":1,"keys":[1]}'])(
    'are empty when the storage holds %s',
    async (text) => {
      expect(await readDismissals(await createStorage(text))).toEqual([]);
    },
  );
});
