import {
  buildSaveRequest,
  buildShortRun,
  launchServices,
  listDistances,
  readAllRecords,
  setUpReplace,
} from '@test/builders/saveJobs';
import { START_MS } from '@test/builders/workouts';
import { killJobAt } from '@test/killJobAt';
import type { StoreServices } from './saveServices';

async function listOutcomesAfterLaunch(device: StoreServices) {
  const { runner } = await launchServices(device);
  return runner.getState().recoveredJobs.map((job) => job.outcome);
}

describe('recovery', () => {
  it.each([
    ['writeRoute', 'undone', [1000]],
    ['deleteWorkout', 'saved', [2000]],
  ] as const)('reports a job that was killed at %s as %s', async (method, outcome, distancesM) => {
    const setup = await setUpReplace();
    await killJobAt(setup, method);

    const { runner } = await launchServices(setup.device);

    expect(runner.getState().recoveredJobs).toMatchObject([{ outcome, workoutStartMs: START_MS }]);
    expect(await listDistances(setup.store)).toEqual(distancesM);
  });

  it('leaves a job that still fails to the next recovery', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'deleteWorkout');
    setup.store.injectFailure('deleteWorkout', 'locked');

    expect(await listOutcomesAfterLaunch(setup.device)).toEqual([]);
    expect(await listOutcomesAfterLaunch(setup.device)).toEqual(['saved']);
  });

  it('keeps the original when its replacement has been deleted since', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'deleteWorkout');
    setup.store.deleteExternally('workout-2');

    await launchServices(setup.device);

    expect(await listDistances(setup.store)).toEqual([1000]);
  });

  it('keeps the complete copy of a failed job when the original has been deleted since', async () => {
    const { store, device, runner, request } = await setUpReplace();
    jest.spyOn(store, 'writeRoute').mockImplementationOnce(async (id, route) => {
      await store.writeRoute(id, route);
      throw new Error('EIO');
    });
    store.injectFailure('deleteWorkout');
    await runner.startJob(request);
    store.deleteExternally('workout-1');

    expect(await listOutcomesAfterLaunch(device)).toEqual(['saved']);
    expect(await listDistances(store)).toEqual([2000]);
  });

  it('keeps the snapshot when the original is deleted during the rollback', async () => {
    const setup = await setUpReplace();
    const { store } = setup;
    await killJobAt(setup, 'writeRoute');
    jest.spyOn(store, 'deleteWorkout').mockImplementationOnce((id) => {
      store.deleteExternally('workout-1');
      return store.deleteWorkout(id);
    });

    expect(await listOutcomesAfterLaunch(setup.device)).toEqual(['needsRestore']);
  });

  it('does not take a copy as deleted when a newly limited history may hide it', async () => {
    const setup = await setUpReplace();
    await killJobAt(setup, 'writeRoute');
    setup.store.setAccessStatus({ isHistoryLimited: true });
    jest.spyOn(setup.store, 'listWorkouts').mockResolvedValue([]);

    expect(await listOutcomesAfterLaunch(setup.device)).toEqual([]);
  });

  describe('with an incomplete copy and no original', () => {
    async function setUpLoss() {
      const setup = await setUpReplace();
      await killJobAt(setup, 'writeRoute');
      setup.store.deleteExternally('workout-1');
      return { ...setup, ...(await launchServices(setup.device)) };
    }

    it('deletes the copy and makes the snapshot a restore point', async () => {
      const { store, runner } = await setUpLoss();

      expect(await listDistances(store)).toEqual([]);
      expect(await runner.listRestorePoints()).toMatchObject([{ cause: 'interruption' }]);
    });

    it('reports that at each launch until the athlete has dismissed it', async () => {
      const { device, runner } = await setUpLoss();
      expect(await listOutcomesAfterLaunch(device)).toEqual(['needsRestore']);

      await runner.dismissRecoveredJobs();

      expect(await listOutcomesAfterLaunch(device)).toEqual([]);
    });
  });
});

describe('a job on the workouts of a pending job', () => {
  it('first deletes the original that the pending job could not, wherever the copy moves', async () => {
    const { store, runner, request } = await setUpReplace();
    store.injectFailure('deleteWorkout');
    await runner.startJob(request);
    const [, copy] = await readAllRecords(store);

    await runner.startJob(buildSaveRequest([buildShortRun(3000, 21_600, 22_200)], [copy]));

    expect(await listDistances(store)).toEqual([3000]);
  });

  it('does not delete the original while a partial copy of it cannot be removed', async () => {
    const { store, runner, request } = await setUpReplace();
    const [original] = await readAllRecords(store);
    for (const method of ['writeRoute', 'deleteWorkout', 'deleteWorkout'] as const) {
      store.injectFailure(method);
    }
    await runner.startJob(request);

    await runner.startJob(buildSaveRequest([], [original]));
    await runner.recoverJobs();

    expect(await listDistances(store)).toEqual([1000]);
  });

  it('stops when the pending job turns out to have saved its copy', async () => {
    const { store, runner } = await setUpReplace();
    const request = buildSaveRequest([buildShortRun(2000, 7200, 7800)]);
    store.injectFailure('getWorkout', 'locked');
    store.injectFailure('getWorkout', 'locked');
    await runner.runJob(request);

    expect(await runner.runJob(request)).toMatchObject({ errorCode: 'superseded' });
    expect(await listDistances(store)).toEqual([1000, 2000]);
  });
});
