import { HealthConnectStore } from '@/healthStore/healthConnect/HealthConnectStore';
import type { Permission } from '@/healthStore/healthConnect/library';
import { getRecordTypes } from '@/healthStore/healthConnect/recordTypes';
import { skipYield } from '@/utils/task';
import type { WorkoutPart } from '@/workout/model/workout';
import { readStoredRecord } from '@/workout/store/readStoredRecord';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { saveContent } from '../saveContent';
import type { StoreHarness } from '../storeHarness';
import { FakeHealthConnect } from './FakeHealthConnect';
import { FakeRecordDatabase } from './FakeRecordDatabase';

export const FOREIGN_PACKAGE_NAME = 'com.garmin.android.apps.connectmobile';

interface HealthConnectHarness extends StoreHarness {
  library: FakeHealthConnect;
}

function listPermissionTypes(part: WorkoutPart | 'workout'): Permission['recordType'][] {
  if (part === 'workout') return ['ExerciseSession'];
  return part === 'route' ? ['ExerciseRoute'] : getRecordTypes(part);
}

export function createHealthConnectHarness(apiLevel = 34): HealthConnectHarness {
  const database = new FakeRecordDatabase(apiLevel);
  const ownLibrary = new FakeHealthConnect('app.lapwright', database);
  const foreignLibrary = new FakeHealthConnect(FOREIGN_PACKAGE_NAME, database);

  const ownStorage = createMemoryStorage();

  const createStore = (
    library: FakeHealthConnect,
    storage = createMemoryStorage(),
  ): HealthConnectStore =>
    new HealthConnectStore({
      library,
      apiLevel,
      storage,
      packageName: library.packageName,
      // The athlete returns to the app as soon as the adapter waits.
      waitUntilForeground: async () => {
        library.isInForeground = true;
      },
      getNowMs: Date.now,
      yieldControl: skipYield,
    });

  return {
    library: ownLibrary,
    createStore: () => createStore(ownLibrary, ownStorage),
    seedForeignWorkout: async (content) =>
      (await saveContent(createStore(foreignLibrary), content)).id,
    deleteExternally: (id) => {
      const session = database.findRecord('ExerciseSession', id);
      if (session) database.deleteRecords(session.dataOrigin, 'ExerciseSession', [id]);
    },
    setAccess: (part, isGranted) => {
      for (const type of listPermissionTypes(part))
        ownLibrary.permissions.setAccess(type, isGranted);
    },
    setQuota: (callCount) => {
      ownLibrary.remainingCallCount = callCount;
    },
    setCallInterceptor: (interceptor) => {
      ownLibrary.callInterceptor = interceptor;
    },
    countNativeObjects: () => database.getRecords().length,
  };
}

/** Returns a harness together with one adapter over it. */
export function createHealthConnectSetup(apiLevel?: number) {
  const harness = createHealthConnectHarness(apiLevel);
  const store = harness.createStore();
  const readRecord = (id: string) => readStoredRecord(store, id, skipYield);
  return { harness, library: harness.library, store, readRecord };
}
