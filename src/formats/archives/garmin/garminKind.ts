import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { splitEnergy } from '@/formats/splitEnergy';
import type { TimeRange, TimeZoneId } from '@/types/time';
import { filterInBatches } from '@/utils/batches';
import { RangeIndex } from '@/utils/RangeIndex';
import { runTask, type Task } from '@/utils/task';
import { formatUtcOffset, MAX_UTC_OFFSET_MS } from '@/utils/timeZone';
import type { ImportedTrack } from '../../track';
import { getMatchFraction } from '../applyListedWorkout';
import { getDisplayName, isWorkoutFile, type ArchiveEntry } from '../archiveEntry';
import { assertArchiveLimit, getArchiveProblem } from '../archiveError';
import type { ArchiveKind, ScanResult } from '../archiveKind';
import type { ArchiveReader } from '../ArchiveReader';
import { findCropRange } from '../findCropRange';
import { cleanListedWorkout, type ListedWorkout } from '../listedWorkout';
import { scanRow, scanWorkoutFile } from '../workoutFiles';
import { readJsonObjects } from './readJsonObjects';

const SUMMARY_SUFFIX = 'summarizedActivities.json';
const CENTIMETERS_PER_METER = 100;
const ENERGY_UNITS_PER_KCAL = 4.19;
const MIN_MATCH_FRACTION = 0.5;
/** The row of a whole triathlon. Each leg has a row too. */
const MULTISPORT_TYPE = 'multi_sport';

const NUMBER_SCHEMA = z.number().catch(NaN).default(NaN);
const TEXT_SCHEMA = z.string().catch('').default('');

/** Times are in milliseconds, and lengths in centimeters. */
const ACTIVITY_SCHEMA = z.object({
  name: TEXT_SCHEMA,
  description: TEXT_SCHEMA,
  activityType: TEXT_SCHEMA,
  startTimeGmt: NUMBER_SCHEMA,
  startTimeLocal: NUMBER_SCHEMA,
  beginTimestamp: NUMBER_SCHEMA,
  duration: NUMBER_SCHEMA,
  elapsedDuration: NUMBER_SCHEMA,
  distance: NUMBER_SCHEMA,
  elevationGain: NUMBER_SCHEMA,
  calories: NUMBER_SCHEMA,
  bmrCalories: NUMBER_SCHEMA,
  avgHr: NUMBER_SCHEMA,
  maxHr: NUMBER_SCHEMA,
});

function getTimeZone(offsetMs: number): TimeZoneId {
  const isOffset = Math.abs(offsetMs) <= MAX_UTC_OFFSET_MS && offsetMs % millisecondsInMinute === 0;
  return isOffset ? formatUtcOffset(offsetMs) : null;
}

function convertToKcal(energy: number): number {
  return Math.round(energy / ENERGY_UNITS_PER_KCAL);
}

function parseActivity(value: unknown): ListedWorkout {
  const activity = ACTIVITY_SCHEMA.parse(value);
  return cleanListedWorkout({
    activityName: activity.activityType,
    startMs: activity.startTimeGmt || activity.beginTimestamp,
    elapsedMs: Math.max(activity.elapsedDuration || 0, activity.duration || 0),
    activeMs: activity.duration,
    timeZone: getTimeZone(activity.startTimeLocal - activity.startTimeGmt),
    title: activity.name,
    notes: activity.description,
    totals: {
      distance: activity.distance / CENTIMETERS_PER_METER,
      elevation: activity.elevationGain / CENTIMETERS_PER_METER,
      ...splitEnergy(convertToKcal(activity.calories), convertToKcal(activity.bmrCalories)),
    },
    heartRate: { avg: activity.avgHr, max: activity.maxHr },
  });
}

async function readSummary(entry: ArchiveEntry, reader: ArchiveReader): Promise<ListedWorkout[]> {
  const rows: ListedWorkout[] = [];
  await readJsonObjects(reader.readEntry(entry.location), (value) => {
    rows.push(parseActivity(value));
    assertArchiveLimit(rows.length, 'totalWorkoutCount');
  });
  return rows;
}

/** Nothing links a row of the summary to a file, so they are matched by time. */
function* findRow(track: ImportedTrack, rows: ListedWorkout[]): Task<ListedWorkout | null> {
  const getFraction = (row: ListedWorkout): number => getMatchFraction(track, row);
  for (const row of rows.sort((first, second) => getFraction(second) - getFraction(first))) {
    const hasSameTimes = getFraction(row) >= MIN_MATCH_FRACTION || row.startMs === track.startMs;
    if (hasSameTimes || (yield* findCropRange(track, row))) return row;
  }
  return null;
}

async function* scanGarmin(
  summaryEntries: readonly ArchiveEntry[],
  fileEntries: readonly ArchiveEntry[],
  reader: ArchiveReader,
): AsyncGenerator<ScanResult> {
  const unmatchedRows = new Set<ListedWorkout>();
  const rowIndex = new RangeIndex<TimeRange & { row: ListedWorkout }>();
  for (const entry of summaryEntries) {
    try {
      for (const row of await readSummary(entry, reader)) {
        if (row.activityName === MULTISPORT_TYPE) continue;
        const { startMs, elapsedMs } = row;
        unmatchedRows.add(row);
        assertArchiveLimit(unmatchedRows.size, 'totalWorkoutCount');
        if (startMs !== null) rowIndex.addItem({ startMs, endMs: startMs + elapsedMs, row });
        await reader.yieldControl();
      }
    } catch (error) {
      const problem = getArchiveProblem(error);
      yield { fileName: getDisplayName(entry.path), workout: null, problem, isIndex: true };
    }
  }

  const takeRow = async (track: ImportedTrack): Promise<ListedWorkout[]> => {
    const rows = rowIndex.listOverlapping(track).map(({ row }) => row);
    const row = await runTask(findRow(track, rows), reader.yieldControl);
    if (row) unmatchedRows.delete(row);
    return row ? [row] : [];
  };
  for (const entry of fileEntries) yield* await scanWorkoutFile(entry, reader, takeRow);
  for (const row of unmatchedRows) {
    yield await scanRow(row, { fileName: SUMMARY_SUFFIX, problem: null }, reader);
  }
}

function isSummary({ path }: ArchiveEntry): boolean {
  return path.endsWith(SUMMARY_SUFFIX);
}

export const GARMIN_KIND: ArchiveKind = {
  name: 'garmin',
  async findExport(allEntries, reader) {
    const { yieldControl } = reader;
    const summaryEntries = await runTask(filterInBatches(allEntries, isSummary), yieldControl);
    if (summaryEntries.length === 0) return null;
    const fileEntries = await runTask(
      filterInBatches(allEntries, (entry) => isWorkoutFile(entry) && !isSummary(entry)),
      yieldControl,
    );
    return {
      entries: summaryEntries.concat(fileEntries),
      scan: () => scanGarmin(summaryEntries, fileEntries, reader),
    };
  },
};
