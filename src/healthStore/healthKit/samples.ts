import { ACTIVITY_DEFINITIONS } from '@/constants/activities';
import { TOTAL_METRIC_KINDS } from '@/constants/metrics';
import type { MetricSample, MetricSeries, SampledMetricKind } from '@/types/metric';
import type { TimeRange, YieldControl } from '@/types/time';
import type { WorkoutSummary } from '@/types/workout';
import { forEachInBatches } from '@/utils/batches';
import { HealthStoreError } from '@/utils/healthStoreError';
import { assertAccess } from './authorization';
import type { NativeHealthKit, SampleColumns } from './nativeTypes';
import { findMetricType } from './quantityTypes';

const SAMPLES_PER_WRITE = 2000;

/** Larger than the error of storing a whole millisecond as floating-point seconds. */
const TIME_EPSILON_MS = 0.001;

/** Truncates as the wrapper does, so that a sample which ends with its workout stays inside it. */
function truncateTime(timeMs: number): number {
  return Math.floor(timeMs + TIME_EPSILON_MS);
}

/** Clips samples to `range`. An amount keeps the share that lies inside, and a rate is unchanged. */
async function convertColumns(
  { startsMs, endsMs, values, wasUserEntered }: SampleColumns,
  kind: SampledMetricKind,
  range: TimeRange,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const isAmount = TOTAL_METRIC_KINDS.some((totalKind) => totalKind === kind);
  const samples: MetricSample[] = [];
  const addSample = (value: number, index: number): void => {
    const sampleStartMs = truncateTime(startsMs[index]);
    const sampleEndMs = truncateTime(endsMs[index]);
    const startMs = Math.max(sampleStartMs, range.startMs);
    const endMs = Math.min(sampleEndMs, range.endMs);
    const isClipped = startMs !== sampleStartMs || endMs !== sampleEndMs;
    if (isClipped && endMs <= startMs) return;
    const share = isClipped && isAmount ? (endMs - startMs) / (sampleEndMs - sampleStartMs) : 1;
    samples.push({ startMs, endMs, value: value * share });
  };
  await forEachInBatches(values, addSample, yieldControl);
  return samples.length > 0 ? { kind, samples, isManual: wasUserEntered } : null;
}

export async function readSeries(
  { extras, iosMajorVersion }: NativeHealthKit,
  workout: WorkoutSummary,
  kind: SampledMetricKind,
  isOwnWorkout: boolean,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const { id, activityType } = workout;
  const type = findMetricType(iosMajorVersion, activityType, kind);
  if (!type) return null;
  let columns = await extras.getSamples(id, type, 'associated');
  // Some apps associate no samples. This app always does, and its workouts can overlap each other.
  const isKindExpected = ACTIVITY_DEFINITIONS[activityType].metricKinds.includes(kind);
  if (columns.values.length === 0 && !isOwnWorkout && isKindExpected) {
    columns = await extras.getSamples(id, type, 'sameSourceAndTime');
  }
  return convertColumns(columns, kind, workout, yieldControl);
}

export async function writeSeries(
  native: NativeHealthKit,
  { id, activityType }: WorkoutSummary,
  { kind, samples, isManual }: MetricSeries,
): Promise<void> {
  const type = findMetricType(native.iosMajorVersion, activityType, kind);
  if (!type) throw new HealthStoreError('failed', `${activityType} has no ${kind} sample type`);
  assertAccess(native, type);
  for (let startIndex = 0; startIndex < samples.length; startIndex += SAMPLES_PER_WRITE) {
    const batch = samples.slice(startIndex, startIndex + SAMPLES_PER_WRITE);
    await native.extras.addSamples(id, type, {
      startsMs: batch.map((sample) => sample.startMs),
      endsMs: batch.map((sample) => sample.endMs),
      values: batch.map((sample) => sample.value),
      wasUserEntered: isManual,
    });
  }
}
