import type { RandomAccessFile } from '@/types/services';
import { ArchiveError } from '../archiveError';
import { createView, readUint64, UINT32_RANGE, ZIP_SIGNATURES } from './zipEntry';

/** The signature and size of each record, and the offsets of its fields. */
const END = { signature: ZIP_SIGNATURES.end, size: 22, entryCount: 10, sizeBytes: 12, offset: 16 };
const LOCATOR = { signature: 0x07064b50, size: 20, endOffset: 8 };
const ZIP64_END = { signature: 0x06064b50, size: 56, entryCount: 32, sizeBytes: 40, offset: 48 };
const MAX_COMMENT_BYTES = 0xffff;

export interface DirectoryLocation {
  offset: number;
  sizeBytes: number;
  /** Modulo 65,536 without ZIP64. */
  entryCount: number;
  /** True for a file over 4 GB without ZIP64. */
  hasWrappedOffsets: boolean;
}

async function readZip64End(
  file: RandomAccessFile,
  endOffset: number,
): Promise<DirectoryLocation | null> {
  if (endOffset + ZIP64_END.size > file.sizeBytes) return null;
  const view = createView(await file.readBytes(endOffset, ZIP64_END.size));
  const offset = readUint64(view, ZIP64_END.offset);
  const sizeBytes = readUint64(view, ZIP64_END.sizeBytes);
  const entryCount = readUint64(view, ZIP64_END.entryCount);
  const isValid =
    view.getUint32(0, true) === ZIP64_END.signature && offset + sizeBytes <= endOffset;
  return isValid ? { offset, sizeBytes, entryCount, hasWrappedOffsets: false } : null;
}

/**
 * Finds the central directory from the end of `file`. An end record counts only if the directory
 * ends at it, because a file that is cut short can end with the record of a ZIP inside it.
 */
export async function locateDirectory(file: RandomAccessFile): Promise<DirectoryLocation> {
  const tailOffset = Math.max(file.sizeBytes - LOCATOR.size - END.size - MAX_COMMENT_BYTES, 0);
  const tail = createView(await file.readBytes(tailOffset, file.sizeBytes - tailOffset));
  for (let index = tail.byteLength - END.size; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) !== END.signature) continue;

    const locatorIndex = index - LOCATOR.size;
    if (locatorIndex >= 0 && tail.getUint32(locatorIndex, true) === LOCATOR.signature) {
      const location = await readZip64End(file, readUint64(tail, locatorIndex + LOCATOR.endOffset));
      if (location) return location;
    }
    const sizeBytes = tail.getUint32(index + END.sizeBytes, true);
    const offset = tailOffset + index - sizeBytes;
    if (offset % UINT32_RANGE === tail.getUint32(index + END.offset, true)) {
      const entryCount = tail.getUint16(index + END.entryCount, true);
      return { offset, sizeBytes, entryCount, hasWrappedOffsets: offset >= UINT32_RANGE };
    }
  }
  throw new ArchiveError('incompleteZip');
}
