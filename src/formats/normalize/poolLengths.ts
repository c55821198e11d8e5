import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { clipRange, containsRange, hasDuration } from '@/utils/timeRanges';
import { createLap, type WorkoutLap } from '@/workout/model/laps';
import type { MetricSample, MetricSeries } from '@/workout/model/metric';
import type { RawLength } from '../rawTrack';

/** FIT rounds a start to whole seconds, so lengths this close together follow each other directly. */
const MAX_ROUNDING_GAP_MS = 1500;

/** Returns `rawLengths` without overlaps, each inside the lap that holds its middle. */
export function* alignLengths(
  rawLengths: readonly RawLength[],
  laps: readonly TimeRange[],
  range: TimeRange,
): Task<RawLength[]> {
  const lengths: RawLength[] = [];
  yield* forEachInBatches(rawLengths, (length, index) => {
    const middleMs = (length.startMs + length.endMs) / 2;
    const lap =
      laps.at(findFirstIndex(laps, ({ endMs }) => endMs > middleMs)) ?? laps.at(-1) ?? range;
    const nextStartMs = Math.min(rawLengths.at(index + 1)?.startMs ?? Infinity, lap.endMs);
    const startMs = Math.max(length.startMs, lengths.at(-1)?.endMs ?? -Infinity);
    const endMs = nextStartMs - length.endMs <= MAX_ROUNDING_GAP_MS ? nextStartMs : length.endMs;
    const alignedLength = { ...length, ...clipRange({ startMs, endMs }, lap) };
    if (hasDuration(alignedLength)) lengths.push(alignedLength);
  });
  return lengths;
}

/** For a file without a summary: divides the distance of the first length's lap by its lengths. */
export function findPoolLength(
  laps: readonly WorkoutLap[],
  lengths: readonly TimeRange[],
): number | null {
  const lap = lengths.length > 0 && laps.find((candidate) => containsRange(candidate, lengths[0]));
  if (!lap || !lap.distanceM) return null;
  const lengthCount = findFirstIndex(lengths, ({ startMs }) => startMs >= lap.endMs);
  // FIT states a pool's length in centimeters.
  return Math.round((lap.distanceM / lengthCount) * 100) / 100;
}

/** Returns `laps` with `lengths` between them. A length's distance is that of its sample. */
export function* insertLengths(
  laps: readonly WorkoutLap[],
  lengths: readonly RawLength[],
  distanceSamples: readonly MetricSample[],
): Task<WorkoutLap[]> {
  const allLaps: WorkoutLap[] = [];
  let lapIndex = 0;
  yield* forEachInBatches(lengths, ({ startMs, endMs, stroke }) => {
    for (; lapIndex < laps.length && laps[lapIndex].startMs <= startMs; lapIndex += 1) {
      allLaps.push(laps[lapIndex]);
    }
    const sample = distanceSamples.at(
      findFirstIndex(distanceSamples, (candidate) => candidate.startMs >= startMs),
    );
    // Scaling leaves an error far below a millimeter, which would show as 24.999999.
    const distanceM = sample?.startMs === startMs ? Math.round(sample.value * 1e6) / 1e6 : null;
    allLaps.push(createLap({ kind: 'length', startMs, endMs, distanceM, stroke }));
  });
  return allLaps.concat(laps.slice(lapIndex));
}

/** Returns a sample for each length with strokes, or null if they do not add up to `statedTotal`. */
export function* buildStrokeSeries(
  lengths: readonly RawLength[],
  statedTotal: number | undefined,
): Task<{ series: MetricSeries; total: number } | null> {
  const samples: MetricSample[] = [];
  let total = 0;
  yield* forEachInBatches(lengths, ({ startMs, endMs, strokeCount }) => {
    if (strokeCount <= 0) return;
    samples.push({ startMs, endMs, value: strokeCount });
    total += strokeCount;
  });
  if (total === 0 || total !== (statedTotal ?? total)) return null;
  return { series: { kind: 'swimStrokes', samples, isManual: false }, total };
}
