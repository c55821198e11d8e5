import { millisecondsInDay } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachInBatches, mapInBatches } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import type { MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { WorkoutSummary } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { isWorkoutInterval, MAX_TRACKER_INTERVAL_MS } from '../trackerIntervals';
import type { StoredSample } from './sampleMapping';

/** Returns the range in which a record of `workout` can start. Its `endMs` is exclusive. */
export function getSearchRange(workout: WorkoutSummary, kind: SampledMetricKind): TimeRange {
  const { startMs, endMs, saveId } = workout;
  if (saveId !== null) return { startMs, endMs: endMs + 1 };
  const lookbackMs = isSeriesKind(kind)
    ? millisecondsInDay
    : Math.max(MAX_TRACKER_INTERVAL_MS, endMs - startMs);
  return { startMs: startMs - lookbackMs, endMs: endMs + 1 };
}

function* selectForeignInstants(
  candidates: readonly StoredSample[],
  workout: TimeRange,
): Task<StoredSample[]> {
  const isInside = ({ startMs }: StoredSample): boolean =>
    startMs >= workout.startMs && startMs <= workout.endMs;
  const samples = yield* filterInBatches(candidates, isInside);
  yield* ensureSorted(samples, compareRanges);
  const isFirstAtItsTime = ({ startMs }: StoredSample, index: number): boolean =>
    index === 0 || startMs > samples[index - 1].startMs;
  return yield* filterInBatches(samples, isFirstAtItsTime);
}

/**
 * Counts each instant of the workout once, and prorates an interval that is clipped. An app that
 * logs both a workout total and all-day intervals would otherwise have its amount doubled.
 */
function* selectForeignIntervals(
  candidates: readonly StoredSample[],
  workout: TimeRange,
  kind: SampledMetricKind,
): Task<StoredSample[]> {
  const isIncluded = (sample: StoredSample): boolean => isWorkoutInterval(sample, workout);
  const getClippedStartMs = ({ startMs }: TimeRange): number => Math.max(startMs, workout.startMs);
  const comparePriority = (first: TimeRange, second: TimeRange): number =>
    getClippedStartMs(first) - getClippedStartMs(second) || second.endMs - first.endMs;
  const intervals = yield* filterInBatches(candidates, isIncluded);
  yield* ensureSorted(intervals, comparePriority);

  const samples: StoredSample[] = [];
  const addUncountedPart = (interval: StoredSample): void => {
    const startMs = Math.max(interval.startMs, samples.at(-1)?.endMs ?? workout.startMs);
    const endMs = Math.min(interval.endMs, workout.endMs);
    if (endMs <= startMs) return;
    const share = interval.value * ((endMs - startMs) / (interval.endMs - interval.startMs));
    // A step count is a positive integer, and the copy of this sample must be storable.
    const value = kind === 'steps' ? Math.round(share) : share;
    if (kind !== 'steps' || value > 0) samples.push({ ...interval, startMs, endMs, value });
  };
  yield* forEachInBatches(intervals, addUncountedPart);
  return samples;
}

function* selectSamples(
  candidates: readonly StoredSample[],
  workout: WorkoutSummary,
  kind: SampledMetricKind,
): Task<StoredSample[]> {
  if (workout.saveId !== null) {
    const hasSaveId = (sample: StoredSample): boolean => sample.saveId === workout.saveId;
    const samples = yield* filterInBatches(candidates, hasSaveId);
    yield* ensureSorted(samples, compareRanges);
    return samples;
  }
  return isSeriesKind(kind)
    ? yield* selectForeignInstants(candidates, workout)
    : yield* selectForeignIntervals(candidates, workout, kind);
}

/**
 * Returns the series of `workout` among `candidates`, which must come from its source app. This
 * app's samples are matched by save id, and another app's by time.
 */
export function* selectSeries(
  candidates: readonly StoredSample[],
  workout: WorkoutSummary,
  kind: SampledMetricKind,
): Task<MetricSeries | null> {
  const selected = yield* selectSamples(candidates, workout, kind);
  if (selected.length === 0) return null;
  const samples = yield* mapInBatches(selected, ({ startMs, endMs, value }) => ({
    startMs,
    endMs,
    value,
  }));
  return { kind, samples, isManual: selected.every((sample) => sample.isManual) };
}
