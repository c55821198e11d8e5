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

interface HealthStoreErrorOptions extends ErrorOptions {
  /** The platform's own error code and text. */
  nativeError?: { code: string | undefined; text: string };
}

/** A platform's validation text quotes the value, time or coordinate that it refused. */
function maskNumbers(text: string): string {
  return text.replace(/\d+(?:[.,:-]\d+)*/g, '#');
}

export class HealthStoreError extends Error {
  override readonly name = 'HealthStoreError';
  /** What the platform reported, without health values. Null for an error of the adapter's own. */
  readonly nativeDescription: string | null;

  constructor(
    readonly code: HealthStoreErrorCode,
    message: string,
    { nativeError, ...options }: HealthStoreErrorOptions = {},
  ) {
    super(message, options);
    this.nativeDescription = nativeError
      ? [nativeError.code, maskNumbers(nativeError.text)].filter(Boolean).join(': ')
      : getNativeDescription(options.cause);
  }
}

/** Returns the `nativeDescription` of `error`, or of the error that caused it. */
export function getNativeDescription(error: unknown): string | null {
  if (error instanceof HealthStoreError) return error.nativeDescription;
  return error instanceof Error ? getNativeDescription(error.cause) : null;
}

export function getStoreErrorCode(error: unknown): HealthStoreErrorCode {
  return error instanceof HealthStoreError ? error.code : 'failed';
}

export function createNotFoundError(workoutId: string): HealthStoreError {
  return new HealthStoreError('notFound', `No workout has id ${workoutId}`);
}
