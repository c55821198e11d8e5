import { format as formatWithPattern } from 'date-fns/format';
import { formatUtcOffset, getUtcOffsetMs, toWallClockDate } from '@/utils/timeZone';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutAttributes, WorkoutPart } from '@/workout/model/workout';

export const INDEX_FILE_NAME = 'index.csv';

/** Excel reads a file as UTF-8 only after a byte order mark. */
export const INDEX_HEADER =
  '\uFEFFStart,Time zone,Activity,Name,Duration (s),Distance (m),Energy (kcal),Elevation gain (m),Notes,Not included,File\r\n';

const MONTH_PATTERN = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
/** What a spreadsheet would take for a formula, or convert to a number, date, time or truth value. */
const CONVERTED_PATTERNS = [
  /^[=+\-@＝＋－＠']/,
  new RegExp(`^(?=.*\\d)(?:[\\d\\s.,:/%$€£()e+-]|[ap]m\\b|\\b${MONTH_PATTERN}\\b){1,30}$`, 'i'),
  /^(?:true|false)$/i,
];

/** A leading apostrophe makes a cell text. */
function formatText(text: string | null): string {
  if (!text) return '';
  // Where the list separator is a semicolon, Excel ignores the quotes. A line end would start a row
  // there, and a semicolon starts a cell.
  const line = text.replace(/\s+/g, ' ').trim();
  const prefix = CONVERTED_PATTERNS.some((pattern) => pattern.test(line)) ? "'" : '';
  const safeText = line.replace(/;(?=[ "]{0,9}[=+@-])/g, ";'");
  return `"${prefix}${safeText.replaceAll('"', '""')}"`;
}

/** A whole number reads the same whatever the decimal separator. */
function formatNumberCell(value: number | undefined): string {
  return value === undefined ? '' : String(Math.round(value));
}

/** Returns the line of `workout` in the index. */
export function formatIndexRow(
  workout: WorkoutAttributes,
  missingParts: readonly WorkoutPart[],
  entryName: string,
): string {
  const { startMs, timeZone, totals } = workout;
  const cells = [
    formatWithPattern(toWallClockDate(startMs, timeZone), 'yyyy-MM-dd HH:mm:ss'),
    `UTC${formatUtcOffset(getUtcOffsetMs(startMs, timeZone))}`,
    workout.activityType,
    formatText(workout.title),
    ...[getActiveMs(workout) / 1000, totals.distance, totals.energy, totals.elevation].map(
      formatNumberCell,
    ),
    formatText(workout.notes),
    missingParts.join(' '),
    entryName,
  ];
  return `${cells.join(',')}\r\n`;
}
