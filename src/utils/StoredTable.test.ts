import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { z } from 'zod';
import { StoredTable } from './StoredTable';
import { skipYield } from './task';

async function openTable(storage = createMemoryStorage()) {
  const table = new StoredTable(
    { storage, yieldControl: skipYield },
    { name: 'words', version: 1, schema: z.string(), getIndexKeys: (word) => [word[0]] },
  );
  await table.loadRows();
  return {
    table,
    storage,
    readStoredValues: async () => (await openTable(storage)).table.listValues(),
  };
}

describe('StoredTable', () => {
  it('keeps the rows of later pages when the first page becomes empty', async () => {
    const { table, readStoredValues } = await openTable();
    const keys = Array.from({ length: 22 }, (_, index) => `k${index}`);
    for (const key of keys) await table.setValue(key, key);

    await table.deleteValues(keys.slice(0, 20));

    expect(await readStoredValues()).toEqual(['k20', 'k21']);
  });

  it('finds a row only by the index keys of its current value', async () => {
    const { table } = await openTable();
    await table.setValue('1', 'run');
    await table.setValue('2', 'ride');

    await table.setValue('1', 'swim');

    expect([table.findValues('r'), table.findValues('s')]).toEqual([['ride'], ['swim']]);
  });

  it('applies concurrent updates of one row in turn', async () => {
    const { table } = await openTable();

    await Promise.all(['a', 'b'].map((text) => table.updateValue('1', (word = '') => word + text)));

    expect(table.getValue('1')).toBe('ab');
  });

  it.each([
    ['truncated', '{"version":1,"key":"2","value":"ri'],
    ['of a later version', '{"version":2,"key":"2","value":"ride"}'],
    ['of another type', '{"version":1,"key":"2","value":7}'],
  ])('skips a row that is %s, and writes it back unchanged', async (_fault, line) => {
    const storage = createMemoryStorage();
    await storage.setItem('words.0', `{"version":1,"key":"1","value":"run"}\n${line}`);
    const { table, readStoredValues } = await openTable(storage);

    await table.setValue('3', 'swim');

    expect(await readStoredValues()).toEqual(['run', 'swim']);
    expect(await storage.getItem('words.0')).toContain(`${line}\n`);
  });

  it('takes back a write that took effect and rejected, at the next write', async () => {
    const { table, storage, readStoredValues } = await openTable();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, text) => {
      await storage.setItem(key, text);
      throw new Error('EIO');
    });
    await table.setValue('1', 'run').catch(() => undefined);

    await table.deleteValues(['1']);

    expect(await readStoredValues()).toEqual([]);
  });

  it('writes nothing while its pages cannot be read', async () => {
    const { table, storage } = await openTable();
    await table.setValue('1', 'run');
    const definition = { name: 'words', version: 1, schema: z.string() };
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('EIO'));

    const write = new StoredTable({ storage, yieldControl: skipYield }, definition).setValue(
      '2',
      'x',
    );

    await expect(write).rejects.toThrow('Reading page 0 of words failed');
  });
});
