import { millisecondsInSecond } from 'date-fns/constants';
import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { MetricKind, StatsByKind } from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutPart, WorkoutRecord } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { computeRouteLength } from '@/workout/route/routeLength';
import { listRecordings } from '@/workout/series/contentSeries';
import { computeWorkoutStats, getMeanRate } from '@/workout/series/seriesStats';
import { formatLapCount } from '../editor/describeTrack';
import { formatClockTime } from '../format/dateFormat';
import { formatMetricText } from '../format/metricFormat';
import { formatWordList } from '../format/textFormat';
import { isGenericName } from '../genericName';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { getActivityLabel } from '../workoutName';

const UNREADABLE_TEXT = 'Not readable';

/** A null text means that the workout lacks the value. */
interface ComparisonRow {
  label: string;
  texts: [string | null, string | null];
}

type ComparisonCell = [label: string, text: string | null];

/** Returns the same labels, in the same order, for every record. */
function* listCells(record: WorkoutRecord, format: DisplayFormat): Task<ComparisonCell[]> {
  const { activityType, startMs, timeZone, totals, route, effortScore } = record.content;
  const stats: StatsByKind = yield* computeWorkoutStats(record.content);
  const routeLengthM = yield* computeRouteLength(record.content);
  const describeAbsence = (part: WorkoutPart): string | null =>
    record.unreadableParts[part] ? UNREADABLE_TEXT : null;
  const createCell = (kind: MetricKind, value: number | null | undefined): ComparisonCell => [
    METRIC_APPEARANCE[kind].label,
    value ? formatMetricText(kind, value, activityType, format) : describeAbsence(kind),
  ];
  // A ride's own screen gives its speed even without speed samples.
  const meanSpeed =
    ACTIVITY_DEFINITIONS[activityType].paceStyle === 'speed'
      ? getMeanRate(totals.distance, record.content, millisecondsInSecond)
      : null;
  const { title, notes } = record.summary;
  return [
    ['Activity', getActivityLabel(record.summary)],
    ['Start', formatClockTime(startMs, timeZone, format)],
    ['Time', formatElapsedTime(record.summary.durationSec)],
    ...TOTAL_METRIC_KINDS.map((kind) => createCell(kind, totals[kind])),
    [
      'Route',
      route.length > 0
        ? formatMetricText('distance', routeLengthM, activityType, format)
        : describeAbsence('route'),
    ],
    ...PRIMARY_SERIES_KINDS.map((kind) =>
      createCell(kind, stats[kind]?.avg ?? (kind === 'speed' ? meanSpeed : null)),
    ),
    createCell('effortScore', effortScore),
    [
      'Sensor charts',
      listRecordings(record.content).some(({ kind }) => isSeriesKind(kind)) ? 'Yes' : null,
    ],
    ['Laps', formatLapCount(record.content, format) || null],
    ['Name', title && !isGenericName(title, activityType) ? 'Yes' : null],
    ['Notes', notes ? 'Yes' : null],
  ];
}

/** Returns a row for each value that either workout has. A series is given by its average. */
export function* compareDuplicates(
  first: WorkoutRecord,
  second: WorkoutRecord,
  format: DisplayFormat,
): Task<ComparisonRow[]> {
  const firstCells = yield* listCells(first, format);
  const secondCells = yield* listCells(second, format);
  return firstCells
    .map(([label, text], index): ComparisonRow => ({
      label,
      texts: [text, secondCells[index][1]],
    }))
    .filter(({ texts }) => texts.some((text) => text !== null));
}

/** Says what would be lost with each copy. Returns "" when neither has more than the other. */
export function describeUniqueValues(rows: readonly ComparisonRow[]): string {
  const sentences = ['left', 'right'].flatMap((side, columnIndex) => {
    const labels = rows
      .filter(
        ({ texts }) => texts[1 - columnIndex] === null && texts[columnIndex] !== UNREADABLE_TEXT,
      )
      .map(({ label }) => label.toLowerCase());
    return labels.length > 0 ? `Only the ${side} one has ${formatWordList(labels)}.` : [];
  });
  return sentences.join(' ');
}
