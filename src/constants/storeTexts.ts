import type { HealthPlatform } from '@/types/healthStore';

export interface StoreTexts {
  storeName: string;
  openStoreLabel: string;
  accessSteps: readonly string[];
  /** How to remove a workout that this app cannot delete. */
  removalSentence: string;
}

export const STORE_TEXTS: Record<HealthPlatform, StoreTexts> = {
  healthKit: {
    storeName: 'Apple Health',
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
    openStoreLabel: 'Open Health Connect',
    accessSteps: [
      'Open Health Connect in your phone’s settings.',
      'Tap App permissions, then Lapwright.',
      'Turn on Allow all, then come back here.',
    ],
    removalSentence: 'Remove it in Health Connect under Data and access → Activity → Exercise.',
  },
};
