import type { YieldControl } from '@/types/time';
import { setEntry } from '@/utils/setEntry';
import { scaleTotal } from '@/workout/edits/scaleTotal';
import { stretchWorkout } from '@/workout/edits/stretchWorkout';
import type { SampledMetricKind, SeriesByKind } from '@/workout/model/metric';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { DraftWorkout } from './draft';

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
  // `scaleTotal` also updates what follows a total, such as the speed.
  const content = isSeriesKind(kind)
    ? draft.content
    : await scaleTotal(draft.content, kind, source.content.totals[kind] ?? null, yieldControl);
  const manualStats = isSeriesKind(kind)
    ? setEntry(draft.manualStats, kind, source.manualStats[kind])
    : draft.manualStats;
  const series = setEntry(content.series, kind, moved.series[kind]);
  return { ...draft, content: { ...content, series }, manualStats };
}
