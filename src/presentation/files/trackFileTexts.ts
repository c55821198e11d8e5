import { millisecondsInMinute } from 'date-fns/constants';
import type { ImportedTrack } from '@/formats/track';
import {
  MAX_FILE_SIZE_MB,
  type TrackFileError,
  type TrackFileErrorCode,
  type TrackFileErrorReason,
} from '@/formats/trackFileError';
import type { DisplayFormat } from '@/types/settings';
import { sumBy } from '@/utils/collections';
import { getActiveMs } from '@/workout/model/timeline';
import { type TextFault } from '@/workout/model/workoutTexts';
import { createTimeStat, type WorkoutStat } from '../detail/workoutStats';
import { formatMetric } from '../format/metricFormat';
import { formatCount } from '../format/textFormat';

const TITLES: Record<TrackFileErrorCode, string> = {
  noUsableTrack: 'This file has no usable track.',
  fileTooLarge: 'This file is too large.',
};

export const TRACK_FILE_MESSAGES: Record<TrackFileErrorReason, string> = {
  fileSize: `Lapwright opens files of up to ${MAX_FILE_SIZE_MB} MB.`,
  unpackedSize: `Unpacked, it’s over the limit of ${MAX_FILE_SIZE_MB} MB.`,
  recordCount: 'It has far more points than a 48-hour recording.',
  messageCount: 'It has far more data than a 48-hour recording.',
  heartbeatCount: 'It has far more heartbeats than a 48-hour recording.',
  lapCount: 'It has far more laps and pauses than a 48-hour recording.',
  workoutCount:
    'It holds more workouts than Lapwright opens from one file. Export fewer at a time.',
  empty: 'It’s empty. Export or download it again.',
  unknownFormat:
    'It’s not a workout file, or isn’t saved as UTF-8. Choose a GPX, TCX or FIT file, or a ZIP of them.',
  truncated: 'It ends early. Export or download it again.',
  malformed: 'Part of it is damaged. Export or download it again.',
  checksum: 'Its checksum doesn’t match, so some values may be wrong. Export or download it again.',
  bareAmpersand: 'A name or note in it has an “&” that the exporting app wrote incorrectly.',
  trailingText: 'It has extra text after its end.',
  entityDefinitions: 'It has XML entity definitions, which workout files don’t use.',
  nestingDepth: 'It’s nested far more deeply than a workout file.',
  onlyWaypoints: 'It has only waypoints, with no recorded track or route.',
  noPoints: 'It has no recorded points.',
};

export const TEXT_FAULT_MESSAGES: Record<TextFault, string> = {
  encoding: 'The file isn’t saved as UTF-8, so some letters of its name or notes can’t be read.',
  length: 'The file’s notes are too long to keep whole, so their end is left out.',
};

export function describeLongGaps(longGapsMs: number): string {
  return `${Math.round(longGapsMs / millisecondsInMinute)} minutes without GPS count as moving. If you took a break, make it a pause with Repair → Fix a section.`;
}

/** Returns the error and its cause in the athlete's words. */
export function describeTrackFileError(error: TrackFileError): { title: string; message: string } {
  return { title: TITLES[error.code], message: TRACK_FILE_MESSAGES[error.reason] };
}

export interface RecoverableTracksText {
  heading: string;
  stats: WorkoutStat[];
}

/** Returns the distance and the time that Recover would give. */
export function describeRecoverableTracks(
  tracks: readonly ImportedTrack[],
  format: DisplayFormat,
): RecoverableTracksText {
  const distanceM = sumBy(tracks, ({ totals }) => totals.distance ?? 0);
  const timedTracks = tracks.filter(({ timing }) => timing !== 'absent');
  const activeMs = sumBy(timedTracks, getActiveMs);
  const stats: WorkoutStat[] = [];
  if (distanceM > 0) {
    const measurement = formatMetric(
      'distance',
      distanceM,
      tracks[0].activityType ?? 'other',
      format,
    );
    stats.push({ kind: 'distance', label: 'Distance', measurement });
  }
  if (activeMs > 0) stats.push(createTimeStat('Time', activeMs));
  const subject = tracks.length > 1 ? formatCount(tracks.length, 'workout', format) : 'This much';
  return { heading: `${subject} can be recovered`, stats };
}
