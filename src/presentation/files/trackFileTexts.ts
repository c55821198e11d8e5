import {
  MAX_FILE_SIZE_MB,
  MAX_FIT_SIZE_MB,
  type TrackFileError,
  type TrackFileErrorCode,
  type TrackFileErrorReason,
} from '@/formats/trackFileError';

const TITLES: Record<TrackFileErrorCode, string> = {
  noUsableTrack: 'This file has no usable track.',
  fileTooLarge: 'This file is too large.',
};

const MESSAGES: Record<TrackFileErrorReason, string> = {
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

/** Returns the refusal and its cause in the athlete's words. */
export function describeTrackFileError(error: TrackFileError): { title: string; message: string } {
  return { title: TITLES[error.code], message: MESSAGES[error.reason] };
}
