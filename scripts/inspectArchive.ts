import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { BatchServices } from '@/batchJob/batchServices';
import { createImportLoader } from '@/batchJob/import/createImportLoader';
import { reviewCandidates } from '@/batchJob/import/reviewCandidates';
import { createImportItem, groupEntries, NO_FILTER } from '@/batchJob/import/reviewSelection';
import { scanImport } from '@/batchJob/import/scanImport';
import { BatchItemError } from '@/batchJob/itemOutcome';
import { hasZipSignature } from '@/formats/archives/zip/zipEntry';
import { createHistoryServices } from '@/history/createHistoryServices';
import { describeArchiveProblem, describeCause } from '@/presentation/import/describeProblem';
import { skipYield } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { createMemorySnapshotFiles, createMemoryStorage } from '@dev/fakes/memoryStorage';
import { METRIC_FORMAT } from '@test/builders/formats';
import { createNodeBatchFiles, openNodeFile } from './nodeBatchFiles';

const BATCH_ID = 'inspection';
const FILE_NAME = 'archive';

export async function isZipFile(filePath: string): Promise<boolean> {
  const file = await openNodeFile(filePath);
  return hasZipSignature(await file.readBytes(0, 4).finally(file.close));
}

function createServices(rootDirectory: string): BatchServices {
  const device = {
    healthStore: new InMemoryHealthStore(),
    storage: createMemoryStorage(),
    snapshotFiles: createMemorySnapshotFiles(),
    batchFiles: createNodeBatchFiles(rootDirectory),
    locale: METRIC_FORMAT,
    getNowMs: Date.now,
    createId: randomUUID,
    yieldControl: skipYield,
  };
  return { ...device, ...createHistoryServices(device) };
}

/**
 * Calls `onWorkout`, oldest first, for each workout that importing a ZIP into an empty store would
 * save. Resolves a line for each one that could not be read or needs the athlete's input.
 */
export async function inspectArchive(
  filePath: string,
  onWorkout: (content: WorkoutContent) => void,
): Promise<string[]> {
  const rootDirectory = await mkdtemp(path.join(os.tmpdir(), 'lapwright-inspect-'));
  try {
    await mkdir(path.join(rootDirectory, BATCH_ID));
    await symlink(filePath, path.join(rootDirectory, BATCH_ID, FILE_NAME));
    const services = createServices(rootDirectory);
    const keptFiles = [{ fileName: FILE_NAME, pickedName: path.basename(filePath) }];
    const scan = await scanImport({ batchId: BATCH_ID, keptFiles }, services);
    const groups = groupEntries(
      (await reviewCandidates(scan.candidates, services)).entries,
      NO_FILTER,
    );

    const loader = createImportLoader({ services, choices: {} }, BATCH_ID);
    const loadFailures: string[] = [];
    for (const entry of groups.new.reverse()) {
      try {
        (await loader.loadItem(createImportItem(entry)))?.outputs.forEach(onWorkout);
      } catch (error) {
        if (!(error instanceof BatchItemError)) throw error;
        loadFailures.push(`${entry.candidate.fileName}: ${error.message}`);
      }
    }
    return [
      ...loadFailures,
      ...scan.failures.map(
        ({ fileName, problem }) => `${fileName}: ${describeArchiveProblem(problem)}`,
      ),
      ...[...groups.unreadable, ...groups.needsInput].map(
        ({ candidate }) =>
          `${candidate.title ?? candidate.fileName}: ${describeCause(candidate, METRIC_FORMAT)}`,
      ),
    ];
  } finally {
    await rm(rootDirectory, { recursive: true });
  }
}
