import type { BatchFiles } from '@/types/services';
import { sumBy } from './collections';

const CHUNK_SIZE_BYTES = 64 * 1024;

export async function* readFileChunks(files: BatchFiles, path: string): AsyncGenerator<Uint8Array> {
  const file = await files.openFile(path);
  try {
    for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_SIZE_BYTES) {
      yield await file.readBytes(offset, CHUNK_SIZE_BYTES);
    }
  } finally {
    await file.close();
  }
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export async function joinChunks(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<Uint8Array<ArrayBuffer>> {
  const parts: Uint8Array[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return concatBytes(parts);
}

export async function readTextFile(files: BatchFiles, path: string): Promise<string> {
  return new TextDecoder().decode(await joinChunks(readFileChunks(files, path)));
}

export function writeTextFile(files: BatchFiles, path: string, text: string): Promise<void> {
  return files.writeFile(path, [new TextEncoder().encode(text)]);
}
