export type TrackFileErrorCode = 'noUsableTrack' | 'fileTooLarge';

const BYTES_PER_MB = 1024 * 1024;
const MAX_FILE_SIZE_MB = 50;
/** 48 hours of one record a second, at up to 90 bytes a record. */
const MAX_FIT_SIZE_MB = 15;

const SIZE_LIMITS_MB = {
  fileSize: MAX_FILE_SIZE_MB,
  unpackedSize: MAX_FILE_SIZE_MB,
  fitSize: MAX_FIT_SIZE_MB,
};

export type SizeLimit = keyof typeof SIZE_LIMITS_MB;

const TITLES: Record<TrackFileErrorCode, string> = {
  noUsableTrack: 'This file has no usable track.',
  fileTooLarge: 'This file is too large.',
};

const MESSAGES = {
  fileSize: `Lapwright opens files of up to ${MAX_FILE_SIZE_MB} MB.`,
  unpackedSize: `Unpacked, it’s over the limit of ${MAX_FILE_SIZE_MB} MB.`,
  fitSize: `Lapwright opens FIT files of up to ${MAX_FIT_SIZE_MB} MB.`,
  empty: 'It’s empty. Export or download it again.',
  unknownFormat: 'It’s not a workout file. Choose a GPX, TCX or FIT file, and unzip a ZIP first.',
  truncated: 'It ends early. Export or download it again.',
  malformed: 'Part of it is damaged. Export or download it again.',
  entityDefinitions: 'It has XML entity definitions, which workout files don’t use.',
  nestingDepth: 'It’s nested far more deeply than a workout file.',
  onlyWaypoints: 'It has only waypoints, with no recorded track or route.',
  noPoints: 'It has no recorded points.',
};

export type TrackFileErrorReason = keyof typeof MESSAGES;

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

/** Returns the refusal and its cause in the athlete's words. */
export function describeTrackFileError(error: TrackFileError): { title: string; message: string } {
  return { title: TITLES[error.code], message: MESSAGES[error.reason] };
}
