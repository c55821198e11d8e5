import type { BatchRunner } from '@/batchJob/BatchRunner';
import { runSaveJob } from '@/saveJob/runSaveJob';
import type { SaveRequest, SaveResult } from '@/saveJob/saveJob';
import type { SaveJobRunner } from '@/saveJob/SaveJobRunner';
import type { StoreServices } from '@/saveJob/saveServices';
import { interceptCalls } from '@dev/fakes/interceptCalls';
import { buildBatchDevice, launchBatchServices } from '../builders/batches';
import { buildRestoreRequest, setUpJobCase, type JobCase } from '../builders/saveJobs';
import type { CallInterceptor, StoreHarness } from '../nativeFakes/storeHarness';
import type { Fault } from './faults';

const READ_PATTERN = /^(get|list|read|open|query|initialize)/;

/** A phone on which a job is about to run. */
export interface JobSetup {
  harness: StoreHarness;
  device: StoreServices;
  request: SaveRequest;
}

export interface RecordedCall {
  index: number;
  name: string;
  isStoreCall: boolean;
  /** False for a read, and for a delete that found nothing. */
  isWrite: boolean;
}

export interface InterruptedCall extends RecordedCall {
  runCall: () => Promise<unknown>;
  runner: SaveJobRunner;
  /** Ends the process: this call and all later ones never settle. */
  kill: () => Promise<never>;
}

export interface Interruption {
  /** Null interrupts every call. */
  callIndex: number | null;
  handleCall: (call: InterruptedCall) => Promise<unknown>;
}

export async function setUpJob(
  harness: StoreHarness,
  jobCase: JobCase & { isRestore?: boolean },
): Promise<JobSetup> {
  const { services, request } = await setUpJobCase(harness, jobCase);
  if (!jobCase.isRestore) return { harness, device: services, request };
  await runSaveJob(services, request);
  return { harness, device: services, request: await buildRestoreRequest(services, 1000) };
}

/**
 * Launches the app, runs `startWork`, and resolves when that ends or the process is killed. Calls of
 * the health store, the storage and the files count alike.
 */
export async function runProcess(
  { harness, device }: Omit<JobSetup, 'request'>,
  startWork: (runner: SaveJobRunner, batchRunner: BatchRunner) => Promise<unknown>,
  interruption?: Interruption,
) {
  const calls: RecordedCall[] = [];
  let isKilled = false;
  let endProcess: () => void;
  const kill = () => {
    isKilled = true;
    endProcess();
    return new Promise<never>(() => undefined);
  };
  const createInterceptor =
    (isStoreCall: boolean): CallInterceptor =>
    (name, runCall) => {
      if (isKilled) return kill();
      const call = { index: calls.length, name, isStoreCall, isWrite: !READ_PATTERN.test(name) };
      calls.push(call);
      if (interruption && (interruption.callIndex ?? call.index) === call.index) {
        return interruption.handleCall({ ...call, runCall, runner, kill });
      }
      if (!isStoreCall || !name.startsWith('delete')) return runCall();
      const objectCount = harness.countNativeObjects();
      return runCall().finally(() => (call.isWrite = harness.countNativeObjects() < objectCount));
    };
  const { batchFiles, locale } = { ...buildBatchDevice(), ...device };
  const { runner, batchRunner, saveServices } = launchBatchServices({
    ...device,
    locale,
    batchFiles: interceptCalls(batchFiles, createInterceptor(false)),
    healthStore: harness.createStore(),
    storage: interceptCalls(device.storage, createInterceptor(false)),
    snapshotFiles: interceptCalls(device.snapshotFiles, createInterceptor(false)),
  });

  harness.setCallInterceptor(createInterceptor(true));
  await new Promise<void>((resolve, reject) => {
    endProcess = resolve;
    // The second step waits for a recovery that the interruption has queued.
    startWork(runner, batchRunner)
      .then(() => runner.runExclusively(async () => undefined).catch(() => undefined))
      .then(endProcess, reject);
  });
  harness.setCallInterceptor(null);

  const { activeJob, recoveredJobs } = runner.getState();
  return {
    calls,
    recoveredJobs,
    result: isKilled ? undefined : (activeJob?.job as SaveResult | undefined),
    pendingSteps: saveServices.journal.pendingJobs.listValues().map((entry) => entry.step),
  };
}

/** True inside the loop over a workout's series, which makes the same one or two reads for each. */
function isInsideReadLoop(calls: RecordedCall[], { index, name, isWrite }: RecordedCall) {
  return !isWrite && [-4, -2, 2].every((offset) => calls[index + offset]?.name === name);
}

/** Returns the calls to interrupt, each in a run of its own. Null stands for all in one run. */
export function listCallIndexes(calls: RecordedCall[], { isRelevant, coversReadLoops }: Fault) {
  if (!isRelevant) return [null];
  return calls
    .filter((call) => isRelevant(call) && (coversReadLoops || !isInsideReadLoop(calls, call)))
    .map((call) => call.index);
}
