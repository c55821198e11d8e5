import { skipYield } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import { readStoredRecord } from '@/workout/store/readStoredRecord';
import { writeWorkoutContent } from '@dev/writeWorkoutContent';
import { FakeHealthKit } from './FakeHealthKit';
import { createHealthKitHarness } from './harness';

/** Returns an adapter with its fake in `initialState`, for tests that are specific to HealthKit. */
export function createTestStore(initialState: Partial<FakeHealthKit> = {}) {
  const healthKit = Object.assign(new FakeHealthKit(), initialState);
  const harness = createHealthKitHarness(healthKit);
  const store = harness.createStore();
  const readRecord = (id: string) => readStoredRecord(store, id, skipYield);
  const writeContent = (content: WorkoutContent) => writeWorkoutContent(store, 'save-1', content);
  return { healthKit, harness, store, readRecord, writeContent };
}
