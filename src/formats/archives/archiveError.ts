import { TrackFileError, type TrackFileErrorReason } from '../trackFileError';

/** Each is for all the files of one import, and is several times what the largest accounts have. */
export const ARCHIVE_LIMITS = {
  entryCount: 250_000,
  unpackedBytes: 32 * 1024 ** 3,
  totalWorkoutCount: 50_000,
};

export type ArchiveLimit = keyof typeof ARCHIVE_LIMITS;

export type UnsupportedFormat = 'polar' | 'fitbit' | 'samsung' | 'huawei' | 'kml';

export type ArchiveErrorReason =
  | UnsupportedFormat
  | 'incompleteZip'
  | 'damagedDirectory'
  | 'damagedEntry'
  | 'encrypted'
  | 'compressionMethod'
  | 'zipNesting'
  | 'notActivity'
  | 'missingFile'
  | 'indexEncoding'
  | 'indexLayout'
  | 'rowNotExported'
  | 'rowNumber';

/** Why one file, entry or row could not be read. */
export type ArchiveProblem = ArchiveErrorReason | TrackFileErrorReason;

/** Fails one file, entry or row. `message` has no file name, which can hold an email address. */
export class ArchiveError extends Error {
  override readonly name = 'ArchiveError';

  constructor(
    readonly reason: ArchiveErrorReason,
    options?: ErrorOptions,
  ) {
    super(`archive data was rejected with reason "${reason}"`, options);
  }
}

/** Ends the whole import. */
export class ArchiveLimitError extends Error {
  override readonly name = 'ArchiveLimitError';

  constructor(readonly limit: ArchiveLimit) {
    super(`${limit} exceeds ${ARCHIVE_LIMITS[limit]}`);
  }
}

export function assertArchiveLimit(value: number, limit: ArchiveLimit): void {
  if (value > ARCHIVE_LIMITS[limit]) throw new ArchiveLimitError(limit);
}

/** Rethrows an error that ends the import: a limit, a storage failure or a cancellation. */
export function getArchiveProblem(error: unknown): ArchiveProblem {
  if (error instanceof ArchiveError || error instanceof TrackFileError) return error.reason;
  throw error;
}
