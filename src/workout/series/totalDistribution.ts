import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import type { MetricSample, TotalMetricKind, TotalsByKind } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import { createFallbackCurves, getRangeFraction, type ProgressCurve } from './progressCurves';

/** How one total is distributed over a workout. Each list has the most accurate curve first. */
interface TotalDistribution {
  /** Divide the total or a lap. */
  curves: readonly ProgressCurve[];
  /** Divide one sample, which can be as long as the workout. */
  sampleCurves: readonly ProgressCurve[];
}

export type TotalDistributions = Record<TotalMetricKind, TotalDistribution>;

/** Returns the prefix sum of `samples`, which may overlap. `sampleCurves` divide a cut sample. */
export function* createSampleSumCurve(
  samples: readonly MetricSample[],
  workoutEndMs: number,
  sampleCurves: readonly ProgressCurve[],
): Task<ProgressCurve> {
  const sums = [0];
  const latestEndsMs: number[] = [];
  const addSample = ({ value, endMs }: MetricSample, index: number): void => {
    sums.push(sums[index] + value);
    latestEndsMs.push(Math.max(endMs, latestEndsMs[index - 1] ?? endMs));
  };
  yield* forEachInBatches(samples, addSample);

  return (timeMs) => {
    if (timeMs >= workoutEndMs) return sums[samples.length];
    const endIndex = findFirstIndex(samples, (sample) => sample.startMs >= timeMs);
    const firstCutIndex = findFirstIndex(latestEndsMs, (endMs) => endMs > timeMs);
    let sum = sums[Math.min(firstCutIndex, endIndex)];
    for (const sample of samples.slice(firstCutIndex, endIndex)) {
      const part = { startMs: sample.startMs, endMs: timeMs };
      sum +=
        sample.value * (sample.endMs > timeMs ? getRangeFraction(sample, part, sampleCurves) : 1);
    }
    return sum;
  };
}

/** Each total is divided by its samples, else by the route, else by active time. */
export function* createTotalDistributions(content: WorkoutContent): Task<TotalDistributions> {
  const distributions = {} as TotalDistributions;
  for (const kind of TOTAL_METRIC_KINDS) {
    const samples = content.series[kind]?.samples ?? [];
    const sampleCurves = yield* createFallbackCurves(content, kind);
    const sumCurve = yield* createSampleSumCurve(samples, content.endMs, sampleCurves);
    distributions[kind] = { curves: [sumCurve, ...sampleCurves], sampleCurves };
  }
  return distributions;
}

/** Returns the part of each total that lies in `range`, in logarithmic time. */
export function getTotalsInRange(
  content: WorkoutContent,
  distributions: TotalDistributions,
  range: TimeRange,
): TotalsByKind {
  const totals: TotalsByKind = {};
  for (const kind of TOTAL_METRIC_KINDS) {
    const total = content.totals[kind];
    if (total === undefined) continue;
    const fraction = getRangeFraction(content, range, distributions[kind].curves);
    if (fraction > 0) totals[kind] = total * fraction;
  }
  return totals;
}
