import { findFirstIndex } from '@/utils/binarySearch';
import { getMedian } from '@/utils/math';
import type { MetricSample } from '../model/metric';
import type { OutlierCounter } from './removeOutliers';

type Samples = readonly MetricSample[];

const MAX_FAULT_SAMPLE_COUNT = 60;

const MIN_HEART_RATE_JUMP_BPM = 30;
const MAX_HEART_RATE_CHANGE_BPM_PER_SEC = 5;
/** Two heart rates that differ by less than this count as the same level. */
const HEART_RATE_LEVEL_TOLERANCE_BPM = 20;
const HEART_RATE_HISTORY_SAMPLE_COUNT = 240;
const MAX_HEART_RATE_FAULT_MS = 60_000;

const MIN_POWER_JUMP_W = 800;
/** A sprint lasts longer. */
const MAX_POWER_SPIKE_MS = 6000;
const MIN_POWER_AROUND_DROPOUT_W = 100;
const MAX_POWER_DROPOUT_MS = 15_000;
const MAX_CADENCE_AGE_MS = 5000;

/** Counts the samples from `index` until the recovery, or 0 if none comes in `maxDurationMs`. */
function countUntilRecovery(
  samples: Samples,
  index: number,
  maxDurationMs: number,
  isRecovery: (sample: MetricSample, previous: MetricSample) => boolean,
): number {
  const deadlineMs = samples[index - 1].startMs + maxDurationMs;
  return (
    samples
      .slice(index + 1, index + 1 + MAX_FAULT_SAMPLE_COUNT)
      .filter((sample) => sample.startMs <= deadlineMs)
      .findIndex((sample, offset) => isRecovery(sample, samples[index + offset])) + 1
  );
}

function getRecentMedian(samples: Samples, index: number): number {
  const values = samples
    .slice(Math.max(index - HEART_RATE_HISTORY_SAMPLE_COUNT, 0), index)
    .map((sample) => sample.value);
  return getMedian(values) ?? samples[index].value;
}

/** A fault begins with a physiologically impossible change, and ends when the earlier level is back. */
export const countHeartRateOutliers: OutlierCounter<MetricSample> = (samples, index) => {
  if (index === 0) return 0;
  const previous = samples[index - 1];
  const { value, startMs } = samples[index];
  const possibleChange = (MAX_HEART_RATE_CHANGE_BPM_PER_SEC * (startMs - previous.startMs)) / 1000;
  if (Math.abs(value - previous.value) < Math.max(MIN_HEART_RATE_JUMP_BPM, possibleChange)) {
    return 0;
  }

  const isWithinTolerance = (first: number, second: number): boolean =>
    Math.abs(first - second) < HEART_RATE_LEVEL_TOLERANCE_BPM;
  // A jump back to the usual level ends a long fault; it does not begin one.
  if (isWithinTolerance(value, getRecentMedian(samples, index))) return 0;
  return countUntilRecovery(samples, index, MAX_HEART_RATE_FAULT_MS, (sample) =>
    isWithinTolerance(sample.value, previous.value),
  );
};

function hasCadenceAtTime(cadenceSamples: Samples, timeMs: number): boolean {
  const index = findFirstIndex(cadenceSamples, (sample) => sample.startMs > timeMs) - 1;
  if (index < 0) return false;
  const { value, endMs } = cadenceSamples[index];
  return value > 0 && timeMs - endMs <= MAX_CADENCE_AGE_MS;
}

/** A fault begins and ends abruptly. Zero power is coasting, unless the cadence shows effort. */
export function createPowerOutlierCounter(cadenceSamples: Samples): OutlierCounter<MetricSample> {
  const isSpikeEdge = (valid: MetricSample, faulty: MetricSample): boolean =>
    faulty.value - valid.value >= MIN_POWER_JUMP_W;
  const isDropoutEdge = (valid: MetricSample, faulty: MetricSample): boolean =>
    faulty.value === 0 && valid.value >= MIN_POWER_AROUND_DROPOUT_W;
  const hasCadence = ({ startMs }: MetricSample): boolean =>
    hasCadenceAtTime(cadenceSamples, startMs);

  return (samples, index) => {
    if (index === 0) return 0;
    if (isSpikeEdge(samples[index - 1], samples[index])) {
      return countUntilRecovery(samples, index, MAX_POWER_SPIKE_MS, isSpikeEdge);
    }
    if (isDropoutEdge(samples[index - 1], samples[index])) {
      const count = countUntilRecovery(samples, index, MAX_POWER_DROPOUT_MS, isDropoutEdge);
      // The cadence lags by a second or two, so it can be above zero at both edges of a real stop.
      return samples.slice(index, index + count).every(hasCadence) ? count : 0;
    }
    return 0;
  };
}
