import { HealthStoreError, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';

// The wrapper derives `code` from the Java exception class, and one class has several causes. Only
// the message identifies a spent quota, an oversized record, a missing record or a refused route.

const STORE_CODES_BY_NATIVE_CODE: Record<string, HealthStoreErrorCode> = {
  PERMISSION_ERROR: 'accessDenied',
  SDK_VERSION_ERROR: 'unavailable',
};

/** In both patterns, the first text is from Android 14 and the second from before. */
const QUOTA_PATTERN = /API call quota exceeded|Rate limited request quota has been exceeded/;
const RECORD_SIZE_PATTERN = /exceeded the single record size limit|data parcel size \d+ bytes/;

function getMessage(error: unknown): string {
  if (error instanceof HealthStoreError) return getMessage(error.cause);
  return error instanceof Error ? error.message : String(error);
}

function getNativeCode(error: unknown): string {
  if (error instanceof HealthStoreError) return getNativeCode(error.cause);
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Runs one library call, which can also throw synchronously, and rejects with a store error. */
export async function callNative<Result>(runCall: () => Promise<Result>): Promise<Result> {
  try {
    return await runCall();
  } catch (cause) {
    const nativeError = { code: getNativeCode(cause), text: getMessage(cause) };
    const code = QUOTA_PATTERN.test(nativeError.text)
      ? 'quotaExceeded'
      : (STORE_CODES_BY_NATIVE_CODE[nativeError.code] ?? 'failed');
    throw new HealthStoreError(code, 'A Health Connect call failed', { cause, nativeError });
  }
}

export function createUnavailableError(sdkStatus: number): HealthStoreError {
  return new HealthStoreError('unavailable', `Health Connect has SDK status ${sdkStatus}`);
}

export function isSizeLimitError(error: unknown): boolean {
  return RECORD_SIZE_PATTERN.test(getMessage(error));
}

export function isRouteDeniedError(error: unknown): boolean {
  return /exercise route denied/i.test(getMessage(error));
}

export function isMissingRecordError(error: unknown): boolean {
  return isRemoteError(error) && /no records/i.test(getMessage(error));
}

export function isRemoteError(error: unknown): boolean {
  return getNativeCode(error) === 'UNDERLYING_ERROR';
}

/** A read fails this way, on every attempt, when its page holds another app's invalid record. */
export function isValidationError(error: unknown): boolean {
  return getNativeCode(error) === 'ARGUMENT_VALIDATION_ERROR';
}
