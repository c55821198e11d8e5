import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { MetricSample, MetricSeries, SeriesStats } from '../model/metric';
import { METRIC_DEFINITIONS } from '../model/metrics';
import { mapSampleValues } from './samples';
import { createWeightGetter } from './seriesStats';

/** Beyond this exponent, or its inverse, the curve no longer resembles the recording. */
const MAX_EXPONENT = 16;
const BISECTION_STEP_COUNT = 36;
const MIN_VALUE_TOLERANCE = 1e-6;

interface ValueDistribution {
  min: number;
  max: number;
  /** Each distinct value with its weight in the average. */
  entries: readonly { value: number; weight: number }[];
}

/** Maps the lowest recorded value to `min`, and bends the values above it by `exponent`. */
interface PowerCurve {
  min: number;
  exponent: number;
}

/** A cadence of zero is a stop. It is not part of the average, and it stays zero. */
function isStop({ kind }: MetricSeries, value: number): boolean {
  return kind === 'cadence' && value === 0;
}

function* computeDistribution(
  series: MetricSeries,
  pauses: readonly TimeRange[],
): Task<ValueDistribution> {
  const entriesByValue = new Map<number, { value: number; weight: number }>();
  const getWeight = createWeightGetter(series, pauses);
  let min = Infinity;
  let max = -Infinity;
  const addSample = ({ value }: MetricSample, index: number): void => {
    if (isStop(series, value)) return;
    const weight = (entriesByValue.get(value)?.weight ?? 0) + getWeight(index);
    entriesByValue.set(value, { value, weight });
    if (value < min) min = value;
    if (value > max) max = value;
  };
  yield* forEachInBatches(series.samples, addSample);
  return { min, max, entries: [...entriesByValue.values()] };
}

/** Returns the weighted mean of the values after scaling them to 0..1 and applying `exponent`. */
function* computeMeanFraction(
  { min, max, entries }: ValueDistribution,
  exponent: number,
): Task<number> {
  let weightedSum = 0;
  let totalWeight = 0;
  yield* forEachInBatches(entries, ({ value, weight }) => {
    weightedSum += weight * ((value - min) / (max - min)) ** exponent;
    totalWeight += weight;
  });
  return weightedSum / totalWeight;
}

/**
 * Each exponent has one minimum that gives the target average. This bisects for the exponent whose
 * minimum moves in proportion to the average, and returns null if no minimum is in range.
 */
function* fitPowerCurve(
  distribution: ValueDistribution,
  target: SeriesStats,
  lowerLimit: number,
): Task<PowerCurve | null> {
  const meanFraction = yield* computeMeanFraction(distribution, 1);
  const recordedAvg = interpolateValue(distribution.min, distribution.max, meanFraction);
  const preferredMin = Math.max(lowerLimit, (distribution.min * target.avg) / recordedAvg);

  let lowExponent = 1 / MAX_EXPONENT;
  let highExponent = MAX_EXPONENT;
  let curve: PowerCurve | null = null;
  for (let stepIndex = 0; stepIndex < BISECTION_STEP_COUNT; stepIndex += 1) {
    const exponent = Math.sqrt(lowExponent * highExponent);
    const fraction = yield* computeMeanFraction(distribution, exponent);
    const min = (target.avg - target.max * fraction) / (1 - fraction);
    if (Math.abs(min - preferredMin) < MIN_VALUE_TOLERANCE) return { min: preferredMin, exponent };
    if (min < preferredMin) lowExponent = exponent;
    else highExponent = exponent;
    curve = min > lowerLimit ? { min, exponent } : null;
  }
  return curve;
}

/**
 * Returns `series` with the average and maximum of `target`, at the same times and with the same
 * order of highs and lows. Returns null if that needs values below the metric's range.
 */
export function* rescaleSeries(
  series: MetricSeries,
  pauses: readonly TimeRange[],
  target: SeriesStats,
): Task<MetricSeries | null> {
  const distribution = yield* computeDistribution(series, pauses);
  const { min, max } = distribution;
  function* mapMovingValues(mapValue: (value: number) => number): Task<MetricSeries> {
    const samples = yield* mapSampleValues(series.samples, ({ value }) =>
      isStop(series, value) ? 0 : mapValue(value),
    );
    return { ...series, samples };
  }

  if (min === max && target.avg === target.max) return yield* mapMovingValues(() => target.max);
  if (min >= max || target.avg >= target.max) return null;

  const lowerLimit = METRIC_DEFINITIONS[series.kind].min;
  const curve = yield* fitPowerCurve(distribution, target, lowerLimit);
  if (!curve) return null;
  return yield* mapMovingValues((value) =>
    interpolateValue(curve.min, target.max, ((value - min) / (max - min)) ** curve.exponent),
  );
}
