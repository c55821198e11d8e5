import { ArchiveError } from '../archiveError';

export const MIN_COLUMN_COUNT = 10;

/** The first columns of every layout. The headers are translated, so only positions identify them. */
const COMMON_COLUMNS = { id: 0, date: 1, title: 2, type: 3, notes: 4, elapsed: 5 };
/** Any text is valid in these columns, so only their headers show that they were moved. */
const TEXT_HEADER_PATTERNS = [
  { column: COMMON_COLUMNS.title, pattern: /name|naam|\bnom|名/ },
  { column: COMMON_COLUMNS.type, pattern: /typ|tipo|art$|タイプ/ },
  { column: COMMON_COLUMNS.notes, pattern: /descri|schr|説明/ },
];
const DISTANCE_COLUMN = 6;
const NARROW_FILE_COLUMN = 9;
/** Later layouts have a second distance column, in meters. These are relative to that one. */
const WIDE_COLUMN_OFFSETS = { filePath: -5, moving: -1, meters: 0 };
const STAT_COLUMN_OFFSETS = {
  avgSpeed: 2,
  elevation: 3,
  maxHeartRate: 13,
  avgHeartRate: 14,
  energy: 17,
};
/** Two more headers repeat. They show that no column in between was added or deleted. */
const SECOND_ELAPSED_OFFSET = -2;
const SECOND_EFFORT_OFFSET = 20;

type ColumnName =
  | keyof typeof COMMON_COLUMNS
  | keyof typeof WIDE_COLUMN_OFFSETS
  | keyof typeof STAT_COLUMN_OFFSETS
  | 'shownDistance';

const COLUMN_NAMES = [
  ...Object.keys({ ...COMMON_COLUMNS, ...WIDE_COLUMN_OFFSETS, ...STAT_COLUMN_OFFSETS }),
  'shownDistance',
] as ColumnName[];

/** A cell is empty where the layout has no such column. */
export type Cells = Record<ColumnName, string>;

export interface Layout {
  /** A spreadsheet can add columns without a header on the left. */
  firstIndex: number;
  columns: Partial<Record<ColumnName, number>>;
  isEnglish: boolean;
}

function findOtherColumns(headers: readonly string[]): Layout['columns'] {
  const metersIndex = headers.indexOf(headers[DISTANCE_COLUMN], DISTANCE_COLUMN + 1);
  if (headers[metersIndex + SECOND_ELAPSED_OFFSET] === headers[COMMON_COLUMNS.elapsed]) {
    const hasStats = headers
      .slice(0, metersIndex)
      .includes(headers[metersIndex + SECOND_EFFORT_OFFSET]);
    const offsets = { ...WIDE_COLUMN_OFFSETS, ...(hasStats && STAT_COLUMN_OFFSETS) };
    const entries = Object.entries(offsets).map(([name, offset]) => [name, metersIndex + offset]);
    return { shownDistance: DISTANCE_COLUMN, ...Object.fromEntries(entries) };
  }
  if (metersIndex >= 0) throw new ArchiveError('indexLayout');
  // Until June 2019 the headers were English identifiers, and the distance was in meters.
  const distanceName = headers[COMMON_COLUMNS.date] === 'date' ? 'meters' : 'shownDistance';
  return { [distanceName]: DISTANCE_COLUMN, filePath: NARROW_FILE_COLUMN };
}

function hasMovedTextColumn(headers: readonly string[]): boolean {
  // The file column's header also contains "name".
  const firstHeaders = headers.slice(0, NARROW_FILE_COLUMN);
  return TEXT_HEADER_PATTERNS.some(
    ({ column, pattern }) =>
      !pattern.test(headers[column]) && firstHeaders.some((header) => pattern.test(header)),
  );
}

/** Returns undefined for a row above the header. Throws for a header that is not Strava's. */
export function findLayout(row: readonly string[]): Layout | undefined {
  // Spreadsheets number a repeated header: "Distance.1", "Distance_1" or "Distance2".
  const names = row.map((cell) =>
    cell
      .trim()
      .slice(0, 80)
      .toLowerCase()
      .replace(/[._ ]*\d+$/, ''),
  );
  if (names.filter(Boolean).length < MIN_COLUMN_COUNT) return undefined;
  const firstIndex = names.findIndex(Boolean);
  const headers = names.slice(firstIndex);
  if (!headers[COMMON_COLUMNS.id].includes('id') || hasMovedTextColumn(headers))
    throw new ArchiveError('indexLayout');
  return {
    firstIndex,
    columns: { ...COMMON_COLUMNS, ...findOtherColumns(headers) },
    isEnglish: /^(activity.)?date$/.test(headers[COMMON_COLUMNS.date]),
  };
}

export function selectCells(row: readonly string[], { firstIndex, columns }: Layout): Cells {
  const cells = {} as Cells;
  for (const name of COLUMN_NAMES) {
    cells[name] = row[firstIndex + (columns[name] ?? row.length)]?.trim() ?? '';
  }
  return cells;
}
