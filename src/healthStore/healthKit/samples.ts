import type { TimeRange, YieldControl } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { chunkItems } from '@/utils/collections';
import { runTask } from '@/utils/task';
import { clipRange, containsRange } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { MetricSample, MetricSeries, SampledMetricKind } from '@/workout/model/metric';
import { addPassthrough } from '@/workout/model/passthrough';
import type { WorkoutSummary } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { prorateByTime } from '@/workout/series/samples';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { isWorkoutInterval } from '@/workout/store/matchByTime';
import { resolveNestedSamples } from '@/workout/store/resolveNestedSamples';
import { assertAccess, findReadableType } from './authorization';
import type { NativeHealthKit, SampleColumns, SampleGroup } from './nativeTypes';
import { findMetricType } from './quantityTypes';

const SAMPLES_PER_WRITE = 2000;

/** Larger than the error of storing a whole millisecond as floating-point seconds. */
const TIME_EPSILON_MS = 0.001;

/** Truncates as the wrapper does, so that a sample which ends with its workout stays inside it. */
function truncateTime(timeMs: number): number {
  return Math.floor(timeMs + TIME_EPSILON_MS);
}

/** Clips a sample that is matched by time to `range`: an amount is prorated, and a rate is not. */
async function readGroup(
  { extras }: NativeHealthKit,
  group: SampleGroup,
  kind: SampledMetricKind,
  range: TimeRange,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const { startsMs, endsMs, values, wasUserEntered, device, enumMetadata } =
    await extras.getSamples(group);
  const isMatchedByTime = group.relation !== 'associated';
  const samples: MetricSample[] = [];
  const addSample = (value: number, index: number): void => {
    const stored = { startMs: truncateTime(startsMs[index]), endMs: truncateTime(endsMs[index]) };
    if (!isMatchedByTime || containsRange(range, stored)) {
      samples.push({ startMs: stored.startMs, endMs: stored.endMs, value });
      return;
    }
    if (!isWorkoutInterval(stored, range)) return;
    const part = clipRange(stored, range);
    samples.push({
      ...part,
      value: isSeriesKind(kind) ? value : prorateByTime({ ...stored, value }, part),
    });
  };
  await runTask(forEachInBatches(values, addSample), yieldControl);
  if (samples.length === 0) return null;
  return addPassthrough(
    { kind, samples, isManual: wasUserEntered },
    { ...device, ...enumMetadata },
  );
}

export async function readSeries(
  native: NativeHealthKit,
  workout: WorkoutSummary,
  kind: SampledMetricKind,
  isOwnWorkout: boolean,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const { id: workoutId, activityType } = workout;
  const type = findReadableType(native, activityType, kind, isOwnWorkout);
  if (!type) return null;
  const readByRelation = (relation: SampleGroup['relation']): Promise<MetricSeries | null> =>
    readGroup(native, { ...type, workoutId, relation }, kind, workout, yieldControl);

  const associatedSeries = await readByRelation('associated');
  // Some apps associate no samples. This app always does, and its workouts can overlap each other.
  if (isOwnWorkout) return associatedSeries;
  const isKindExpected = ACTIVITY_DEFINITIONS[activityType].metricKinds.includes(kind);
  let series = associatedSeries;
  if (isKindExpected) series ??= await readByRelation('sameSourceAndTime');
  // A third-party Watch app owns its workout, and the Watch owns the heart rate.
  if (kind === 'heartRate') series ??= await readByRelation('sameDeviceAndTime');
  if (!series || isSeriesKind(kind)) return series;
  return { ...series, samples: await runTask(resolveNestedSamples(series.samples), yieldControl) };
}

/** The strings of `passthrough` are device properties, and its numbers are metadata. */
export function buildColumns({
  samples,
  isManual,
  passthrough = {},
}: Omit<MetricSeries, 'kind'>): SampleColumns {
  const columns: SampleColumns = {
    startsMs: samples.map((sample) => sample.startMs),
    endsMs: samples.map((sample) => sample.endMs),
    values: samples.map((sample) => sample.value),
    wasUserEntered: isManual,
    device: {},
    enumMetadata: {},
  };
  for (const [key, value] of Object.entries(passthrough)) {
    if (typeof value === 'string') columns.device[key] = value;
    else columns.enumMetadata[key] = Number(value);
  }
  return columns;
}

export async function writeSeries(
  native: NativeHealthKit,
  { id: workoutId, activityType }: WorkoutSummary,
  series: MetricSeries,
): Promise<void> {
  const { kind } = series;
  const type = findMetricType(native.iosMajorVersion, activityType, kind);
  if (!type) throw new HealthStoreError('failed', `${activityType} has no ${kind} sample type`);
  assertAccess(native, type);
  for (const samples of chunkItems(series.samples, SAMPLES_PER_WRITE)) {
    await native.extras.addSamples({ ...type, workoutId }, buildColumns({ ...series, samples }));
  }
}
