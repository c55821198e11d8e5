import { isDeepStrictEqual } from 'node:util';
import { createSelectionItem, type SelectionAction } from '@/batchJob/batchItem';
import type { BatchRunner } from '@/batchJob/BatchRunner';
import {
  buildBatchDevice,
  buildDailyRuns,
  importContents,
  launchBatchServices,
  planLatestUndo,
  prepareImport,
  type BatchApp,
} from '../builders/batches';
import { buildShortRun, readStoreState } from '../builders/saveJobs';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { createInMemoryHarness } from '../nativeFakes/inMemoryHarness';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { BATCH_FAULTS } from './faults';
import { listCallIndexes, runProcess, type Interruption } from './interruptedJob';

/** Fills the store, and resolves the arguments of `startBatch`. */
type PrepareBatch = (
  app: BatchApp,
  harness: StoreHarness,
) => Promise<Readonly<Parameters<BatchRunner['startBatch']>>>;

function prepareSelection(action: SelectionAction): PrepareBatch {
  return async ({ healthStore }, harness) => {
    await saveContent(healthStore, buildShortRun(1000));
    const laterRun = buildShortRun(1200, 1000, 1600);
    await (action.kind === 'edit'
      ? harness.seedForeignWorkout(laterRun)
      : saveContent(healthStore, laterRun));
    const summaries = await healthStore.listWorkouts({});
    return [summaries.map((summary) => createSelectionItem(summary, action))];
  };
}

const BATCHES: Record<string, PrepareBatch> = {
  import: (app) => prepareImport(app, buildDailyRuns(2)),
  edit: prepareSelection({ kind: 'edit', edit: { offsetMs: -60_000 } }),
  delete: prepareSelection({ kind: 'delete' }),
  undo: async (app) => {
    await importContents(app, buildDailyRuns(2));
    await app.batchRunner.dismissBatch();
    return [(await planLatestUndo(app)).items];
  },
};

// Only an import and its undo make the calls of a group, in which the adapters differ.
const SUITES = [
  ['import', 'HealthKitStore', createHealthKitHarness],
  ['import', 'HealthConnectStore', createHealthConnectHarness],
  ['undo', 'HealthKitStore', createHealthKitHarness],
  ['undo', 'Android 13', () => createHealthConnectHarness(33)],
  ['edit', 'InMemoryHealthStore', createInMemoryHarness],
  ['delete', 'InMemoryHealthStore', createInMemoryHarness],
] as const;

describe.each(SUITES)('a batch of kind %s on %s', (kind, _storeName, createHarness) => {
  async function startBatch(createInterruption?: (harness: StoreHarness) => Interruption) {
    const harness = createHarness();
    const device = buildBatchDevice(harness.createStore());
    const [items, preparedId] = await BATCHES[kind](launchBatchServices(device), harness);
    const preparedFiles = [...device.batchFiles.bytesByPath];
    const start = async (batchRunner: BatchRunner) => {
      const batchId = batchRunner.reserveBatchId();
      for (const [path, bytes] of preparedFiles) {
        device.batchFiles.bytesByPath.set(path.replace(preparedId!, batchId), bytes);
      }
      await batchRunner.startBatch(items, batchId).catch(() => undefined);
      await batchRunner.waitUntilIdle();
    };
    const { calls } = await runProcess(
      { harness, device },
      (_runner, batchRunner) => start(batchRunner),
      createInterruption?.(harness),
    );
    return { harness, device, calls, start };
  }

  it.each(BATCH_FAULTS)('makes each change exactly once if at any call $name', async (fault) => {
    const { harness: completeHarness, calls } = await startBatch();
    const expected = await readStoreState(completeHarness);

    const failures = [];
    for (const callIndex of listCallIndexes(calls, fault)) {
      const { harness, device, start } = await startBatch((phoneHarness) => ({
        callIndex,
        handleCall: (call) => fault.handleCall(call, { harness: phoneHarness }),
      }));
      await fault.handleEnd?.({ harness });
      const { batchRunner } = launchBatchServices({
        ...device,
        healthStore: harness.createStore(),
      });
      await batchRunner.continueBatch();
      // The athlete starts a batch again that was never stored, and retries what has failed.
      await (batchRunner.getState() ? batchRunner.retryBatch() : start(batchRunner));

      const states = batchRunner.getState()?.outcomes.map((outcome) => outcome?.state);
      if (
        !isDeepStrictEqual([states, await readStoreState(harness)], [['done', 'done'], expected])
      ) {
        failures.push(`${calls[callIndex].name} (${callIndex}): ${states}`);
      }
    }
    expect(failures).toEqual([]);
  });
});
