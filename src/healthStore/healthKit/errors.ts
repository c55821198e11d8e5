import { HealthStoreError, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';

/** Native errors reach JavaScript as text only. */
const NATIVE_CODE_PATTERN = /(?:Error )?Domain=com\.apple\.healthkit Code=(\d+) ?/;

/** The keys are raw values of `HKError.Code`. */
const ERROR_CODES: Partial<Record<number, HealthStoreErrorCode>> = {
  1: 'unavailable', // errorHealthDataUnavailable
  2: 'unavailable', // errorHealthDataRestricted
  4: 'accessDenied', // errorAuthorizationDenied
  5: 'accessDenied', // errorAuthorizationNotDetermined
  6: 'locked', // errorDatabaseInaccessible
};

const NO_DATA_CODE = 11;

function getNativeCode(error: unknown): number {
  return Number(NATIVE_CODE_PATTERN.exec(String(error))?.[1]);
}

export function isNoDataError(error: unknown): boolean {
  return getNativeCode(error) === NO_DATA_CODE;
}

/** Runs `operation`, and rejects only with a `HealthStoreError`. */
export async function translateErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof HealthStoreError) throw error;
    const nativeCode = getNativeCode(error);
    const text = error instanceof Error ? error.message : String(error);
    throw new HealthStoreError(ERROR_CODES[nativeCode] ?? 'failed', 'A HealthKit call failed', {
      cause: error,
      nativeError: {
        code: nativeCode ? `HKError ${nativeCode}` : undefined,
        text: text.replace(NATIVE_CODE_PATTERN, ''),
      },
    });
  }
}
