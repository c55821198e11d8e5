import { forEachBatch, forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSeries } from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { createValueReader } from '@/workout/series/valueAtTime';

/** Watches record a position every second, and heart rate every 5 to 10 seconds. */
const MAX_SAMPLE_AGE_MS = 15_000;
/** A series with fewer samples than this for each row is interpolated. */
const MIN_ALIGNED_FRACTION = 0.5;

/** The file stores a whole number: the app's value, divided by `legCount`, times `scale`. */
interface ValueEncoding {
  scale: number;
  legCount: number;
}

interface SensorColumn {
  /** In the file's unit. */
  values: Float64Array;
  /** True when reading `values` gives the series back. */
  isExact: boolean;
}

/** On foot, files count the cadence of one leg. */
export function countCadenceLegs(activityType: ActivityType): number {
  return ACTIVITY_DEFINITIONS[activityType].cadenceBasis === 'steps' ? 2 : 1;
}

/** Returns null unless each sample is an instant on a row of its own, and within its kind's range. */
function* alignSamples(
  { kind, samples }: MetricSeries,
  timesMs: Float64Array,
  { scale, legCount }: ValueEncoding,
): Task<SensorColumn | null> {
  const { min, max } = METRIC_DEFINITIONS[kind];
  const values = new Float64Array(timesMs.length);
  let sampleIndex = 0;
  let isRounded = false;
  let hasReading = false;
  yield* forEachBatch(timesMs.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index += 1) {
      values[index] = NaN;
      if (sampleIndex === samples.length) continue;
      const { startMs, endMs, value } = samples[sampleIndex];
      if (startMs !== timesMs[index] || endMs !== startMs || value < min || value > max) continue;
      const fileValue = Math.round((value / legCount) * scale) / scale;
      values[index] = fileValue;
      // The fraction of a cadence of 0 is not read, because devices leave an old one there.
      const readValue = kind === 'cadence' && fileValue < 1 ? 0 : fileValue * legCount;
      isRounded ||= readValue !== value;
      hasReading ||= value > 0;
      sampleIndex += 1;
    }
  });
  return sampleIndex === samples.length ? { values, isExact: hasReading && !isRounded } : null;
}

/**
 * Returns the values of `series` at `timesMs`. Where the samples were recorded with the rows, a row
 * without one had no reading.
 */
export function* buildSensorColumn(
  series: MetricSeries,
  timesMs: Float64Array,
  encoding: ValueEncoding,
): Task<SensorColumn> {
  const isDense = series.samples.length > timesMs.length * MIN_ALIGNED_FRACTION;
  const alignedColumn = isDense ? yield* alignSamples(series, timesMs, encoding) : null;
  if (alignedColumn) return alignedColumn;

  const { min, max } = METRIC_DEFINITIONS[series.kind];
  const { scale, legCount } = encoding;
  const readValue = createValueReader(series.samples, MAX_SAMPLE_AGE_MS);
  const values = new Float64Array(timesMs.length);
  yield* forEachIndex(timesMs.length, (index) => {
    const value = readValue(timesMs[index]) ?? NaN;
    values[index] =
      value >= min && value <= max ? Math.round((value / legCount) * scale) / scale : NaN;
  });
  return { values, isExact: false };
}
