import { createHealthConnectHarness } from './healthConnect/harness';
import { createHealthKitHarness } from './healthKit/harness';
import { createInMemoryHarness } from './inMemoryHarness';
import type { StoreHarness } from './storeHarness';

/** The rows of a `describe.each` that runs on every store. */
export const STORE_HARNESSES: [storeName: string, createHarness: () => StoreHarness][] = [
  ['InMemoryHealthStore', createInMemoryHarness],
  ['HealthKitStore', createHealthKitHarness],
  ['HealthConnectStore', createHealthConnectHarness],
];
