import {
  buildRestoreRequest,
  buildSaveRequest,
  buildShortRun,
  buildStoreServices,
  launchServices,
  listDistances,
  readAllRecords,
} from '@test/builders/saveJobs';
import { START_MS } from '@test/builders/workouts';
import { createHealthConnectHarness } from '@test/nativeFakes/healthConnect/harness';
import { FakeHealthKit } from '@test/nativeFakes/healthKit/FakeHealthKit';
import { createHealthKitHarness } from '@test/nativeFakes/healthKit/harness';
import { createInMemoryHarness } from '@test/nativeFakes/inMemoryHarness';
import type { WorkoutContent } from '@/workout/model/workout';
import { checkLinks } from './checkLinks';
import { findReplacements } from './replacedOriginals';

const OLDER_RUN = buildShortRun(500, -86_400, -85_800);
const NEWER_RUN = buildShortRun(500, 36_000, 36_600);

/** Stores another app's run of 1,000 m and `otherRuns`, and replaces it with one of 2,000 m. */
async function setUpFix(harness = createInMemoryHarness(), otherRuns = [OLDER_RUN]) {
  const originalId = await harness.seedForeignWorkout(buildShortRun(1000));
  for (const content of otherRuns) await harness.seedForeignWorkout(content);
  const device = buildStoreServices(harness.createStore());
  const launch = await launchServices(device);
  const { runner, services, replacementLinks } = launch;

  const findRecord = async (distanceM: number) =>
    (await readAllRecords(device.healthStore)).find(
      ({ summary }) => summary.distanceM === distanceM,
    )!;
  const replaceRun = async (distanceM: number, outputs: WorkoutContent[]) =>
    runner.runJob(buildSaveRequest(outputs, [await findRecord(distanceM)]));
  const restoreRun = async (distanceM: number) =>
    runner.runJob(await buildRestoreRequest(services, distanceM));
  /** Does what the app does after it has read the history. */
  const listOriginals = async () => {
    const summaries = await device.healthStore.listWorkouts({});
    await checkLinks(services, replacementLinks, summaries);
    const { replacedOriginals } = findReplacements(summaries, replacementLinks.listValues(), []);
    return replacedOriginals.map(({ state, copies }) => [
      state,
      ...copies.map((copy) => copy.distanceM),
    ]);
  };
  const countSnapshotsAfter = async (dayCounts: number[]) => {
    for (const dayCount of dayCounts) await launchServices(device, dayCount);
    return (await device.snapshotFiles.listDirectoryNames()).length;
  };

  await replaceRun(1000, [buildShortRun(2000)]);
  const actions = { findRecord, replaceRun, restoreRun, listOriginals, countSnapshotsAfter };
  return { ...launch, ...actions, harness, device, originalId };
}

describe('the link from an original to its copy', () => {
  it.each([
    ['a move by 6 hours', [buildShortRun(3000, 21_600, 22_200)], [['listed', 3000]]],
    ['a split', [buildShortRun(400, 0, 240), buildShortRun(600, 240, 600)], [['listed', 400, 600]]],
    ['a delete', [], []],
  ])('follows %s of the copy', async (_change, outputs, expected) => {
    const { replaceRun, listOriginals } = await setUpFix();

    await replaceRun(2000, outputs);

    expect(await listOriginals()).toEqual(expected);
  });

  it.each([
    ['edit', [buildShortRun(3000)]],
    ['delete', []],
  ])('returns to the first copy when its %s is undone', async (_change, outputs) => {
    const { replaceRun, restoreRun, listOriginals } = await setUpFix();
    await replaceRun(2000, outputs);

    await restoreRun(2000);

    expect(await listOriginals()).toEqual([['listed', 2000]]);
  });

  it('ends when the fix is undone', async () => {
    const { restoreRun, listOriginals } = await setUpFix();

    await restoreRun(1000);

    expect(await listOriginals()).toEqual([]);
  });

  it('returns, with a snapshot of the original, when the undone fix is restored', async () => {
    const { runner, restoreRun, listOriginals } = await setUpFix();
    await restoreRun(1000);

    await restoreRun(2000);

    expect(await listOriginals()).toEqual([['listed', 2000]]);
    expect(await runner.listRestorePoints()).toMatchObject([{ summaries: [{ distanceM: 1000 }] }]);
  });

  it('keeps the original out of the search for overlapping workouts', async () => {
    const { healthStore } = await setUpFix();

    expect(await listDistances(healthStore)).toEqual([500, 2000]);
  });

  it('stops a second fix of the original', async () => {
    const { replaceRun } = await setUpFix();

    expect(await replaceRun(1000, [buildShortRun(3000)])).toMatchObject({
      errorCode: 'superseded',
    });
  });

  it('allows another fix once the copy has been deleted in the health app', async () => {
    const { harness, findRecord, replaceRun, listOriginals } = await setUpFix();
    harness.deleteExternally((await findRecord(2000)).summary.id);
    await listOriginals();

    await replaceRun(1000, [buildShortRun(3000)]);

    expect(await listOriginals()).toEqual([['listed', 3000]]);
  });
});

describe('an original that the store no longer lists', () => {
  it.each([
    ['removed', 'HealthKit lists another app’s workout', createHealthKitHarness, [OLDER_RUN]],
    ['hidden', 'HealthKit lists no other app’s workout', createHealthKitHarness, []],
    ['removed', 'Health Connect allows the whole history', createHealthConnectHarness, []],
  ])('is %s when %s', async (state, _case, createHarness, otherRuns) => {
    const { harness, originalId, listOriginals } = await setUpFix(createHarness(), otherRuns);

    harness.deleteExternally(originalId);

    expect(await listOriginals()).toEqual([[state, 2000]]);
  });

  it('is hidden when reading is turned off in Apple Health', async () => {
    const healthKit = new FakeHealthKit();
    const { listOriginals } = await setUpFix(createHealthKitHarness(healthKit));

    healthKit.defaultPermission = { canRead: false, canShare: true };

    expect(await listOriginals()).toEqual([['hidden', 2000]]);
  });

  it.each([
    ['hidden', 'only a newer', START_MS + 1, NEWER_RUN],
    ['removed', 'an older', 0, OLDER_RUN],
  ])('is %s when a limited history has %s workout', async (state, _age, startMs, otherRun) => {
    const harness = createHealthConnectHarness();
    const { originalId, listOriginals } = await setUpFix(harness, [otherRun]);
    harness.library.permissions.revokePermission('read', 'ReadHealthDataHistory');
    harness.library.historyStartMs = startMs;

    harness.deleteExternally(originalId);

    expect(await listOriginals()).toEqual([[state, 2000]]);
  });

  it('awaits removal again when it turns out to be there', async () => {
    const { replacementLinks, originalId, listOriginals } = await setUpFix();
    await replacementLinks.markRemoved(originalId);

    await listOriginals();

    expect(replacementLinks.isAwaitingRemoval(originalId)).toBe(true);
  });
});

describe('the snapshot of an original', () => {
  it('stays, with those of later edits, while the original is in the store', async () => {
    const { replaceRun, countSnapshotsAfter } = await setUpFix();
    await replaceRun(2000, [buildShortRun(3000)]);

    expect(await countSnapshotsAfter([100, 200])).toBe(2);
  });

  it.each(['markRemoved', 'keepBoth'] as const)('stays for 30 days from %s', async (methodName) => {
    const { device, originalId, countSnapshotsAfter } = await setUpFix();

    await (await launchServices(device, 100)).replacementLinks[methodName](originalId);

    expect(await countSnapshotsAfter([129, 130])).toBe(1);
    expect(await countSnapshotsAfter([131])).toBe(0);
  });
});
