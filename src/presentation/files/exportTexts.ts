import { format as formatWithPattern } from 'date-fns/format';
import type { ExportErrorCode } from '@/formats/export/trackWriter';
import { findExportError } from '@/formats/exportWorkout';
import type { ExportFile, TrackFormat } from '@/types/services';
import { toWallClockDate } from '@/utils/timeZone';
import type {
  UnreadableParts,
  UnreadableReason,
  WorkoutAttributes,
  WorkoutRecord,
} from '@/workout/model/workout';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import { formatPartNames } from '../format/textFormat';
import { getActivityLabel, getWorkoutKind } from '../workoutName';

export const FORMAT_DESCRIPTIONS: Record<TrackFormat, string> = {
  fit: 'Everything. Best for Strava or Garmin',
  gpx: 'The route, for any map app',
  tcx: 'Laps and sensors, for older apps',
};

const EXPORT_ERROR_TEXTS: Record<ExportErrorCode, string> = {
  noRoute: 'Only for workouts with a route',
  noTimes: 'Only for workouts with times',
  dateTooEarly: 'Only for workouts after July 1998',
  tooLarge: 'The file would be too large. Use FIT',
};

/** "pool-swim-2026-05-09-0730.gpx", in the workout's zone. It holds no text from the store. */
export function buildExportFileName(workout: WorkoutAttributes, kind: ExportFile['kind']): string {
  const { startMs, timeZone } = workout;
  const label = getActivityLabel(getWorkoutKind(workout));
  const activityName = label.toLowerCase().replace(/\W+/g, '-');
  const startText = formatWithPattern(toWallClockDate(startMs, timeZone), 'yyyy-MM-dd-HHmm');
  return `${activityName}-${startText}.${kind}`;
}

/** Says why an export lacks the route, and what to do about it on the workout's screen. */
export function describeUnreadableRoute(reason: UnreadableReason, storeName: string): string {
  const messagesByReason: Record<UnreadableReason, string> = {
    consentRequired: `${storeName} needs your permission for this route. Tap “Show route” on the workout.`,
    accessDenied: `Access to routes is off in ${storeName}. Tap “Open settings” on the workout.`,
    failed: 'The route couldn’t be read. Tap “Retry” on the workout.',
  };
  return messagesByReason[reason];
}

/** Says what a file will lack because it could not be read, or returns null. */
export function describeMissingParts(
  unreadableParts: UnreadableParts,
  storeName: string,
): string | null {
  const parts = WORKOUT_PARTS.filter((part) => unreadableParts[part]);
  if (parts.length === 0) return null;
  const omissionText = `The file won’t have this workout’s ${formatPartNames(parts)}`;
  const { route } = unreadableParts;
  return route
    ? `${omissionText}. ${describeUnreadableRoute(route, storeName)}`
    : `${omissionText}, which Lapwright couldn’t read from ${storeName}.`;
}

export function describeExportError(errorCode: ExportErrorCode): string {
  return EXPORT_ERROR_TEXTS[errorCode];
}

/** Returns the row of the Export sheet for `format`. */
export function describeTrackExport(
  { content, unreadableParts }: WorkoutRecord,
  format: TrackFormat,
): { label: string; description: string; isUnavailable: boolean } {
  const label = `Export ${format.toUpperCase()}`;
  const errorCode = findExportError(content, format);
  if (!errorCode) return { label, description: FORMAT_DESCRIPTIONS[format], isUnavailable: false };
  const isRouteUnreadable = errorCode === 'noRoute' && unreadableParts.route !== undefined;
  const description = isRouteUnreadable
    ? 'Needs this workout’s route'
    : describeExportError(errorCode);
  return { label, description, isUnavailable: true };
}
