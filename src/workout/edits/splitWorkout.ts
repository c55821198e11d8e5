import type { TimeRange } from '@/types/time';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import type { TotalsByKind } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { createTotalCurves, getTotalsInRange } from '../series/rangeTotals';
import type { StoreCapabilities } from '../store/healthStore';
import { changeActivity } from './changeActivity';
import { excludeEdgePauses } from './edgePauses';
import { keepLengthsWhole } from './lengths/cutLengths';
import { setTotals } from './setTotal';
import { sliceWorkout } from './trimWorkout';

export function getSplitRanges(
  { startMs, endMs }: TimeRange,
  splitMs: number,
): [TimeRange, TimeRange] {
  return [
    { startMs, endMs: splitMs },
    { startMs: splitMs, endMs },
  ];
}

/** Returns what is left of `totals` for each kind in `firstTotals`. */
export function getRemainingTotals(totals: TotalsByKind, firstTotals: TotalsByKind): TotalsByKind {
  const remaining: TotalsByKind = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    if (firstTotals[kind] !== undefined)
      remaining[kind] = Math.max((totals[kind] ?? 0) - firstTotals[kind], 0);
  }
  return remaining;
}

/**
 * Returns the workouts before and after `splitMs`. Neither begins or ends with a pause. Their totals
 * add up to those of `content`; `firstTotals` are those that the athlete gave for the first.
 */
export function* splitWorkout(
  content: WorkoutContent,
  splitMs: number,
  activityTypes: readonly ActivityType[],
  capabilities: StoreCapabilities,
  firstTotals: TotalsByKind = {},
): Task<[WorkoutContent, WorkoutContent]> {
  const ranges = getSplitRanges(content, splitMs).map((range) =>
    excludeEdgePauses(range, content.pauses),
  );
  // Amounts that were recorded in an excluded pause still count.
  const countedRanges = getSplitRanges(
    content,
    clampValue(splitMs, ranges[0].endMs, ranges[1].startMs),
  );
  const curves = yield* createTotalCurves(yield* keepLengthsWhole(content, [splitMs]));
  const givenTotals = [firstTotals, getRemainingTotals(content.totals, firstTotals)];
  function* createPart(index: number): Task<WorkoutContent> {
    const part = yield* sliceWorkout(content, ranges[index], 'prorate');
    const totals = getTotalsInRange(curves, countedRanges[index], 'prorate');
    return yield* changeActivity(
      yield* setTotals(part, { ...totals, ...givenTotals[index] }),
      activityTypes[index],
      capabilities,
    );
  }
  return [yield* createPart(0), yield* createPart(1)];
}
