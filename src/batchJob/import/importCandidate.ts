import type { ArchiveProblem } from '@/formats/archives/archiveError';
import type { WorkoutSource } from '@/formats/archives/workoutSource';
import type { ImportedTrack } from '@/formats/track';
import { toCalendarDate } from '@/history/search/calendarDate';
import type { CalendarDate } from '@/history/search/filter';
import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { getDurationMs } from '@/utils/timeRanges';
import { toWallClockMs } from '@/utils/timeZone';
import { getPausedMs } from '@/workout/model/timeline';
import { listTextFaults, type TextFault } from '@/workout/model/workoutTexts';
import { getTrailingGapMs } from '@/workout/series/contentSeries';
import type { EditResult } from '../applyCommands';
import type { WorkoutLabel } from '../workoutLabel';
import type { EnteredValues } from './importItem';
import { importAsNewWorkout, listUnknownFields, type ImportContext } from './importTrack';

/** One workout of the picked files, without its samples. */
export interface ScannedWorkout {
  id: number;
  fileName: string;
  source: WorkoutSource;
  /** With a problem, the workout is what could be read despite it. */
  problem: ArchiveProblem | null;
  outline: ImportedTrack;
  hasRoute: boolean;
  hasHeartRate: boolean;
  /** How many kinds of data it has, such as power, energy or pauses. */
  partCount: number;
  /** See `getTrailingGapMs`. */
  trailingGapMs: number;
  /** The duration of a pause that lasts until the end, or 0. */
  finalPauseMs: number;
  textFaults: readonly TextFault[];
  /** See `sumLongGapsMs`. 0 where an index or a store has decided the pauses. */
  longGapsMs: number;
}

/** While one of `missingFields` is not entered, its value here means nothing. */
export interface ImportCandidate extends ScannedWorkout, WorkoutLabel, TimeRange {
  enteredValues: EnteredValues;
  missingFields: readonly (keyof EnteredValues)[];
  /** Null while the start is missing. */
  date: CalendarDate | null;
  invalidValue: EditResult['invalidValue'];
}

/** Returns `track` with all that the editor validates. Its samples were checked as they were read. */
export function createOutline(track: ImportedTrack): ImportedTrack {
  const { startMs, endMs } = track;
  const pausedMs = getPausedMs(startMs, endMs, track.pauses);
  const pauses = pausedMs > 0 ? [{ startMs, endMs: startMs + pausedMs }] : [];
  return { ...track, pauses, notes: null, route: [], series: {}, laps: [] };
}

export function summarizeParts(
  track: ImportedTrack,
): Pick<
  ScannedWorkout,
  'hasRoute' | 'hasHeartRate' | 'partCount' | 'trailingGapMs' | 'finalPauseMs' | 'textFaults'
> {
  const { route, series, totals, pauses, laps } = track;
  const lastPause = pauses.at(-1);
  const metricCount = Object.keys({ ...series, ...totals }).length;
  return {
    hasRoute: route.length > 0,
    hasHeartRate: 'heartRate' in series,
    partCount: metricCount + [pauses, laps].filter((ranges) => ranges.length > 0).length,
    trailingGapMs: getTrailingGapMs(track),
    finalPauseMs: lastPause?.endMs === track.endMs ? getDurationMs(lastPause) : 0,
    textFaults: listTextFaults(track),
  };
}

export function* createCandidate(
  scanned: ScannedWorkout,
  enteredValues: EnteredValues,
  context: ImportContext,
): Task<ImportCandidate> {
  const { outline, source } = scanned;
  const { timeZone, title } = outline;
  const missingFields = listUnknownFields(outline).filter((field) => !enteredValues[field]);
  const { startMs = outline.startMs, durationMs = outline.endMs - outline.startMs } = enteredValues;
  // As in the editor, a value that a store has held already is never an error.
  const isValidated = missingFields.length === 0 && source.type !== 'backup';
  const result = isValidated
    ? yield* importAsNewWorkout(outline, source, enteredValues, context)
    : null;
  const wallClockDate = new Date(toWallClockMs(startMs, timeZone));
  return {
    ...scanned,
    enteredValues,
    missingFields,
    invalidValue: result?.invalidValue ?? null,
    activityType: outline.activityType ?? enteredValues.activityType ?? 'other',
    startMs,
    endMs: startMs + durationMs,
    timeZone,
    date: missingFields.includes('startMs') ? null : toCalendarDate(wallClockDate),
    title,
    durationSec: (durationMs - getPausedMs(outline.startMs, outline.endMs, outline.pauses)) / 1000,
    distanceM: (result?.content ?? outline).totals.distance ?? null,
  };
}

/** True when the candidate can be saved as a new workout. */
export function isImportable({ missingFields, invalidValue }: ImportCandidate): boolean {
  return missingFields.length === 0 && invalidValue === null;
}

export function hasKnownTimes({ missingFields }: ImportCandidate): boolean {
  return missingFields.every((field) => field === 'activityType');
}

export function* enterValues(
  candidates: readonly ImportCandidate[],
  valuesById: ReadonlyMap<number, EnteredValues>,
  context: ImportContext,
): Task<ImportCandidate[]> {
  const entered: ImportCandidate[] = [];
  for (const candidate of candidates) {
    const values = valuesById.get(candidate.id);
    entered.push(values ? yield* createCandidate(candidate, values, context) : candidate);
    yield;
  }
  return entered;
}
