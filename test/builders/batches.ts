import { createSelectionItem, type SelectionAction } from '@/batchJob/batchItem';
import { BatchRunner } from '@/batchJob/BatchRunner';
import type { BatchServices } from '@/batchJob/batchServices';
import type { ImportItem } from '@/batchJob/import/importItem';
import { reviewCandidates } from '@/batchJob/import/reviewCandidates';
import { createImportItem, isSelected } from '@/batchJob/import/reviewSelection';
import { keepImportFiles, scanImport } from '@/batchJob/import/scanImport';
import { planUndo } from '@/batchJob/planUndo';
import { createWorkoutLabel } from '@/batchJob/workoutLabel';
import { createHistoryServices, type HistoryServices } from '@/history/createHistoryServices';
import { createOwnSummary } from '@/saveJob/ownWorkouts';
import type { StoreServices } from '@/saveJob/saveServices';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { MemoryBatchFiles } from '@dev/fakes/MemoryBatchFiles';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { exportBytes } from './exports';
import { METRIC_FORMAT } from './formats';
import { buildShortRun, buildStoreServices } from './saveJobs';

export function buildBatchDevice(healthStore?: HealthStore) {
  return {
    ...buildStoreServices(healthStore),
    batchFiles: new MemoryBatchFiles(),
    locale: METRIC_FORMAT,
  };
}

/** Returns the services of one launch of the app on `device`. */
export function launchBatchServices(
  device: Omit<BatchServices, keyof HistoryServices> & StoreServices,
) {
  const services = { ...device, ...createHistoryServices(device) };
  return { ...services, batchRunner: new BatchRunner(services) };
}

export type BatchApp = ReturnType<typeof launchBatchServices>;

/** Returns runs of 1,000 m, 1,001 m and so on, a day apart. */
export function buildDailyRuns(runCount: number): WorkoutContent[] {
  return Array.from({ length: runCount }, (_, index) => {
    const fromSec = (index - runCount) * 86_400;
    return buildShortRun(1000 + index, fromSec, fromSec + 600);
  });
}

/** Keeps a FIT file of each of `contents` for a batch, and resolves the arguments that start it. */
export async function prepareImport(app: BatchApp, contents: readonly WorkoutContent[]) {
  const batchId = app.batchRunner.reserveBatchId();
  const items: ImportItem[] = [];
  for (const [index, content] of contents.entries()) {
    await app.batchFiles.writeFile(`${batchId}/${index}`, [await exportBytes(content, 'fit')]);
    const summary = createOwnSummary(app.healthStore, content, { id: '', saveId: null });
    const workout = createWorkoutLabel(summary);
    const location = { fileName: String(index), zipEntry: null };
    const source = { type: 'file', location, trackIndex: 0, row: null } as const;
    items.push({ kind: 'import', workout, source, enteredValues: {}, workoutId: null });
  }
  return [items, batchId] as const;
}

/** Resolves the state of the batch when it has ended or waits. */
export async function runItems(
  { batchRunner }: BatchApp,
  ...args: Parameters<BatchRunner['startBatch']>
) {
  await batchRunner.startBatch(...args);
  await batchRunner.waitUntilIdle();
  return batchRunner.getState()!;
}

export async function importContents(app: BatchApp, contents: readonly WorkoutContent[]) {
  return runItems(app, ...(await prepareImport(app, contents)));
}

/** Runs `action` on every workout that the app lists. */
export async function runOnAllWorkouts(app: BatchApp, action: SelectionAction) {
  const summaries = await app.healthStore.listWorkouts({});
  return runItems(
    app,
    summaries.map((summary) => createSelectionItem(summary, action)),
  );
}

/** Plans the undo of the newest batch. */
export async function planLatestUndo(app: BatchApp) {
  const [{ batchId }] = await app.runner.listBatchRestorePoints();
  return planUndo(app, batchId, await app.healthStore.listWorkouts({}));
}

/** Reviews a picked file, and resolves the arguments that import what is selected by default. */
export async function reviewFile(app: BatchApp, bytes: Uint8Array) {
  const batchId = app.batchRunner.reserveBatchId();
  const files = await keepImportFiles(
    [createMemoryTrackFile('a.zip', bytes)],
    batchId,
    app.batchFiles,
  );
  const { entries } = await reviewCandidates((await scanImport(files, app)).candidates, app);
  const items = entries.filter((entry) => isSelected(entry, new Map())).map(createImportItem);
  return [items, batchId] as const;
}
