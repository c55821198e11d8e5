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
