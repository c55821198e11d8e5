import { z } from 'zod';
import type { Task } from '@/utils/task';
import { locatePauses } from '@/workout/detectors/locatePauses';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import { EMPTY_CONTENT } from '@/workout/model/emptyContent';
import type { SummaryStatsByKind } from '@/workout/model/metric';
import { MAX_DURATION_MS, METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { TOTALS_SCHEMA } from '@/workout/model/schemas';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { cleanText, cleanTitle } from '@/workout/model/workoutTexts';
import { canGenerateSeries } from '@/workout/store/generateSeries';
import { findActivityType } from '../activityNames';
import { selectValidTotals } from '../selectValidTotals';
import { MIN_REAL_TIME_MS, type ImportedTrack } from '../track';

const MAX_START_MS = Date.UTC(2200, 0);
/** A longer time is not a forgotten timer, but a damaged value. */
const MAX_ELAPSED_MS = 1000 * MAX_DURATION_MS;
/** Exports round times and durations to seconds. */
const DURATION_TOLERANCE_MS = 2000;
/** A service's own value differs from the file's by less than this fraction unless it was edited. */
const RELATIVE_TOLERANCE = 0.02;

export const LISTED_WORKOUT_SCHEMA = z.object({
  /** An `ActivityType`, or a name for `findActivityType`. */
  activityName: z.string(),
  /** Null when the date is unreadable or ambiguous. */
  startMs: z.number().nullable(),
  /** True when a spreadsheet has cut `startMs` to the minute. */
  lacksSeconds: z.boolean().optional(),
  /** 0 when it is unknown, as `activeMs` is. */
  elapsedMs: z.number(),
  activeMs: z.number(),
  timeZone: z.string().nullable(),
  title: z.string().nullable(),
  notes: z.string().nullable(),
  totals: TOTALS_SCHEMA,
  heartRate: z.object({ avg: z.number(), max: z.number().nullable() }).nullable(),
});

/** What the index of an export, such as Strava's CSV, states of one workout. */
export type ListedWorkout = z.infer<typeof LISTED_WORKOUT_SCHEMA>;

export function isNear(first: number, second: number): boolean {
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * Math.max(first, second);
}

function selectHeartRate(stats: ListedWorkout['heartRate']): ListedWorkout['heartRate'] {
  const range = METRIC_DEFINITIONS.heartRate;
  if (!stats || !(stats.avg >= range.min && stats.avg <= range.max)) return null;
  const { avg, max } = stats;
  const isMaxUsable =
    max !== null && max >= avg && max <= range.max && canGenerateSeries('heartRate', { avg, max });
  return { avg, max: isMaxUsable ? max : null };
}

function selectDurationMs(durationMs: number): number {
  return durationMs > 0 && durationMs < MAX_ELAPSED_MS ? Math.round(durationMs) : 0;
}

/** Returns `row` without the values that are NaN or impossible. */
export function cleanListedWorkout(row: ListedWorkout): ListedWorkout {
  const totals = selectValidTotals(row.totals);
  const startMs = Math.round(row.startMs ?? NaN);
  return {
    ...row,
    totals,
    activityName: cleanTitle(row.activityName) ?? '',
    startMs: startMs >= MIN_REAL_TIME_MS && startMs < MAX_START_MS ? startMs : null,
    elapsedMs: selectDurationMs(row.elapsedMs) || selectDurationMs(row.activeMs),
    activeMs: selectDurationMs(row.activeMs),
    title: cleanTitle(row.title),
    notes: cleanText(row.notes),
    heartRate: selectHeartRate(row.heartRate),
  };
}

export function getListedActivity(row: ListedWorkout, hasRoute: boolean): ActivityType | null {
  const exactType = ACTIVITY_TYPES.find((type) => type === row.activityName);
  return exactType ?? findActivityType(row.activityName, hasRoute);
}

export function getListedStats({ heartRate }: ListedWorkout): SummaryStatsByKind {
  return heartRate ? { heartRate } : {};
}

export function toWorkoutContent(track: ImportedTrack): WorkoutContent {
  return { ...EMPTY_CONTENT, ...track, activityType: track.activityType ?? 'other' };
}

/** Applies an edit of a workout to a track, which may have no activity. */
export function* editTrack(
  track: ImportedTrack,
  editContent: (content: WorkoutContent) => Task<WorkoutContent>,
): Task<ImportedTrack> {
  const { activityType } = track;
  return { ...track, ...(yield* editContent(toWorkoutContent(track))), activityType };
}

/** Returns the workout that `row` describes, with the `recording` that the export has for it. */
export function* createListedTrack(
  row: ListedWorkout,
  recording?: Partial<ImportedTrack>,
): Task<ImportedTrack> {
  const { timeZone, title, notes, totals } = row;
  const startMs = row.startMs ?? 0;
  // A watch can stay paused for days.
  const isLeftPaused = !recording && row.elapsedMs > MAX_DURATION_MS && row.activeMs > 0;
  const track: ImportedTrack = {
    ...EMPTY_CONTENT,
    activityType: getListedActivity(row, Boolean(recording?.route?.length)),
    timing: row.startMs === null ? 'relative' : 'real',
    startMs,
    endMs: startMs + (isLeftPaused ? row.activeMs : row.elapsedMs),
    timeZone,
    title,
    notes,
    totals,
    summaryStats: recording?.series?.heartRate ? {} : getListedStats(row),
    isCadencePerLeg: false,
    unpositionedPointCount: 0,
    droppedSampleCount: 0,
    isTruncated: false,
    isRoutePartial: false,
    ...recording,
  };
  const unmarkedPauseMs = getActiveMs(track) - row.activeMs;
  const isPaused = row.activeMs > 0 && unmarkedPauseMs > DURATION_TOLERANCE_MS;
  if (!isPaused || row.elapsedMs > MAX_DURATION_MS) return track;
  return yield* editTrack(track, function* (content) {
    return { ...content, pauses: yield* locatePauses(content, unmarkedPauseMs) };
  });
}
