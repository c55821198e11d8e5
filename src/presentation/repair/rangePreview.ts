import type { TimeRange } from '@/types/time';
import { forEachIndex } from '@/utils/batches';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { TotalsByKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import {
  createTotalCurves,
  getTotalsInRange,
  type TotalCurves,
  type UndividedTotalRule,
} from '@/workout/series/rangeTotals';
import { createAverager } from '@/workout/series/seriesStats';
import type { RepairStats } from './repairStats';

export interface TimelineChartData {
  kind: 'speed' | 'heartRate';
  /** The mean of each of equal slices of elapsed time; null for a pause or a gap. */
  values: (number | null)[];
}

export interface RangePreview {
  /** Returns what a cut to `range` gives. It takes logarithmic time, so a drag can call it. */
  getStats: (range: TimeRange, typedTotals?: TotalsByKind) => RepairStats;
  curves: TotalCurves;
  /** Null when the workout recorded neither speed nor heart rate. */
  chart: TimelineChartData | null;
}

const CHART_VALUE_COUNT = 120;
const CHART_BATCH_SIZE = 20;

function getChartKind(
  { series }: WorkoutContent,
  curves: TotalCurves,
): TimelineChartData['kind'] | null {
  if (curves.distance?.resolution === 'fine') return 'speed';
  return series.heartRate ? 'heartRate' : null;
}

function* computeChart(
  content: WorkoutContent,
  kind: TimelineChartData['kind'],
  getStats: RangePreview['getStats'],
): Task<TimelineChartData> {
  const getBoundMs = (index: number): number =>
    Math.round(interpolateValue(content.startMs, content.endMs, index / CHART_VALUE_COUNT));
  const getValue = (index: number): number | null => {
    const range = { startMs: getBoundMs(index), endMs: getBoundMs(index + 1) };
    const { activeSec, totals, stats } = getStats(range);
    if (activeSec === 0) return null;
    return kind === 'speed' ? (totals.distance ?? 0) / activeSec : (stats.heartRate?.avg ?? null);
  };
  const values: TimelineChartData['values'] = [];
  yield* forEachIndex(CHART_VALUE_COUNT, (index) => values.push(getValue(index)), CHART_BATCH_SIZE);
  return { kind, values };
}

/** Walks the samples once, and builds the prefix sums from which Trim and Split preview a cut. */
export function* createRangePreview(
  content: WorkoutContent,
  rule: UndividedTotalRule,
): Task<RangePreview> {
  const curves = yield* createTotalCurves(content);
  const getHeartRateAverage =
    content.series.heartRate && (yield* createAverager(content.series.heartRate, content.pauses));
  const getStats = (range: TimeRange, typedTotals?: TotalsByKind): RepairStats => ({
    activityType: content.activityType,
    activeSec: getActiveMs({ ...range, pauses: content.pauses }) / 1000,
    totals: { ...getTotalsInRange(curves, range, rule), ...typedTotals },
    stats: {
      heartRate: {
        avg: getHeartRateAverage?.(range) ?? undefined,
      },
    },
  });
  const kind = getChartKind(content, curves);
  return { getStats, curves, chart: kind && (yield* computeChart(content, kind, getStats)) };
}
