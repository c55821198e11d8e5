import type { TimeRange } from '@/types/time';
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

export interface RangePreview {
  /** Returns what a cut to `range` gives. It takes logarithmic time, so a drag can call it. */
  getStats: (range: TimeRange, typedTotals?: TotalsByKind) => RepairStats;
  curves: TotalCurves;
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
  return { getStats, curves };
}
