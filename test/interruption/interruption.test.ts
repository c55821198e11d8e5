import type { SaveJobRunner } from '@/saveJob/SaveJobRunner';
import type { WorkoutContent } from '@/workout/model/workout';
import { CREATE_CASE, readStoreState, REMOVAL_CASES } from '../builders/saveJobs';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { createInMemoryHarness } from '../nativeFakes/inMemoryHarness';
import {
  canRestoreVersion,
  getRecoveryClaim,
  getResultClaim,
  hasWholeVersion,
  isClaimTrue,
  listVersions,
  type Baseline,
} from './claims';
import { FAULTS, killAfterCall, type Fault, type Phone } from './faults';
import {
  listCallIndexes,
  runProcess,
  setUpJob,
  type JobSetup,
  type RecordedCall,
} from './interruptedJob';

const [REPLACE_CASE, FOREIGN_CASE] = REMOVAL_CASES;
const ALL_CASES = [
  CREATE_CASE,
  ...REMOVAL_CASES,
  { ...REPLACE_CASE, name: 'restore', isRestore: true },
  { ...FOREIGN_CASE, name: 'restore of a foreign workout', isRestore: true },
];

// The kinds of job differ above the `HealthStore` interface and the adapters below it. A replace
// calls every method of that interface, so the other kinds need only one store.
const SUITES = [
  ...ALL_CASES.map((jobCase) => [
    jobCase.name,
    'InMemoryHealthStore',
    jobCase,
    createInMemoryHarness,
  ]),
  ['replace', 'HealthKitStore', REPLACE_CASE, createHealthKitHarness],
  ['replace', 'HealthConnectStore', REPLACE_CASE, createHealthConnectHarness],
  ['replace', 'Android 13', REPLACE_CASE, () => createHealthConnectHarness(33)],
] as const;

const recoverJobs = (runner: SaveJobRunner) => runner.recoverJobs();

/** `deleted` collects the workouts that the athlete deletes, as they are when whole. */
async function createPhone(setup: JobSetup, baseline: Baseline, deleted: WorkoutContent[]) {
  const { harness } = setup;
  const initialSummaries = await harness.createStore().listWorkouts({});
  const deleteVersion: Phone['deleteVersion'] = async (version) => {
    const content = listVersions(baseline)[version].at(0);
    if (!content) return;
    const initialId = initialSummaries.find(
      ({ distanceM }) => distanceM === content.totals.distance,
    )?.id;
    // A copy that is still being written may have no distance yet.
    const summary = (await harness.createStore().listWorkouts({})).find(({ id, startMs }) =>
      initialId
        ? id === initialId
        : startMs === content.startMs && initialSummaries.every((initial) => initial.id !== id),
    );
    if (!summary) return;
    harness.deleteExternally(summary.id);
    deleted.push(content);
  };
  return { harness, deleteVersion };
}

/** Runs the job with `fault` at one call, and then recovery. Resolves what went wrong. */
async function runTrial(
  setup: JobSetup,
  baseline: Baseline,
  fault: Fault,
  [callIndex, recoveryCallIndex]: (number | null)[],
) {
  const deleted: WorkoutContent[] = [];
  const phone = await createPhone(setup, baseline, deleted);
  const violations: string[] = [];

  const { result, calls } = await runProcess(setup, (runner) => runner.startJob(setup.request), {
    callIndex,
    handleCall: (call) => fault.handleCall(call, phone),
  });
  await fault.handleEnd?.(phone);
  // Health Connect keeps the samples of a session that the athlete deletes.
  const exceptions = { deleted, mayLeaveOrphans: fault.mayLeaveOrphans || deleted.length > 0 };
  let state = result && (await readStoreState(setup.harness));
  if (result && !isClaimTrue(getResultClaim(result), state, baseline, exceptions)) {
    violations.push(`the result claims "${getResultClaim(result)}"`);
  }

  if (recoveryCallIndex !== undefined) {
    await runProcess(setup, recoverJobs, {
      callIndex: recoveryCallIndex,
      handleCall: killAfterCall,
    });
  }
  const {
    recoveredJobs,
    pendingSteps,
    calls: recoveryCalls,
  } = await runProcess(setup, recoverJobs);
  if (!state || recoveredJobs.length > 0) state = await readStoreState(setup.harness);
  const lastClaim = recoveredJobs.map(getRecoveryClaim).at(0) ?? (result && getResultClaim(result));
  const claims = lastClaim ? [lastClaim] : (['saved', 'unchanged'] as const);
  if (!claims.some((claim) => isClaimTrue(claim, state, baseline, exceptions))) {
    violations.push(`after recovery the store is not "${claims.join('" or "')}"`);
  }
  if (pendingSteps.some((step) => step !== 'reporting')) violations.push('the job is pending');

  // Without these, the athlete has deleted the only version that the store ever had.
  const hasChangedStore = calls.some((call) => call.isStoreCall && call.isWrite);
  const hadOneVersion = baseline.untouched.contents.length === 0 || !hasChangedStore;
  const isKept = hadOneVersion || hasWholeVersion(state.contents, baseline);
  if (!isKept && !(await canRestoreVersion(setup, baseline)))
    violations.push('the workout is lost');
  return { violations, recoveryCalls };
}

describe.each(SUITES)('a %s on %s', (_jobName, _storeName, jobCase, createHarness) => {
  const createSetup = () => setUpJob(createHarness(), jobCase);
  let baseline: Baseline;
  let calls: RecordedCall[];

  beforeAll(async () => {
    const setup = await createSetup();
    const untouched = await readStoreState(setup.harness);
    ({ calls } = await runProcess(setup, (runner) => runner.startJob(setup.request)));
    baseline = { untouched, complete: await readStoreState(setup.harness) };
  });

  it('changes the store when nothing interrupts it', () => {
    expect(baseline.complete).not.toEqual(baseline.untouched);
  });

  it.each(FAULTS)('loses nothing and tells the truth if at any call $name', async (fault) => {
    const failures: string[] = [];
    const trials = listCallIndexes(calls, fault).map((index) => [index]);
    for (const indexes of trials) {
      const trial = await runTrial(await createSetup(), baseline, fault, indexes);
      const callText = `${calls[indexes[0]]?.name} (${indexes.join(', then ')})`;
      failures.push(...trial.violations.map((violation) => `${callText}: ${violation}`));
      if (!fault.isRecoveryKilled || indexes.length > 1) continue;
      for (const { index, isWrite } of trial.recoveryCalls) {
        if (isWrite) trials.push([...indexes, index]);
      }
    }
    expect(failures).toEqual([]);
  });
});
