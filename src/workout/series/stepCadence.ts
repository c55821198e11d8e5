import { millisecondsInMinute } from 'date-fns/constants';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '../model/activities';
import type { MetricSample, MetricSeries } from '../model/metric';
import type { WorkoutContent, WorkoutTimeline } from '../model/workout';
import { isSameTotal } from './isSameTotal';
import { mapSampleValues, sumSamples } from './samples';
import { integrateRates } from './sampleSpans';

/** Returns the step rate of each step sample, or null if none has both steps and a duration. */
export function* convertStepsToCadence(steps: MetricSeries): Task<MetricSeries | null> {
  const intervals = yield* filterInBatches(steps.samples, hasDuration);
  if (!intervals.some(({ value }) => value > 0)) return null;
  const samples = yield* mapSampleValues(
    intervals,
    ({ startMs, endMs, value }) => (value * millisecondsInMinute) / (endMs - startMs),
  );
  return { kind: 'cadence', samples, isManual: steps.isManual };
}

/** Multiplies the duration and the count of each sample by `factor`, which keeps its rate. */
function shortenSamples(samples: readonly MetricSample[], factor: number): Task<MetricSample[]> {
  return mapInBatches(samples, ({ startMs, endMs, value }) => ({
    startMs,
    endMs: startMs + Math.round((endMs - startMs) * factor),
    value: value * factor,
  }));
}

/** Adds `fraction` of the steps of each minute as an instant, which has no rate. */
function* addInstantSteps(
  samples: readonly MetricSample[],
  fraction: number,
): Task<MetricSample[]> {
  const result: MetricSample[] = [];
  let minuteStartMs = samples[0].startMs;
  let stepCount = 0;
  yield* forEachInBatches(samples, (sample, index) => {
    const { endMs, value } = sample;
    result.push(sample);
    stepCount += value;
    if (endMs - minuteStartMs < millisecondsInMinute && index < samples.length - 1) return;
    result.push({ startMs: endMs, endMs, value: stepCount * fraction });
    minuteStartMs = endMs;
    stepCount = 0;
  });
  return result;
}

/**
 * Returns step samples that have the rates of `cadence`. With `total` they also add up to it: a
 * watch counts slow steps for which it reports no cadence, and both of its values must survive.
 */
export function* convertCadenceToSteps(
  cadence: readonly MetricSample[],
  timeline: WorkoutTimeline,
  total?: number,
): Task<MetricSample[]> {
  const amounts = yield* integrateRates(cadence, timeline, millisecondsInMinute);
  const samples = yield* filterInBatches(amounts, ({ value }) => value > 0);
  const sum = yield* sumSamples(samples);
  if (!total || sum === 0 || isSameTotal(total, sum)) return samples;
  return yield* total < sum
    ? shortenSamples(samples, total / sum)
    : addInstantSteps(samples, total / sum - 1);
}

/** True when the workout has a step total of which its cadence is the rate. */
export function isCadenceStepRate({ activityType, totals }: WorkoutContent): boolean {
  return ACTIVITY_DEFINITIONS[activityType].cadenceBasis === 'steps' && Boolean(totals.steps);
}
