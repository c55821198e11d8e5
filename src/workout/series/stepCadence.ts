import { millisecondsInMinute } from 'date-fns/constants';
import type { YieldControl } from '@/types/time';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { hasDuration } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries } from '../model/metric';
import type { WorkoutTimeline } from '../model/workout';
import { getSampleWeight } from './seriesStats';

/** Returns the step rate of each step sample, or null if no sample has a duration. */
export async function convertStepsToCadence(
  steps: MetricSeries,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const convertSample = ({ startMs, endMs, value }: MetricSample): MetricSample => ({
    startMs,
    endMs,
    value: (value * millisecondsInMinute) / (endMs - startMs),
  });
  const intervals = await filterInBatches(steps.samples, hasDuration, yieldControl);
  if (intervals.length === 0) return null;
  const samples = await mapInBatches(intervals, convertSample, yieldControl);
  return { kind: 'cadence', samples, isManual: steps.isManual };
}

/**
 * Returns one step sample of the same rate for each cadence sample, or null if no step was taken.
 * A step sample ends at the next pause or at the end of the workout, at the latest.
 */
export async function convertCadenceToSteps(
  cadence: MetricSeries,
  { pauses, endMs: workoutEndMs }: WorkoutTimeline,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const samples: MetricSample[] = [];
  const addSteps = ({ startMs, value }: MetricSample, index: number): void => {
    const nextPause = pauses.at(findFirstIndex(pauses, (pause) => pause.endMs > startMs));
    const spanEndMs = startMs + getSampleWeight(cadence, index, pauses);
    const endMs = Math.min(spanEndMs, nextPause?.startMs ?? workoutEndMs);
    if (endMs <= startMs) return;
    samples.push({ startMs, endMs, value: (value * (endMs - startMs)) / millisecondsInMinute });
  };
  await forEachInBatches(cadence.samples, addSteps, yieldControl);
  return samples.length > 0 ? { kind: 'steps', samples, isManual: cadence.isManual } : null;
}
