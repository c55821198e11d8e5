import type { TrackFile } from '@/types/services';
import type { YieldControl } from '@/types/time';
import { readTrackFile } from './readTrackFile';
import type { ImportedTrack } from './track';
import { assertTrackFileSize } from './trackFileError';

/** Reads `file`, and reports the fraction of its bytes that were supplied. */
export async function importTrackFile(
  file: Pick<TrackFile, 'sizeBytes' | 'readChunks'>,
  onProgress: (fraction: number) => void,
  yieldControl: YieldControl,
): Promise<ImportedTrack[]> {
  async function* readCountedChunks(): AsyncIterable<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of file.readChunks()) {
      yield chunk;
      byteCount += chunk.length;
      onProgress(byteCount / file.sizeBytes);
    }
  }

  assertTrackFileSize(file.sizeBytes);
  return readTrackFile(readCountedChunks(), yieldControl);
}
