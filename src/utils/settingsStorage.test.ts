import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { readSettings } from './settingsStorage';

async function readStoredText(text: string) {
  const storage = createMemoryStorage();
  await storage.setItem('lapwright.settings', text);
  return readSettings(storage, 'imperial');
}

describe('readSettings', () => {
  it('reads format version 1', async () => {
    const text =
      '{"version":1,"settings":{"units":"metric","defaultSaveMode":"keep","permissionAsked":true}}';

    expect(await readStoredText(text)).toEqual({
      units: 'metric',
      defaultSaveMode: 'keep',
      permissionAsked: true,
    });
  });

  it('reads the maximum heart rate', async () => {
    const text =
      '{"version":1,"settings":{"units":"metric","defaultSaveMode":"keep","permissionAsked":true,"maxHeartRateBpm":189}}';

    expect((await readStoredText(text)).maxHeartRateBpm).toBe(189);
  });

  it.each(['{"version":1,"sett', '{"version":1,"settings":{"units":"stone"}}'])(
    'starts with the device units when the stored text is %s',
    async (text) => {
      expect(await readStoredText(text)).toEqual({
        units: 'imperial',
        defaultSaveMode: 'replace',
        permissionAsked: false,
      });
    },
  );
});
