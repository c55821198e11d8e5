import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample, TotalMetricKind } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from './contentSeries';
import { getAmountInRange } from './curve';
import { prorateByTime, sliceSamples, sumSamples } from './samples';
import { createTotalCurve, type TotalCurve } from './totalCurve';

/** The samples of a total that replace all of its samples in one range. */
export interface AmountPatch extends TimeRange {
  samples: readonly MetricSample[];
}

/** Samples must add up to their total, so beside other samples a bare total needs one too. */
export function listAmounts(
  content: WorkoutContent,
  kind: TotalMetricKind,
): readonly MetricSample[] {
  const { startMs, endMs, totals, series } = content;
  return series[kind]?.samples ?? (totals[kind] ? [{ startMs, endMs, value: totals[kind] }] : []);
}

/** Returns the `amounts` in `range`. One that `range` cuts is divided as `curve` divides it. */
export function sliceAmounts(
  amounts: readonly MetricSample[],
  range: TimeRange,
  curve: TotalCurve,
): MetricSample[] {
  return sliceSamples(amounts, range, (sample, part) => {
    const wholeAmount = getAmountInRange(curve, sample);
    return wholeAmount > 0
      ? (sample.value * getAmountInRange(curve, part)) / wholeAmount
      : prorateByTime(sample, part);
  });
}

/** Applies the sorted, disjoint `patches` to the samples of `kind`, and corrects its total. */
export function* patchAmounts(
  content: WorkoutContent,
  kind: TotalMetricKind,
  patches: readonly AmountPatch[],
): Task<WorkoutContent> {
  if (patches.length === 0) return content;
  const amounts = listAmounts(content, kind);
  const curve = yield* createTotalCurve(content, kind);
  const samples: MetricSample[] = [];
  const addSamples = (added: readonly MetricSample[]): Task<void> =>
    forEachInBatches(added, (sample) => samples.push(sample));

  let { total } = curve;
  let startMs = -Infinity;
  for (const patch of patches) {
    yield* addSamples(sliceAmounts(amounts, { startMs, endMs: patch.startMs }, curve));
    yield* addSamples(patch.samples);
    total += (yield* sumSamples(patch.samples)) - getAmountInRange(curve, patch);
    startMs = patch.endMs;
  }
  yield* addSamples(sliceAmounts(amounts, { startMs, endMs: Infinity }, curve));
  return setSamples({ ...content, totals: { ...content.totals, [kind]: total } }, kind, samples);
}
