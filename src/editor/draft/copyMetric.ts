import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import { scaleTotal } from '@/workout/edits/scaleTotal';
import { stretchWorkout } from '@/workout/edits/stretchWorkout';
import type { SampledMetricKind, SeriesByKind } from '@/workout/model/metric';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { DraftWorkout } from './draft';

/** Replaces the samples and figures of `kind` with those of `source`, moved to the draft's times. */
export function* copyMetric(
  draft: DraftWorkout,
  kind: SampledMetricKind,
  source: DraftWorkout,
): Task<DraftWorkout> {
  const sourceSeries = setEntry<SeriesByKind, SampledMetricKind>(
    {},
    kind,
    source.content.series[kind],
  );
  const moved = yield* stretchWorkout(
    { ...source.content, series: sourceSeries, route: [] },
    draft.content,
  );
  // `scaleTotal` also updates what follows a total, such as the speed.
  const content = isSeriesKind(kind)
    ? draft.content
    : yield* scaleTotal(draft.content, kind, source.content.totals[kind] ?? null);
  const manualStats = isSeriesKind(kind)
    ? setEntry(draft.manualStats, kind, source.manualStats[kind])
    : draft.manualStats;
  const series = setEntry(content.series, kind, moved.series[kind]);
  return { ...draft, content: { ...content, series }, manualStats };
}
