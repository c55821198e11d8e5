import type { SaveErrorCode, SaveFailure } from './saveJob';

interface SaveJobErrorOptions extends ErrorOptions {
  deniedParts?: SaveFailure['deniedParts'];
}

/** A failure that the job itself detects, as opposed to a `HealthStoreError`. */
export class SaveJobError extends Error {
  override readonly name = 'SaveJobError';
  readonly code: SaveErrorCode;
  readonly deniedParts: SaveFailure['deniedParts'];

  constructor(code: SaveErrorCode, message: string, options: SaveJobErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.deniedParts = options.deniedParts ?? [];
  }
}

/** Returns a rejection handler that rethrows its reason as the cause of a `SaveJobError`. */
export function createErrorHandler(
  code: SaveErrorCode,
  message: string,
): (cause: unknown) => never {
  return (cause) => {
    throw new SaveJobError(code, message, { cause });
  };
}
