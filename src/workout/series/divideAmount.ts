import type { TimeRange } from '@/types/time';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { subtractRanges } from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';
import { getActiveMs } from '../model/timeline';
import type { WorkoutTimeline } from '../model/workout';
import type { Evidence } from './evidence';
import { isSameTotal } from './isSameTotal';
import { prorateByTime, scaleSamples, sliceSamples, sumSamples } from './samples';

/** Outside these multiples of the amount, an estimate measures something else, such as a drive. */
const MIN_ESTIMATE_RATIO = 0.5;
const MAX_ESTIMATE_RATIO = 4 / 3;

export function isEstimateOf(estimate: number, amount: number): boolean {
  const ratio = estimate / amount;
  return ratio >= MIN_ESTIMATE_RATIO && ratio <= MAX_ESTIMATE_RATIO;
}

/**
 * For evidence that starts late or ends early: returns the amounts before and after it, at its own
 * average rate. In the unit of `amount`, they are at most what `covered` lacks of it.
 */
function estimateUncoveredParts(
  amount: MetricSample,
  covered: MetricSample,
  relation: Evidence['relation'],
  pauses: readonly TimeRange[],
): MetricSample[] {
  const coveredMs = getActiveMs({ ...covered, pauses });
  const uncoveredMs = getActiveMs({ ...amount, pauses }) - coveredMs;
  if (coveredMs === 0 || uncoveredMs === 0) return [];
  const missingValue = relation === 'proportional' ? Infinity : amount.value - covered.value;
  if (relation !== 'proportional' && isSameTotal(amount.value, covered.value)) return [];
  const rate = clampValue(missingValue / uncoveredMs, 0, covered.value / coveredMs);
  return subtractRanges(amount, [covered]).map((range) => ({
    ...range,
    value: rate * getActiveMs({ ...range, pauses }),
  }));
}

/** Returns parts that add up to `amount` and follow `evidence`, or `amount` if it tells nothing. */
export function* divideAmount(
  amount: MetricSample,
  { samples, relation }: Evidence,
  { pauses, endMs }: WorkoutTimeline,
): Task<readonly MetricSample[]> {
  const parts = sliceSamples(samples, amount, prorateByTime, amount.endMs === endMs);
  const value = yield* sumSamples(parts);
  if (value <= 0) return [amount];

  const covered = { startMs: parts[0].startMs, endMs: parts[parts.length - 1].endMs, value };
  let sum = value;
  for (const part of estimateUncoveredParts(amount, covered, relation, pauses)) {
    if (part.startMs < covered.startMs) parts.unshift(part);
    else parts.push(part);
    sum += part.value;
  }
  const isContradicted = relation === 'estimate' && !isEstimateOf(sum, amount.value);
  return isContradicted ? [amount] : yield* scaleSamples(parts, amount.value / sum);
}
