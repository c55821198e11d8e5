import { applicationId } from 'expo-application';
import { Linking, Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';
import type { KeyValueStorage } from '@/types/services';
import type { YieldControl } from '@/types/time';
import type { HealthStore } from '@/workout/store/healthStore';
import { hasHistoryFeature } from '../../../modules/android-extras';
import { HealthConnectStore } from './HealthConnectStore';
import { createHealthLinks } from './healthLinks';
import type { HealthConnectLibrary } from './library';
import { waitUntilForeground } from './waitUntilForeground';
// Safe to import on iOS, where only a call throws.

// The annotation checks that each function exists; library.ts explains why the types differ.
const libraryFunctions: Record<keyof HealthConnectLibrary, unknown> = {
  ...healthConnect,
  hasHistoryFeature,
};
const library = libraryFunctions as HealthConnectLibrary;

export function createHealthConnectStore(
  storage: KeyValueStorage,
  yieldControl: YieldControl,
): HealthStore {
  if (!applicationId) throw new Error('expo-application returned no applicationId');
  return new HealthConnectStore({
    library,
    storage,
    packageName: applicationId,
    apiLevel: Number(Platform.Version),
    waitUntilForeground,
    getNowMs: Date.now,
    yieldControl,
  });
}

export const { openHealthAccess, openHealthData } = createHealthLinks(library, (url) =>
  Linking.openURL(url),
);
