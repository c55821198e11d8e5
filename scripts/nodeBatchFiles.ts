import { mkdir, open, readdir, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { BatchFiles, RandomAccessFile } from '@/types/services';
import { createStorageErrorHandler } from '@/utils/storageError';

export async function openNodeFile(filePath: string): Promise<RandomAccessFile> {
  const handle = await open(filePath);
  return {
    sizeBytes: (await handle.stat()).size,
    async readBytes(offset, length) {
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    },
    close: () => handle.close(),
  };
}

/** `rootDirectory` must exist. */
export function createNodeBatchFiles(rootDirectory: string): BatchFiles {
  const resolvePath = (path: string): string => join(rootDirectory, path);
  const deletePath = (path: string): Promise<void> =>
    rm(resolvePath(path), { recursive: true, force: true });

  const writeFile: BatchFiles['writeFile'] = async (path, chunks) => {
    const handleError = createStorageErrorHandler(`Writing ${path} failed`);
    await mkdir(dirname(resolvePath(path)), { recursive: true }).catch(handleError);
    const handle = await open(resolvePath(path), 'w').catch(handleError);
    try {
      for await (const chunk of chunks) await handle.appendFile(chunk).catch(handleError);
    } finally {
      await handle.close();
    }
  };

  return {
    writeFile,
    keepFile: (file, path) => writeFile(path, file.readChunks()).then(file.dispose),
    openFile: (path) => openNodeFile(resolvePath(path)),
    deleteFile: deletePath,
    listDirectoryNames: () => readdir(rootDirectory),
    deleteDirectory: deletePath,
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
