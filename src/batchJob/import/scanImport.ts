import type { ArchiveProblem } from '@/formats/archives/archiveError';
import type { ArchiveKindName, ScanResult } from '@/formats/archives/archiveKind';
import { ArchiveReader } from '@/formats/archives/ArchiveReader';
import type { KeptFile } from '@/formats/archives/listEntries';
import { scanArchives, type ScanStep } from '@/formats/archives/scanArchives';
import { sumLongGapsMs } from '@/formats/sumLongGapsMs';
import type { BatchFiles, TrackFile } from '@/types/services';
import { runTask } from '@/utils/task';
import type { BatchServices } from '../batchServices';
import {
  createCandidate,
  createOutline,
  summarizeParts,
  type ImportCandidate,
} from './importCandidate';
import { createImportContext } from './importTrack';

/** The picked files, in the directory of a reserved batch. */
export interface ImportFiles {
  batchId: string;
  keptFiles: readonly KeptFile[];
}

/** A file, an entry or a row of which nothing could be read. */
export interface ScanFailure extends Pick<ScanResult, 'fileName' | 'isIndex'> {
  id: number;
  problem: ArchiveProblem;
}

export interface ImportScan {
  kindNames: readonly ArchiveKindName[];
  candidates: readonly ImportCandidate[];
  failures: readonly ScanFailure[];
}

/** Takes over `files`, or disposes of them if one cannot be kept. */
export async function keepImportFiles(
  files: readonly TrackFile[],
  batchId: string,
  batchFiles: BatchFiles,
): Promise<ImportFiles> {
  const keptFiles: KeptFile[] = [];
  try {
    for (const file of files) {
      const fileName = `picked-${keptFiles.length}`;
      await batchFiles.keepFile(file, `${batchId}/${fileName}`);
      keptFiles.push({ fileName, pickedName: file.name });
    }
  } finally {
    for (const file of files.slice(keptFiles.length)) await file.dispose();
  }
  return { batchId, keptFiles };
}

/** Reads and validates every workout, and writes nothing to the store. Rejects as `scanArchives` does. */
export async function scanImport(
  { batchId, keptFiles }: ImportFiles,
  services: BatchServices,
  onProgress?: (step: ScanStep, fraction: number, workoutCount: number) => void,
): Promise<ImportScan> {
  const { batchFiles, yieldControl } = services;
  const context = createImportContext(services);
  const candidates: ImportCandidate[] = [];
  const failures: ScanFailure[] = [];

  const addResult = async ({ fileName, workout, problem, isIndex }: ScanResult): Promise<void> => {
    const id = candidates.length + failures.length;
    if (workout) {
      const { track, source } = workout;
      const hasInferredPauses = source.type === 'file' && source.row === null && !track.isAsStored;
      const longGapsMs = hasInferredPauses ? await runTask(sumLongGapsMs(track), yieldControl) : 0;
      const parts = { ...summarizeParts(track), longGapsMs };
      const scanned = { id, fileName, source, problem, outline: createOutline(track), ...parts };
      candidates.push(await runTask(createCandidate(scanned, {}, context), yieldControl));
    } else if (problem) {
      failures.push({ id, fileName, problem, isIndex });
    }
  };
  const kindNames = await scanArchives(
    keptFiles,
    new ArchiveReader(batchFiles, batchId, yieldControl),
    {
      onResult: addResult,
      onProgress: (step, fraction) => onProgress?.(step, fraction, candidates.length),
    },
  );
  return { kindNames, candidates, failures };
}
