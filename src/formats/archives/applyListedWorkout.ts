import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { getOverlapMs } from '@/utils/timeRanges';
import { setTotal } from '@/workout/edits/setTotal';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { spreadRoute } from '@/workout/edits/spreadRoute';
import { trimWorkout } from '@/workout/edits/trimWorkout';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import { resolveTrack } from '../resolveTrack';
import type { ImportedTrack } from '../track';
import {
  createListedTrack,
  editTrack,
  getListedActivity,
  getListedStats,
  isNear,
  type ListedWorkout,
} from './listedWorkout';
import { reconcileGaps } from './reconcileGaps';

/** Each also stands for the other activities of its family. */
const GENERAL_TYPES: readonly ActivityType[] = ['running', 'cycling', 'rowing', 'hiking'];

/** The index has the athlete's corrections, so it wins unless it is less specific than the file. */
function chooseActivity(track: ImportedTrack, row: ListedWorkout): ActivityType | null {
  const fileType = track.activityType;
  const listedType = getListedActivity(row, track.route.length > 0);
  if (!fileType || !listedType || listedType === 'other') return fileType ?? listedType;
  const dependsOnRoute = getListedActivity(row, true) !== getListedActivity(row, false);
  const isSameFamily =
    ACTIVITY_DEFINITIONS[fileType].family === ACTIVITY_DEFINITIONS[listedType].family;
  const isGeneral = GENERAL_TYPES.includes(listedType) || dependsOnRoute;
  return isGeneral && isSameFamily ? fileType : listedType;
}

/** Gives a file without a date, or without any times, those of `row`. */
function* applyListedTimes(track: ImportedTrack, row: ListedWorkout): Task<ImportedTrack> {
  if (track.timing === 'absent' && row.elapsedMs > 0 && row.elapsedMs <= MAX_DURATION_MS) {
    const { activityType, title, notes } = track;
    const totals = { ...track.totals, ...row.totals };
    const listed = yield* createListedTrack(row, { activityType, title, notes, totals });
    return yield* editTrack(listed, function* (content) {
      return { ...content, route: yield* spreadRoute(track, content) };
    });
  }
  if (track.timing !== 'relative' || row.startMs === null) return track;
  const offsetMs = row.startMs - track.startMs;
  const shifted = yield* editTrack(track, (content) => shiftWorkout(content, offsetMs));
  return { ...shifted, timing: 'real' };
}

/**
 * Returns the workout of a file with the name, the activity and the corrections of its `row`.
 * `cropRange` is the result of `findCropRange`.
 */
export function* applyListedWorkout(
  fileTrack: ImportedTrack,
  row: ListedWorkout,
  cropRange: TimeRange | null,
): Task<ImportedTrack> {
  const timed = cropRange
    ? yield* editTrack(fileTrack, (content) => trimWorkout(content, cropRange))
    : yield* applyListedTimes(fileTrack, row);
  const activityType = chooseActivity(timed, row);
  const { distance = 0 } = row.totals;
  const resolved = activityType ? yield* resolveTrack(timed, activityType) : timed;
  const track = {
    ...(yield* editTrack(resolved, (content) => reconcileGaps(content, distance))),
    activityType,
    timeZone: timed.timeZone ?? row.timeZone,
    title: row.title ?? timed.title,
    notes: row.notes ?? timed.notes,
  };
  // The totals of a row with another duration describe something else than this recording.
  const hasSameDuration =
    isNear(row.elapsedMs, track.endMs - track.startMs) || isNear(row.activeMs, getActiveMs(track));
  if (!hasSameDuration && !cropRange) return track;

  const completed = {
    ...track,
    totals: { ...row.totals, ...track.totals },
    summaryStats: { ...(!track.series.heartRate && getListedStats(row)), ...track.summaryStats },
  };

  if (!distance || isNear(distance, completed.totals.distance ?? 0)) return completed;
  return yield* editTrack(completed, (content) => setTotal(content, 'distance', distance));
}

/** Returns the fraction of the longer of `track` and `row` that the other one covers. */
export function getMatchFraction(track: ImportedTrack, row: ListedWorkout): number {
  if (row.startMs === null || track.timing !== 'real') return 0;
  const overlapMs = getOverlapMs(track, {
    startMs: row.startMs,
    endMs: row.startMs + row.elapsedMs,
  });
  return overlapMs / Math.max(row.elapsedMs, track.endMs - track.startMs);
}
