import type { BatchFiles, RandomAccessFile, TrackFile } from '@/types/services';
import { joinChunks } from '@/utils/fileChunks';
import { StorageError } from '@/utils/storageError';

export function openMemoryFile(bytes: Uint8Array): RandomAccessFile {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    close: () => Promise.resolve(),
  };
}

export class MemoryBatchFiles implements BatchFiles {
  readonly bytesByPath = new Map<string, Uint8Array<ArrayBuffer>>();
  /** A write of more than this fails, as on a full disk. */
  freeBytes = 64 * 1024 ** 3;

  async keepFile(file: TrackFile, path: string): Promise<void> {
    this.bytesByPath.set(path, await joinChunks(file.readChunks()));
    await file.dispose();
  }

  async openFile(path: string): Promise<RandomAccessFile> {
    return openMemoryFile(this.getBytes(path));
  }

  async writeFile(...[path, chunks]: Parameters<BatchFiles['writeFile']>): Promise<void> {
    const bytes = await joinChunks(chunks);
    if (bytes.length > this.freeBytes) throw new StorageError(`No space is left for ${path}`);
    this.bytesByPath.set(path, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.bytesByPath.delete(path);
  }

  async listDirectoryNames(): Promise<string[]> {
    return [...new Set(Array.from(this.bytesByPath.keys(), (path) => path.split('/')[0]))];
  }

  async deleteDirectory(directoryName: string): Promise<void> {
    for (const path of this.bytesByPath.keys()) {
      if (path.startsWith(`${directoryName}/`)) this.bytesByPath.delete(path);
    }
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  private getBytes(path: string): Uint8Array<ArrayBuffer> {
    const bytes = this.bytesByPath.get(path);
    if (!bytes) throw new Error(`Batch file ${path} does not exist`);
    return bytes;
  }
}
