import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import type { MetricSample, TotalMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { listAmounts, sliceAmounts } from './amountPatches';
import { setSamples } from './contentSeries';
import { isDivisible, type TotalCurve } from './totalCurve';

/**
 * Cuts each long sample of `kind` at the bounds of `laps`, as `curve` divides it. Laps divide such
 * a sample, so other laps would otherwise move the splits.
 */
export function* cutAmountsAtLaps(
  content: WorkoutContent,
  kind: TotalMetricKind,
  laps: readonly TimeRange[],
  curve: TotalCurve,
): Task<WorkoutContent> {
  const boundsMs = [...new Set(laps.flatMap(({ startMs, endMs }) => [startMs, endMs]))].sort(
    (first, second) => first - second,
  );
  const amounts = listAmounts(content, kind);
  const samples: MetricSample[] = [];
  yield* forEachInBatches(amounts, (amount) => {
    if (!isDivisible(amount)) {
      samples.push(amount);
      return;
    }
    let index = findFirstIndex(boundsMs, (boundMs) => boundMs > amount.startMs);
    for (let { startMs } = amount; startMs < amount.endMs; index += 1) {
      const endMs = boundsMs[index] ?? amount.endMs;
      samples.push(...sliceAmounts([amount], { startMs, endMs }, curve));
      startMs = endMs;
    }
  });
  return samples.length > amounts.length ? setSamples(content, kind, samples) : content;
}
