import type { TimeRange } from '@/types/time';
import { mapInBatches } from '@/utils/batches';
import { clampValue } from '@/utils/math';
import type { Task } from '@/utils/task';
import { compareRanges, isInsideRanges, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import type { MetricSample, TotalMetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { listPointInstants } from '@/workout/route/routeSamples';
import {
  listAmounts,
  patchAmounts,
  sliceAmounts,
  type AmountPatch,
} from '@/workout/series/amountPatches';
import { getSamples } from '@/workout/series/contentSeries';
import { getAmountInRange } from '@/workout/series/curve';
import { listSampleGaps } from '@/workout/series/sampleGaps';
import { createMixedSeries } from '@/workout/series/sampleOrigins';
import { scaleSamples, sumSamples } from '@/workout/series/samples';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { addTotalFromRate } from '../joinMetrics';
import type { OrderedPair } from './combineSources';
import { hasOnlyTotals } from './overlayTotals';

/** Returns the times at which the sensor that a device counts `kind` from recorded nothing. */
function* listSensorGaps(content: WorkoutContent, kind: TotalMetricKind): Task<TimeRange[]> {
  let samples: readonly MetricSample[] = [];
  if (kind === 'steps') samples = getSamples(content, 'cadence');
  if (kind === 'distance') samples = getSamples(content, 'speed');
  if ((kind === 'distance' || kind === 'elevation') && content.route.length > 0) {
    samples = yield* listPointInstants(content.route);
  }
  return samples.length > 0 ? yield* listSampleGaps(samples) : [];
}

/** Returns the parts of `bounds` outside `excludedRanges`, which may overlap each other. */
function excludeRanges(bounds: TimeRange, excludedRanges: readonly TimeRange[]): TimeRange[] {
  return subtractRanges(bounds, mergeRanges(excludedRanges));
}

/**
 * Returns by how much the total of `source` falls short in each range that it did not record.
 * A device can make up for a dropout afterwards, so those together add at most what `fallback`
 * counted more in the time that both were running.
 */
function* listMissingAmounts(
  { source, fallback }: OrderedPair,
  kind: TotalMetricKind,
  unfilledRanges: readonly TimeRange[],
  getDifference: (range: TimeRange) => number,
): Task<MetricSample[]> {
  const measureRanges = (ranges: readonly TimeRange[]): Task<MetricSample[]> =>
    mapInBatches(ranges, (range) => ({ ...range, value: getDifference(range) }));
  const isMissing = ({ value }: MetricSample): boolean => value > 0;

  const stoppedRanges = excludeRanges(fallback, [
    ...unfilledRanges,
    ...subtractRanges(source, source.pauses),
  ]);
  const unsharedRanges = [...unfilledRanges, ...stoppedRanges, ...fallback.pauses];
  const sensorRanges = subtractRanges(source, yield* listSensorGaps(source, kind));
  const dropouts = (yield* measureRanges(
    excludeRanges(fallback, [...unsharedRanges, ...sensorRanges]),
  )).filter(isMissing);
  const sharedDifference = yield* sumSamples(
    yield* measureRanges(excludeRanges(fallback, unsharedRanges)),
  );
  const dropoutFraction = clampValue(sharedDifference / (yield* sumSamples(dropouts)), 0, 1);
  return [
    ...(yield* measureRanges(stoppedRanges)),
    ...(yield* scaleSamples(dropouts, dropoutFraction)),
  ]
    .filter(isMissing)
    .sort(compareRanges);
}

/** Returns `source` with what `fallback` counted of `kind` outside `unfilledRanges`, and it did not. */
export function* fillTotal(
  pair: OrderedPair,
  kind: TotalMetricKind,
  unfilledRanges: readonly TimeRange[],
): Task<WorkoutContent> {
  const { source } = pair;
  if (!source.totals[kind]) return source;
  const fallback = yield* addTotalFromRate(pair.fallback, kind);
  if (!fallback.totals[kind]) return source;
  const sourceCurve = yield* createTotalCurve(source, kind);
  const fallbackCurve = yield* createTotalCurve(fallback, kind);
  const missingAmounts = yield* listMissingAmounts(
    { source, fallback },
    kind,
    unfilledRanges,
    (range) => getAmountInRange(fallbackCurve, range) - getAmountInRange(sourceCurve, range),
  );

  // Totals alone do not say when they were gained, so they add at most what `source` lacks of them.
  const remainder = fallbackCurve.total - getAmountInRange(sourceCurve, fallback);
  const addedFraction = hasOnlyTotals(fallback)
    ? Math.min(remainder / (yield* sumSamples(missingAmounts)), 1)
    : 1;
  if (addedFraction <= 0) return source;

  const patches: AmountPatch[] = [];
  for (const { value: missingAmount, ...range } of missingAmounts) {
    const amount = getAmountInRange(sourceCurve, range) + missingAmount * addedFraction;
    const samples = sliceAmounts(listAmounts(fallback, kind), range, fallbackCurve);
    const sum = yield* sumSamples(samples);
    patches.push({
      ...range,
      samples: sum > 0 ? yield* scaleSamples(samples, amount / sum) : [{ ...range, value: amount }],
    });
  }
  const filled = yield* patchAmounts(source, kind, patches);
  if (filled === source) return source;
  const series = yield* createMixedSeries(
    { kind, samples: getSamples(filled, kind) },
    ({ startMs, endMs }) =>
      (isInsideRanges(patches, startMs, endMs) ? fallback : source).series[kind],
  );
  return { ...filled, series: { ...filled.series, [kind]: series } };
}
