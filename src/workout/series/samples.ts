import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { clipRange } from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';

export function* sumSamples(samples: readonly MetricSample[] = []): Task<number> {
  let sum = 0;
  yield* forEachInBatches(samples, ({ value }) => (sum += value));
  return sum;
}

export function mapSampleValues(
  samples: readonly MetricSample[],
  getValue: (sample: MetricSample) => number,
): Task<MetricSample[]> {
  return mapInBatches(samples, (sample) => ({
    startMs: sample.startMs,
    endMs: sample.endMs,
    value: getValue(sample),
  }));
}

export function* scaleSamples(
  samples: readonly MetricSample[],
  factor: number,
): Task<readonly MetricSample[]> {
  return factor === 1 ? samples : yield* mapSampleValues(samples, ({ value }) => value * factor);
}

/** Returns the value of the `part` of `sample` that a slice keeps. */
type PartValueGetter = (sample: MetricSample, part: TimeRange) => number;

/** A rate is the same in any part of its sample. */
export const keepValue: PartValueGetter = ({ value }) => value;

export const prorateByTime: PartValueGetter = ({ startMs, endMs, value }, part) =>
  (value * (part.endMs - part.startMs)) / (endMs - startMs);

/**
 * Returns the samples in `range`, clipped to it. An instant at `range.endMs` is excluded unless
 * `isEndIncluded`, so that two adjacent ranges never have a sample in common.
 */
export function sliceSamples(
  samples: readonly MetricSample[],
  range: TimeRange,
  getPartValue: PartValueGetter,
  isEndIncluded = false,
): MetricSample[] {
  let startIndex = findFirstIndex(samples, ({ startMs }) => startMs >= range.startMs);
  while (startIndex > 0 && samples[startIndex - 1].endMs > range.startMs) startIndex -= 1;
  let endIndex = findFirstIndex(samples, ({ startMs }) => startMs >= range.endMs);
  while (isEndIncluded && samples[endIndex]?.endMs === range.endMs) endIndex += 1;

  const slice = samples.slice(startIndex, endIndex);
  const clipSample = (index: number): void => {
    const part = clipRange(slice[index], range);
    slice[index] = { ...part, value: getPartValue(slice[index], part) };
  };
  for (let index = 0; slice[index]?.startMs < range.startMs; index += 1) clipSample(index);
  for (let index = slice.length - 1; slice[index]?.endMs > range.endMs; index -= 1)
    clipSample(index);
  return slice;
}

/** The synchronous form of `sumSamples`, for a short list. */
export function sumSampleValues(samples: readonly MetricSample[]): number {
  return sumBy(samples, ({ value }) => value);
}
