import { skipYield } from '@/utils/task';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { readStoredRecord } from '@/workout/store/readStoredRecord';
import { createHealthConnectHarness } from '../nativeFakes/healthConnect/harness';
import { STORE_HARNESSES } from '../nativeFakes/storeHarnesses';

/** Before Android 14, Health Connect is a separate app with its own limits and errors. */
export const CONTRACT_HARNESSES: typeof STORE_HARNESSES = [
  ...STORE_HARNESSES,
  ['HealthConnectStore on Android 13', () => createHealthConnectHarness(33)],
];

export function readRecord(store: HealthStore, id: string): Promise<WorkoutRecord> {
  return readStoredRecord(store, id, skipYield);
}
