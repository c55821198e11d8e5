import type { Task } from '@/utils/task';
import type { MetricSample, MetricSeries } from '@/workout/model/metric';
import { accumulateSamples, getAmountInRange, type CumulativeCurve } from '@/workout/series/curve';
import { mapSampleValues } from '@/workout/series/samples';

// Health Connect has no record of resting energy. It is total calories less active calories.

/** Removes the floating-point error of an addition and its subtraction. */
const FRACTION_DIGITS = 9;

function accumulateSeries({ samples }: MetricSeries): Task<CumulativeCurve> {
  return accumulateSamples(samples, { startMs: samples[0].startMs, endMs: Infinity });
}

export function* subtractActiveEnergy(
  total: MetricSeries,
  active: MetricSeries,
): Task<MetricSeries> {
  const curve = yield* accumulateSeries(active);
  const samples = yield* mapSampleValues(total.samples, (sample) =>
    Number(Math.max(sample.value - getAmountInRange(curve, sample), 0).toFixed(FRACTION_DIGITS)),
  );
  return { ...total, kind: 'restingEnergy', samples };
}

export function* addActiveEnergy(
  resting: MetricSeries,
  active: MetricSeries,
): Task<MetricSample[]> {
  const curve = yield* accumulateSeries(active);
  return yield* mapSampleValues(
    resting.samples,
    (sample) => sample.value + getAmountInRange(curve, sample),
  );
}
