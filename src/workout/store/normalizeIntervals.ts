import { forEachInBatches } from '@/utils/batches';
import { interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries } from '../model/metric';
import type { StoreCapabilities } from './healthStore';

/** Returns `partCount` equal parts of `sample`, each at least 1 ms long, that end by `maxEndMs`. */
function divideSample(sample: MetricSample, partCount: number, maxEndMs: number): MetricSample[] {
  const startMs = Math.min(sample.startMs, maxEndMs - partCount);
  const endMs = Math.max(sample.endMs, startMs + partCount);
  const getBoundaryMs = (index: number): number =>
    Math.round(interpolateValue(startMs, endMs, index / partCount));
  return Array.from({ length: partCount }, (_, index) => ({
    startMs: getBoundaryMs(index),
    endMs: getBoundaryMs(index + 1),
    value: sample.value / partCount,
  }));
}

/** Applies `maxIntervalValue` to the samples of a total. Their sum stays the same. */
export function* normalizeIntervalSamples(
  series: MetricSeries,
  workoutEndMs: number,
  { maxIntervalValue }: StoreCapabilities,
): Task<MetricSeries> {
  if (maxIntervalValue === undefined) return series;
  const samples: MetricSample[] = [];
  const addSample = (sample: MetricSample): void => {
    const partCount = Math.max(1, Math.ceil(sample.value / maxIntervalValue));
    if (partCount === 1 && hasDuration(sample)) samples.push(sample);
    else samples.push(...divideSample(sample, partCount, workoutEndMs));
  };
  yield* forEachInBatches(series.samples, addSample);
  return { ...series, samples };
}
