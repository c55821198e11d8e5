import { StorageError } from '@/utils/storageError';
import { getNativeDescription, getStoreErrorCode } from '@/workout/store/healthStoreError';
import type { SaveError, SaveErrorCode, SaveStep } from './saveJob';

interface SaveJobErrorOptions extends ErrorOptions {
  parts?: SaveError['errorParts'];
}

/**
 * A failure that the job itself detects, as opposed to a `HealthStoreError`. The athlete can copy
 * `message`, so it names parts and counts but no health value.
 */
export class SaveJobError extends Error {
  override readonly name = 'SaveJobError';
  readonly parts: SaveError['errorParts'];

  constructor(
    readonly code: SaveErrorCode,
    message: string,
    options: SaveJobErrorOptions = {},
  ) {
    super(message, options);
    this.parts = options.parts ?? [];
  }
}

export function getSaveErrorCode(error: unknown): SaveErrorCode {
  if (error instanceof SaveJobError) return error.code;
  return error instanceof StorageError ? 'storageFailed' : getStoreErrorCode(error);
}

/** The message of any other error can quote a value that the store refused. */
function getSafeMessage(error: unknown): string | null {
  if (error instanceof SaveJobError) return error.message;
  if (error instanceof StorageError) return `${error.message}: ${String(error.cause)}`;
  return null;
}

export function createSaveError(error: unknown, step: SaveStep): SaveError {
  const errorCode = getSaveErrorCode(error);
  const details = [`${errorCode} at ${step}`, getSafeMessage(error), getNativeDescription(error)];
  return {
    errorCode,
    errorParts: error instanceof SaveJobError ? error.parts : [],
    errorDetails: details.filter(Boolean).join('; '),
  };
}
