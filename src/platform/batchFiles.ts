import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { BatchFiles } from '@/types/services';
import { StorageError } from '@/utils/storageError';
import { PrivateDirectory } from './PrivateDirectory';

const ROOT = new PrivateDirectory('batches');

async function runWrite<Result>(path: string, write: () => Result): Promise<Awaited<Result>> {
  try {
    return await write();
  } catch (cause) {
    throw new StorageError(`Writing ${path} failed`, { cause });
  }
}

export const DEVICE_BATCH_FILES: BatchFiles = {
  async keepFile(file, path) {
    await runWrite(path, async () => new File(file.uri).move(await ROOT.prepareFile(path)));
    await file.dispose();
  },

  async openFile(path) {
    const file = ROOT.getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    const sizeBytes = file.size;
    return {
      sizeBytes,
      async readBytes(offset, length) {
        if (offset >= sizeBytes) return new Uint8Array();
        handle.offset = offset;
        return handle.readBytes(Math.min(length, sizeBytes - offset));
      },
      close: async () => handle.close(),
    };
  },

  async writeFile(path, chunks) {
    const handle = await runWrite(path, async () => {
      const file = await ROOT.prepareFile(path);
      file.create({ overwrite: true });
      return file.open(FileMode.WriteOnly);
    });
    try {
      for await (const chunk of chunks) await runWrite(path, () => handle.writeBytes(chunk));
    } finally {
      handle.close();
    }
  },

  async deleteFile(path) {
    const file = ROOT.getFile(path);
    if (file.exists) file.delete();
  },

  listDirectoryNames: async () => ROOT.listNames(Directory),
  deleteDirectory: async (directoryName) => ROOT.deleteDirectory(directoryName),
  getFreeBytes: async () => Paths.availableDiskSpace,
};
