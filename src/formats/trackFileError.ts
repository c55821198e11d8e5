import type { ImportedTrack } from './track';

export type TrackFileErrorCode = 'noUsableTrack' | 'fileTooLarge';

export const MAX_FILE_SIZE_MB = 50;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024;

export type SizeLimit = 'fileSize' | 'unpackedSize';

/** A file's size does not bound these: a FIT message can be one byte. Each is for a whole file. */
const COUNT_LIMITS = {
  /** 48 hours are 172,800 records at one a second, and some watches write two. */
  recordCount: 400_000,
  /** Of any type: a watch writes up to about ten a second. Also the items of an export's extension. */
  messageCount: 5_000_000,
  /** 48 hours at 250 bpm are 720,000. */
  heartbeatCount: 1_000_000,
  /** Laps, pool lengths and timer events together. 48 hours are about 9,000 lengths. */
  lapCount: 50_000,
  workoutCount: 10_000,
};

export type CountLimit = keyof typeof COUNT_LIMITS;

/** Faults that leave the points before them readable. */
const DAMAGE_REASONS = [
  'truncated',
  'malformed',
  'checksum',
  'bareAmpersand',
  'trailingText',
] as const;

export type TrackFileErrorReason =
  | SizeLimit
  | CountLimit
  | (typeof DAMAGE_REASONS)[number]
  | 'empty'
  | 'unknownFormat'
  | 'entityDefinitions'
  | 'nestingDepth'
  | 'onlyWaypoints'
  | 'noPoints';

interface TrackFileErrorOptions extends ErrorOptions {
  recoverableTracks?: ImportedTrack[];
}

export class TrackFileError extends Error {
  override readonly name = 'TrackFileError';
  readonly code: TrackFileErrorCode;
  /** The workouts in the complete points of a damaged file. */
  readonly recoverableTracks: ImportedTrack[];

  constructor(
    readonly reason: TrackFileErrorReason,
    options: TrackFileErrorOptions = {},
  ) {
    super(`track file was rejected with reason "${reason}"`, options);
    const isOverLimit =
      reason === 'fileSize' || reason === 'unpackedSize' || reason in COUNT_LIMITS;
    this.code = isOverLimit ? 'fileTooLarge' : 'noUsableTrack';
    this.recoverableTracks = options.recoverableTracks ?? [];
  }
}

export function isDamageError(error: unknown): error is TrackFileError {
  return (
    error instanceof TrackFileError && DAMAGE_REASONS.some((reason) => reason === error.reason)
  );
}

/** Throws a `TrackFileError` when `sizeBytes` exceeds `MAX_FILE_SIZE_MB`. */
export function assertTrackFileSize(sizeBytes: number, limit: SizeLimit = 'fileSize'): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new TrackFileError(limit);
}

/** Throws a `TrackFileError` when `count` exceeds `limit`. */
export function assertCount(count: number, limit: CountLimit): void {
  if (count > COUNT_LIMITS[limit]) throw new TrackFileError(limit);
}
