import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import { isMultisport } from '../model/legs';
import type { MetricKind, MetricSeries } from '../model/metric';
import { METRIC_KINDS } from '../model/metrics';
import { listSportKindPairs, type SportKindPair } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { hasWorkoutPart, isSeriesKind } from '../model/workoutParts';
import { setSamples } from '../series/contentSeries';
import { sumSamples } from '../series/samples';
import { fitSportDistances, hasSportDistances } from '../series/sportDistances';
import type { StoreCapabilities } from '../store/healthStore';
import { isKindCompatible, isKindTransferable } from '../store/metricAvailability';
import { setTotal } from './setTotal';

/** True for a value in any form: samples, a total, even of zero, or summary statistics. */
export function hasMetric(content: WorkoutContent, kind: MetricKind): boolean {
  return hasWorkoutPart(content, kind) || kind in content.totals || kind in content.summaryStats;
}

function listUntransferableKinds(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  // The steps or strokes of a leg stay true, although a triathlon has no field for them.
  const isLegKept = isMultisport({ activityType, laps: content.laps });
  const isKindKept = isLegKept ? isKindCompatible : isKindTransferable;
  return METRIC_KINDS.filter(
    (kind) =>
      hasMetric(content, kind) &&
      !isKindKept(kind, content.activityType, activityType, capabilities),
  );
}

/** Returns the metrics of one sport in `content` that become the workout's own as an `activityType`. */
function listAdoptedPairs(
  content: WorkoutContent,
  activityType: ActivityType,
  removedKinds: readonly MetricKind[],
): SportKindPair[] {
  const isAvailable = (kind: MetricKind): boolean =>
    !hasMetric(content, kind) ||
    removedKinds.includes(kind) ||
    (kind === 'distance' && hasSportDistances(content));
  return listSportKindPairs(activityType).filter(
    ([sportKind, kind]) => content.series[sportKind] && isAvailable(kind),
  );
}

/** Returns the metrics that `content` has and would lose as an `activityType`. */
export function listDroppedKinds(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  const removedKinds = listUntransferableKinds(content, activityType, capabilities);
  const adoptedPairs = listAdoptedPairs(content, activityType, removedKinds);
  return removedKinds.filter((kind) => !adoptedPairs.some(([sportKind]) => sportKind === kind));
}

export function* removeMetric(content: WorkoutContent, kind: MetricKind): Task<WorkoutContent> {
  if (kind === 'effortScore') return { ...content, effortScore: null };
  if (!isSeriesKind(kind)) return yield* setTotal(content, kind, null);
  return {
    ...setSamples(content, kind, []),
    summaryStats: setEntry(content.summaryStats, kind, null),
  };
}

function* addSeries(content: WorkoutContent, series: MetricSeries): Task<WorkoutContent> {
  const { kind, samples } = series;
  const totals = isSeriesKind(kind)
    ? content.totals
    : setEntry(content.totals, kind, yield* sumSamples(samples));
  return { ...content, totals, series: setEntry(content.series, kind, series) };
}

/** Sets `activityType`, and removes the metrics that `listDroppedKinds` names. */
export function* changeActivity(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  if (activityType === content.activityType) return content;
  const removedKinds = listUntransferableKinds(content, activityType, capabilities);
  let changed = content;
  for (const kind of removedKinds) changed = yield* removeMetric(changed, kind);
  for (const [sportKind, kind] of listAdoptedPairs(content, activityType, removedKinds)) {
    changed = yield* removeMetric(changed, sportKind);
    const series = content.series[sportKind];
    if (series && !hasMetric(changed, kind))
      changed = yield* addSeries(changed, { ...series, kind });
  }
  changed = { ...changed, activityType };
  return hasSportDistances(content) ? yield* fitSportDistances(changed) : changed;
}
