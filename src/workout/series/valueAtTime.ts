import { findFirstIndex } from '@/utils/binarySearch';
import { interpolateValue } from '@/utils/math';
import type { MetricSample } from '../model/metric';
import { getMaxIntervalMs } from './sampleSpans';

/** A shorter time without a sample is never a gap. */
const MIN_GAP_MS = 60_000;

/**
 * Returns a function that interpolates `samples` at a time. It returns null in a gap, and more than
 * `minGapMs` before the first sample or after the last.
 */
export function createValueReader(
  samples: readonly MetricSample[],
  minGapMs: number = MIN_GAP_MS,
): (timeMs: number) => number | null {
  const maxIntervalMs = Math.max(minGapMs, getMaxIntervalMs(samples));
  return (timeMs) => {
    const nextIndex = findFirstIndex(samples, (sample) => sample.startMs > timeMs);
    const next = samples.at(nextIndex);
    if (nextIndex === 0) return next && next.startMs - timeMs <= minGapMs ? next.value : null;
    const previous = samples[nextIndex - 1];
    if (timeMs <= previous.endMs) return previous.value;
    if (!next) return timeMs - previous.endMs <= minGapMs ? previous.value : null;
    const intervalMs = next.startMs - previous.endMs;
    if (intervalMs > maxIntervalMs) return null;
    return interpolateValue(previous.value, next.value, (timeMs - previous.endMs) / intervalMs);
  };
}
