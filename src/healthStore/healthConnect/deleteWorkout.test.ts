import { buildContent, buildRecordedRun, buildSample, buildSeries } from '@test/builders/workouts';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { saveContent } from '@test/nativeFakes/saveContent';

describe.each([33, 34])('deleteWorkout at API level %i', (apiLevel) => {
  it('deletes more records than one page holds', async () => {
    const { harness, store } = createHealthConnectSetup(apiLevel);
    const samples = Array.from({ length: 3000 }, (_, index) => buildSample(index, index + 1, 3));
    const distance = buildSeries('distance', samples);
    const { id } = await saveContent(store, buildContent({ series: { distance } }));

    await store.deleteWorkout(id);

    expect(harness.countNativeObjects()).toBe(0);
  });

  it('deletes total calories', async () => {
    const { harness, store } = createHealthConnectSetup(apiLevel);
    const content = buildContent({ totals: { energy: 700 }, passthrough: { isTotalEnergy: true } });
    const { id } = await saveContent(store, content);

    await store.deleteWorkout(id);

    expect(harness.countNativeObjects()).toBe(0);
  });

  it('needs no access to a record type that the workout does not use', async () => {
    const { harness, library, store } = createHealthConnectSetup(apiLevel);
    library.permissions.revokePermission('read', 'Power');
    library.permissions.revokePermission('write', 'Power');
    library.permissions.revokePermission('write', 'Speed');
    const { id } = await saveContent(store, buildRecordedRun());

    await store.deleteWorkout(id);

    expect(harness.countNativeObjects()).toBe(0);
  });

  it('deletes nothing when write access to one of its record types was revoked', async () => {
    const { library, store, readRecord } = createHealthConnectSetup(apiLevel);
    const { id, written } = await saveContent(store, buildRecordedRun());
    library.permissions.revokePermission('write', 'Steps');

    await expect(store.deleteWorkout(id)).rejects.toMatchObject({ code: 'accessDenied' });

    expect((await readRecord(id)).content).toEqual(written);
  });
});
