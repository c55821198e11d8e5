import { buildContent, buildRecordedRun } from '@test/builders/workouts';
import { DENIED } from '@test/nativeFakes/healthKit/FakeHealthKit';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';

const READ_ONLY = { canRead: true, canShare: false };

async function createStoreWithRun() {
  const testStore = createTestStore();
  return { ...testStore, id: await testStore.writeContent(buildRecordedRun({ effortScore: 7 })) };
}

async function countDeletionCalls(): Promise<number> {
  const { harness, store, id } = await createStoreWithRun();
  const interceptor = jest.fn((_callName: string, runCall: () => Promise<unknown>) => runCall());
  harness.setCallInterceptor(interceptor);
  await store.deleteWorkout(id);
  return interceptor.mock.calls.length;
}

describe('HealthKitStore.deleteWorkout', () => {
  it.each(['before', 'after'])('completes a deletion that failed %s any call', async (timing) => {
    const callCount = await countDeletionCalls();
    expect.hasAssertions();

    for (let failingIndex = 0; failingIndex < callCount; failingIndex += 1) {
      const { harness, store, id } = await createStoreWithRun();
      let callIndex = -1;
      harness.setCallInterceptor(async (callName, runCall) => {
        callIndex += 1;
        if (callIndex !== failingIndex) return runCall();
        if (timing === 'after') await runCall();
        throw new Error(`${callName} was interrupted`);
      });
      await store.deleteWorkout(id).catch(() => undefined);

      await harness.createStore().deleteWorkout(id);

      expect(harness.countNativeObjects()).toBe(0);
    }
  });

  it('rejects the workout of another app, for which HealthKit would report no error', async () => {
    const { harness, store } = createTestStore();
    const id = await harness.seedForeignWorkout(buildContent());

    await expect(store.deleteWorkout(id)).rejects.toMatchObject({ code: 'notOwner' });
  });

  it('rejects when HealthKit reports success and deletes nothing', async () => {
    const { harness, store, id } = await createStoreWithRun();
    harness.setCallInterceptor(async (callName, runCall) =>
      callName === 'deleteObjects' ? 0 : runCall(),
    );

    await expect(store.deleteWorkout(id)).rejects.toMatchObject({ code: 'failed' });
  });

  it('rejects when access is revoked during its query, which then finds nothing', async () => {
    const { harness, store, id } = await createStoreWithRun();
    harness.setCallInterceptor((_callName, runCall) => {
      harness.setAccess('workout', false);
      return runCall();
    });

    await expect(store.deleteWorkout(id)).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('deletes nothing for a malformed id', async () => {
    const { harness, store } = await createStoreWithRun();

    await store.deleteWorkout('not-a-uuid');

    expect(harness.countNativeObjects()).toBe(403);
  });

  it.each([
    'HKQuantityTypeIdentifierStepCount',
    'HKQuantityTypeIdentifierWorkoutEffortScore',
    'HKWorkoutRouteTypeIdentifier',
  ])('deletes nothing when write access to %s was revoked', async (identifier) => {
    const { healthKit, harness, store, id } = await createStoreWithRun();
    healthKit.permissions.set(identifier, READ_ONLY);

    await expect(store.deleteWorkout(id)).rejects.toMatchObject({ code: 'accessDenied' });
    expect(harness.countNativeObjects()).toBe(403);
  });

  it.each([
    ['denied', DENIED],
    ['undetermined', null],
  ])('skips a type that is %s and that the workout lacks', async (_state, permission) => {
    const { healthKit, harness, store, id } = await createStoreWithRun();
    healthKit.permissions.set('HKQuantityTypeIdentifierRunningPower', permission);

    await store.deleteWorkout(id);

    expect(harness.countNativeObjects()).toBe(0);
  });
});
