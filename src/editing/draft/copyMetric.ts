import type { DraftWorkout } from '@/types/draft';
import type { SampledMetricKind, SeriesByKind } from '@/types/metric';
import type { YieldControl } from '@/types/time';
import { setEntry } from '../setEntry';
import { stretchWorkout } from '../stretchWorkout';
import { isSeriesKind } from '../metricAvailability';

/** Replaces the samples and figures of `kind` with those of `source`, moved to the draft's times. */
export async function copyMetric(
  draft: DraftWorkout,
  kind: SampledMetricKind,
  source: DraftWorkout,
  yieldControl: YieldControl,
): Promise<DraftWorkout> {
  const sourceSeries = setEntry<SeriesByKind, SampledMetricKind>(
    {},
    kind,
    source.content.series[kind],
  );
  const moved = await stretchWorkout(
    { ...source.content, series: sourceSeries, route: [] },
    draft.content,
    yieldControl,
  );
  const series = setEntry(draft.content.series, kind, moved.series[kind]);
  if (isSeriesKind(kind)) {
    const manualStats = setEntry(draft.manualStats, kind, source.manualStats[kind]);
    return { ...draft, content: { ...draft.content, series }, manualStats };
  }
  const totals = setEntry(draft.content.totals, kind, source.content.totals[kind]);
  return { ...draft, content: { ...draft.content, series, totals } };
}
