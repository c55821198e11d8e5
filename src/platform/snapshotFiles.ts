import { Directory, File, Paths } from 'expo-file-system';
import type { SnapshotFiles } from '@/types/services';
import { excludeFromBackup } from '../../modules/healthkit-extras';

const SNAPSHOT_DIRECTORY = new Directory(Paths.document, 'snapshots');

export const DEVICE_SNAPSHOT_FILES: SnapshotFiles = {
  listFileNames: async () =>
    SNAPSHOT_DIRECTORY.exists ? SNAPSHOT_DIRECTORY.list().map(({ name }) => name) : [],

  readFile: (fileName) => new File(SNAPSHOT_DIRECTORY, fileName).text(),

  async writeFile(fileName, text) {
    SNAPSHOT_DIRECTORY.create({ idempotent: true });
    // Android excludes all app data through `allowBackup` in app.json.
    await excludeFromBackup(SNAPSHOT_DIRECTORY.uri);
    new File(SNAPSHOT_DIRECTORY, fileName).write(text);
  },

  async deleteFile(fileName) {
    const file = new File(SNAPSHOT_DIRECTORY, fileName);
    if (file.exists) file.delete();
  },
};
