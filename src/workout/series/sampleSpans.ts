import { forEachInBatches } from '@/utils/batches';
import { getQuantile } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import type { WorkoutTimeline } from '../model/workout';

const INTERVAL_PROBE_COUNT = 100;
/** Above the median, because watches with smart recording vary their interval from 1 to 10 s. */
const USUAL_INTERVAL_QUANTILE = 0.9;
const GAP_INTERVAL_COUNT = 3;

/** Returns the usual time from the start of one sample to the next, or 0 for a single sample. */
export function getUsualIntervalMs(samples: readonly MetricSample[]): number {
  const stride = Math.ceil(samples.length / INTERVAL_PROBE_COUNT);
  const intervalsMs: number[] = [];
  for (let index = 1; index < samples.length; index += stride) {
    intervalsMs.push(samples[index].startMs - samples[index - 1].startMs);
  }
  return getQuantile(intervalsMs, USUAL_INTERVAL_QUANTILE) ?? 0;
}

/** A longer time without a sample than this is a gap in the recording. */
export function getMaxIntervalMs(samples: readonly MetricSample[]): number {
  return getUsualIntervalMs(samples) * GAP_INTERVAL_COUNT;
}

/**
 * Returns a function that gives the time until which the rate at `index` holds. An instant lasts
 * until the next sample, or for one usual interval where a gap or nothing follows.
 */
export function createSpanEndGetter(samples: readonly MetricSample[]): (index: number) => number {
  const usualIntervalMs = getUsualIntervalMs(samples);
  const maxIntervalMs = getMaxIntervalMs(samples);
  return (index) => {
    const { startMs, endMs } = samples[index];
    if (endMs > startMs) return endMs;
    const nextMs = index + 1 < samples.length ? samples[index + 1].startMs : Infinity;
    return nextMs - startMs > maxIntervalMs ? startMs + usualIntervalMs : nextMs;
  };
}

/**
 * Converts rates per `unitMs` to the amounts that they give, such as speeds to distances. The span
 * of an instant ends at the next pause or at the end of the workout, at the latest.
 */
export function* integrateRates(
  rates: readonly MetricSample[],
  { pauses, endMs: workoutEndMs }: WorkoutTimeline,
  unitMs: number,
): Task<MetricSample[]> {
  const getSpanEndMs = createSpanEndGetter(rates);
  const amounts: MetricSample[] = [];
  let pauseIndex = 0;
  yield* forEachInBatches(rates, (rate, index) => {
    const { startMs, value } = rate;
    while (pauses[pauseIndex]?.endMs <= startMs) pauseIndex += 1;
    const limitMs = pauses[pauseIndex]?.startMs ?? workoutEndMs;
    const endMs = rate.endMs > startMs ? rate.endMs : Math.min(getSpanEndMs(index), limitMs);
    if (endMs > startMs)
      amounts.push({ startMs, endMs, value: (value * (endMs - startMs)) / unitMs });
  });
  return amounts;
}
