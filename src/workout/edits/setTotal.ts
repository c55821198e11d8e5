import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { TotalMetricKind, TotalsByKind } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import { isSportDistanceKind } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { getSamples, scaleSeries, setSamples } from '../series/contentSeries';
import { sumSamples } from '../series/samples';
import { hasSportDistances } from '../series/sportDistances';
import { updateDependents } from './dependents/updateDependents';

/**
 * Sets the total of `kind`, or removes it with null, and scales its samples to it. Without samples
 * to scale it gets one that is marked as entered, so that it counts in the store's daily totals.
 */
export function* setTotal(
  content: WorkoutContent,
  kind: TotalMetricKind,
  total: number | null,
): Task<WorkoutContent> {
  if (total === (content.totals[kind] ?? null)) return content;
  const { startMs, endMs } = content;
  const sum = yield* sumSamples(getSamples(content, kind));
  const withTotal = { ...content, totals: setEntry(content.totals, kind, total) };
  const edited =
    total && sum > 0
      ? yield* scaleSeries(withTotal, kind, total / sum)
      : setSamples(withTotal, kind, total ? [{ startMs, endMs, value: total }] : [], true);
  return yield* updateDependents(content, edited, { isScaled: true });
}

export function* setTotals(content: WorkoutContent, totals: TotalsByKind): Task<WorkoutContent> {
  let edited = content;
  for (const kind of TOTAL_METRIC_KINDS) {
    // These follow the distance.
    if (isSportDistanceKind(kind) && hasSportDistances(content)) continue;
    if (totals[kind] !== undefined) edited = yield* setTotal(edited, kind, totals[kind]);
  }
  return edited;
}
