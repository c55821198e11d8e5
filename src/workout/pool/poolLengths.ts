import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { sumBy } from '@/utils/collections';
import { getMedian } from '@/utils/math';
import type { Task } from '@/utils/task';
import { isLapOrRest, isPoolLength, type SwimStroke, type WorkoutLap } from '../model/laps';
import type { MetricSample } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { getSamples } from '../series/contentSeries';

/** A device rounds the times of a length and of its distance sample separately. */
const SAMPLE_TOLERANCE_MS = 1000;
/** A shorter time between two lengths is a turn. */
const MIN_REST_MS = 5000;

export interface PoolLength extends WorkoutLap {
  distanceM: number;
}

function findOwnSample(samples: readonly MetricSample[], length: TimeRange): MetricSample | null {
  const sample = samples.at(
    findFirstIndex(samples, ({ startMs }) => startMs >= length.startMs - SAMPLE_TOLERANCE_MS),
  );
  const hasSameTimes =
    sample !== undefined &&
    sample.startMs - length.startMs <= SAMPLE_TOLERANCE_MS &&
    Math.abs(sample.endMs - length.endMs) <= SAMPLE_TOLERANCE_MS;
  return hasSameTimes ? sample : null;
}

/** A length without a stored distance has that of its own sample, or else that of the pool. */
export function listLengths(content: WorkoutContent): Task<PoolLength[]> {
  const lengths = content.laps.filter(isPoolLength);
  const samples = getSamples(content, 'distance');
  const defaultM = content.poolLengthM ?? (content.totals.distance ?? 0) / lengths.length;
  return mapInBatches(lengths, (length) => ({
    ...length,
    distanceM: length.distanceM ?? findOwnSample(samples, length)?.value ?? defaultM,
  }));
}

/** Returns the usual distance of a length, or without lengths the stated pool length. */
export function* measurePoolLength(content: WorkoutContent): Task<number | null> {
  const lengths = yield* listLengths(content);
  return getMedian(lengths.map(({ distanceM }) => distanceM)) || content.poolLengthM;
}

export function sumDistances(parts: readonly { distanceM: number }[]): number {
  return sumBy(parts, ({ distanceM }) => distanceM);
}

/** `lengths` must not be empty. */
export function getCommonStroke(lengths: readonly WorkoutLap[]): SwimStroke | null {
  const [{ stroke }] = lengths;
  return lengths.every((length) => length.stroke === stroke) ? stroke : 'mixed';
}

/** Returns the lengths of each set. A set ends at a rest, and where the device ended a lap. */
export function* listLengthsBySet(content: WorkoutContent): Task<PoolLength[][]> {
  const laps = content.laps.filter(isLapOrRest);
  const sets: PoolLength[][] = [];
  let previous = { endMs: -Infinity, lapIndex: -1 };
  yield* forEachInBatches(yield* listLengths(content), (length) => {
    const { startMs, endMs } = length;
    const lapIndex = findFirstIndex(laps, (lap) => lap.endMs > (startMs + endMs) / 2);
    if (lapIndex !== previous.lapIndex || startMs - previous.endMs >= MIN_REST_MS) sets.push([]);
    sets[sets.length - 1].push(length);
    previous = { endMs, lapIndex };
  });
  return sets;
}
