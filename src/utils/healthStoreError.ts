import { STORE_TEXTS } from '@/constants/storeTexts';
import type { HealthPlatform } from '@/types/healthStore';

export type HealthStoreErrorCode =
  | 'accessDenied'
  | 'consentRequired'
  | 'locked'
  | 'quotaExceeded'
  | 'routeTooLarge'
  | 'unavailable'
  | 'notFound'
  | 'notOwner'
  | 'failed';

export class HealthStoreError extends Error {
  override readonly name = 'HealthStoreError';
  readonly code: HealthStoreErrorCode;

  constructor(code: HealthStoreErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function getStoreErrorCode(error: unknown): HealthStoreErrorCode {
  return error instanceof HealthStoreError ? error.code : 'failed';
}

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
