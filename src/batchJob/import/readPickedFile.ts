import { isWorkoutFile, type ArchiveEntry } from '@/formats/archives/archiveEntry';
import { ArchiveReader, readHead } from '@/formats/archives/ArchiveReader';
import { ZipLister } from '@/formats/archives/listEntries';
import { hasZipSignature } from '@/formats/archives/zip/zipEntry';
import { importTrackFile } from '@/formats/importTrackFile';
import type { ImportedTrack } from '@/formats/track';
import type { TrackFile } from '@/types/services';
import type { BatchServices } from '../batchServices';
import { keepImportFiles, type ImportFiles } from './scanImport';

export interface PickedFile {
  /** Null for a ZIP that holds anything but one workout file. */
  tracks: ImportedTrack[] | null;
  /** Keeps the file for the Import screen. */
  keepFile(): Promise<ImportFiles>;
}

/** Resolves the one workout file of a ZIP. Null if it has more, or a file that could list or hold more. */
async function findOnlyEntry(
  fileName: string,
  reader: ArchiveReader,
): Promise<ArchiveEntry | null> {
  const entries: ArchiveEntry[] = [];
  await new ZipLister(reader).listZip(fileName, '', (entry) => {
    if (isWorkoutFile(entry) || /\.(csv|xml|zip)$/i.test(entry.path)) entries.push(entry);
  });
  return entries.length === 1 && isWorkoutFile(entries[0]) ? entries[0] : null;
}

/**
 * Reads a workout file, or a ZIP with one, for the editor. The caller disposes of `file`, and
 * releases `batchId` unless it hands the file on.
 */
export async function readPickedFile(
  file: TrackFile,
  batchId: string,
  { batchFiles, yieldControl }: Pick<BatchServices, 'batchFiles' | 'yieldControl'>,
  onProgress: (fraction: number) => void,
): Promise<PickedFile> {
  const keepFile = (): Promise<ImportFiles> => keepImportFiles([file], batchId, batchFiles);
  if (!hasZipSignature(await readHead(file.readChunks()))) {
    return { tracks: await importTrackFile(file, onProgress, yieldControl), keepFile };
  }

  const importFiles = await keepFile();
  const reader = new ArchiveReader(batchFiles, batchId, yieldControl);
  const location = (await findOnlyEntry(importFiles.keptFiles[0].fileName, reader))?.location;
  const content = location && {
    sizeBytes: location.zipEntry?.unpackedBytes ?? 0,
    readChunks: () => reader.readEntry(location),
  };
  return {
    tracks: content ? await importTrackFile(content, onProgress, yieldControl) : null,
    keepFile: async () => importFiles,
  };
}
