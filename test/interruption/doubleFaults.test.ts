import { describeKeptOriginals } from '@/presentation/saving/describeKeptOriginals';
import type { SaveJobRunner } from '@/saveJob/SaveJobRunner';
import { readStoreState, REMOVAL_CASES } from '../builders/saveJobs';
import { createHealthKitHarness } from '../nativeFakes/healthKit/harness';
import { killAfterCall } from './faults';
import { runProcess, setUpJob } from './interruptedJob';

/** Sets up a Replace. An uninterrupted one gives the indexes of its calls. */
async function setUpReplace() {
  const probe = await setUpJob(createHealthKitHarness(), REMOVAL_CASES[0]);
  const { calls } = await runProcess(probe, (runner) => runner.startJob(probe.request));
  const callNames = calls.map((call) => call.name);
  const findCallBeforeDelete = (name: string) =>
    callNames.lastIndexOf(name, callNames.indexOf('deleteObjects'));
  const setup = await setUpJob(createHealthKitHarness(), REMOVAL_CASES[0]);
  const startJob = (runner: SaveJobRunner) => runner.startJob(setup.request);
  return { setup, startJob, findCallBeforeDelete };
}

describe('a Replace on HealthKit', () => {
  it('leaves the original when the commit lands but rejects, and the rollback is killed', async () => {
    const { setup, startJob, findCallBeforeDelete } = await setUpReplace();
    const untouched = await readStoreState(setup.harness);
    const commitIndex = findCallBeforeDelete('setItem');
    await runProcess(setup, startJob, {
      callIndex: null,
      handleCall: async (call) => {
        if (call.name === 'deleteObjects') return killAfterCall(call);
        if (call.name !== 'setItem' || call.index < commitIndex) return call.runCall();
        if (call.index === commitIndex) await call.runCall();
        throw new Error('EIO');
      },
    });

    await runProcess(setup, (runner) => runner.recoverJobs());

    expect(await readStoreState(setup.harness)).toEqual(untouched);
  });

  it('says that both may remain when access is revoked during the query of the delete', async () => {
    const { setup, startJob, findCallBeforeDelete } = await setUpReplace();

    const { result } = await runProcess(setup, startJob, {
      callIndex: findCallBeforeDelete('queryWorkoutSamples'),
      handleCall: ({ runCall }) => {
        setup.harness.setAccess('workout', false);
        return runCall();
      },
    });

    expect(describeKeptOriginals('save', result, 'healthKit').message).toMatch(
      /^Lapwright couldn’t confirm that the original is gone, so both may remain\./,
    );
  });
});
