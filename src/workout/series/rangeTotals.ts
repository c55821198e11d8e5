import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import type { TotalMetricKind, TotalsByKind } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { getAmountInRange } from './curve';
import { isSameTotal } from './isSameTotal';
import { createTotalCurve, type CurveResolution, type TotalCurve } from './totalCurve';

export type TotalCurves = Partial<Record<TotalMetricKind, TotalCurve>>;

/**
 * What a part of a workout gets of a total that nothing divides. A trim removes time in which the
 * athlete had stopped, so it keeps the total; a split shares it by time.
 */
export type UndividedTotalRule = 'keep' | 'prorate';

export function* createTotalCurves(content: WorkoutContent): Task<TotalCurves> {
  const curves: TotalCurves = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    if (content.totals[kind] !== undefined) curves[kind] = yield* createTotalCurve(content, kind);
  }
  return curves;
}

/** Returns the totals whose curve has `resolution`. Resting energy always follows time. */
export function listKindsWithResolution(
  curves: TotalCurves,
  resolution: CurveResolution,
): TotalMetricKind[] {
  return TOTAL_METRIC_KINDS.filter(
    (kind) =>
      kind !== 'restingEnergy' && curves[kind]?.resolution === resolution && curves[kind].total > 0,
  );
}

/** Returns the part of each total that lies in `range`, in logarithmic time. */
export function getTotalsInRange(
  curves: TotalCurves,
  range: TimeRange,
  rule: UndividedTotalRule,
): TotalsByKind {
  const keptKinds = rule === 'keep' ? listKindsWithResolution(curves, 'none') : [];
  const totals: TotalsByKind = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    const curve = curves[kind];
    if (!curve) continue;
    const amount = getAmountInRange(curve, range);
    const isWhole = isSameTotal(amount, curve.total) || (amount > 0 && keptKinds.includes(kind));
    if (isWhole || amount > 0) totals[kind] = isWhole ? curve.total : amount;
  }
  return totals;
}
