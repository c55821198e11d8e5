import type { TimeRange } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { ensureSorted } from '@/utils/ensureSorted';
import { interpolateTable } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';

/** An amount that accumulates over time, linearly between knots. Both arrays never decrease. */
export interface CumulativeCurve {
  timesMs: readonly number[];
  amounts: readonly number[];
}

export function getAmountAtTime({ timesMs, amounts }: CumulativeCurve, timeMs: number): number {
  return interpolateTable(timesMs, amounts, timeMs);
}

export function getAmountInRange(curve: CumulativeCurve, { startMs, endMs }: TimeRange): number {
  return getAmountAtTime(curve, endMs) - getAmountAtTime(curve, startMs);
}

/** Returns the time at which `amount` is first reached. */
export function getTimeAtAmount({ timesMs, amounts }: CumulativeCurve, amount: number): number {
  return Math.round(interpolateTable(amounts, timesMs, amount));
}

/** A curve has no jumps, so the amount of an instant is gained over 1 ms inside `range`. */
function widenInstant(sample: MetricSample, range: TimeRange): MetricSample {
  if (sample.endMs > sample.startMs) return sample;
  const startMs = Math.min(sample.startMs, range.endMs - 1);
  return { startMs, endMs: startMs + 1, value: sample.value };
}

/** Returns the running sum of `samples`, which lie in `range` and may overlap. */
export function* accumulateSamples(
  samples: readonly MetricSample[],
  range: TimeRange,
): Task<CumulativeCurve> {
  const intervals = yield* mapInBatches(samples, (sample) => widenInstant(sample, range));
  const timesMs = [range.startMs];
  yield* forEachInBatches(intervals, ({ startMs, endMs }) => {
    if (startMs !== timesMs[timesMs.length - 1]) timesMs.push(startMs);
    timesMs.push(endMs);
  });
  yield* ensureSorted(timesMs, (first, second) => first - second);

  const gains = new Float64Array(timesMs.length);
  let index = 0;
  yield* forEachInBatches(intervals, ({ startMs, endMs, value }) => {
    if (timesMs[index] !== startMs) index = findFirstIndex(timesMs, (timeMs) => timeMs >= startMs);
    for (; timesMs[index] < endMs; index += 1) {
      gains[index + 1] += (value * (timesMs[index + 1] - timesMs[index])) / (endMs - startMs);
    }
  });
  let amount = 0;
  return { timesMs, amounts: yield* mapInBatches(timesMs, (_, knot) => (amount += gains[knot])) };
}
