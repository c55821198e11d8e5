import { Directory, File, Paths } from 'expo-file-system';
import { DEVICE_BATCH_FILES } from './batchFiles';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ excludeFromBackup: async () => undefined }),
}));

async function readBytes(path, offset, length) {
  const file = await DEVICE_BATCH_FILES.openFile(path);
  return [...(await file.readBytes(offset, length).finally(file.close))];
}

describe('DEVICE_BATCH_FILES', () => {
  afterEach(() => new Directory(Paths.document, 'batches').delete());

  it.each([
    [1, 2, [2, 3]],
    [3, 9, [4]],
    [9, 1, []],
  ])('reads at offset %d up to %d bytes', async (offset, length, expected) => {
    await DEVICE_BATCH_FILES.writeFile('batch/0', [Uint8Array.of(1, 2), Uint8Array.of(3, 4)]);

    expect(await readBytes('batch/0', offset, length)).toEqual(expected);
  });

  it('replaces a longer file', async () => {
    await DEVICE_BATCH_FILES.writeFile('batch/0', [Uint8Array.of(1, 2, 3)]);

    await DEVICE_BATCH_FILES.writeFile('batch/0', [Uint8Array.of(9)]);

    expect(await readBytes('batch/0', 0, 3)).toEqual([9]);
  });

  it('moves a picked file out of the cache', async () => {
    const copy = new File(Paths.cache, 'track');
    copy.write(Uint8Array.of(7));

    await DEVICE_BATCH_FILES.keepFile({ uri: copy.uri, dispose: jest.fn() }, 'batch/0');

    expect([copy.exists, await readBytes('batch/0', 0, 1)]).toEqual([false, [7]]);
  });
});
