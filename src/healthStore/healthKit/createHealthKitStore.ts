import * as wrapper from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import type { YieldControl } from '@/types/time';
import type { HealthStore } from '@/workout/store/healthStore';
import { loadHealthKitExtras } from '../../../modules/healthkit-extras';
import { HealthKitStore } from './HealthKitStore';

/** For iOS only. Importing this file on Android is safe: the wrapper loads stubs there. */
export function createHealthKitStore(yieldControl: YieldControl): HealthStore {
  const iosMajorVersion = Number.parseInt(String(Platform.Version), 10);
  const native = { wrapper, extras: loadHealthKitExtras(), iosMajorVersion };
  return new HealthKitStore(native, yieldControl);
}
