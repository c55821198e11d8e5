export type TrackFileErrorCode = 'noUsableTrack' | 'fileTooLarge';

const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_SIZE_MB = 50;
/** 48 hours of one record a second, at up to 90 bytes a record. */
export const MAX_FIT_SIZE_MB = 15;

const SIZE_LIMITS_MB = {
  fileSize: MAX_FILE_SIZE_MB,
  unpackedSize: MAX_FILE_SIZE_MB,
  fitSize: MAX_FIT_SIZE_MB,
};

export type SizeLimit = keyof typeof SIZE_LIMITS_MB;

export type TrackFileErrorReason =
  | SizeLimit
  | 'empty'
  | 'unknownFormat'
  | 'truncated'
  | 'malformed'
  | 'entityDefinitions'
  | 'nestingDepth'
  | 'onlyWaypoints'
  | 'noPoints';

export class TrackFileError extends Error {
  override readonly name = 'TrackFileError';
  readonly code: TrackFileErrorCode;
  readonly reason: TrackFileErrorReason;

  constructor(reason: TrackFileErrorReason, options?: ErrorOptions) {
    super(`track file was rejected with reason "${reason}"`, options);
    this.code = reason in SIZE_LIMITS_MB ? 'fileTooLarge' : 'noUsableTrack';
    this.reason = reason;
  }
}

/** Throws a `TrackFileError` when `sizeBytes` exceeds `limit`. */
export function assertTrackFileSize(sizeBytes: number, limit: SizeLimit = 'fileSize'): void {
  if (sizeBytes > SIZE_LIMITS_MB[limit] * BYTES_PER_MB) throw new TrackFileError(limit);
}
