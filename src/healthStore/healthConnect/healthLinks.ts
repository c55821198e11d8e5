import type { SystemLinks } from '@/types/services';
import { SDK_STATUS, type HealthConnectLibrary } from './library';
import { callNative, createUnavailableError } from './nativeErrors';

const PLAY_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

export function createHealthLinks(
  library: HealthConnectLibrary,
  openUrl: (url: string) => Promise<unknown>,
): Pick<SystemLinks, 'openHealthAccess' | 'openHealthData'> {
  // The Kotlin does not catch the exception of a missing activity, which would crash the app.
  const openIfAvailable = async (openScreen: () => void): Promise<void> => {
    const status = await callNative(() => library.getSdkStatus());
    if (status === SDK_STATUS.available) openScreen();
    else if (status === SDK_STATUS.updateRequired) await openUrl(PLAY_STORE_URL);
    else throw createUnavailableError(status);
  };
  return {
    openHealthAccess: () => openIfAvailable(() => library.openHealthConnectSettings()),
    openHealthData: () => openIfAvailable(() => library.openHealthConnectDataManagement()),
  };
}
