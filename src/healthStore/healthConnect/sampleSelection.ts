import { millisecondsInDay } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import { compareRanges } from '@/utils/timeRanges';
import type { MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import type { WorkoutSummary } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import {
  countIntervalsOnce,
  isWorkoutInterval,
  MAX_TRACKER_INTERVAL_MS,
  selectWorkoutRates,
} from '@/workout/store/matchByTime';
import type { DeviceResult } from './library';
import { parseOrigins } from './sampleDevices';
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

function* selectSamples(
  candidates: readonly StoredSample[],
  workout: WorkoutSummary,
  kind: SampledMetricKind,
): Task<StoredSample[]> {
  if (workout.saveId === null && isSeriesKind(kind)) {
    return yield* selectWorkoutRates(candidates, workout);
  }
  const isIncluded = (sample: StoredSample): boolean =>
    workout.saveId === null ? isWorkoutInterval(sample, workout) : sample.saveId === workout.saveId;
  const samples = yield* filterInBatches(candidates, isIncluded);
  yield* ensureSorted(samples, compareRanges);
  return samples;
}

/**
 * Returns the series of `workout` among `candidates`, which must come from its source app. This
 * app's samples are matched by save id, and another app's by time.
 */
export function* selectSeries(
  candidates: readonly StoredSample[],
  workout: WorkoutSummary,
  kind: SampledMetricKind,
  sessionDevice: DeviceResult | null = null,
): Task<MetricSeries | null> {
  const selected = yield* selectSamples(candidates, workout, kind);
  const storedSamples = yield* mapInBatches(selected, ({ startMs, endMs, value }) => ({
    startMs,
    endMs,
    value,
  }));
  const mayOverlap = workout.saveId === null && !isSeriesKind(kind);
  const samples = mayOverlap ? yield* countIntervalsOnce(storedSamples, workout) : storedSamples;
  if (samples.length === 0) return null;
  return { kind, samples, ...(yield* parseOrigins(selected, sessionDevice)) };
}
