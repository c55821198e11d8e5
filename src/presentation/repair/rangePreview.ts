import type { TimeRange } from '@/types/time';
import { forEachBatch } from '@/utils/batches';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { hasDetailedDistance } from '@/workout/detectors/motionSlices';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isRecordedSeries } from '@/workout/model/workoutParts';
import { createAverager } from '@/workout/series/seriesStats';
import { createTotalDistributions, getTotalsInRange } from '@/workout/series/totalDistribution';
import type { RepairStats } from './repairStats';

export interface TimelineChartData {
  kind: 'speed' | 'heartRate';
  /** The mean of each of equal slices of elapsed time; null for a pause or a gap. */
  values: (number | null)[];
}

export interface RangePreview {
  /** Returns what a trim to `range` gives. It takes logarithmic time, so a drag can call it. */
  getFigures: (range: TimeRange) => RepairStats;
  /** Null when the workout recorded neither speed nor heart rate. */
  chart: TimelineChartData | null;
}

const CHART_VALUE_COUNT = 120;
const CHART_BATCH_SIZE = 20;

function getChartKind(content: WorkoutContent): TimelineChartData['kind'] | null {
  const hasSpeed = content.route.length > 1 || hasDetailedDistance(content);
  if (content.totals.distance && hasSpeed) return 'speed';
  return isRecordedSeries(content.series.heartRate) ? 'heartRate' : null;
}

function* computeChart(
  content: WorkoutContent,
  getFigures: RangePreview['getFigures'],
): Task<TimelineChartData | null> {
  const kind = getChartKind(content);
  if (!kind) return null;
  const getBoundMs = (index: number): number =>
    Math.round(interpolateValue(content.startMs, content.endMs, index / CHART_VALUE_COUNT));
  const getValue = (index: number): number | null => {
    const range = { startMs: getBoundMs(index), endMs: getBoundMs(index + 1) };
    const { activeSec, totals, stats } = getFigures(range);
    if (activeSec === 0) return null;
    return kind === 'speed' ? (totals.distance ?? 0) / activeSec : (stats.heartRate?.avg ?? null);
  };
  const values: TimelineChartData['values'] = [];
  const addValues = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index += 1) values.push(getValue(index));
  };
  yield* forEachBatch(CHART_VALUE_COUNT, addValues, CHART_BATCH_SIZE);
  return { kind, values };
}

/** Walks the samples once, and builds the prefix sums from which Trim and Split preview a cut. */
export function* createRangePreview(content: WorkoutContent): Task<RangePreview> {
  const distributions = yield* createTotalDistributions(content);
  const getHeartRateAverage =
    content.series.heartRate && (yield* createAverager(content.series.heartRate, content.pauses));
  const getFigures = (range: TimeRange): RepairStats => ({
    activityType: content.activityType,
    activeSec: getActiveMs({ ...range, pauses: content.pauses }) / 1000,
    totals: getTotalsInRange(content, distributions, range),
    stats: {
      heartRate: {
        avg:
          getHeartRateAverage?.(content.series.heartRate?.isManual ? content : range) ?? undefined,
      },
    },
  });
  return { getFigures, chart: yield* computeChart(content, getFigures) };
}
