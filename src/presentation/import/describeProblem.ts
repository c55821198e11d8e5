import type { ImportCandidate } from '@/batchJob/import/importCandidate';
import type { EnteredValues } from '@/batchJob/import/importItem';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import {
  ARCHIVE_LIMITS,
  ArchiveError,
  ArchiveLimitError,
  type ArchiveLimit,
  type ArchiveProblem,
} from '@/formats/archives/archiveError';
import { TrackFileError } from '@/formats/trackFileError';
import type { DisplayFormat } from '@/types/settings';
import { StorageError } from '@/utils/storageError';
import { describeFormError } from '../editor/formErrorTexts';
import {
  describeLongGaps,
  describeTrackFileError,
  TEXT_FAULT_MESSAGES,
  TRACK_FILE_MESSAGES,
} from '../files/trackFileTexts';
import { formatCount, formatWordList } from '../format/textFormat';

export interface ErrorText {
  title: string;
  message: string;
}

const UNREADABLE_TITLE = 'This file can’t be imported.';

const OPEN_FAILURE: ErrorText = {
  title: 'This file didn’t open.',
  message: 'If it’s in cloud storage or an email, save it to your phone and try again.',
};

const FIELD_NAMES: Record<keyof EnteredValues, string> = {
  activityType: 'activity',
  startMs: 'date',
  durationMs: 'duration',
};

function describeOwnFormat(appName: string, fileKinds: string): string {
  return `This is an account export from ${appName}, in a format that Lapwright can’t read. Export your workouts there as ${fileKinds} files.`;
}

const PROBLEM_MESSAGES: Record<ArchiveProblem, string> = {
  ...TRACK_FILE_MESSAGES,
  unknownFormat: 'It’s not a GPX, TCX or FIT file, or isn’t saved as UTF-8.',
  polar: describeOwnFormat('Polar Flow', 'FIT or TCX'),
  fitbit: describeOwnFormat('Fitbit', 'TCX'),
  samsung: describeOwnFormat('Samsung Health', 'GPX'),
  huawei: describeOwnFormat('Huawei Health', 'TCX or GPX'),
  kml: 'Lapwright can’t read KML or KMZ. Export your workouts as GPX files.',
  incompleteZip: 'The ZIP is cut short or damaged. Download it again.',
  damagedDirectory: 'The ZIP’s list of files is damaged, so some are left out. Download it again.',
  damagedEntry: 'It’s damaged inside the ZIP. Download the ZIP again.',
  encrypted: 'It’s protected by a password. Unpack the ZIP, then choose its files.',
  compressionMethod: 'It’s compressed in an unusual way. Unpack the ZIP, then choose its files.',
  zipNesting: 'It’s inside too many other ZIPs. Unpack the outer one first.',
  notActivity: 'It’s a course, a training plan or daily health data, not a recorded workout.',
  missingFile: 'Its recording isn’t among the files. Choose the whole ZIP.',
  indexEncoding: 'It isn’t saved as UTF-8. Use Strava’s original, or save it as “CSV UTF-8”.',
  indexLayout: 'Its columns or quotes aren’t as Strava writes them. Use Strava’s original.',
  rowNotExported: 'Strava wrote “#error#” in place of one activity. Export that one by itself.',
  rowNumber: 'Its distance or time in activities.csv is unclear, as after saving in a spreadsheet.',
};

export function describeArchiveProblem(problem: ArchiveProblem): string {
  return PROBLEM_MESSAGES[problem];
}

export function formatFieldNames(fields: readonly (keyof EnteredValues)[]): string {
  return formatWordList(fields.map((field) => FIELD_NAMES[field]));
}

/** Returns what is wrong with `candidate`, or "". */
export function describeCause(candidate: ImportCandidate, format: DisplayFormat): string {
  const { problem, invalidValue, missingFields, activityType } = candidate;
  const verb = missingFields.length > 1 ? 'are' : 'is';
  return [
    problem && describeArchiveProblem(problem),
    !problem &&
      candidate.outline.isTruncated &&
      'Its file was cut short. This is all that it holds.',
    candidate.longGapsMs > 0 && describeLongGaps(candidate.longGapsMs),
    ...candidate.textFaults.map((fault) => TEXT_FAULT_MESSAGES[fault]),
    invalidValue &&
      describeFormError(invalidValue.code, invalidValue.fieldId, activityType, format),
    missingFields.length > 0 &&
      `The ${formatFieldNames(missingFields)} ${verb} missing or unclear.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** For an error that ends the copying or the reading of all the picked files. */
export function describeImportError(error: unknown, format: DisplayFormat): ErrorText {
  if (error instanceof TrackFileError) return describeTrackFileError(error);
  if (error instanceof ArchiveError)
    return { title: UNREADABLE_TITLE, message: describeArchiveProblem(error.reason) };
  if (error instanceof StorageError) {
    return {
      title: 'Your phone is out of space.',
      message:
        'Nothing was imported. Lapwright needs room to copy and unpack your files, so free some up and choose them again.',
    };
  }
  if (!(error instanceof ArchiveLimitError)) return OPEN_FAILURE;
  const limits: Record<ArchiveLimit, string> = {
    entryCount: formatCount(ARCHIVE_LIMITS.entryCount, 'file', format),
    unpackedBytes: `${ARCHIVE_LIMITS.unpackedBytes / 1024 ** 3} GB of unpacked data`,
    totalWorkoutCount: formatCount(ARCHIVE_LIMITS.totalWorkoutCount, 'workout', format),
  };
  return {
    title: 'This is too much at once.',
    message: `Lapwright reads up to ${limits[error.limit]} in one import. Split it into smaller ZIPs.`,
  };
}

/** For files that gave no workout at all. */
export function describeEmptyScan(failures: readonly ScanFailure[]): ErrorText {
  if (failures.length === 0) {
    return {
      title: 'No workouts found',
      message:
        'There’s no recorded GPX, TCX or FIT file in there. Check that it’s the right export.',
    };
  }
  return failures.length === 1
    ? { title: UNREADABLE_TITLE, message: describeArchiveProblem(failures[0].problem) }
    : {
        title: 'These files can’t be imported.',
        message: 'Lapwright could read no workout in them.',
      };
}
