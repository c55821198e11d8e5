import type { Task } from '@/utils/task';
import type { MetricSample, MetricSeries } from '@/workout/model/metric';
import { accumulateSamples, getAmountInRange, type CumulativeCurve } from '@/workout/series/curve';
import { mapSampleValues, scaleSamples, sumSamples } from '@/workout/series/samples';

// Health Connect has no record of resting energy. It is total calories less active calories.

/** Removes the floating-point error of an addition and its subtraction. */
const FRACTION_DIGITS = 9;

function accumulateSeries({ samples }: MetricSeries): Task<CumulativeCurve> {
  return accumulateSamples(samples, { startMs: samples[0].startMs, endMs: Infinity });
}

/**
 * A long active sample is divided by time, so its part can exceed a shorter total sample. The other
 * samples then give up that excess, so that the sum is the difference of the two sums.
 */
export function* subtractActiveEnergy(
  total: MetricSeries,
  active: MetricSeries,
): Task<MetricSeries> {
  const curve = yield* accumulateSeries(active);
  const differences = yield* mapSampleValues(total.samples, (sample) =>
    Number((sample.value - getAmountInRange(curve, sample)).toFixed(FRACTION_DIGITS)),
  );
  const restingKcal = yield* sumSamples(differences);
  const surpluses = yield* mapSampleValues(differences, ({ value }) => Math.max(value, 0));
  const factor = restingKcal > 0 ? restingKcal / (yield* sumSamples(surpluses)) : 0;
  return { ...total, kind: 'restingEnergy', samples: yield* scaleSamples(surpluses, factor) };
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
