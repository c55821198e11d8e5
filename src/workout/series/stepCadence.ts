import { millisecondsInMinute } from 'date-fns/constants';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries } from '../model/metric';
import type { WorkoutTimeline } from '../model/workout';
import { getSampleWeight } from './seriesStats';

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
  { pauses, endMs: workoutEndMs }: WorkoutTimeline,
): Task<MetricSeries | null> {
  const samples: MetricSample[] = [];
  const addSteps = ({ startMs, value }: MetricSample, index: number): void => {
    const nextPause = pauses.at(findFirstIndex(pauses, (pause) => pause.endMs > startMs));
    const spanEndMs = startMs + getSampleWeight(cadence, index, pauses);
    const endMs = Math.min(spanEndMs, nextPause?.startMs ?? workoutEndMs);
    if (endMs <= startMs) return;
    samples.push({ startMs, endMs, value: (value * (endMs - startMs)) / millisecondsInMinute });
  };
  yield* forEachInBatches(cadence.samples, addSteps);
  return samples.length > 0 ? { kind: 'steps', samples, isManual: cadence.isManual } : null;
}
