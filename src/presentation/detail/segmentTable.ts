import type { Task } from '@/utils/task';
import type { ActivityType } from '@/workout/model/activity';
import type { PaceScale } from '../charts/paceScale';
import { formatTimeMeasurement } from '../format/durationFormat';
import { getPaceOrSpeedLabel, joinMeasurement, type Measurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import { createBarGetter, type SegmentBar } from './segmentBars';
import type { WorkoutSegment } from './segments';
import { describeFastestSplit, type WorkoutSplits } from './splits';

const MISSING_TEXT = '–';

export interface SegmentColumn {
  heading: string;
  /** The longest text of the column, which gives its width. */
  longestText: string;
}

export interface SegmentRow {
  /** One for each column. */
  texts: readonly string[];
  bar: SegmentBar | null;
  isRest: boolean;
  /** What a screen reader says. */
  description: string;
}

/** Legs, splits, laps or lengths, as the detail screen and the PDF show them. */
export interface SegmentTable {
  title: 'Legs' | 'Splits' | 'Laps' | 'Lengths';
  columns: readonly SegmentColumn[];
  /** This column is bold, and the bars follow it. */
  mainColumnIndex: number;
  rows: readonly SegmentRow[];
  footnote: string;
}

interface ColumnDefinition {
  /** Defaults to the unit. */
  heading?: string;
  getMeasurement: (segment: WorkoutSegment) => Measurement | null;
  spokenPrefix?: string;
  /** True where the unit differs from row to row. */
  hasUnitInCells?: boolean;
}

interface TableDefinition extends Pick<SegmentTable, 'title' | 'footnote'> {
  labelHeading: string;
  /** The columns before and after the bars. One without a value in any row is omitted. */
  leading: readonly ColumnDefinition[];
  trailing: readonly ColumnDefinition[];
  getRowName: (segment: WorkoutSegment) => string;
}

const TIME_COLUMN: ColumnDefinition = {
  heading: 'Time',
  getMeasurement: ({ activeSec }) => formatTimeMeasurement(activeSec),
};
const DISTANCE_COLUMN: ColumnDefinition = { getMeasurement: ({ distance }) => distance };
const ELEVATION_COLUMN: ColumnDefinition = {
  heading: 'Elev',
  getMeasurement: ({ elevationChange }) => elevationChange,
  spokenPrefix: 'elevation ',
};
const SENSOR_COLUMNS: ColumnDefinition[] = [
  { getMeasurement: ({ heartRate }) => heartRate },
  { getMeasurement: ({ power }) => power },
];

/** A speed's unit is short enough to be its heading. */
function definePaceColumn(activityType: ActivityType): ColumnDefinition {
  const label = getPaceOrSpeedLabel(activityType);
  return { heading: label === 'Pace' ? label : undefined, getMeasurement: ({ pace }) => pace };
}

function* buildTable(
  { title, footnote, labelHeading, leading, trailing, getRowName }: TableDefinition,
  segments: readonly WorkoutSegment[],
  paceScale: PaceScale | null,
): Task<SegmentTable> {
  const hasValue = ({ getMeasurement }: ColumnDefinition): boolean => segments.some(getMeasurement);
  const definitions = [...leading, ...trailing].filter(hasValue);
  const columns = [{ heading: labelHeading }, ...definitions].map(({ heading = '' }) => ({
    heading,
    longestText: '',
  }));
  const getBar = createBarGetter(segments, paceScale);
  const rows: SegmentRow[] = [];
  for (const segment of segments) {
    const { label, isRest = false } = segment;
    const texts = [label];
    const spokenTexts: string[] = [];
    definitions.forEach(({ getMeasurement, spokenPrefix = '', hasUnitInCells }, index) => {
      const measurement = getMeasurement(segment);
      if (!measurement) {
        texts.push(isRest ? '' : MISSING_TEXT);
        return;
      }
      texts.push(hasUnitInCells ? joinMeasurement(measurement) : measurement.value);
      spokenTexts.push(spokenPrefix + joinMeasurement(measurement));
      columns[index + 1].heading ||= measurement.unit;
    });
    texts.forEach((text, index) => {
      if (text.length > columns[index].longestText.length) columns[index].longestText = text;
    });
    const description = `${getRowName(segment)}: ${spokenTexts.join(', ')}`;
    rows.push({ texts, bar: getBar(segment), isRest, description });
    yield;
  }
  return { title, columns, mainColumnIndex: leading.filter(hasValue).length, rows, footnote };
}

export function buildSplitTable(
  splits: WorkoutSplits,
  activityType: ActivityType,
  paceScale: PaceScale | null,
  areRestsExcluded: boolean,
): Task<SegmentTable> {
  const definition: TableDefinition = {
    title: 'Splits',
    footnote: `${describeFastestSplit(splits)}${areRestsExcluded ? '. Splits leave out rests.' : ''}`,
    labelHeading: splits.unitLabel,
    leading: [definePaceColumn(activityType)],
    trailing: [ELEVATION_COLUMN, ...SENSOR_COLUMNS],
    getRowName: ({ label }) => `Split to ${label} ${splits.unitLabel}`,
  };
  return buildTable(definition, splits.segments, paceScale);
}

/** "Fastest: lap 3 · 4:49 /km", or an empty string for laps without a pace. */
function describeFastestLap(laps: readonly WorkoutSegment[], noun: string): string {
  let fastest: WorkoutSegment | undefined;
  for (const lap of laps) {
    if (!lap.isRemainder && lap.speed > (fastest?.speed ?? 0)) fastest = lap;
  }
  if (!fastest?.pace) return '';
  return joinWithDots([`Fastest: ${noun} ${fastest.label}`, joinMeasurement(fastest.pace)]);
}

export function buildLapTable(
  noun: 'Lap' | 'Length',
  laps: readonly WorkoutSegment[],
  activityType: ActivityType,
  paceScale: PaceScale | null,
): Task<SegmentTable> {
  const definition: TableDefinition = {
    title: `${noun}s`,
    footnote: describeFastestLap(laps, noun.toLowerCase()),
    labelHeading: '#',
    leading: [DISTANCE_COLUMN, TIME_COLUMN, definePaceColumn(activityType)],
    trailing: SENSOR_COLUMNS,
    getRowName: ({ label, isRest }) => (isRest ? 'Rest' : `${noun} ${label}`),
  };
  return buildTable(definition, laps, paceScale);
}

/** The speeds of different sports do not compare, so the bars show each leg's time. */
export function buildLegTable(legs: readonly WorkoutSegment[]): Task<SegmentTable> {
  const definition: TableDefinition = {
    title: 'Legs',
    footnote: '',
    labelHeading: 'Leg',
    leading: [DISTANCE_COLUMN, TIME_COLUMN],
    trailing: [
      { heading: 'Pace', getMeasurement: ({ pace }) => pace, hasUnitInCells: true },
      ...SENSOR_COLUMNS,
    ],
    getRowName: ({ label, isRest }) => (isRest ? 'Transition' : label),
  };
  return buildTable(
    definition,
    legs.map((leg) => ({ ...leg, speed: 0, powerW: 0 })),
    null,
  );
}
