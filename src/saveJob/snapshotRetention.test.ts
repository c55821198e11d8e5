import {
  buildShortRun,
  launchServices,
  listDistances,
  replaceAllWorkouts,
  setUpReplace,
} from '@test/builders/saveJobs';

const PAGE_KEY = 'lapwright.finishedJobs.0';

async function setUpRestorePoint() {
  const setup = await setUpReplace();
  await setup.runner.startJob(setup.request);
  return setup;
}

describe('the snapshot of a finished job', () => {
  it.each([
    ['within its 30 days', [28, 29, 30], 1],
    ['after one launch with the clock 31 days ahead', [31, 1, 2], 1],
    ['after several launches in one day with the clock ahead', [400, 400.1, 400.9, 1], 1],
    ['after two launches, a day apart, past its 30 days', [30, 31], 0],
  ])('%s (days %j) exists %i times', async (_case, dayCounts, expectedCount) => {
    const { device } = await setUpRestorePoint();

    for (const dayCount of dayCounts) await launchServices(device, dayCount);

    expect(await device.snapshotFiles.listDirectoryNames()).toHaveLength(expectedCount);
  });

  it('stays when the clock was 31 days behind during its job', async () => {
    const { device, request } = await setUpReplace();
    await (await launchServices(device, -31)).runner.startJob(request);

    for (const dayCount of [0, 1, 2]) await launchServices(device, dayCount);

    expect(await device.snapshotFiles.listDirectoryNames()).toHaveLength(1);
  });

  it('stays while the journal cannot be read', async () => {
    const { device } = await setUpRestorePoint();
    jest.spyOn(device.storage, 'getItem').mockRejectedValue(new Error('EIO'));

    for (const dayCount of [40, 50]) await launchServices(device, dayCount);

    expect(await device.snapshotFiles.listDirectoryNames()).toHaveLength(1);
  });

  it.each([
    ['cut short', (text: string) => text.trimEnd().slice(0, -1)],
    ['of a later version', (text: string) => text.replace('"version":2', '"version":3')],
  ])('can still be restored months after its entry was %s', async (_fault, damageText) => {
    const { store, device } = await setUpRestorePoint();
    await device.storage.setItem(PAGE_KEY, damageText((await device.storage.getItem(PAGE_KEY))!));
    await launchServices(device, 100);
    const { runner } = await launchServices(device, 200);

    const [{ jobId, cause }] = await runner.listRestorePoints();
    await runner.startJob({ action: 'restore', jobId });

    expect([cause, await listDistances(store)]).toEqual(['unknown', [1000, 2000]]);
  });
});

describe('clearRestorePoints', () => {
  it('deletes every snapshot on a disk that takes no write', async () => {
    const { device, services, runner } = await setUpRestorePoint();
    await replaceAllWorkouts(services, [buildShortRun(3000)]);
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await runner.clearRestorePoints();

    expect(await device.snapshotFiles.listDirectoryNames()).toEqual([]);
    expect(await runner.listRestorePoints()).toEqual([]);
  });

  it('leaves the snapshot of a pending job', async () => {
    const { device, runner, store, request } = await setUpReplace();
    store.injectFailure('deleteWorkout');
    await runner.startJob(request);

    await runner.clearRestorePoints();

    expect(await device.snapshotFiles.listDirectoryNames()).toHaveLength(1);
  });
});
