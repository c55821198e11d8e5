import { Directory, File, Paths } from 'expo-file-system';
import type { SnapshotFiles } from '@/types/services';
import { excludeFromBackup } from '../../modules/healthkit-extras';

const ROOT_DIRECTORY = new Directory(Paths.document, 'snapshots');

function listNames(EntryClass: typeof Directory | typeof File): string[] {
  const entries = ROOT_DIRECTORY.exists ? ROOT_DIRECTORY.list() : [];
  return entries.filter((entry) => entry instanceof EntryClass).map(({ name }) => name);
}

/** Creates the directory of `path`, and resolves the file, which does not exist yet. */
async function prepareFile(path: string): Promise<File> {
  const file = new File(ROOT_DIRECTORY, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  // Android excludes all app data through `allowBackup` in app.json.
  await excludeFromBackup(ROOT_DIRECTORY.uri);
  return file;
}

export const DEVICE_SNAPSHOT_FILES: SnapshotFiles = {
  listDirectoryNames: async () => listNames(Directory),
  listFileNames: async () => listNames(File),
  readFile: async (path) => new File(ROOT_DIRECTORY, path).text(),
  writeFile: async (path, text) => (await prepareFile(path)).write(text),
  moveFile: async (fromPath, toPath) =>
    new File(ROOT_DIRECTORY, fromPath).move(await prepareFile(toPath)),
  getDirectorySizeBytes: async (directoryName) =>
    new Directory(ROOT_DIRECTORY, directoryName).size ?? 0,

  async deleteDirectory(directoryName) {
    const directory = new Directory(ROOT_DIRECTORY, directoryName);
    if (directory.exists) directory.delete();
  },
};
