import type { HealthPlatform } from '@/workout/store/healthStore';
import type { HealthStoreErrorCode } from '@/workout/store/healthStoreError';

export interface StoreTexts {
  storeName: string;
  /** The app in which the athlete browses the store. */
  appName: string;
  openStoreLabel: string;
  accessSteps: readonly string[];
  /** How to remove a workout that this app cannot delete. */
  removalSentence: string;
}

export const STORE_TEXTS: Record<HealthPlatform, StoreTexts> = {
  healthKit: {
    storeName: 'Apple Health',
    appName: 'Health',
    openStoreLabel: 'Open Health',
    accessSteps: [
      'Open the Health app and tap your profile picture.',
      'Under Privacy, tap Apps, then Lapwright.',
      'Tap Turn On All, then come back here.',
    ],
    removalSentence: 'Remove it in the health app under Browse → Workouts.',
  },
  healthConnect: {
    storeName: 'Health Connect',
    appName: 'Health Connect',
    openStoreLabel: 'Open Health Connect',
    accessSteps: [
      'Open Health Connect in your phone’s settings.',
      'Tap App permissions, then Lapwright.',
      'Turn on Allow all, then come back here.',
    ],
    removalSentence: 'Remove it in Health Connect under Data and access → Activity → Exercise.',
  },
};

/** Returns the cause of a store error in the athlete's words. */
export function describeStoreError(code: HealthStoreErrorCode, platform: HealthPlatform): string {
  const { storeName } = STORE_TEXTS[platform];
  const messagesByCode: Record<HealthStoreErrorCode, string> = {
    accessDenied: `Lapwright doesn’t have the access it needs in ${storeName}.`,
    consentRequired: `${storeName} needs your permission to show this route.`,
    locked: `${storeName} is closed while your phone is locked. Unlock it and try again.`,
    quotaExceeded: `${storeName} is limiting requests right now. Try again in a few minutes.`,
    routeTooLarge: `The route has more points than ${storeName} accepts on this phone.`,
    unavailable: `${storeName} isn’t available on this phone right now.`,
    notFound: `This workout is no longer in ${storeName}.`,
    notOwner: 'Another app owns this workout.',
    failed: `${storeName} reported a problem.`,
  };
  return messagesByCode[code];
}
