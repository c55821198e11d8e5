import type { TimeRange } from '@/types/time';
import { filterInBatches } from '@/utils/batches';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges, isInsideRanges } from '@/utils/timeRanges';
import type { MetricSeries, SeriesMetricKind } from '@/workout/model/metric';
import { getSamples } from '@/workout/series/contentSeries';
import { listSampleGaps } from '@/workout/series/sampleGaps';
import { createMixedSeries } from '@/workout/series/sampleOrigins';
import type { OrderedPair } from './combineSources';

/** True for a time in one of `gaps` that is not in one of `pauses`. */
export function isInDropout(
  startMs: number,
  endMs: number,
  gaps: readonly TimeRange[],
  pauses: readonly TimeRange[],
): boolean {
  return isInsideRanges(gaps, startMs, endMs) && !isInsideRanges(pauses, startMs, endMs);
}

/** Returns the series of `source`, with the samples of `fallback` in its gaps outside `pauses`. */
export function* fillSeries(
  { source, fallback }: OrderedPair,
  kind: SeriesMetricKind,
  pauses: readonly TimeRange[],
): Task<MetricSeries | null> {
  const series = source.series[kind];
  if (!series) return null;
  const gaps = yield* listSampleGaps(series.samples);
  const added = yield* filterInBatches(getSamples(fallback, kind), ({ startMs, endMs }) =>
    isInDropout(startMs, endMs, gaps, pauses),
  );
  if (added.length === 0) return series;
  const samples = yield* mergeSorted(series.samples, added, compareRanges);
  return yield* createMixedSeries({ kind, samples }, ({ startMs, endMs }) =>
    isInsideRanges(gaps, startMs, endMs) ? fallback.series[kind] : series,
  );
}
