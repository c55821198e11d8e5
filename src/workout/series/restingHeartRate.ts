import { getMedian, getQuantile, selectEvenly } from '@/utils/math';
import type { MetricSample } from '../model/metric';

export const MAX_RESTING_HEART_RATE = 100;
export const MIN_RESTING_DROP_BPM = 30;
const DEFAULT_RESTING_HEART_RATE = 60;
const PROBE_COUNT = 500;
/** Above the median, so that most of the variation at rest counts as rest. */
const RESTING_QUANTILE = 0.75;

/** Returns the level at which `samples` rest, or a usual one if they show no rest. */
export function estimateRestingHeartRate(samples: readonly MetricSample[]): number {
  const values = selectEvenly(samples, PROBE_COUNT).map(({ value }) => value);
  const low = getQuantile(
    values.filter((value) => value <= MAX_RESTING_HEART_RATE),
    RESTING_QUANTILE,
  );
  const high = getMedian(values.filter((value) => value > MAX_RESTING_HEART_RATE));
  const hasRest = low !== null && high !== null && high - low >= MIN_RESTING_DROP_BPM;
  return hasRest ? low : DEFAULT_RESTING_HEART_RATE;
}
