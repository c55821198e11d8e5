import { millisecondsInMinute } from 'date-fns/constants';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries } from '../model/metric';
import type { WorkoutTimeline } from '../model/workout';
import { integrateRates } from './sampleSpans';

/** Returns the step rate of each step sample, or null if no sample has a duration. */
export function* convertStepsToCadence(steps: MetricSeries): Task<MetricSeries | null> {
  const convertSample = ({ startMs, endMs, value }: MetricSample): MetricSample => ({
    startMs,
    endMs,
    value: (value * millisecondsInMinute) / (endMs - startMs),
  });
  const intervals = yield* filterInBatches(steps.samples, hasDuration);
  if (intervals.length === 0) return null;
  const samples = yield* mapInBatches(intervals, convertSample);
  return { kind: 'cadence', samples, isManual: steps.isManual };
}

/**
 * Returns one step sample of the same rate for each cadence sample, or null if no step was taken.
 * A step sample ends at the next pause or at the end of the workout, at the latest.
 */
export function* convertCadenceToSteps(
  cadence: MetricSeries,
  timeline: WorkoutTimeline,
): Task<MetricSeries | null> {
  const amounts = yield* integrateRates(cadence.samples, timeline, millisecondsInMinute);
  const samples = yield* filterInBatches(amounts, ({ value }) => value > 0);
  return samples.length > 0 ? { kind: 'steps', samples, isManual: cadence.isManual } : null;
}
