import type { DisplayFormat } from '@/types/settings';
import { forEachInBatches } from '@/utils/batches';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { isPoolLength } from '@/workout/model/laps';
import type { MetricKind, SampledMetricKind } from '@/workout/model/metric';
import {
  PRIMARY_SERIES_KINDS,
  SAMPLED_METRIC_KINDS,
  TOTAL_METRIC_KINDS,
} from '@/workout/model/metrics';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isEffortEstimated } from '@/workout/model/workoutParts';
import { isTotalSample } from '@/workout/series/contentSeries';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate, formatClockTime, formatTimeZone } from '../format/dateFormat';
import {
  formatMetric,
  formatPaceOrSpeed,
  getPaceOrSpeedLabel,
  joinMeasurement,
  type Measurement,
} from '../format/metricFormat';
import { formatPoolLength } from '../format/poolFormat';
import { formatCount, getPartName } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';

const ABSENT_TEXT = 'none';
/** Each stretch rounds the times to milliseconds. */
const LAP_TIME_TOLERANCE_MS = 10;

interface StatChange {
  label: string;
  before: string;
  after: string;
}

export interface DraftDiff {
  changes: StatChange[];
  /** The recorded parts whose values are the same, though their times may have moved. */
  keptNames: string[];
}

/** Every workout has the same stats in the same order. An absent one has no measurement. */
type LabelledStat = [label: string, measurement: Measurement | null];

function countLaps({ laps }: WorkoutContent): number {
  return laps.filter(({ kind }) => kind === 'lap').length;
}

function* listStats(content: WorkoutContent, format: DisplayFormat): Task<LabelledStat[]> {
  const { activityType, startMs, timeZone, totals, pauses, route } = content;
  const stats = yield* computeWorkoutStats(content);
  const durationSec = getActiveMs(content) / 1000;
  const formatText = (value: string): Measurement => ({ value, unit: '' });
  const formatValue = (kind: MetricKind, value?: number | null): Measurement | null =>
    typeof value === 'number' ? formatMetric(kind, value, activityType, format) : null;
  const formatItemCount = (count: number, unit = ''): Measurement | null =>
    count > 0 ? { value: formatDecimal(count, 0, format), unit } : null;

  return [
    ['Activity', formatText(ACTIVITY_APPEARANCE[activityType].label)],
    ['Date', formatText(formatCalendarDate(startMs, timeZone, format))],
    ['Start', formatText(formatClockTime(startMs, timeZone, format))],
    ['Time zone', formatText(formatTimeZone(startMs, timeZone))],
    ['Duration', formatText(formatElapsedTime(durationSec))],
    ...TOTAL_METRIC_KINDS.flatMap((kind): LabelledStat[] => {
      const total: LabelledStat = [METRIC_APPEARANCE[kind].label, formatValue(kind, totals[kind])];
      if (kind !== 'distance') return [total];
      const pace = formatPaceOrSpeed(totals.distance, durationSec, activityType, format);
      return [total, [getPaceOrSpeedLabel(activityType), pace]];
    }),
    ...PRIMARY_SERIES_KINDS.flatMap((kind): LabelledStat[] => [
      [`Avg ${getPartName(kind)}`, formatValue(kind, stats[kind]?.avg)],
      [`Max ${getPartName(kind)}`, formatValue(kind, stats[kind]?.max)],
    ]),
    ['Effort', formatValue('effortScore', content.effortScore)],
    ['Pauses', formatItemCount(pauses.length)],
    ['Laps', formatItemCount(countLaps(content))],
    ['Lengths', formatItemCount(content.laps.filter(isPoolLength).length)],
    ['Pool length', content.poolLengthM ? formatPoolLength(content.poolLengthM, format) : null],
    ['Route', formatItemCount(route.length, route.length === 1 ? 'point' : 'points')],
  ];
}

function compareStat([, before]: LabelledStat, [label, after]: LabelledStat): StatChange[] {
  const [beforeText, afterText] = [before, after].map((measurement) =>
    measurement ? joinMeasurement(measurement) : ABSENT_TEXT,
  );
  if (beforeText === afterText) return [];
  const isUnitShared = before !== null && before.unit === after?.unit;
  return [{ label, before: isUnitShared ? before.value : beforeText, after: afterText }];
}

function* hasSameField<Item>(
  before: readonly Item[],
  after: readonly Item[],
  field: keyof Item,
): Task<boolean> {
  if (before.length !== after.length) return false;
  let isSame = true;
  const compareItem = (item: Item, index: number): void => {
    isSame &&= item[field] === after[index][field];
  };
  yield* forEachInBatches(before, compareItem);
  return isSame;
}

/** Describes an edit of the route that leaves its point count as it was. */
function* compareRoutePoints(
  before: readonly RoutePoint[],
  after: readonly RoutePoint[],
): Task<StatChange | null> {
  const isSame = (field: keyof RoutePoint): Task<boolean> => hasSameField(before, after, field);
  if (!(yield* isSame('lat')) || !(yield* isSame('lon'))) {
    return { label: 'Route', before: 'as recorded', after: 'changed' };
  }
  if (yield* isSame('altM')) return null;
  return before.some((point) => point.altM !== null)
    ? { label: 'Route altitudes', before: 'as recorded', after: 'changed' }
    : { label: 'Route altitudes', before: ABSENT_TEXT, after: 'added' };
}

/** Describes an edit of the laps that leaves their count as it was. Shifting or stretching is none. */
function* compareLaps(before: WorkoutContent, after: WorkoutContent): Task<StatChange[]> {
  const timeFactor = (after.endMs - after.startMs) / (before.endMs - before.startMs);
  const hasOffsetsScaledBy = (factor: number): boolean =>
    before.laps.every(
      ({ endMs }, index) =>
        Math.abs(after.startMs + (endMs - before.startMs) * factor - after.laps[index].endMs) <=
        LAP_TIME_TOLERANCE_MS,
    );
  const labels = [
    ![1, timeFactor].some(hasOffsetsScaledBy) && 'Lap times',
    !(yield* hasSameField(before.laps, after.laps, 'distanceM')) && 'Lap distances',
    !(yield* hasSameField(before.laps, after.laps, 'stroke')) && 'Stroke styles',
  ];
  return labels.flatMap((label) =>
    label ? { label, before: 'as recorded', after: 'changed' } : [],
  );
}

function* listKeptKinds(before: WorkoutContent, after: WorkoutContent): Task<SampledMetricKind[]> {
  const keptKinds: SampledMetricKind[] = [];
  for (const kind of SAMPLED_METRIC_KINDS) {
    const [recorded, saved] = [before.series[kind], after.series[kind]];
    if (!recorded || !saved || (recorded.isManual && isTotalSample(recorded, before))) continue;
    if (yield* hasSameField(recorded.samples, saved.samples, 'value')) {
      keptKinds.push(kind);
    }
  }
  return keptKinds;
}

/** Returns what the athlete will see differ between two workouts, and what stays as recorded. */
export function* diffDraft(
  before: WorkoutContent,
  after: WorkoutContent,
  format: DisplayFormat,
): Task<DraftDiff> {
  const statsBefore = yield* listStats(before, format);
  const statsAfter = yield* listStats(after, format);
  const changes = statsBefore.flatMap((stat, index) => compareStat(stat, statsAfter[index]));
  if (isEffortEstimated(before) && after.effortScore === before.effortScore) {
    const score = before.effortScore;
    changes.push({
      label: 'Effort',
      before: `${score}, estimated`,
      after: `${score}, as your rating`,
    });
  }
  const keptNames = (yield* listKeptKinds(before, after)).map(getPartName);
  const hasSameCount = (field: 'route' | 'pauses' | 'laps'): boolean =>
    after[field].length > 0 && after[field].length === before[field].length;

  if (hasSameCount('route')) {
    const routeChange = yield* compareRoutePoints(before.route, after.route);
    if (routeChange) changes.push(routeChange);
    else keptNames.push('route');
  }
  if (hasSameCount('pauses')) keptNames.push(formatCount(after.pauses.length, 'pause', format));
  const lapChanges = hasSameCount('laps') ? yield* compareLaps(before, after) : [];
  changes.push(...lapChanges);
  if (
    hasSameCount('laps') &&
    lapChanges.length === 0 &&
    before.totals.distance === after.totals.distance &&
    countLaps(after) > 0
  ) {
    keptNames.push(formatCount(countLaps(after), 'lap', format));
  }
  return { changes, keptNames };
}
