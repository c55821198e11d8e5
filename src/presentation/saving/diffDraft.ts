import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { isPoolLength } from '@/workout/model/laps';
import { countLaps } from '@/workout/model/markedLaps';
import type { MetricKind } from '@/workout/model/metric';
import { PRIMARY_SERIES_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { SPORT_SENSOR_KINDS } from '@/workout/model/sportKinds';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { formatCalendarDate, formatClockTime, formatTimeZone } from '../format/dateFormat';
import { formatTimeMeasurement } from '../format/durationFormat';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  type Measurement,
} from '../format/metricFormat';
import { formatPoolLength } from '../format/poolFormat';
import { compareMeasurements, type StatChange } from '../format/statChange';
import { getPartName } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { getActivityLabel, getWorkoutKind } from '../workoutName';
import { ABSENT_TEXT, diffRecording, type DraftDiff } from './diffRecording';

const ABSENT_MEASUREMENT: Measurement = { value: ABSENT_TEXT, unit: '' };

/** Every workout has the same stats in the same order. An absent one has no measurement. */
type LabelledStat = [label: string, measurement: Measurement | null];

function* listStats(content: WorkoutContent, format: DisplayFormat): Task<LabelledStat[]> {
  const { activityType, startMs, timeZone, totals, pauses } = content;
  const stats = yield* computeWorkoutStats(content);
  const durationSec = getActiveMs(content) / 1000;
  const formatText = (value: string): Measurement => ({ value, unit: '' });
  const formatValue = (kind: MetricKind, value?: number | null): Measurement | null =>
    typeof value === 'number' ? formatMetric(kind, value, activityType, format) : null;
  const formatItemCount = (count: number): Measurement | null =>
    count > 0 ? formatText(formatDecimal(count, 0, format)) : null;

  return [
    ['Activity', formatText(getActivityLabel(getWorkoutKind(content)))],
    ['Date', formatText(formatCalendarDate(startMs, timeZone, format))],
    ['Start', formatText(formatClockTime(startMs, timeZone, format))],
    ['Time zone', formatText(formatTimeZone(startMs, timeZone))],
    ['Duration', formatTimeMeasurement(durationSec)],
    ...TOTAL_METRIC_KINDS.flatMap((kind): LabelledStat[] => {
      const total: LabelledStat = [METRIC_APPEARANCE[kind].label, formatValue(kind, totals[kind])];
      if (kind !== 'distance') return [total];
      const pace = formatPaceOrSpeed(totals.distance, durationSec, activityType, format);
      return [total, [getPaceOrSpeedLabel(activityType), pace]];
    }),
    ...[...PRIMARY_SERIES_KINDS, ...SPORT_SENSOR_KINDS].flatMap((kind): LabelledStat[] => [
      [`Avg ${getPartName(kind)}`, formatValue(kind, stats[kind]?.avg)],
      [`Max ${getPartName(kind)}`, formatValue(kind, stats[kind]?.max)],
    ]),
    ['Effort', formatValue('effortScore', content.effortScore)],
    ['Pauses', formatItemCount(pauses.length)],
    ['Laps', formatItemCount(countLaps(content))],
    ['Lengths', formatItemCount(content.laps.filter(isPoolLength).length)],
    ['Pool length', content.poolLengthM ? formatPoolLength(content.poolLengthM, format) : null],
  ];
}

function compareStat([, before]: LabelledStat, [label, after]: LabelledStat): StatChange | null {
  return compareMeasurements(label, before ?? ABSENT_MEASUREMENT, after ?? ABSENT_MEASUREMENT);
}

/** Returns what the athlete will see differ between two workouts, and what stays as recorded. */
export function* diffDraft(
  before: WorkoutContent,
  after: WorkoutContent,
  format: DisplayFormat,
): Task<DraftDiff> {
  const statsBefore = yield* listStats(before, format);
  const statsAfter = yield* listStats(after, format);
  const changes = statsBefore.flatMap((stat, index) => compareStat(stat, statsAfter[index]) ?? []);
  const recordingDiff = yield* diffRecording(before, after, format);
  return { ...recordingDiff, changes: [...changes, ...recordingDiff.changes] };
}
