import { Platform } from 'react-native';
import { createHealthConnectCapabilities } from '@/healthStore/healthConnect/capabilities';
import { createHealthConnectStore } from '@/healthStore/healthConnect/createHealthConnectStore';
import { createHealthKitStore } from '@/healthStore/healthKit/createHealthKitStore';
import { createYieldControl } from '@/platform/yieldControl';
import { loadHealthKitExtras } from '../../modules/healthkit-extras';
import { InMemoryHealthStore } from '../fakes/InMemoryHealthStore';
import { createMemoryStorage } from '../fakes/memoryStorage';
import type { CheckTarget } from './storeScenario';

/** Returns the phone's own store. A browser has none, so there it returns a stand-in. */
export function createCheckTarget(): CheckTarget {
  const yieldControl = createYieldControl();
  if (Platform.OS === 'android')
    return { createStore: () => createHealthConnectStore(createMemoryStorage(), yieldControl) };
  if (Platform.OS === 'ios') {
    return {
      createStore: () => createHealthKitStore(yieldControl),
      getNativeSamples: (group) => loadHealthKitExtras().getSamples(group),
    };
  }
  const store = new InMemoryHealthStore({ capabilities: createHealthConnectCapabilities(34) });
  store.injectDelay('writeWorkout', 100);
  return { createStore: () => store };
}
