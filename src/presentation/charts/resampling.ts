import type { TimeRange } from '@/types/time';
import { forEachBatch, forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { clampValue, getMedian, interpolateValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { MetricSample } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import { getActiveMs, getPausedMs } from '@/workout/model/timeline';
import { getDistanceInRange, type DistanceTrack } from '@/workout/series/distanceTrack';
import { sumSampleValues } from '@/workout/series/seriesStats';
import type { ChartPosition } from './chartAxis';

/** A shorter time without a sample is never a gap. */
const MIN_SENSOR_GAP_MS = 60_000;
/** A simplified route has no points along a straight stretch. */
const MIN_ALTITUDE_GAP_MS = 5 * 60_000;
/** In a sparse series, a gap is this many times longer than the median time between samples. */
const GAP_INTERVAL_RATIO = 3;
const MEDIAN_SAMPLE_COUNT = 100;
/** Speed over a shorter time is mostly GPS noise. */
const MIN_SPEED_WINDOW_MS = 30_000;
const POSITION_BATCH_SIZE = 20;

/** One value for each chart position. Null is a gap. */
export type ChartValues = readonly (number | null)[];

/** Returns the samples that start in the range, whose `endMs` is exclusive. */
export function sliceSamples(
  samples: readonly MetricSample[],
  { startMs, endMs }: TimeRange,
): MetricSample[] {
  return samples.slice(
    findFirstIndex(samples, (sample) => sample.startMs >= startMs),
    findFirstIndex(samples, (sample) => sample.startMs >= endMs),
  );
}

function isInsidePause(timeMs: number, pauses: readonly TimeRange[]): boolean {
  const nextPause = pauses.at(findFirstIndex(pauses, (pause) => pause.endMs > timeMs));
  return nextPause !== undefined && nextPause.startMs < timeMs;
}

function getGapThresholdMs(samples: readonly MetricSample[], minGapMs: number): number {
  const stride = Math.ceil(samples.length / MEDIAN_SAMPLE_COUNT);
  const intervalsMs: number[] = [];
  for (let index = 1; index < samples.length; index += stride) {
    intervalsMs.push(samples[index].startMs - samples[index - 1].endMs);
  }
  return Math.max(minGapMs, (getMedian(intervalsMs) ?? 0) * GAP_INTERVAL_RATIO);
}

function interpolateSamples(
  samples: readonly MetricSample[],
  timeMs: number,
  gapThresholdMs: number,
): number | null {
  const nextIndex = findFirstIndex(samples, (sample) => sample.startMs > timeMs);
  if (nextIndex === 0) {
    return samples[0].startMs - timeMs <= MIN_SENSOR_GAP_MS ? samples[0].value : null;
  }
  const previous = samples[nextIndex - 1];
  const next = samples.at(nextIndex);
  if (!next) return timeMs - previous.endMs <= MIN_SENSOR_GAP_MS ? previous.value : null;
  if (timeMs <= previous.endMs) return previous.value;
  const intervalMs = next.startMs - previous.endMs;
  if (intervalMs > gapThresholdMs) return null;
  return interpolateValue(previous.value, next.value, (timeMs - previous.endMs) / intervalMs);
}

/** Averages the samples around each position, and interpolates where a position has none. */
export function* resampleSeries(
  samples: readonly MetricSample[],
  positions: readonly ChartPosition[],
  pauses: readonly TimeRange[],
): Task<ChartValues> {
  const gapThresholdMs = getGapThresholdMs(samples, MIN_SENSOR_GAP_MS);
  const getValue = (position: ChartPosition): number | null => {
    if (isInsidePause(position.timeMs, pauses)) return null;
    let nearSamples = sliceSamples(samples, position);
    if (getPausedMs(position.startMs, position.endMs, pauses) > 0) {
      nearSamples = nearSamples.filter((sample) => !isInsidePause(sample.startMs, pauses));
    }
    if (nearSamples.length > 1) return sumSampleValues(nearSamples) / nearSamples.length;
    const interpolatedValue = interpolateSamples(samples, position.timeMs, gapThresholdMs);
    return interpolatedValue ?? nearSamples.at(0)?.value ?? null;
  };

  const values: (number | null)[] = [];
  const addValues = (startIndex: number, endIndex: number): void => {
    values.push(...positions.slice(startIndex, endIndex).map(getValue));
  };
  yield* forEachBatch(positions.length, addValues, POSITION_BATCH_SIZE);
  return values;
}

/** Returns the altitude in meters at each position. */
export function* resampleAltitude(
  route: readonly RoutePoint[],
  positions: readonly ChartPosition[],
): Task<ChartValues> {
  const samples: MetricSample[] = [];
  const addSample = ({ timeMs, altM }: RoutePoint): void => {
    if (altM !== null) samples.push({ startMs: timeMs, endMs: timeMs, value: altM });
  };
  yield* forEachInBatches(route, addSample);
  if (samples.length === 0) return positions.map(() => null);
  const gapThresholdMs = getGapThresholdMs(samples, MIN_ALTITUDE_GAP_MS);
  return positions.map(({ timeMs }) => interpolateSamples(samples, timeMs, gapThresholdMs));
}

/** Returns the speed in m/s around each position, with a gap where no distance was covered. */
export function resampleSpeed(
  track: DistanceTrack,
  positions: readonly ChartPosition[],
  pauses: readonly TimeRange[],
): ChartValues {
  const clampToTrack = (timeMs: number): number => clampValue(timeMs, track.startMs, track.endMs);
  return positions.map((position) => {
    const { timeMs } = position;
    if (isInsidePause(timeMs, pauses)) return null;
    const startMs = clampToTrack(Math.min(position.startMs, timeMs - MIN_SPEED_WINDOW_MS / 2));
    const endMs = clampToTrack(Math.max(position.endMs, timeMs + MIN_SPEED_WINDOW_MS / 2));
    const distanceM = getDistanceInRange(track, { startMs, endMs });
    const activeSec = getActiveMs({ startMs, endMs, pauses }) / 1000;
    return distanceM > 0 && activeSec > 0 ? distanceM / activeSec : null;
  });
}
