import { buildContent, buildRecordedRun } from '@test/builders/workouts';
import { createNativeError } from '@test/nativeFakes/healthConnect/bridge';
import { createHealthConnectSetup } from '@test/nativeFakes/healthConnect/harness';
import { recordNativeCalls } from '@test/nativeFakes/nativeCalls';
import { SDK_STATUS } from './library';

describe('HealthConnectStore availability', () => {
  it.each(['unavailable', 'updateRequired'] as const)('reports the state %s', async (state) => {
    const { library, store } = createHealthConnectSetup();
    library.sdkStatus = SDK_STATUS[state];

    expect((await store.requestAccess()).state).toBe(state);
  });

  it('rejects a read with unavailable while Health Connect is outdated', async () => {
    const { library, store } = createHealthConnectSetup();
    library.sdkStatus = SDK_STATUS.updateRequired;

    await expect(store.listWorkouts({})).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('reads without a restart once Health Connect is installed', async () => {
    const { library, store } = createHealthConnectSetup();
    library.sdkStatus = SDK_STATUS.updateRequired;
    await store.getAccessStatus();

    library.sdkStatus = SDK_STATUS.available;

    expect(await store.listWorkouts({})).toEqual([]);
  });
});

describe('HealthConnectStore access', () => {
  it('is notDetermined before the first request', async () => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokeAllPermissions();

    expect((await store.getAccessStatus()).state).toBe('notDetermined');
  });

  it('is complete after an accepted request', async () => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokeAllPermissions();

    expect(await store.requestAccess()).toEqual({
      state: 'granted',
      deniedReads: [],
      deniedWrites: [],
      isHistoryLimited: false,
    });
  });

  it('is denied after a refused request', async () => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokeAllPermissions();
    library.isDialogAccepted = false;

    expect((await store.requestAccess()).state).toBe('denied');
  });

  it('has a limited history without the history permission', async () => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokePermission('read', 'ReadHealthDataHistory');

    expect((await store.getAccessStatus()).isHistoryLimited).toBe(true);
  });

  it('has a fixed history limit on a phone without the history feature', async () => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokeAllPermissions();
    library.isHistoryFeatureAvailable = false;

    expect(await store.requestAccess()).toMatchObject({
      state: 'granted',
      isHistoryLimitFixed: true,
    });
  });

  it.each([
    ['Steps', 'running', ['cadence', 'steps']],
    ['Steps', 'cycling', ['steps']],
    ['ExerciseSession', 'running', ['workout']],
    ['ExerciseRoute', 'running', ['route']],
  ] as const)('without write access to %s, denies for %s %j', async (type, activity, parts) => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokePermission('write', type);

    expect((await store.getAccessStatus(activity)).deniedWrites).toEqual(parts);
  });

  it('rejects listWorkouts with only write access, which would hide other apps', async () => {
    const { library, store } = createHealthConnectSetup();
    library.permissions.revokePermission('read', 'ExerciseSession');

    await expect(store.listWorkouts({})).rejects.toMatchObject({ code: 'accessDenied' });
  });

  it('reads a series of an open workout once its permission is granted', async () => {
    const { harness, library, store } = createHealthConnectSetup();
    const id = await harness.seedForeignWorkout(buildRecordedRun());
    library.permissions.revokePermission('read', 'HeartRate');
    await store.getWorkout(id);

    await store.requestAccess();

    expect((await store.getSeries(id, 'heartRate'))?.samples).toHaveLength(100);
  });

  it('waits for the foreground, because a background read would hide other apps', async () => {
    const { harness, library, store } = createHealthConnectSetup();
    const id = await harness.seedForeignWorkout(buildRecordedRun());
    await store.getWorkout(id);

    library.isInForeground = false;

    expect((await store.getSeries(id, 'heartRate'))?.samples).toHaveLength(100);
  });
});

describe('HealthConnectStore errors', () => {
  it.each([
    ['SERVICE_UNAVAILABLE', 'API call quota exceeded, availableQuota: 0.5', 'quotaExceeded'],
    ['UNDERLYING_ERROR', 'Rate limited request quota has been exceeded', 'quotaExceeded'],
    ['PERMISSION_ERROR', 'Caller lacks a permission', 'accessDenied'],
    ['SDK_VERSION_ERROR', 'SDK version too low', 'unavailable'],
    ['UNDERLYING_ERROR', 'Binding died', 'failed'],
  ])('maps %s "%s" from getWorkout to %s', async (nativeCode, message, code) => {
    const { harness, store } = createHealthConnectSetup();
    const id = await harness.seedForeignWorkout(buildContent());
    harness.setCallInterceptor((callName, runCall) =>
      callName === 'readRecord'
        ? Promise.reject(createNativeError(nativeCode, message))
        : runCall(),
    );

    await expect(store.getWorkout(id)).rejects.toMatchObject({ code });
  });
});

describe('HealthConnectStore route consent', () => {
  async function seedProtectedRoute() {
    const setup = createHealthConnectSetup();
    setup.library.canReadAllRoutes = false;
    return { ...setup, id: await setup.harness.seedForeignWorkout(buildRecordedRun()) };
  }

  it('lists a workout whose route needs consent as having a route', async () => {
    const { store } = await seedProtectedRoute();

    expect(await store.listWorkouts({})).toMatchObject([{ hasRoute: true }]);
  });

  it('marks the route as unreadable before consent', async () => {
    const { id, readRecord } = await seedProtectedRoute();

    expect((await readRecord(id)).unreadableParts).toEqual({ route: 'consentRequired' });
  });

  it('keeps a consented route for later reads', async () => {
    const { id, store, readRecord } = await seedProtectedRoute();

    await store.requestRouteConsent(id);
    await readRecord(id);

    expect((await readRecord(id)).content.route).toHaveLength(102);
  });

  it('opens no second dialog for a consented route', async () => {
    const { id, harness, store } = await seedProtectedRoute();
    await store.requestRouteConsent(id);

    const callNames = await recordNativeCalls(harness, () => store.requestRouteConsent(id));

    expect(callNames).not.toContain('requestExerciseRoute');
  });

  it('resolves false when the athlete refuses', async () => {
    const { id, library, store } = await seedProtectedRoute();
    library.isDialogAccepted = false;

    expect(await store.requestRouteConsent(id)).toBe(false);
  });

  it('opens the dialogs of concurrent requests one after the other', async () => {
    const { id, harness, store } = await seedProtectedRoute();
    const secondId = await harness.seedForeignWorkout(buildRecordedRun());

    const requests = [store.requestRouteConsent(id), store.requestRouteConsent(secondId)];

    expect(await Promise.all(requests)).toEqual([true, true]);
  });
});
