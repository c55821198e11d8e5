import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';
import type { IndexRange } from './removeOutliers';

type Samples = readonly MetricSample[];

const MAX_FAULT_SAMPLE_COUNT = 60;

const MIN_POWER_JUMP_W = 800;
/** A sprint lasts longer. */
const MAX_POWER_SPIKE_MS = 6000;
const MIN_POWER_AROUND_DROPOUT_W = 100;
const MAX_POWER_DROPOUT_MS = 15_000;
const MAX_CADENCE_AGE_MS = 5000;
const MIN_STEADY_CADENCE_FRACTION = 0.75;

/** Counts the samples from `index` until the recovery, or 0 if none comes in `maxDurationMs`. */
function countUntilRecovery(
  samples: Samples,
  index: number,
  maxDurationMs: number,
  isRecovery: (sample: MetricSample, previous: MetricSample) => boolean,
): number {
  const deadlineMs = samples[index - 1].startMs + maxDurationMs;
  for (let count = 1; count <= MAX_FAULT_SAMPLE_COUNT; count += 1) {
    const sample = samples.at(index + count);
    if (!sample || sample.startMs > deadlineMs) break;
    if (isRecovery(sample, samples[index + count - 1])) return count;
  }
  return 0;
}

/** A cadence from step samples has a gap at a stop, so a sample with a duration ends with it. */
function getCadenceAtTime(cadenceSamples: Samples, timeMs: number): number {
  const index = findFirstIndex(cadenceSamples, (sample) => sample.startMs > timeMs) - 1;
  if (index < 0) return 0;
  const sample = cadenceSamples[index];
  if (!hasDuration(sample)) return timeMs - sample.startMs <= MAX_CADENCE_AGE_MS ? sample.value : 0;
  const mayContainStop = sample.endMs - sample.startMs > MAX_CADENCE_AGE_MS;
  return timeMs < sample.endMs && !mayContainStop ? sample.value : 0;
}

/** The cadence lags by a second or two, so in a short real stop it falls without reaching zero. */
function isCadenceSteady(samples: Samples, cadenceSamples: Samples): boolean {
  const cadences = samples.map(({ startMs }) => getCadenceAtTime(cadenceSamples, startMs));
  return cadences.every((cadence) => cadence > cadences[0] * MIN_STEADY_CADENCE_FRACTION);
}

function isSpikeEdge(valid: MetricSample, faulty: MetricSample): boolean {
  return faulty.value - valid.value >= MIN_POWER_JUMP_W;
}

function isDropoutEdge(valid: MetricSample, faulty: MetricSample): boolean {
  return faulty.value === 0 && valid.value >= MIN_POWER_AROUND_DROPOUT_W;
}

/** Returns how many consecutive samples from `index` on are outliers; 0 if that one is valid. */
function countOutliers(samples: Samples, index: number, cadenceSamples: Samples): number {
  if (isSpikeEdge(samples[index - 1], samples[index])) {
    return countUntilRecovery(samples, index, MAX_POWER_SPIKE_MS, isSpikeEdge);
  }
  if (!isDropoutEdge(samples[index - 1], samples[index])) return 0;
  const count = countUntilRecovery(samples, index, MAX_POWER_DROPOUT_MS, isDropoutEdge);
  return isCadenceSteady(samples.slice(index - 1, index + count), cadenceSamples) ? count : 0;
}

/** A fault begins and ends abruptly. Zero power is coasting, unless the cadence shows effort. */
export function* findPowerOutliers(samples: Samples, cadenceSamples: Samples): Task<IndexRange[]> {
  const runs: IndexRange[] = [];
  let endIndex = 0;
  yield* forEachInBatches(samples, (_sample, index) => {
    if (index <= endIndex) return;
    endIndex = index + countOutliers(samples, index, cadenceSamples);
    if (endIndex > index) runs.push({ startIndex: index, endIndex });
  });
  return runs;
}
