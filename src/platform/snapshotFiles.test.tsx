import { Directory, Paths } from 'expo-file-system';
import { DEVICE_SNAPSHOT_FILES } from './snapshotFiles';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ excludeFromBackup: async () => undefined }),
}));

describe('DEVICE_SNAPSHOT_FILES', () => {
  afterEach(() => new Directory(Paths.document, 'snapshots').delete());

  it('moves a file from the root into a new directory', async () => {
    await DEVICE_SNAPSHOT_FILES.writeFile('job.0.json', '{}');

    await DEVICE_SNAPSHOT_FILES.moveFile('job.0.json', 'job/0.json');

    expect(await DEVICE_SNAPSHOT_FILES.readFile('job/0.json')).toBe('{}');
    expect(await DEVICE_SNAPSHOT_FILES.listFileNames()).toEqual([]);
  });

  it('deletes one directory with its files', async () => {
    await DEVICE_SNAPSHOT_FILES.writeFile('first/0.json', '{}');
    await DEVICE_SNAPSHOT_FILES.writeFile('second/0.json', '{}');

    await DEVICE_SNAPSHOT_FILES.deleteDirectory('first');

    expect(await DEVICE_SNAPSHOT_FILES.listDirectoryNames()).toEqual(['second']);
  });
});
