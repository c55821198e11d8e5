import type { TimeRange, YieldControl } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { chunkItems } from '@/utils/collections';
import { runTask } from '@/utils/task';
import { clipRange, containsRange } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type {
  MetricSample,
  MetricSeries,
  SampledMetricKind,
  SampleOrigin,
} from '@/workout/model/metric';
import { addPassthrough } from '@/workout/model/passthrough';
import type { WorkoutSummary } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { collectOrigins, getSampleOrigin } from '@/workout/series/sampleOrigins';
import { prorateByTime } from '@/workout/series/samples';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import { isWorkoutInterval } from '@/workout/store/matchByTime';
import { resolveNestedSamples } from '@/workout/store/resolveNestedSamples';
import type { SampleFields } from '../../../modules/healthkit-extras/types';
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

function parseOrigin({ wasUserEntered, device, enumMetadata }: SampleFields): SampleOrigin {
  return addPassthrough({ isManual: wasUserEntered }, { ...device, ...enumMetadata });
}

/** Clips a sample that is matched by time to `range`: an amount is prorated, and a rate is not. */
async function readGroup(
  { extras }: NativeHealthKit,
  group: SampleGroup,
  kind: SampledMetricKind,
  range: TimeRange,
  yieldControl: YieldControl,
): Promise<MetricSeries | null> {
  const { startsMs, endsMs, values, fieldIndexes, distinctFields } = await extras.getSamples(group);
  const isMatchedByTime = group.relation !== 'associated';
  const distinctOrigins = distinctFields.map(parseOrigin);
  const samples: MetricSample[] = [];
  const origins: SampleOrigin[] = [];
  const addSample = (value: number, index: number): void => {
    const startMs = truncateTime(startsMs[index]);
    const stored = { startMs, endMs: truncateTime(endsMs[index]), value };
    if (!isMatchedByTime || containsRange(range, stored)) {
      samples.push(stored);
    } else if (isWorkoutInterval(stored, range)) {
      const part = clipRange(stored, range);
      samples.push({ ...part, value: isSeriesKind(kind) ? value : prorateByTime(stored, part) });
    } else {
      return;
    }
    origins.push(distinctOrigins[fieldIndexes[index]]);
  };
  await runTask(forEachInBatches(values, addSample), yieldControl);
  if (samples.length === 0) return null;

  const originsTask = collectOrigins(samples, (_sample, index) => origins[index]);
  return { kind, samples, ...(await runTask(originsTask, yieldControl)) };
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
function buildFields({ isManual, passthrough = {} }: SampleOrigin): SampleFields {
  const fields: SampleFields = { wasUserEntered: isManual, device: {}, enumMetadata: {} };
  for (const [key, value] of Object.entries(passthrough)) {
    if (typeof value === 'string') fields.device[key] = value;
    else fields.enumMetadata[key] = Number(value);
  }
  return fields;
}

export function buildColumns(series: Omit<MetricSeries, 'kind'>): SampleColumns {
  const { samples, otherOrigins = [] } = series;
  const origins: SampleOrigin[] = [series, ...otherOrigins];
  return {
    startsMs: samples.map((sample) => sample.startMs),
    endsMs: samples.map((sample) => sample.endMs),
    values: samples.map((sample) => sample.value),
    fieldIndexes: samples.map((sample) => origins.indexOf(getSampleOrigin(series, sample))),
    distinctFields: origins.map(buildFields),
  };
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
