import type { TrackFile } from '@/types/services';
import type { YieldControl } from '@/types/time';
import { readTrackFile } from './readTrackFile';
import type { ImportedTrack } from './track';
import { assertTrackFileSize } from './trackFileError';

/** Reads `file`, reports the share of its bytes that were supplied, and always disposes of it. */
export async function importTrackFile(
  file: TrackFile,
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

  try {
    assertTrackFileSize(file.sizeBytes);
    return await readTrackFile(readCountedChunks(), yieldControl);
  } finally {
    await file.dispose();
  }
}
