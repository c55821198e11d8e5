/** A failed read or write of the app's own storage. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

/** Returns a rejection handler that rethrows its reason as the cause of a `StorageError`. */
export function createStorageErrorHandler(message: string): (cause: unknown) => never {
  return (cause) => {
    throw new StorageError(message, { cause });
  };
}
