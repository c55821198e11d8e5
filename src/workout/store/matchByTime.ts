import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachInBatches } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import {
  clipRange,
  compareRanges,
  containsRange,
  getOverlapMs,
  hasDuration,
} from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';
import { prorateByTime } from '../series/samples';
import { resolveNestedSamples } from './resolveNestedSamples';

/** The longest interval in which all-day trackers log distance, steps and energy. */
export const MAX_TRACKER_INTERVAL_MS = 15 * millisecondsInMinute;

/**
 * For a sample that was found by time alone. A long one that lies mostly outside the workout, such
 * as a daily total, is not its data.
 */
export function isWorkoutInterval(sample: TimeRange, workout: TimeRange): boolean {
  const durationMs = sample.endMs - sample.startMs;
  const overlapMs = getOverlapMs(sample, workout);
  return overlapMs > 0 && (durationMs <= MAX_TRACKER_INTERVAL_MS || overlapMs >= durationMs / 2);
}

/** Returns the samples of a rate that start in `workout`, sorted, and one for each time. */
export function* selectWorkoutRates<Sample extends MetricSample>(
  candidates: readonly Sample[],
  workout: TimeRange,
): Task<Sample[]> {
  const isInside = ({ startMs }: Sample): boolean =>
    startMs >= workout.startMs && startMs <= workout.endMs;
  const samples = yield* filterInBatches(candidates, isInside);
  yield* ensureSorted(samples, compareRanges);
  const isFirstAtItsTime = ({ startMs }: Sample, index: number): boolean =>
    index === 0 || startMs > samples[index - 1].startMs;
  return yield* filterInBatches(samples, isFirstAtItsTime);
}

/** Counts each instant of the workout once, and prorates an interval that is clipped. */
export function* countIntervalsOnce(
  intervals: readonly MetricSample[],
  workout: TimeRange,
): Task<MetricSample[]> {
  const samples: MetricSample[] = [];
  const addUncountedPart = (interval: MetricSample): void => {
    const startMs = samples.at(-1)?.endMs ?? workout.startMs;
    const part = clipRange(interval, { startMs, endMs: workout.endMs });
    if (containsRange(part, interval)) samples.push(interval);
    else if (hasDuration(part)) samples.push({ ...part, value: prorateByTime(interval, part) });
  };
  yield* forEachInBatches(yield* resolveNestedSamples(intervals), addUncountedPart);
  return samples;
}
