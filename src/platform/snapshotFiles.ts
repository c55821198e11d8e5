import { Directory, File, Paths } from 'expo-file-system';
import type { SnapshotFiles } from '@/types/services';

/** `excludeFromBackup` is called with the directory's URI before each write. */
export function createSnapshotFiles(
  excludeFromBackup: (directoryUri: string) => Promise<void> | void,
): SnapshotFiles {
  const directory = new Directory(Paths.document, 'snapshots');
  return {
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    readFile: (fileName) => new File(directory, fileName).text(),
    writeFile: async (fileName, text) => {
      directory.create({ idempotent: true });
      await excludeFromBackup(directory.uri);
      new File(directory, fileName).write(text);
    },
    deleteFile: async (fileName) => {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
