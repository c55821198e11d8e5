import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { buildSummary } from '@test/builders/workouts';
import { addDismissalKeys, getDismissalKey, readDismissalKeys } from './dismissals';

describe('getDismissalKey', () => {
  it('stays the same when an edit gives the workout a new id', () => {
    const [originalKey, editedKey] = ['original', 'edited'].map((id) =>
      getDismissalKey({ kind: 'spikes', workouts: [buildSummary({ id })], faultCounts: [] }),
    );

    expect(editedKey).toBe(originalKey);
  });
});

describe('the stored dismissals', () => {
  it('keep earlier keys when one is added', async () => {
    const storage = createMemoryStorage();
    await addDismissalKeys(storage, ['trim:1']);

    await addDismissalKeys(storage, ['spikes:2']);

    expect(await readDismissalKeys(storage)).toEqual(['trim:1', 'spikes:2']);
  });

  it.each(['{', '{"version":2,"keys":["trim:1"]}', '{"version":1,"keys":[1]}'])(
    'are empty when the storage holds %s',
    async (text) => {
      const storage = createMemoryStorage();
      await storage.setItem('lapwright.dismissedSuggestions', text);

      expect(await readDismissalKeys(storage)).toEqual([]);
    },
  );
});
