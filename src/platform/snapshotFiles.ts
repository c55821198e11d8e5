import { Directory, File } from 'expo-file-system';
import type { SnapshotFiles } from '@/types/services';
import { PrivateDirectory } from './PrivateDirectory';

const ROOT = new PrivateDirectory('snapshots');

export const DEVICE_SNAPSHOT_FILES: SnapshotFiles = {
  listDirectoryNames: async () => ROOT.listNames(Directory),
  listFileNames: async () => ROOT.listNames(File),
  readFile: async (path) => ROOT.getFile(path).text(),
  writeFile: async (path, text) => (await ROOT.prepareFile(path)).write(text),
  moveFile: async (fromPath, toPath) => ROOT.getFile(fromPath).move(await ROOT.prepareFile(toPath)),
  getDirectorySizeBytes: async (directoryName) => ROOT.getDirectory(directoryName).size ?? 0,
  deleteDirectory: async (directoryName) => ROOT.deleteDirectory(directoryName),
};
