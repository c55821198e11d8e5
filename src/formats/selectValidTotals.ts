import type { TotalsByKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';

/** Omits NaN, values above the metric's maximum, and 0, which sources write for a missing total. */
export function selectValidTotals(totals: TotalsByKind): TotalsByKind {
  const validTotals: TotalsByKind = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    const total = totals[kind] ?? 0;
    if (total > 0 && total <= METRIC_DEFINITIONS[kind].max) validTotals[kind] = total;
  }
  return validTotals;
}
